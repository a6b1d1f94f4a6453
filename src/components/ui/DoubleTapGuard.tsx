import { View, type ViewProps } from 'react-native';
import { useHasElapsed } from '../../utils/useHasElapsed';

export const DOUBLE_TAP_INTERVAL_MS = 450;

/** Ignores touches at first, so that a double tap on the previous screen does not answer here. */
export function DoubleTapGuard({ style, ...props }: ViewProps) {
  const isEnabled = useHasElapsed(DOUBLE_TAP_INTERVAL_MS);
  return <View style={[style, { pointerEvents: isEnabled ? 'auto' : 'none' }]} {...props} />;
}
