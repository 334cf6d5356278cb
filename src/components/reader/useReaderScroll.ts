import type { FlashListRef } from '@shopify/flash-list';
import { type RefObject, useRef, useState } from 'react';
import { useWindowDimensions } from 'react-native';

import {
  findItemIndex,
  getItemPosition,
  type ParagraphHighlight,
  type ReaderItem,
  type ReaderPosition,
} from '../../domain/reader';
import { useDebouncedCallback } from '../../hooks/useDebouncedCallback';
import { useSetting } from '../../hooks/useSetting';
import { createHighlightAnchor, createItemAnchor, readAnchor, type ScrollAnchor, scrollToAnchor } from './scrollAnchor';

const SETTLE_DELAY_MS = 400;

export interface ReaderScrollOptions {
  items: ReaderItem[];
  initialPosition: ReaderPosition | null;
  /** Takes precedence over `initialPosition`. */
  highlight: ParagraphHighlight | undefined;
  onSettle(position: ReaderPosition | null): void;
}

export interface ReaderScroll {
  listRef: RefObject<FlashListRef<ReaderItem> | null>;
  /** Changes when the text reflows, which invalidates every measured height. Use it as the list's `key`. */
  layoutKey: string;
  /** The item at the top of the list, or the one that was last jumped to. */
  currentItem: ReaderItem;
  /** False while a newly mounted list is being scrolled to `currentItem`. */
  isPositioned: boolean;
  handleLoad(): void;
  handleScroll(): void;
  scrollToPosition(position: ReaderPosition | null): void;
}

export function useReaderScroll({ items, initialPosition, highlight, onSettle }: ReaderScrollOptions): ReaderScroll {
  const { width, height, fontScale } = useWindowDimensions();
  const layoutKey = [width, height, fontScale, useSetting('proseSize')].join('/');
  const [initialAnchor] = useState(() =>
    highlight ? createHighlightAnchor(items, highlight) : createItemAnchor(findItemIndex(items, initialPosition)),
  );
  const listRef = useRef<FlashListRef<ReaderItem>>(null);
  const anchorRef = useRef(initialAnchor);
  const [currentIndex, setCurrentIndex] = useState(initialAnchor.index);
  const [positionedKey, setPositionedKey] = useState(initialAnchor.index === 0 ? layoutKey : null);
  const isPositioned = positionedKey === layoutKey;
  const scheduleSettle = useDebouncedCallback(onSettle, SETTLE_DELAY_MS);

  function setAnchor(anchor: ScrollAnchor): void {
    anchorRef.current = anchor;
    setCurrentIndex(anchor.index);
    scheduleSettle(getItemPosition(items[anchor.index]));
  }

  return {
    listRef,
    layoutKey,
    currentItem: items[Math.min(currentIndex, items.length - 1)] as ReaderItem,
    isPositioned,
    async handleLoad() {
      await scrollToAnchor(listRef.current, anchorRef.current);
      setPositionedKey(layoutKey);
    },
    handleScroll() {
      const anchor = isPositioned && readAnchor(listRef.current);
      if (anchor) {
        setAnchor(anchor);
      }
    },
    scrollToPosition(position) {
      setAnchor(createItemAnchor(findItemIndex(items, position)));
      scrollToAnchor(listRef.current, anchorRef.current);
    },
  };
}
