import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { Ref } from 'react';
import { useContentPadding } from './Screen';

// Chat-style anchoring would hold the first row in place and push a growing header off screen.
const SCROLL_ANCHORING_DISABLED = { disabled: true };

/** A virtualised list that fills a screen. Rows of one `type` recycle each other. */
export function ScreenList<Item extends { key: string; type: string }>(
  props: FlashListProps<Item> & { ref?: Ref<FlashListRef<Item>> },
) {
  return (
    <FlashList
      keyExtractor={item => item.key}
      getItemType={item => item.type}
      contentContainerStyle={useContentPadding()}
      maintainVisibleContentPosition={SCROLL_ANCHORING_DISABLED}
      {...props}
    />
  );
}
