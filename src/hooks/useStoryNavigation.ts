import { useNavigation } from '@react-navigation/native';

import { useStores } from '../context/StoresContext';
import type { Chapter, StoryContent } from '../domain/entities';
import { getStage } from '../domain/stage';
import { getStoryState, updateStoryState } from '../store/actions/storyActions';
import type { StoryState, StoryTab } from '../store/preferenceStores';

/** The tab last used, or on a device that has not opened the story, that of its stage. */
export function getResumeTab(content: StoryContent, tab: StoryState['tab']): StoryTab {
  const stage = getStage(content);
  return tab ?? (stage === 'complete' ? 'write' : stage);
}

/** The chapter last worked on, unless it has been finished or deleted since. */
export function findResumeChapter({ chapters }: StoryContent, chapterId: StoryState['chapterId']): Chapter | undefined {
  return chapters.find(chapter => chapter.id === chapterId && !chapter.done);
}

export interface StoryNavigation {
  /** Opens the story at the question or chapter last worked on. */
  resumeStory(content: StoryContent): void;
  /** Selects a tab of the story's screen. */
  selectTab(storyId: string, tab: StoryTab, shapePane?: StoryState['shapePane']): void;
}

export function useStoryNavigation(): StoryNavigation {
  const navigation = useNavigation();
  const stores = useStores();
  return {
    resumeStory(content) {
      const storyId = content.story.id;
      const { tab, chapterId } = getStoryState(stores, storyId);
      const chapter = findResumeChapter(content, chapterId);
      updateStoryState(stores, storyId, { tab: getResumeTab(content, tab), openedAt: Date.now() });
      navigation.navigate('Story', { storyId }, { pop: true });
      if (chapter) {
        navigation.navigate('ChapterWriter', { storyId, chapterId: chapter.id });
      }
    },
    selectTab: (storyId, tab, shapePane = 'answers') =>
      updateStoryState(stores, storyId, { tab, shapePane, chapterId: null }),
  };
}
