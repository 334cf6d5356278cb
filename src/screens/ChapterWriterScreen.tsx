import { type ReactElement, useDeferredValue, useEffect, useState } from 'react';
import { Keyboard, View } from 'react-native';

import { Button, MenuButton, MissingScreen, Screen, ScreenHeader } from '../components/common';
import { ChapterMenuSheet } from '../components/story/ChapterSheets';
import { DraftPane } from '../components/write/DraftPane';
import { ReferencePanel } from '../components/write/ReferencePanel';
import { WriterToolbar } from '../components/write/WriterToolbar';
import { TABLET_MIN_WIDTH } from '../constants/theme';
import { useSheet } from '../context/SheetContext';
import { useStores } from '../context/StoresContext';
import { getLinkedAnswers } from '../domain/chapters';
import type { Chapter, StoryContent } from '../domain/entities';
import { useIsKeyboardVisible } from '../hooks/useIsKeyboardVisible';
import { useStoryContent } from '../hooks/useLibrary';
import { useCanWriteStory } from '../hooks/useStoryAccess';
import type { RootScreenProps } from '../navigation/routes';
import { updateStoryState } from '../store/actions/storyActions';

interface ChapterWriterProps extends Pick<RootScreenProps<'ChapterWriter'>, 'navigation'> {
  content: StoryContent;
  chapter: Chapter;
}

function ChapterWriter({ content, chapter, navigation }: ChapterWriterProps): ReactElement {
  const { id: chapterId, storyId } = chapter;
  const stores = useStores();
  const { showSheet } = useSheet();
  const canWrite = useCanWriteStory(storyId);
  const isKeyboardVisible = useIsKeyboardVisible();
  const linkedAnswers = getLinkedAnswers(content, chapterId);
  const [isWide, setIsWide] = useState(false);
  const [isPanelExpanded, setIsPanelExpanded] = useState(linkedAnswers.length > 0);
  const stackedLayout = isPanelExpanded ? 'expanded' : 'collapsed';

  useEffect(() => {
    if (canWrite) {
      updateStoryState(stores, storyId, { tab: 'write', chapterId });
    } else {
      navigation.navigate('Paywall', { cause: 'write', storyId });
    }
  }, [canWrite, chapterId, navigation, stores, storyId]);

  function showAnswers(): void {
    Keyboard.dismiss();
    setIsPanelExpanded(true);
  }

  return (
    <Screen background="surface">
      <ScreenHeader
        title={isKeyboardVisible ? chapter.title : `Chapter ${content.chapters.indexOf(chapter) + 1}`}
        trailing={
          <MenuButton
            subject="this chapter"
            onPress={() => showSheet(<ChapterMenuSheet chapter={chapter} onDelete={navigation.goBack} />)}
          />
        }
      />
      <View
        className={`flex-1 ${isWide ? 'flex-row' : 'flex-col'}`}
        onLayout={event => setIsWide(event.nativeEvent.layout.width >= TABLET_MIN_WIDTH)}
      >
        <DraftPane chapter={chapter} linkedAnswers={linkedAnswers} canWrite={canWrite} />
        {(isWide || !isKeyboardVisible) && (
          <ReferencePanel
            content={content}
            chapter={chapter}
            canWrite={canWrite}
            layout={isWide ? 'beside' : stackedLayout}
            onToggle={() => setIsPanelExpanded(!isPanelExpanded)}
          />
        )}
      </View>
      <View className="border-t border-border">
        <WriterToolbar
          chapter={chapter}
          canWrite={canWrite}
          answersButton={
            !isWide && (
              <Button variant="tonal" size="small" label={`Answers · ${linkedAnswers.length}`} onPress={showAnswers} />
            )
          }
        />
      </View>
    </Screen>
  );
}

export function ChapterWriterScreen({ route, navigation }: RootScreenProps<'ChapterWriter'>): ReactElement {
  const content = useStoryContent(route.params.storyId);
  const chapter = content?.chapters.find(({ id }) => id === route.params.chapterId);
  const screen =
    content && chapter ? (
      <ChapterWriter key={chapter.id} content={content} chapter={chapter} navigation={navigation} />
    ) : (
      <MissingScreen subject="chapter" />
    );
  // Deferred, so that the re-render after an autosave is a task of its own, which a keystroke can interrupt.
  return useDeferredValue(screen);
}
