import type { ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { motion } from '../../theme/tokens';

interface TouchableProps extends Omit<PressableProps, 'style' | 'children'> {
  /** The accessible name, which every control must have. */
  label: string;
  style?: StyleProp<ViewStyle>;
  /** Added while the control is pressed. */
  pressedStyle?: StyleProp<ViewStyle>;
  /** A full-width row keeps its size when pressed; other controls scale down. */
  isRow?: boolean;
  children?: ReactNode;
}

const SCALED_STYLE = { transform: [{ scale: motion.pressedScale }], opacity: 0.9 };
const DIMMED_STYLE = { opacity: 0.7 };

export function Touchable({
  label,
  role = 'button',
  style,
  pressedStyle,
  isRow,
  ...props
}: TouchableProps) {
  const defaultPressedStyle = useReducedMotion() ? DIMMED_STYLE : SCALED_STYLE;
  return (
    <Pressable
      role={role}
      aria-label={label}
      style={({ pressed }) => [style, pressed && [!isRow && defaultPressedStyle, pressedStyle]]}
      {...props}
    />
  );
}
