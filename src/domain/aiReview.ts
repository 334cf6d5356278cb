import { z } from 'zod';

import { getWrittenAnswers } from './answers';
import type { StoryContent } from './entities';

const targetSchema = z.object({
  type: z.enum(['suggestStructure', 'findGaps', 'suggestQuestions', 'proofread']),
  storyId: z.string(),
  /** Present for `suggestQuestions` and `proofread`. */
  chapterId: z.string().optional(),
});

const suggestionShape = {
  /** Unique within its review. */
  id: z.int(),
  /** Only a correction is `accepted` before it is `applied`; accepting any other suggestion applies it. */
  status: z.enum(['pending', 'accepted', 'rejected', 'applied']).default('pending'),
};

const correctionSchema = z.object({
  ...suggestionShape,
  kind: z.literal('correction'),
  paragraphIndex: z.int(),
  offset: z.int(),
  original: z.string(),
  replacement: z.string(),
  reason: z.string(),
});

/** False once the writer has unticked the chapter or moment. */
const isIncludedSchema = z.boolean().default(true);

const suggestedMomentSchema = z.object({
  title: z.string(),
  answerIds: z.array(z.string()),
  isIncluded: isIncludedSchema,
});

const chapterSuggestionSchema = z.object({
  ...suggestionShape,
  kind: z.literal('chapter'),
  title: z.string(),
  isIncluded: isIncludedSchema,
  moments: z.array(suggestedMomentSchema),
});

const questionSuggestionSchema = z.object({
  ...suggestionShape,
  kind: z.literal('question'),
  question: z.string(),
  /** The gap that the question would fill. */
  description: z.string().optional(),
  /** Null when the question concerns the whole story. */
  chapterId: z.string().nullable(),
  /** The blank answer that accepting the question created. */
  answerId: z.string().optional(),
});

export const aiReviewSchema = z.object({
  target: targetSchema,
  suggestions: z.array(
    z.discriminatedUnion('kind', [correctionSchema, chapterSuggestionSchema, questionSuggestionSchema]),
  ),
  wasExcerpted: z.boolean().default(false),
  /** The text that the positions of corrections refer to. */
  sentDraft: z.string().default(''),
});

/** An AI action together with the story or chapter that it acts on. */
export type AiTarget = z.infer<typeof targetSchema>;
export type AiActionType = AiTarget['type'];

/** The result of one AI request, with the writer's decisions so far. */
export type AiReview = z.infer<typeof aiReviewSchema>;
export type Suggestion = AiReview['suggestions'][number];
export type SuggestionStatus = Suggestion['status'];
export type Correction = z.infer<typeof correctionSchema>;
export type ChapterSuggestion = z.infer<typeof chapterSuggestionSchema>;
type SuggestedMoment = z.infer<typeof suggestedMomentSchema>;
export type QuestionSuggestion = z.infer<typeof questionSuggestionSchema>;

/** Returns the id of the target's chapter, or of its story when it has none. */
export function getTargetEntityId({ storyId, chapterId }: AiTarget): string {
  return chapterId ?? storyId;
}

export function getTargetKey(target: AiTarget): string {
  return `${target.type}/${getTargetEntityId(target)}`;
}

export function countUnresolved(review: AiReview | undefined): number {
  return review?.suggestions.filter(({ status }) => status === 'pending' || status === 'accepted').length ?? 0;
}

/** Drops the answers that were deleted or emptied since the request, and then the moments with no answer. */
export function listAvailableMoments({ moments }: ChapterSuggestion, { answers }: StoryContent): SuggestedMoment[] {
  const writtenIds = new Set(getWrittenAnswers(answers).map(answer => answer.id));
  return moments
    .map(moment => ({ ...moment, answerIds: moment.answerIds.filter(answerId => writtenIds.has(answerId)) }))
    .filter(moment => moment.answerIds.length > 0);
}

export function listIncludedMoments(suggestion: ChapterSuggestion, content: StoryContent): SuggestedMoment[] {
  return listAvailableMoments(suggestion, content).filter(moment => moment.isIncluded);
}

function replaceSuggestionIds(suggestion: Suggestion, mapId: (id: string) => string): Suggestion {
  if (suggestion.kind === 'chapter') {
    const moments = suggestion.moments.map(moment => ({ ...moment, answerIds: moment.answerIds.map(mapId) }));
    return { ...suggestion, moments };
  }
  if (suggestion.kind === 'question') {
    const { chapterId, answerId } = suggestion;
    return { ...suggestion, chapterId: chapterId && mapId(chapterId), answerId: answerId && mapId(answerId) };
  }
  return suggestion;
}

/** Replaces each entity id in `review` that is a key of `newIds`. */
export function replaceReviewIds(review: AiReview, newIds: Map<string, string>): AiReview {
  const mapId = (id: string): string => newIds.get(id) ?? id;

  const { type, storyId, chapterId } = review.target;
  const target = { type, storyId: mapId(storyId), chapterId: chapterId && mapId(chapterId) };
  return {
    ...review,
    target,
    suggestions: review.suggestions.map(suggestion => replaceSuggestionIds(suggestion, mapId)),
  };
}
