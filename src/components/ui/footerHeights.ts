import { useEffect, useId } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import { create } from 'zustand';

const useFooterHeights = create<Record<string, number>>(() => ({}));

/** Returns the `onLayout` handler of a footer that toasts must not cover. */
export function useFooterLayoutHandler(): (event: LayoutChangeEvent) => void {
  const id = useId();
  useEffect(() => () => useFooterHeights.setState({ [id]: 0 }), [id]);
  return event => useFooterHeights.setState({ [id]: event.nativeEvent.layout.height });
}

/** The height of the tallest mounted footer, or 0. */
export function useFooterHeight(): number {
  return useFooterHeights(heights => Math.max(0, ...Object.values(heights)));
}
