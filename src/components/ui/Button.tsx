import type { LucideIcon } from 'lucide-react-native';
import type { StyleProp, ViewStyle } from 'react-native';
import { type ColorName, radius, sizes, spacing } from '../../theme/tokens';
import { createStyles } from '../../theme/useTheme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** A labelled command, for components that draw their own button. */
export interface Action {
  title: string;
  onPress: () => void;
}

type ButtonVariant = 'primary' | 'secondary' | 'tinted' | 'plain' | 'destructive';

interface ButtonProps extends Action {
  /** The accessible name, where `title` alone is ambiguous. */
  label?: string;
  hint?: string;
  icon?: LucideIcon;
  variant?: ButtonVariant;
  size?: 'regular' | 'small';
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

const CONTENT_COLORS: Record<ButtonVariant, ColorName> = {
  primary: 'onPrimary',

  secondary: 'text',
  tinted: 'primaryText',
  plain: 'primaryText',
  destructive: 'text',
};

export function Button({
  title,
  onPress,
  label = title,
  hint,
  icon,
  variant = 'primary',
  size = 'regular',
  disabled,
  style,
}: ButtonProps) {
  const styles = useStyles();
  const color = disabled ? 'textSecondary' : CONTENT_COLORS[variant];
  const tone = variant === 'destructive' ? 'danger' : undefined;
  return (
    <Touchable
      label={label}
      accessibilityHint={hint}
      disabled={disabled}
      onPress={onPress}
      pressedStyle={variant === 'primary' && styles.primaryPressed}
      style={[styles.button, styles[size], styles[variant], disabled && styles.disabled, style]}
    >
      {icon && <Icon icon={icon} size={size === 'small' ? 17 : 20} color={color} tone={tone} />}
      <Text
        variant={size === 'small' ? 'smallStrong' : 'bodyStrong'}
        color={color}
        tone={tone}
        style={styles.title}
      >
        {title}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, tones }) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.s,
    paddingVertical: spacing.s,
    paddingHorizontal: spacing.l,
  },
  title: { flexShrink: 1, textAlign: 'center' },
  regular: { minHeight: sizes.button, borderRadius: radius.control },
  small: { minHeight: sizes.touchTarget, borderRadius: radius.m, paddingHorizontal: spacing.m },
  primary: { backgroundColor: colors.primary },

  primaryPressed: { backgroundColor: colors.primaryPressed },
  secondary: { backgroundColor: colors.fill },
  tinted: { backgroundColor: tones.primary.background },
  plain: {},
  destructive: { backgroundColor: tones.danger.background },
  disabled: { backgroundColor: colors.fillPressed },
}));
