import { getMomentAnswers, getUnassignedMoments } from '../domain/chapters';
import type { Chapter, Moment, StoryContent } from '../domain/entities';
import { SCENE_THEME, THEME_LABELS } from '../domain/questions';
import { getTheme, type QuestionBank } from './questionBank';

/** Returns the theme that the writer gave the moment, or else that of its first answer with a theme. */
export function getMomentTheme(bank: QuestionBank, content: StoryContent, moment: Moment): string | undefined {
  const answerThemes = getMomentAnswers(content, moment)
    .flatMap(answer => bank.findQuestion(answer.questionId) ?? [])
    .map(getTheme);
  return moment.theme ?? answerThemes.find(theme => theme !== SCENE_THEME);
}

export interface ThemeGroup {
  title: string;
  moments: Moment[];
  /** The chapter that already has this title, which the moments would join. */
  existingChapter: Chapter | undefined;
}

/** Proposes one chapter for each theme of the unassigned moments, in the order of a typical book. */
export function groupMomentsByTheme(bank: QuestionBank, content: StoryContent): ThemeGroup[] {
  const moments = getUnassignedMoments(content);
  return Object.entries(THEME_LABELS[content.story.kind])
    .map(([theme, title]) => ({
      title,
      moments: moments.filter(moment => getMomentTheme(bank, content, moment) === theme),
      existingChapter: content.chapters.find(chapter => chapter.title === title),
    }))
    .filter(group => group.moments.length > 0);
}
