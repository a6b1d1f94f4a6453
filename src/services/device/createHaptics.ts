import HapticFeedback from 'react-native-haptic-feedback';
import type { Haptics } from '../Haptics';

export function createHaptics(): Haptics {
  return { playTap: () => HapticFeedback.trigger('impactLight') };
}
