import type { ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import { spacing } from '../../theme/tokens';

interface StackProps {
  gap?: keyof typeof spacing;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Spaces its children vertically. */
export function Stack({ gap = 'm', style, children }: StackProps) {
  return <View style={[{ gap: spacing[gap] }, style]}>{children}</View>;
}
