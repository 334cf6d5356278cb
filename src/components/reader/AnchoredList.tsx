import { FlashList, type FlashListRef, type ListRenderItem } from '@shopify/flash-list';
import { type ReactElement, useRef, useState } from 'react';
import { View } from 'react-native';

import type { ReaderItem } from '../../domain/reader';
import { readAnchor, type ScrollAnchor, scrollToAnchor } from './scrollAnchor';

export interface AnchoredListProps {
  items: ReaderItem[];
  renderItem: ListRenderItem<ReaderItem>;
  getInitialAnchor(): ScrollAnchor;
  onAnchorChange(anchor: ScrollAnchor): void;
}

const getItemKey = (item: ReaderItem): string => item.key;
const getItemType = (item: ReaderItem): string => item.type;

/** A virtualised list that stays hidden until it has scrolled to its initial anchor. */
export function AnchoredList({ items, renderItem, getInitialAnchor, onAnchorChange }: AnchoredListProps): ReactElement {
  const listRef = useRef<FlashListRef<ReaderItem>>(null);
  const [initialAnchor] = useState(getInitialAnchor);
  const [isPositioned, setIsPositioned] = useState(initialAnchor.index === 0);

  async function handleLoad(): Promise<void> {
    if (!isPositioned) {
      await scrollToAnchor(listRef.current, initialAnchor);
      // The items above the anchor are measured only on arrival, which moves it. A second call corrects that.
      scrollToAnchor(listRef.current, initialAnchor);
      setIsPositioned(true);
    }
  }

  function handleScroll(): void {
    const anchor = isPositioned && readAnchor(listRef.current);
    if (anchor) {
      onAnchorChange(anchor);
    }
  }

  return (
    <View collapsable={false} className={`flex-1 ${isPositioned ? 'opacity-100' : 'opacity-0'}`}>
      <FlashList
        ref={listRef}
        testID="Reader list"
        tabIndex={0}
        data={items}
        keyExtractor={getItemKey}
        getItemType={getItemType}
        renderItem={renderItem}
        onLoad={handleLoad}
        onScroll={handleScroll}
      />
    </View>
  );
}
