import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import { Icon } from '../../../components/ui/Icon';
import { Text } from '../../../components/ui/Text';
import { Touchable } from '../../../components/ui/Touchable';
import { radius, sizes, spacing } from '../../../theme/tokens';
import { createStyles, useTheme } from '../../../theme/useTheme';

const VERDICTS = {
  right: { tone: 'reply', icon: CircleCheck, label: 'Right answer' },
  wrong: { tone: 'danger', icon: CircleX, label: 'Wrong answer' },
} as const;

interface OptionButtonProps {
  meaning: string;
  verdict: keyof typeof VERDICTS | null;
  isDisabled: boolean;
  onPress: () => void;
}

export function OptionButton({ meaning, verdict, isDisabled, onPress }: OptionButtonProps) {
  const styles = useStyles();
  const { tones } = useTheme();
  const mark = verdict && VERDICTS[verdict];
  return (
    <Touchable
      label={mark ? `${mark.label}: ${meaning}` : meaning}
      disabled={isDisabled}
      onPress={onPress}
      style={[
        styles.option,
        mark && {
          borderColor: tones[mark.tone].foreground,
          backgroundColor: tones[mark.tone].background,
        },
      ]}
    >
      <Text variant="bodyMedium" tone={mark?.tone} style={styles.meaning}>
        {meaning}
      </Text>
      {mark && <Icon icon={mark.icon} tone={mark.tone} />}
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
