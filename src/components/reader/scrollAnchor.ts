import type { FlashListRef } from '@shopify/flash-list';

import { findItemIndex, type ReaderItem, type ReaderPosition } from '../../domain/reader';

/** A scroll position that survives reflow: `itemFraction` of an item's height lies at `listFraction` of the list's. */
export interface ScrollAnchor {
  index: number;
  itemFraction: number;
  listFraction: number;
}

// Without it, rounding can leave the previous item as the first visible one.
const ROUNDING_MARGIN = 2;

export function createAnchor(items: ReaderItem[], position: ReaderPosition | null, listFraction = 0): ScrollAnchor {
  const index = findItemIndex(items, position);
  const itemFraction = items[index]?.type === 'paragraph' ? (position?.paragraphFraction ?? 0) : 0;
  return { index, itemFraction, listFraction };
}

/** Returns the point at the top edge of `list`, or undefined when no item is there. */
export function readAnchor(list: FlashListRef<ReaderItem> | null): ScrollAnchor | undefined {
  const index = list?.getFirstVisibleIndex() ?? 0;
  const layout = list?.getLayout(index);
  if (!list || !layout) {
    return undefined;
  }
  return { index, itemFraction: (list.getAbsoluteLastScrollOffset() - layout.y) / layout.height, listFraction: 0 };
}

export async function scrollToAnchor(list: FlashListRef<ReaderItem> | null, anchor: ScrollAnchor): Promise<void> {
  if (!list) {
    return;
  }
  const { index, itemFraction, listFraction } = anchor;
  // `viewPosition` aligns that fraction of the item with the same fraction of the list.
  const viewOffset = (itemFraction - listFraction) * list.getWindowSize().height + ROUNDING_MARGIN;
  await list.scrollToIndex({ index, animated: false, viewPosition: itemFraction, viewOffset });
}
