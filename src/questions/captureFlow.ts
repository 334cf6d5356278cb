import { getWrittenAnswers } from '../domain/answers';
import type { StoryContent } from '../domain/entities';
import type { Question } from '../domain/questions';
import { getTheme, isQuestionHidden, type QuestionBank } from './questionBank';

export type QuestionStatus = 'answered' | 'skipped' | 'unanswered';

export interface CaptureProgress {
  /** The core questions that the writer has not hidden, in the order they are asked. */
  questions: Question[];
  answeredCount: number;
  getStatus(question: Question): QuestionStatus;
}

export function getCaptureProgress(bank: QuestionBank, { story, answers }: StoryContent): CaptureProgress {
  const answeredIds = new Set(getWrittenAnswers(answers).map(answer => answer.questionId));
  const questions = bank
    .listQuestions(story.kind)
    .filter(question => question.role === 'core' && !isQuestionHidden(story, question));

  function getStatus({ id }: Question): QuestionStatus {
    if (answeredIds.has(id)) {
      return 'answered';
    }
    return story.skippedQuestionIds.includes(id) ? 'skipped' : 'unanswered';
  }

  return { questions, getStatus, answeredCount: questions.filter(({ id }) => answeredIds.has(id)).length };
}

/** Returns the question last worked on, the one after it if it is now hidden, or else the first unanswered one. */
export function findCurrentQuestion(
  { questions, getStatus }: CaptureProgress,
  lastQuestion: Question | undefined,
): Question | undefined {
  if (lastQuestion) {
    return questions.includes(lastQuestion) ? lastQuestion : questions.find(({ order }) => order >= lastQuestion.order);
  }
  return questions.find(question => getStatus(question) === 'unanswered');
}

export interface CaptureStep {
  /** Undefined after the last card. */
  nextQuestion: Question | undefined;
  isThemeFinished: boolean;
}

/**
 * Decides what follows `question`, whose status was `initialStatus` when its card opened. A writer who
 * is rereading answers goes to the adjacent card; one who is answering goes to the next without an answer.
 */
export function getNextStep(
  { questions, getStatus }: CaptureProgress,
  question: Question,
  initialStatus: QuestionStatus,
): CaptureStep {
  const laterQuestions = questions.slice(questions.indexOf(question) + 1);
  const themeStatuses = questions.filter(other => getTheme(other) === getTheme(question)).map(getStatus);
  return {
    nextQuestion: laterQuestions.find(later => initialStatus === 'answered' || getStatus(later) !== 'answered'),
    isThemeFinished:
      initialStatus === 'unanswered' && themeStatuses.includes('answered') && !themeStatuses.includes('unanswered'),
  };
}
