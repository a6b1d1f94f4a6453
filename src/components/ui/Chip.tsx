import type { LucideIcon } from 'lucide-react-native';
import { radius, sizes, spacing } from '../../theme/tokens';
import { createStyles } from '../../theme/useTheme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps {
  title: string;
  detail?: string;
  icon?: LucideIcon;
  /** Makes the chip a checkbox. */
  isChecked?: boolean;
  disabled?: boolean;
  onPress: () => void;
}

export function Chip({ title, detail, icon, isChecked, disabled, onPress }: ChipProps) {
  const styles = useStyles();
  const color = isChecked ? 'onPrimary' : 'text';
  return (
    <Touchable
      label={detail ? `${title}, ${detail}` : title}
      role={isChecked === undefined ? 'button' : 'checkbox'}
      aria-checked={isChecked}
      disabled={disabled}
      onPress={onPress}
      style={[styles.chip, isChecked && styles.checked]}
    >
      {icon && <Icon icon={icon} size={16} color={color} />}
      <Text variant="smallStrong" color={color} style={styles.title}>
        {title}
      </Text>
      {detail !== undefined && (
        <Text variant="smallMedium" color="textMuted">
          {detail}
        </Text>
      )}
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: sizes.touchTarget,
    paddingHorizontal: 14,
    paddingVertical: spacing.xs,
    borderRadius: radius.full,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  checked: { borderColor: colors.primary, backgroundColor: colors.primary },
  title: { flexShrink: 1 },
}));
