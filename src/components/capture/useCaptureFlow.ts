import { useState } from 'react';

import { useStores } from '../../context/StoresContext';
import type { StoryContent } from '../../domain/entities';
import type { Question } from '../../domain/questions';
import { getStage } from '../../domain/stage';
import { useQuestionBank } from '../../hooks/useQuestionBank';
import { useStoryState } from '../../hooks/useStoryState';
import {
  type CaptureProgress,
  findCurrentQuestion,
  getCaptureProgress,
  getNextStep,
  type QuestionStatus,
} from '../../questions/captureFlow';
import { getTheme } from '../../questions/questionBank';
import { readStoryContent } from '../../store/actions/entityActions';
import { setListMembership, updateStoryState } from '../../store/actions/storyActions';

const SHAPE_TIP_ANSWER_COUNT = 10;

/** A card shown between two questions. */
export type Milestone = { type: 'shapeTip' } | { type: 'themeFinished'; theme: string } | { type: 'lastCard' };

export interface CaptureFlow {
  progress: CaptureProgress;
  /** Undefined when no question is left to show. */
  question: Question | undefined;
  milestone: Milestone | null;
  dismissMilestone(): void;
  showQuestion(question: Question): void;
  /** Saves and moves on. A question left blank is marked as skipped. */
  leaveQuestion(question: Question, initialStatus: QuestionStatus): void;
}

export function useCaptureFlow(content: StoryContent): CaptureFlow {
  const storyId = content.story.id;
  const stores = useStores();
  const bank = useQuestionBank();
  const questionId = useStoryState(storyId, 'questionId');
  const hasSeenShapeTip = useStoryState(storyId, 'hasSeenShapeTip');
  const [milestone, setMilestone] = useState<Milestone | null>(null);
  const progress = getCaptureProgress(bank, content);

  const readLatestProgress = (): CaptureProgress => getCaptureProgress(bank, readStoryContent(stores, storyId));

  function showQuestion(question: Question): void {
    setMilestone(null);
    updateStoryState(stores, storyId, { questionId: question.id });
  }

  function leaveQuestion(question: Question, initialStatus: QuestionStatus): void {
    stores.editors.flushEditors();
    const isSkipped = readLatestProgress().getStatus(question) !== 'answered';
    setListMembership(stores, storyId, 'skippedQuestionIds', question.id, isSkipped);

    const latestProgress = readLatestProgress();
    const { nextQuestion, isThemeFinished } = getNextStep(latestProgress, question, initialStatus);
    if (!nextQuestion) {
      setMilestone({ type: 'lastCard' });
      return;
    }
    showQuestion(nextQuestion);
    if (isThemeFinished) {
      setMilestone({ type: 'themeFinished', theme: getTheme(question) });
    } else if (
      !hasSeenShapeTip &&
      latestProgress.answeredCount >= SHAPE_TIP_ANSWER_COUNT &&
      getStage(content) === 'capture'
    ) {
      updateStoryState(stores, storyId, { hasSeenShapeTip: true });
      setMilestone({ type: 'shapeTip' });
    }
  }

  return {
    progress,
    question: findCurrentQuestion(progress, bank.findQuestion(questionId)),
    milestone,
    dismissMilestone: () => setMilestone(null),
    showQuestion,
    leaveQuestion,
  };
}
