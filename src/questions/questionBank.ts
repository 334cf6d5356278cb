import { MAX_MOMENT_TITLE_LENGTH } from '../constants/limits';
import { getAnswerPrompt } from '../domain/answers';
import type { Answer, BookKind, Story } from '../domain/entities';
import { compareByOrder } from '../domain/ordering';
import { type Question, THEME_LABELS } from '../domain/questions';

export interface QuestionBank {
  findQuestion(questionId: string | null): Question | undefined;
  /** Lists the kind's questions of every role, by `order`. */
  listQuestions(kind: BookKind): Question[];
}

export function createQuestionBank(questions: Question[]): QuestionBank {
  const sortedQuestions = [...questions].sort(compareByOrder);
  const questionsById = new Map<string | null, Question>(questions.map(question => [question.id, question]));
  return {
    findQuestion: questionId => questionsById.get(questionId),
    listQuestions: kind => sortedQuestions.filter(question => question.kinds.includes(kind)),
  };
}

export function getTheme({ tags: [theme] }: Question): string {
  return theme;
}

export function getThemeLabel(kind: BookKind, theme: string): string {
  return THEME_LABELS[kind][theme] ?? 'More questions';
}

export function isQuestionHidden(story: Story, question: Question): boolean {
  return story.hiddenQuestionIds.includes(question.id) || story.hiddenThemes.includes(getTheme(question));
}

/** The title of the moment that starring `answer` creates. */
export function getMomentTitle(bank: QuestionBank, answer: Answer): string {
  const label = bank.findQuestion(answer.questionId)?.label ?? getAnswerPrompt(answer);
  const title = answer.subjectName ? `${answer.subjectName}: ${label}` : label;
  return [...title].slice(0, MAX_MOMENT_TITLE_LENGTH).join('');
}
