import { useRef, useState } from 'react';

import { getItemPosition, type ParagraphHighlight, type ReaderItem, type ReaderPosition } from '../../domain/reader';
import { useDebouncedCallback } from '../../hooks/useDebouncedCallback';
import { createAnchor, type ScrollAnchor } from './scrollAnchor';

const SETTLE_DELAY_MS = 400;
const HIGHLIGHT_LIST_FRACTION = 0.35;

export interface ReaderAnchorOptions {
  items: ReaderItem[];
  initialPosition: ReaderPosition | null;
  /** Takes precedence over `initialPosition`. */
  highlight: ParagraphHighlight | undefined;
  onSettle(position: ReaderPosition | null): void;
}

export interface ReaderAnchor {
  /** The anchor's item. Scrolling within one item causes no render. */
  currentItem: ReaderItem;
  /** Increases with each call of `jumpToPosition`. */
  jumpCount: number;
  getAnchor(): ScrollAnchor;
  setAnchor(anchor: ScrollAnchor): void;
  jumpToPosition(position: ReaderPosition | null): void;
}

export function useReaderAnchor({ items, initialPosition, highlight, onSettle }: ReaderAnchorOptions): ReaderAnchor {
  const [initialAnchor] = useState(() =>
    highlight ? createAnchor(items, highlight, HIGHLIGHT_LIST_FRACTION) : createAnchor(items, initialPosition),
  );
  const anchorRef = useRef(initialAnchor);
  const [currentIndex, setCurrentIndex] = useState(initialAnchor.index);
  const [jumpCount, setJumpCount] = useState(0);
  const scheduleSettle = useDebouncedCallback(onSettle, SETTLE_DELAY_MS);

  function setAnchor(anchor: ScrollAnchor): void {
    anchorRef.current = anchor;
    setCurrentIndex(anchor.index);
    scheduleSettle(getItemPosition(items[anchor.index], anchor.itemFraction));
  }

  return {
    currentItem: items[Math.min(currentIndex, items.length - 1)] as ReaderItem,
    jumpCount,
    getAnchor: () => anchorRef.current,
    setAnchor,
    jumpToPosition(position) {
      setAnchor(createAnchor(items, position));
      setJumpCount(count => count + 1);
    },
  };
}
