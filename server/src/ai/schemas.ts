import { z } from 'zod';

import { accountSchema } from '../accounts/schemas';
import { bookKindSchema, uuidSchema } from '../http/schemas';
import { MAX_ENTITIES_PER_STORY } from '../limits';

// Entity ids are only matched with each other and returned as sent, so their format is free.
const idListSchema = z.array(z.string());

const aiRequestSchema = z.object({ requestId: uuidSchema, storyId: uuidSchema, kind: bookKindSchema });

const storyShape = {
  answers: z
    .array(z.object({ id: z.string(), question: z.string(), text: z.string() }))
    .max(MAX_ENTITIES_PER_STORY.answer),
  moments: z
    .array(z.object({ id: z.string(), title: z.string(), answerIds: idListSchema, chapterId: z.string().nullable() }))
    .max(MAX_ENTITIES_PER_STORY.moment),
  chapters: z
    .array(z.object({ id: z.string(), title: z.string(), answerIds: idListSchema, draft: z.string().optional() }))
    .max(MAX_ENTITIES_PER_STORY.chapter),
};

export const storyRequestSchema = aiRequestSchema.extend(storyShape).meta({ id: 'AiStoryRequest' });

export const questionsRequestSchema = aiRequestSchema
  .extend({ ...storyShape, chapterId: z.string() })
  .refine(request => request.chapters.some(chapter => chapter.id === request.chapterId), {
    path: ['chapterId'],
    error: 'Expected the id of an item in chapters',
  })
  .meta({ id: 'SuggestQuestionsRequest' });

export const proofreadRequestSchema = aiRequestSchema.extend({ text: z.string() }).meta({ id: 'ProofreadRequest' });

const suggestedMomentSchema = z.object({ title: z.string(), answerIds: idListSchema }).meta({ id: 'SuggestedMoment' });

const suggestedChapterSchema = z
  .object({ title: z.string(), moments: z.array(suggestedMomentSchema) })
  .meta({ id: 'SuggestedChapter' });

const gapSchema = z
  .object({ chapterId: z.string().nullable(), description: z.string(), question: z.string() })
  .meta({ id: 'Gap' });

const correctionSchema = z
  .object({
    paragraphIndex: z.int().meta({ description: "The index in text.split('\\n')" }),
    offset: z.int().meta({ description: 'The start of original in that paragraph, in UTF-16 code units' }),
    original: z.string(),
    replacement: z.string(),
    reason: z.string(),
  })
  .meta({ id: 'Correction' });

const storyResponseSchema = z.object({ wasExcerpted: z.boolean(), account: accountSchema });

export const structureResponseSchema = storyResponseSchema
  .extend({ chapters: z.array(suggestedChapterSchema) })
  .meta({ id: 'SuggestStructureResponse' });

export const gapsResponseSchema = storyResponseSchema
  .extend({ gaps: z.array(gapSchema) })
  .meta({ id: 'FindGapsResponse' });

export const questionsResponseSchema = storyResponseSchema
  .extend({ questions: z.array(z.string()) })
  .meta({ id: 'SuggestQuestionsResponse' });

export const proofreadResponseSchema = z
  .object({ corrections: z.array(correctionSchema), account: accountSchema })
  .meta({ id: 'ProofreadResponse' });

export type AiRequestType = 'suggestStructure' | 'proofread' | 'findGaps' | 'suggestQuestions';
export type AiRequest = z.infer<typeof aiRequestSchema>;
export type BookKind = AiRequest['kind'];
export type StoryRequest = z.infer<typeof storyRequestSchema>;
export type QuestionsRequest = z.infer<typeof questionsRequestSchema>;
export type ProofreadRequest = z.infer<typeof proofreadRequestSchema>;
export type Correction = z.infer<typeof correctionSchema>;
export type StructureResult = Omit<z.infer<typeof structureResponseSchema>, 'account'>;
export type GapsResult = Omit<z.infer<typeof gapsResponseSchema>, 'account'>;
export type QuestionsResult = Omit<z.infer<typeof questionsResponseSchema>, 'account'>;
export type ProofreadResult = Omit<z.infer<typeof proofreadResponseSchema>, 'account'>;
