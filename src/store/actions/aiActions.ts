import {
  type AiReview,
  type AiTarget,
  type ChapterSuggestion,
  countUnresolved,
  getTargetEntityId,
  getTargetKey,
  listAvailableMoments,
  type QuestionSuggestion,
  replaceReviewIds,
  type Suggestion,
  type SuggestionStatus,
} from '../../domain/aiReview';
import { correctDraft } from '../../domain/corrections';
import type { Stores } from '../stores';
import { createAnswer } from './answerActions';
import { readStoryContent } from './entityActions';
import { createChapter, createMoment } from './structureActions';
import { readLatestText, replaceText } from './textActions';

/** Stores `review`, unless its story or chapter was erased while the request ran. */
export function saveAiReview({ aiReviews, library }: Stores, review: AiReview): void {
  const record = library.getRecord(getTargetEntityId(review.target));
  const isErased = !record || (record.entityType === 'chapter' && record.entity.purgedAt !== null);
  if (!isErased) {
    aiReviews.setRow(getTargetKey(review.target), review);
  }
}

/** Erases the reviews of a story or a chapter, since they quote its text. */
export function removeAiReviews({ aiReviews }: Stores, entityId: string): void {
  for (const [key, { target }] of Object.entries(aiReviews.store.getState())) {
    if (target.storyId === entityId || target.chapterId === entityId) {
      aiReviews.removeRow(key);
    }
  }
}

export function removeResolvedReview({ aiReviews }: Stores, targetKey: string): void {
  if (countUnresolved(aiReviews.getRow(targetKey)) === 0) {
    aiReviews.removeRow(targetKey);
  }
}

/** Makes the reviews of a story follow it to new ids. `newIds` holds each new id by old id. */
export function moveAiReviews({ aiReviews }: Stores, newIds: Map<string, string>): void {
  for (const [key, review] of Object.entries(aiReviews.store.getState())) {
    if (newIds.has(review.target.storyId)) {
      const movedReview = replaceReviewIds(review, newIds);
      aiReviews.removeRow(key);
      aiReviews.setRow(getTargetKey(movedReview.target), movedReview);
    }
  }
}

function replaceSuggestions({ aiReviews }: Stores, target: AiTarget, replacements: Suggestion[]): void {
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

/** Adds the suggestion's moments, in a new last chapter or, when `includesChapter` is false, unassigned. */
export function acceptChapter(
  stores: Stores,
  target: AiTarget,
  suggestion: ChapterSuggestion,
  includesChapter: boolean,
): void {
  if (!isPending(stores, target, suggestion.id)) {
    return;
  }
  const { storyId } = target;
  const moments = listAvailableMoments(suggestion, readStoryContent(stores, storyId));
  const chapterId = includesChapter ? createChapter(stores, storyId, suggestion.title) : null;
  moments.forEach(moment => createMoment(stores, { ...moment, storyId, chapterId, fromAI: true }));
  replaceSuggestions(stores, target, [{ ...suggestion, moments, status: 'applied' }]);
}

/** Makes the accepted corrections in the chapter's draft, and returns their count. The old draft goes to History. */
export function applyCorrections(stores: Stores, review: AiReview): number {
  const chapterId = getTargetEntityId(review.target);
  const { text, appliedCorrections } = correctDraft(review, readLatestText(stores, chapterId));
  replaceText(stores, chapterId, text, 'correction');
  setSuggestionStatus(stores, review.target, appliedCorrections, 'applied');
  return appliedCorrections.length;
}
