import { type ReactElement, useDeferredValue, useEffect } from 'react';

import { MissingScreen } from '../components/common';
import { ChapterWriter } from '../components/write/ChapterWriter';
import { useStores } from '../context/StoresContext';
import { useStoryContent } from '../hooks/useLibrary';
import { useCanWriteStory } from '../hooks/useStoryAccess';
import type { RootScreenProps } from '../navigation/routes';
import { updateStoryState } from '../store/actions/storyActions';

export function ChapterWriterScreen({ route, navigation }: RootScreenProps<'ChapterWriter'>): ReactElement {
  const { storyId, chapterId } = route.params;
  const stores = useStores();
  const content = useStoryContent(storyId);
  const canWrite = useCanWriteStory(storyId);
  const chapter = content?.chapters.find(({ id }) => id === chapterId);
  const hasChapter = content !== undefined && chapter !== undefined;

  useEffect(() => {
    if (!hasChapter) {
      return;
    }
    if (canWrite) {
      updateStoryState(stores, storyId, { tab: 'write', chapterId });
    } else {
      navigation.navigate('Paywall', { cause: 'write', storyId });
    }
  }, [canWrite, chapterId, hasChapter, navigation, stores, storyId]);

  const screen = hasChapter ? (
    <ChapterWriter key={chapterId} content={content} chapter={chapter} canWrite={canWrite} />
  ) : (
    <MissingScreen subject="chapter" />
  );
  // Deferred, so that the re-render after an autosave is a task of its own, which a keystroke can interrupt.
  return useDeferredValue(screen);
}
