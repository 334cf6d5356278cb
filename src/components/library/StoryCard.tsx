import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { useSheet } from '../../context/SheetContext';
import type { StoryContent } from '../../domain/entities';
import { findResumeChapter, getResumeTab, useStoryNavigation } from '../../hooks/useStoryNavigation';
import { useStoryState } from '../../hooks/useStoryState';
import type { StoryTab } from '../../store/preferenceStores';
import {
  AppText,
  Badge,
  BookCover,
  Button,
  Caption,
  Card,
  MenuButton,
  ProgressBar,
  TextColumn,
  WrappingRow,
} from '../common';
import { StoryMenuSheet } from '../story/StoryMenuSheet';
import { StorySyncIcon } from '../sync/StorySyncIcon';
import { useStorySummary } from './useStorySummary';

const RESUME_LABELS: Record<StoryTab, string> = {
  capture: 'Continue answering',
  shape: 'Continue shaping',
  gaps: 'Continue filling gaps',
  write: 'Open your chapters',
};

export interface StoryCardProps {
  content: StoryContent;
  /** The story last worked on gets a larger card with a button. */
  isFeatured: boolean;
}

function ResumeButton({ content }: Pick<StoryCardProps, 'content'>): ReactElement {
  const { resumeStory } = useStoryNavigation();
  const tab = getResumeTab(content, useStoryState(content.story.id, 'tab'));
  const chapter = findResumeChapter(content, useStoryState(content.story.id, 'chapterId'));
  const label = chapter ? `Continue chapter ${content.chapters.indexOf(chapter) + 1}` : RESUME_LABELS[tab];
  return (
    <Button
      variant="tonal"
      size="small"
      className="mx-4 mb-4"
      label={label}
      trailingIcon="arrow-forward"
      onPress={() => resumeStory(content)}
    />
  );
}

export function StoryCard({ content, isFeatured }: StoryCardProps): ReactElement {
  const { story } = content;
  const { showSheet } = useSheet();
  const { resumeStory } = useStoryNavigation();
  const { badge, details, progress } = useStorySummary(content);
  return (
    <Card className="">
      <Pressable
        role="button"
        onPress={() => resumeStory(content)}
        className="flex-row flex-wrap items-center gap-4 p-4 active:opacity-70"
      >
        <BookCover kind={story.kind} title={story.title} width={isFeatured ? 96 : 56} />
        <TextColumn className="gap-1">
          {/* Reversed, so that a screen reader starts with the title. */}
          <View className="flex-col-reverse gap-1">
            <AppText
              variant={isFeatured ? 'title' : 'heading'}
              numberOfLines={3}
              className={isFeatured ? 'pr-0' : 'pr-8'}
            >
              {story.title}
            </AppText>
            {isFeatured && (
              <WrappingRow className="pr-8">
                <Badge {...badge} />
              </WrappingRow>
            )}
          </View>
          <View className="flex-row items-center gap-1.5">
            <Caption className="shrink">{details}</Caption>
            <StorySyncIcon storyId={story.id} />
          </View>
          <View aria-hidden className="py-1">
            <ProgressBar {...progress} />
          </View>
          <WrappingRow className="justify-between">
            <Caption className="max-w-full">{progress.label}</Caption>
            {!isFeatured && <Badge {...badge} />}
          </WrappingRow>
        </TextColumn>
      </Pressable>
      {isFeatured && <ResumeButton content={content} />}
      <View className="absolute right-1.5 top-1.5">
        <MenuButton subject={story.title} onPress={() => showSheet(<StoryMenuSheet story={story} />)} />
      </View>
    </Card>
  );
}
