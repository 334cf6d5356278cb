import type { Answer, StoryContent } from '../domain/entities';
import { type Question, THEME_LABELS } from '../domain/questions';
import { isBlank } from '../domain/text';
import { getCaptureProgress, type QuestionStatus } from './captureFlow';
import { getTheme, getThemeLabel, isQuestionHidden, type QuestionBank } from './questionBank';

export type QuestionFilter = 'all' | 'unanswered' | 'skipped' | 'hidden';

export interface QuestionEntry {
  question: Question;
  status: QuestionStatus | 'hidden';
}

export interface QuestionSection {
  theme: string;
  label: string;
  isHidden: boolean;
  /** These count the theme's visible questions, whatever the filter. */
  answeredCount: number;
  questionCount: number;
  entries: QuestionEntry[];
}

const FILTER_STATUSES: Record<QuestionFilter, QuestionEntry['status'][]> = {
  all: ['answered', 'skipped', 'unanswered'],
  unanswered: ['skipped', 'unanswered'],
  skipped: ['skipped'],
  hidden: ['hidden'],
};

/** Groups by theme the core questions, and any others that the writer hid, that match `filter`. */
export function listQuestionSections(
  bank: QuestionBank,
  content: StoryContent,
  filter: QuestionFilter,
): QuestionSection[] {
  const { story } = content;
  const { getStatus } = getCaptureProgress(bank, content);
  const questions = bank
    .listQuestions(story.kind)
    .filter(({ id, role }) => role === 'core' || story.hiddenQuestionIds.includes(id));
  const themes = new Set([...Object.keys(THEME_LABELS[story.kind]), ...questions.map(getTheme)]);

  const sections = Array.from(themes, (theme): QuestionSection => {
    const entries = questions
      .filter(question => getTheme(question) === theme)
      .map((question): QuestionEntry => ({
        question,
        status: isQuestionHidden(story, question) ? 'hidden' : getStatus(question),
      }));
    return {
      theme,
      label: getThemeLabel(story.kind, theme),
      isHidden: story.hiddenThemes.includes(theme),
      answeredCount: entries.filter(({ status }) => status === 'answered').length,
      questionCount: entries.filter(({ status }) => status !== 'hidden').length,
      entries: entries.filter(({ status }) => FILTER_STATUSES[filter].includes(status)),
    };
  });
  return sections.filter(section => section.entries.length > 0);
}

/** Lists the answers to the writer's own and accepted AI questions that match `filter`. */
export function listAddedQuestions({ answers }: StoryContent, filter: QuestionFilter): Answer[] {
  return answers.filter(
    ({ customPrompt, text }) =>
      customPrompt && FILTER_STATUSES[filter].includes(isBlank(text) ? 'unanswered' : 'answered'),
  );
}
