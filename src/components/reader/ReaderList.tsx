import type { ListRenderItem } from '@shopify/flash-list';
import { type ReactElement, useCallback } from 'react';
import { useWindowDimensions, View } from 'react-native';

import type { Manuscript } from '../../domain/manuscript';
import type { ParagraphHighlight, ReaderItem } from '../../domain/reader';
import { useSetting } from '../../hooks/useSetting';
import { AnchoredList } from './AnchoredList';
import { Paragraph } from './Paragraph';
import { ChapterHeading, EndPage, TitlePage } from './ReaderPages';
import type { ReaderAnchor } from './useReaderAnchor';

export interface ReaderListProps {
  manuscript: Manuscript;
  items: ReaderItem[];
  highlights: ParagraphHighlight[];
  isComplete: boolean;
  anchor: ReaderAnchor;
}

export function ReaderList({ manuscript, items, highlights, isComplete, anchor }: ReaderListProps): ReactElement {
  const { width, height, fontScale } = useWindowDimensions();
  const proseSize = useSetting('proseSize');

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

  // Reflow invalidates every measured height, so the list is then mounted again at the anchor, as after a jump.
  return (
    <AnchoredList
      key={[width, height, fontScale, proseSize, anchor.jumpCount].join('/')}
      items={items}
      renderItem={renderItem}
      getInitialAnchor={anchor.getAnchor}
      onAnchorChange={anchor.setAnchor}
    />
  );
}
