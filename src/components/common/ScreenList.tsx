import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { COLUMN_CLASS } from './Screen';

export interface ScreenListProps<Item> {
  items: Item[];
  getKey(item: Item): string;
  renderItem(item: Item, index: number): ReactNode;
  /** Rows are recycled among items of the same type. */
  getItemType?(item: Item, index: number): string;
  header?: ReactNode;
  footer?: ReactNode;
  /** Replaces the default gap below each item. */
  itemClassName?: string;
}

// An item that is added or moved to the top must come into view, rather than the old top item staying put.
const SCROLL_ANCHORING = { disabled: true };
// The default of 2 rows a batch takes several layout passes to fill the screen.
const FIRST_DRAW_OPTIONS = { initialDrawBatchSize: 8 };

/** A virtualised alternative to `ScreenBody`, for lists that can grow long. */
export function ScreenList<Item>({
  items,
  getKey,
  renderItem,
  getItemType,
  header,
  footer,
  itemClassName = 'pb-3',
}: ScreenListProps<Item>): ReactElement {
  return (
    <FlashList
      data={items}
      keyExtractor={getKey}
      getItemType={getItemType}
      overrideProps={FIRST_DRAW_OPTIONS}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      renderItem={({ item, index }) => (
        <View className={`${COLUMN_CLASS} ${itemClassName}`}>{renderItem(item, index)}</View>
      )}
      ListHeaderComponent={<View className={`gap-3 pt-2 ${header ? 'pb-3' : 'pb-0'} ${COLUMN_CLASS}`}>{header}</View>}
      ListFooterComponent={<View className={`gap-3 pb-2 ${COLUMN_CLASS}`}>{footer}</View>}
    />
  );
}
