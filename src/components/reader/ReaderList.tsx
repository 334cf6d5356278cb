import { FlashList, type ListRenderItem } from '@shopify/flash-list';
import { type ReactElement, useCallback } from 'react';
import { View } from 'react-native';

import type { Manuscript } from '../../domain/manuscript';
import type { ParagraphHighlight, ReaderItem } from '../../domain/reader';
import { Paragraph } from './Paragraph';
import { ChapterHeading, EndPage, TitlePage } from './ReaderPages';
import type { ReaderScroll } from './useReaderScroll';

export interface ReaderListProps {
  manuscript: Manuscript;
  items: ReaderItem[];
  highlights: ParagraphHighlight[];
  isComplete: boolean;
  scroll: ReaderScroll;
}

const getItemKey = (item: ReaderItem): string => item.key;
const getItemType = (item: ReaderItem): string => item.type;

export function ReaderList({ manuscript, items, highlights, isComplete, scroll }: ReaderListProps): ReactElement {
  // A stable `renderItem` keeps the mounted paragraphs from re-rendering when the current item changes.
  const renderItem = useCallback<ListRenderItem<ReaderItem>>(
    ({ item }) => (
      <View className="w-full max-w-column self-center px-7">
        {item.type === 'titlePage' && <TitlePage manuscript={manuscript} />}
        {item.type === 'heading' && <ChapterHeading storyId={manuscript.storyId} chapter={item.chapter} />}
        {item.type === 'paragraph' && <Paragraph item={item} highlights={highlights} />}
        {item.type === 'endPage' && <EndPage isComplete={isComplete} />}
      </View>
    ),
    [highlights, isComplete, manuscript],
  );

  return (
    <View className={`flex-1 ${scroll.isPositioned ? 'opacity-100' : 'opacity-0'}`}>
      <FlashList
        key={scroll.layoutKey}
        ref={scroll.listRef}
        testID="Reader list"
        tabIndex={0}
        data={items}
        keyExtractor={getItemKey}
        getItemType={getItemType}
        renderItem={renderItem}
        onLoad={scroll.handleLoad}
        onScroll={scroll.handleScroll}
      />
    </View>
  );
}
