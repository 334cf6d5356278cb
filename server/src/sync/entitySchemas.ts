import { z } from 'zod';

import { bookKindSchema, uuidSchema } from '../http/schemas';
import {
  MAX_MOMENT_TITLE_LENGTH,
  MAX_NAME_LENGTH,
  MAX_QUESTION_LENGTH,
  MAX_SYNCED_TEXT_LENGTH,
  MAX_TITLE_LENGTH,
} from '../limits';
import type { RejectionCode } from './rejectionCodes';

const MAX_TIMESTAMP_LENGTH = 40;
const MAX_KEY_LENGTH = 200;
const MAX_LIST_LENGTH = 10_000;

function isWithinLength(value: string, maxCodePoints: number): boolean {
  return value.length <= maxCodePoints || [...value].length <= maxCodePoints;
}

// A length check's message is its `RejectionCode`, which `validateChanges` reads back.
function createTextSchema(maxLength: number, rejectionCode: RejectionCode): z.ZodString {
  return z
    .string()
    .refine(value => isWithinLength(value, maxLength), rejectionCode)
    .meta({ maxLength });
}

function createLineSchema(maxLength: number, rejectionCode: RejectionCode): z.ZodString {
  return z
    .string()
    .refine(value => isWithinLength(value.trim(), maxLength), rejectionCode)
    .describe(`At most ${maxLength} code points after trimming`);
}

const textSchema = createTextSchema(MAX_SYNCED_TEXT_LENGTH, 'text_too_long');
const titleSchema = createLineSchema(MAX_TITLE_LENGTH, 'title_too_long');
const nameSchema = createLineSchema(MAX_NAME_LENGTH, 'name_too_long');
const questionTextSchema = createLineSchema(MAX_QUESTION_LENGTH, 'question_too_long');
const timestampSchema = z.iso.datetime({ offset: true }).max(MAX_TIMESTAMP_LENGTH);
/** A question id or a theme. */
export const bankKeySchema = z.string().min(1).max(MAX_KEY_LENGTH);
const bankKeyListSchema = z.array(bankKeySchema).max(MAX_LIST_LENGTH);

// No schema has a default or trims, because a pulled entity must equal the pushed one.

export const storySchema = z
  .object({
    id: uuidSchema,
    title: titleSchema.regex(/\S/),
    kind: bookKindSchema,
    authorName: nameSchema.nullish(),
    hiddenQuestionIds: bankKeyListSchema.nullish(),
    hiddenThemes: bankKeyListSchema.nullish(),
    skippedQuestionIds: bankKeyListSchema.nullish(),
    createdAt: timestampSchema,
    updatedAt: timestampSchema,
    deletedAt: timestampSchema.nullish(),
  })
  .meta({ id: 'Story' });

export const answerSchema = z
  .object({
    id: uuidSchema,
    storyId: uuidSchema,
    questionId: bankKeySchema.nullish(),
    questionText: questionTextSchema.nullish(),
    customPrompt: questionTextSchema.nullish(),
    subjectName: nameSchema.nullish(),
    text: textSchema,
    chapterId: uuidSchema.nullish(),
    source: z.enum(['bank', 'ai', 'gap']),
    createdAt: timestampSchema.nullish(),
    updatedAt: timestampSchema,
    deletedAt: timestampSchema.nullish(),
    purgedAt: timestampSchema.nullish(),
  })
  .meta({ id: 'Answer' });

export const momentSchema = z
  .object({
    id: uuidSchema,
    storyId: uuidSchema,
    title: createLineSchema(MAX_MOMENT_TITLE_LENGTH, 'title_too_long'),
    answerIds: z.array(uuidSchema).max(MAX_LIST_LENGTH),
    chapterId: uuidSchema.nullish(),
    order: z.int32(),
    fromAI: z.boolean(),
    theme: bankKeySchema.nullish(),
    updatedAt: timestampSchema.nullish(),
    deletedAt: timestampSchema.nullish(),
  })
  .meta({ id: 'Moment' });

export const chapterSchema = z
  .object({
    id: uuidSchema,
    storyId: uuidSchema,
    title: titleSchema,
    order: z.int32(),
    draft: textSchema,
    done: z.boolean(),
    wordCount: z.int32().nonnegative(),
    updatedAt: timestampSchema,
    deletedAt: timestampSchema.nullish(),
    purgedAt: timestampSchema.nullish(),
  })
  .refine(chapter => chapter.purgedAt || chapter.title.trim(), 'title is blank and purgedAt is not set')
  .meta({ id: 'Chapter' });
