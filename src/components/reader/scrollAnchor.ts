import type { FlashListRef } from '@shopify/flash-list';

import { findItemIndex, type ParagraphHighlight, type ReaderItem } from '../../domain/reader';

/** A scroll position that survives reflow: `itemFraction` of an item's height lies at `listFraction` of the list's. */
export interface ScrollAnchor {
  index: number;
  itemFraction: number;
  listFraction: number;
}

const HIGHLIGHT_LIST_FRACTION = 0.35;
// Without it, rounding can leave the previous item as the first visible one.
const ROUNDING_MARGIN = 2;

export function createItemAnchor(index: number): ScrollAnchor {
  return { index, itemFraction: 0, listFraction: 0 };
}

/** Points inside the paragraph, because one paragraph can be several screens high. */
export function createHighlightAnchor(items: ReaderItem[], highlight: ParagraphHighlight): ScrollAnchor {
  const headingIndex = findItemIndex(items, { chapterId: highlight.chapterId, paragraphIndex: 0 });
  const index = headingIndex + 1 + highlight.paragraphIndex;
  return { index, itemFraction: highlight.startFraction, listFraction: HIGHLIGHT_LIST_FRACTION };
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
  const { index, itemFraction, listFraction } = anchor;
  // `viewPosition` aligns that fraction of the item with the same fraction of the list.
  await list?.scrollToIndex({
    index,
    animated: false,
    viewPosition: itemFraction,
    viewOffset: (itemFraction - listFraction) * list.getWindowSize().height + ROUNDING_MARGIN,
  });
}
