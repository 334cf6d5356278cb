import { getChapterMoments, getLinkedAnswers } from '../domain/chapters';
import type { StoryContent } from '../domain/entities';
import { type Facet, type Question, SCENE_THEME } from '../domain/questions';
import { getMomentTheme } from './momentThemes';
import { getTheme, getThemeLabel, isQuestionHidden, type QuestionBank } from './questionBank';

const SUGGESTION_COUNT = 3;

const MISSING_FACET_REASONS: Record<Facet, string> = {
  setting: 'Nothing yet about the place',
  people: 'Nothing yet about who was there',
  event: 'Nothing yet about what happened',
  dialogue: 'Nothing yet about what was said',
  senses: 'Nothing yet to see, hear or smell',
  feeling: 'Nothing yet about how it felt',
  stakes: 'Nothing yet about what was at stake',
  aftermath: 'Nothing yet about what came after',
  reflection: 'Nothing yet about what it means',
};

export interface GapSuggestion {
  question: Question;
  reason: string;
}

function getFacet({ tags: [, facet] }: Question): Facet {
  return facet;
}

/** Ranks by the themes of the chapter's moments, then by the facets that its answers lack. */
export function suggestGapQuestions(bank: QuestionBank, content: StoryContent, chapterId: string): GapSuggestion[] {
  const { story } = content;
  const themes = new Set(getChapterMoments(content, chapterId).map(moment => getMomentTheme(bank, content, moment)));
  const answeredQuestions = new Set(
    getLinkedAnswers(content, chapterId).flatMap(answer => bank.findQuestion(answer.questionId) ?? []),
  );
  const coveredFacets = new Set([...answeredQuestions].map(getFacet));
  const isCovered = (question: Question): boolean => coveredFacets.has(getFacet(question));

  function getThemeRank(question: Question): number {
    if (themes.has(getTheme(question))) {
      return 0;
    }
    return getTheme(question) === SCENE_THEME ? 1 : 2;
  }

  function getReason(question: Question): string {
    if (!isCovered(question)) {
      return MISSING_FACET_REASONS[getFacet(question)];
    }
    const theme = getTheme(question);
    return themes.has(theme)
      ? `More on the theme “${getThemeLabel(story.kind, theme)}”`
      : 'Another way into this chapter';
  }

  const candidates = bank
    .listQuestions(story.kind)
    .filter(
      question => question.role !== 'core' && !answeredQuestions.has(question) && !isQuestionHidden(story, question),
    )
    .sort(
      (first, second) =>
        getThemeRank(first) - getThemeRank(second) || Number(isCovered(first)) - Number(isCovered(second)),
    );

  return candidates
    .filter(question => question === candidates.find(other => getFacet(other) === getFacet(question)))
    .slice(0, SUGGESTION_COUNT)
    .map(question => ({ question, reason: getReason(question) }));
}
