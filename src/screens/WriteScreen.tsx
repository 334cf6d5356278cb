import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import {
  AppText,
  BookCover,
  Button,
  Caption,
  Card,
  ListGroupItem,
  ProgressBar,
  ScreenFooter,
  ScreenList,
} from '../components/common';
import { getChapterProgress } from '../components/library/useStorySummary';
import { NoChaptersState } from '../components/story/NoChaptersState';
import { ChapterRow } from '../components/write/ChapterRow';
import { sumDraftWords } from '../domain/chapters';
import { formatCount } from '../domain/format';
import { getStage } from '../domain/stage';
import type { StoryTabProps } from '../navigation/routes';

export function WriteScreen({ content }: StoryTabProps): ReactElement {
  const { story, chapters } = content;
  const { navigate } = useNavigation();
  const progress = getChapterProgress(content);

  if (chapters.length === 0) {
    return (
      <NoChaptersState
        storyId={story.id}
        message="Gather your key moments into chapters, then come back to write them."
      />
    );
  }
  return (
    <>
      <ScreenList
        items={chapters}
        itemClassName=""
        getKey={chapter => chapter.id}
        renderItem={(chapter, index) => (
          <ListGroupItem index={index} itemCount={chapters.length}>
            <ChapterRow chapter={chapter} chapterNumber={index + 1} />
          </ListGroupItem>
        )}
        header={
          <Card className="mt-2 flex-row items-center gap-4 p-4">
            <BookCover kind={story.kind} title={story.title} width={56} />
            <View className="flex-1 gap-1">
              <AppText variant="title">{formatCount(sumDraftWords(chapters), 'word')}</AppText>
              <ProgressBar {...progress} />
              <Caption aria-hidden>{progress.label}</Caption>
            </View>
          </Card>
        }
      />
      <ScreenFooter>
        {getStage(content) === 'complete' && (
          <Button
            icon="ribbon-outline"
            label="Your draft is complete"
            onPress={() => navigate('DraftComplete', { storyId: story.id })}
          />
        )}
        <Button
          variant="tonal"
          icon="book-outline"
          label="Read your book"
          onPress={() => navigate('Reader', { storyId: story.id })}
        />
      </ScreenFooter>
    </>
  );
}
