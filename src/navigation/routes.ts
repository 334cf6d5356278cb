import type { NavigatorScreenParams } from '@react-navigation/native';
import type { StackScreenProps } from '@react-navigation/stack';

import type { StoryContent } from '../domain/entities';
import type { TextVersion } from '../domain/history';
import type { ReaderTarget } from '../domain/reader';
import type { QuestionFilter } from '../questions/questionSections';
import type { NewAnswer } from '../store/actions/answerActions';

export type MainTabParamList = {
  Library: undefined;
  Progress: undefined;
  Account: undefined;
};

export type PaywallParams = { cause: 'write'; storyId: string } | { cause: 'newStory' } | { cause: 'ai' };

export type RootStackParamList = {
  Main: NavigatorScreenParams<MainTabParamList> | undefined;
  NewStory: undefined;
  Story: { storyId: string };
  AllQuestions: { storyId: string; filter?: QuestionFilter };
  /** `newAnswer` describes an answer that is created only once the writer types. */
  Answer: { storyId: string; answerId: string; newAnswer?: Omit<NewAnswer, 'id' | 'storyId'> };
  LinkAnswers: { storyId: string; chapterId: string };
  ThemeGroups: { storyId: string };
  ChapterWriter: { storyId: string; chapterId: string };
  DraftComplete: { storyId: string };
  History: { entityId: string };
  Version: { entityId: string; version: TextVersion };
  /** `target` takes the place of the saved position. */
  Reader: { storyId: string; target?: ReaderTarget };
  Search: { storyId?: string };
  Export: { storyId?: string };
  Restore: undefined;
  Trash: undefined;
  Privacy: undefined;
  SignIn: { isSessionExpired?: boolean } | undefined;
  Conflict: { storyId: string; chapterId: string };
  Paywall: PaywallParams;
  Proofread: { storyId: string; chapterId: string };
  AiSuggestions: { storyId: string; type: 'suggestStructure' | 'findGaps' | 'suggestQuestions'; chapterId?: string };
};

export type RootScreenProps<Name extends keyof RootStackParamList> = StackScreenProps<RootStackParamList, Name>;

/** The props of the four screens inside the Story route. */
export interface StoryTabProps {
  content: StoryContent;
}

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParamList {}
  }
}
