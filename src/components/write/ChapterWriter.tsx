import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { Keyboard, View } from 'react-native';

import { TABLET_MIN_WIDTH } from '../../constants/theme';
import { useSheet } from '../../context/SheetContext';
import { getLinkedAnswers } from '../../domain/chapters';
import type { Chapter, StoryContent } from '../../domain/entities';
import { useIsKeyboardVisible } from '../../hooks/useIsKeyboardVisible';
import { Button, MenuButton, Screen, ScreenHeader } from '../common';
import { ChapterMenuSheet } from '../story/ChapterSheets';
import { DraftPane } from './DraftPane';
import { ReferencePanel } from './ReferencePanel';
import { WriterToolbar } from './WriterToolbar';

export interface ChapterWriterProps {
  content: StoryContent;
  chapter: Chapter;
  canWrite: boolean;
}

export function ChapterWriter({ content, chapter, canWrite }: ChapterWriterProps): ReactElement {
  const navigation = useNavigation();
  const { showSheet } = useSheet();
  const isKeyboardVisible = useIsKeyboardVisible();
  const linkedAnswers = getLinkedAnswers(content, chapter.id);
  const [isWide, setIsWide] = useState(false);
  const [isPanelExpanded, setIsPanelExpanded] = useState(linkedAnswers.length > 0);
  const stackedLayout = isPanelExpanded ? 'expanded' : 'collapsed';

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
