import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useMemo } from 'react';

import { useSheet } from '../../context/SheetContext';
import { useStores } from '../../context/StoresContext';
import type { StoryContent } from '../../domain/entities';
import { createManuscript } from '../../domain/manuscript';
import { listReaderItems, type ReaderPosition, type ReaderTarget } from '../../domain/reader';
import { getStage } from '../../domain/stage';
import { getStoryState, updateStoryState } from '../../store/actions/storyActions';
import { TextSizeSheet } from '../account/TextSizeSheet';
import { IconButton, Screen, ScreenHeader } from '../common';
import { ContentsSheet } from './ContentsSheet';
import { ReaderFooter } from './ReaderFooter';
import { ReaderList } from './ReaderList';
import { useHighlights } from './useHighlights';
import { useReaderAnchor } from './useReaderAnchor';

export interface BookReaderProps {
  content: StoryContent;
  target?: ReaderTarget;
}

export function BookReader({ content, target }: BookReaderProps): ReactElement {
  const { story, chapters } = content;
  const stores = useStores();
  const { navigate } = useNavigation();
  const { showSheet } = useSheet();
  const manuscript = useMemo(() => createManuscript({ story, chapters }), [story, chapters]);
  const items = useMemo(() => listReaderItems(manuscript), [manuscript]);
  const highlights = useHighlights(chapters, target);

  function savePosition(readerPosition: ReaderPosition | null): void {
    // Looking up a search result must not replace the position that reading had reached.
    if (!target) {
      updateStoryState(stores, story.id, { readerPosition });
    }
  }

  const initialPosition = target
    ? { chapterId: target.chapterId, paragraphIndex: 0 }
    : getStoryState(stores, story.id).readerPosition;
  const anchor = useReaderAnchor({ items, initialPosition, highlight: highlights[0], onSettle: savePosition });
  const { currentItem, jumpToPosition } = anchor;
  const { chapter } = currentItem;

  function openContents(): void {
    showSheet(<ContentsSheet chapters={manuscript.chapters} currentItem={currentItem} onSelect={jumpToPosition} />);
  }

  return (
    <Screen background="surface">
      <ScreenHeader
        trailing={
          <>
            {chapter && (
              <IconButton
                icon="create-outline"
                label={`Edit chapter ${chapter.number}`}
                onPress={() => navigate('ChapterWriter', { storyId: story.id, chapterId: chapter.id })}
              />
            )}
            <IconButton icon="text-outline" label="Text size" onPress={() => showSheet(<TextSizeSheet />)} />
            <IconButton icon="list" label="Contents" onPress={openContents} />
          </>
        }
      />
      <ReaderList
        manuscript={manuscript}
        items={items}
        highlights={highlights}
        isComplete={getStage(content) === 'complete'}
        anchor={anchor}
      />
      <ReaderFooter manuscript={manuscript} item={currentItem} />
    </Screen>
  );
}
