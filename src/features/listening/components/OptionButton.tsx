import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import { Icon } from '../../../components/ui/Icon';
import { Text } from '../../../components/ui/Text';
import { Touchable } from '../../../components/ui/Touchable';
import { radius, sizes, spacing } from '../../../theme/tokens';
import { createStyles, useTheme } from '../../../theme/useTheme';

const RESULT_STYLES = {
  correct: { tone: 'success', icon: CircleCheck, label: 'Right answer' },
  incorrect: { tone: 'danger', icon: CircleX, label: 'Wrong answer' },
} as const;

interface OptionButtonProps {
  meaning: string;
  result: keyof typeof RESULT_STYLES | null;
  isDisabled: boolean;
  onPress: () => void;
}

export function OptionButton({ meaning, result, isDisabled, onPress }: OptionButtonProps) {
  const styles = useStyles();
  const { tones } = useTheme();
  const resultStyle = result && RESULT_STYLES[result];
  return (
    <Touchable
      label={resultStyle ? `${resultStyle.label}: ${meaning}` : meaning}
      disabled={isDisabled}
      onPress={onPress}
      style={[
        styles.option,
        resultStyle && {
          borderColor: tones[resultStyle.tone].foreground,
          backgroundColor: tones[resultStyle.tone].background,
        },
      ]}
    >
      <Text variant="bodyMedium" tone={resultStyle?.tone} style={styles.meaning}>
        {meaning}
      </Text>
      {resultStyle && <Icon icon={resultStyle.icon} tone={resultStyle.tone} />}
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.m,
    minHeight: sizes.button,
    paddingHorizontal: spacing.l,
    paddingVertical: spacing.m,
    borderRadius: radius.l,
    borderWidth: 1.5,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  meaning: { flex: 1 },
}));
