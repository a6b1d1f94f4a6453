import { Text } from '../../../components/ui/Text';
import { Touchable } from '../../../components/ui/Touchable';
import { radius, sizes, spacing } from '../../../theme/tokens';
import { createStyles } from '../../../theme/useTheme';

interface ReplyButtonProps {
  target: string;
  locale: string;
  isSelected: boolean;
  onPress: () => void;
}

export function ReplyButton({ target, locale, isSelected, onPress }: ReplyButtonProps) {
  const styles = useStyles();
  return (
    <Touchable
      role="radio"
      label={target}
      accessibilityLanguage={locale}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.button, isSelected && styles.selected]}
    >
      <Text variant="target" locale={locale}>
        {target}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, tones }) => ({
  button: {
    justifyContent: 'center',
    minHeight: sizes.button,
    paddingHorizontal: 14,
    paddingVertical: spacing.s,
    borderRadius: radius.control,
    borderWidth: 1.5,
    borderColor: colors.border,
  },
  selected: { borderColor: colors.primaryText, backgroundColor: tones.primary.background },
}));
