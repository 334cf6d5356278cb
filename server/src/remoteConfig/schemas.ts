import { z } from 'zod';

import { bookKindSchema } from '../http/schemas';
import { MAX_MOMENT_TITLE_LENGTH, MAX_QUESTION_LENGTH } from '../limits';
import { bankKeySchema } from '../sync/entitySchemas';
import { FACETS } from './facets';

// The objects are strict, so that a misspelt key in the operator's file is an error.
// `text` is copied into answers and `label` into moment titles, so each has that field's sync limit.
const questionSchema = z
  .strictObject({
    id: bankKeySchema,
    kinds: z.array(bookKindSchema).min(1),
    role: z.enum(['core', 'followUp', 'scene']),
    text: z.string().trim().min(1).max(MAX_QUESTION_LENGTH),
    hint: z.string().trim().max(MAX_QUESTION_LENGTH),
    label: z.string().trim().min(1).max(MAX_MOMENT_TITLE_LENGTH),
    tags: z.tuple([bankKeySchema, z.enum(FACETS)]).describe('The theme, then the facet'),
    order: z.int32(),
    isSensitive: z.boolean().optional(),
    isRepeatable: z.boolean().optional(),
  })
  .meta({ id: 'Question' });

const questionUpdateSchema = questionSchema
  .pick({ text: true, hint: true, label: true, order: true })
  .partial()
  .extend({ id: bankKeySchema })
  .meta({ id: 'QuestionUpdate' });

export const remoteConfigSchema = z
  .strictObject({
    addedQuestions: z.array(questionSchema),
    updatedQuestions: z.array(questionUpdateSchema).describe('Reworded and reordered questions of the bundled bank'),
    retiredQuestionIds: z.array(bankKeySchema),
  })
  .meta({ id: 'RemoteConfig' });

export type RemoteConfig = z.infer<typeof remoteConfigSchema>;
