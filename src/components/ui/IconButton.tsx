import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet } from 'react-native';
import { type ColorName, sizes } from '../../theme/tokens';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
  size?: number;
  color?: ColorName;
  fill?: ColorName;
}

export function IconButton({ label, onPress, size = 23, ...iconProps }: IconButtonProps) {
  return (
    <Touchable label={label} onPress={onPress} style={styles.button} pressedStyle={styles.pressed}>
      <Icon size={size} {...iconProps} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  pressed: { opacity: 0.5 },
});
