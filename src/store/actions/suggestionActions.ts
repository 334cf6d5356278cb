import {
  type AiReview,
  type AiTarget,
  type ChapterSuggestion,
  getTargetEntityId,
  getTargetKey,
  listIncludedMoments,
  type QuestionSuggestion,
  type Suggestion,
  type SuggestionStatus,
} from '../../domain/aiReview';
import { correctDraft } from '../../domain/corrections';
import type { Stores } from '../stores';
import { createAnswer } from './answerActions';
import { readStoryContent } from './entityActions';
import { createChapter, createMoment } from './structureActions';
import { readLatestText, replaceText } from './textActions';

export function replaceSuggestions({ aiReviews }: Stores, target: AiTarget, replacements: Suggestion[]): void {
  const review = aiReviews.getRow(getTargetKey(target));
  if (review && replacements.length > 0) {
    const replacementsById = new Map(replacements.map(suggestion => [suggestion.id, suggestion]));
    const suggestions = review.suggestions.map(suggestion => replacementsById.get(suggestion.id) ?? suggestion);
    aiReviews.setRow(getTargetKey(target), { ...review, suggestions });
  }
}

export function setSuggestionStatus(
  stores: Stores,
  target: AiTarget,
  suggestions: Suggestion[],
  status: SuggestionStatus,
): void {
  const replacements = suggestions.map(suggestion => ({ ...suggestion, status }));
  replaceSuggestions(stores, target, replacements);
}

/** Reads the stored status, so that a double tap on Accept adds a suggestion once. */
function isPending({ aiReviews }: Stores, target: AiTarget, suggestionId: number): boolean {
  const suggestions = aiReviews.getRow(getTargetKey(target))?.suggestions ?? [];
  return suggestions.some(({ id, status }) => id === suggestionId && status === 'pending');
}

/** Adds the question as a blank answer, linked to its chapter if that still exists. */
export function acceptQuestion(stores: Stores, target: AiTarget, suggestion: QuestionSuggestion): void {
  if (!isPending(stores, target, suggestion.id)) {
    return;
  }
  const { storyId } = target;
  const chapterId = readStoryContent(stores, storyId).chapters.find(({ id }) => id === suggestion.chapterId)?.id;
  const answerId = createAnswer(stores, { storyId, chapterId, customPrompt: suggestion.question, source: 'ai' });
  replaceSuggestions(stores, target, [{ ...suggestion, answerId, status: 'applied' }]);
}

/** Adds what is ticked: the chapter after all others, and the moments in it, or unassigned without it. */
export function acceptChapter(stores: Stores, target: AiTarget, suggestion: ChapterSuggestion): void {
  if (!isPending(stores, target, suggestion.id)) {
    return;
  }
  const { storyId } = target;
  const moments = listIncludedMoments(suggestion, readStoryContent(stores, storyId));
  const chapterId = suggestion.isIncluded ? createChapter(stores, storyId, suggestion.title) : null;
  moments.forEach(({ title, answerIds }) =>
    createMoment(stores, { storyId, title, answerIds, chapterId, fromAI: true }),
  );
  setSuggestionStatus(stores, target, [suggestion], chapterId || moments.length > 0 ? 'applied' : 'rejected');
}

/** Makes the accepted corrections in the chapter's draft, and returns their count. The old draft goes to History. */
export function applyCorrections(stores: Stores, review: AiReview): number {
  const chapterId = getTargetEntityId(review.target);
  const { text, appliedCorrections } = correctDraft(review, readLatestText(stores, chapterId));
  replaceText(stores, chapterId, text, 'correction');
  setSuggestionStatus(stores, review.target, appliedCorrections, 'applied');
  return appliedCorrections.length;
}
