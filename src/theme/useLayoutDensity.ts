import { useWindowDimensions } from 'react-native';

const NARROW_WIDTH = 360;
const LARGE_FONT_SCALE = 1.3;

/** `isCompact` is true when a row has less room than usual: a narrow phone or large text. */
export function useLayoutDensity() {
  const { width, fontScale } = useWindowDimensions();
  const hasLargeText = fontScale >= LARGE_FONT_SCALE;
  return { hasLargeText, isCompact: hasLargeText || width < NARROW_WIDTH };
}
