import { z } from 'zod';

import { integerStringSchema, uuidSchema } from '../http/schemas';
import { MAX_SYNC_REQUEST_CHANGES } from '../limits';
import { answerSchema, chapterSchema, momentSchema, storySchema } from './entitySchemas';
import { rejectionCodeSchema } from './rejectionCodes';

const entityTypeSchema = z.enum(['story', 'answer', 'moment', 'chapter']).meta({ id: 'EntityType' });
const versionSchema = z.int().nonnegative();
const epochSchema = z.string().min(1);
export const removalReasonSchema = z.enum(['syncDisabled', 'deleted']).meta({ id: 'RemovalReason' });

const changeShape = { entityId: uuidSchema, storyId: uuidSchema, baseVersion: versionSchema };

export const syncChangeSchema = z
  .discriminatedUnion('entityType', [
    z.object({ entityType: z.literal('story'), ...changeShape, entity: storySchema }),
    z.object({ entityType: z.literal('answer'), ...changeShape, entity: answerSchema }),
    z.object({ entityType: z.literal('moment'), ...changeShape, entity: momentSchema }),
    z.object({ entityType: z.literal('chapter'), ...changeShape, entity: chapterSchema }),
  ])
  .meta({ id: 'SyncChange' });

const syncRecordSchema = z
  .object({
    entityType: entityTypeSchema,
    entityId: z.string(),
    storyId: z.string(),
    version: versionSchema,
    entity: z
      .union([storySchema, answerSchema, momentSchema, chapterSchema, z.null()])
      .describe('The entity that `entityType` names; null for a removed story'),
    removalReason: z.union([removalReasonSchema, z.null()]),
    isFromSameDevice: z.boolean(),
  })
  .meta({ id: 'SyncRecord' });

const rejectedChangeSchema = z
  .object({ entityId: z.string(), code: rejectionCodeSchema })
  .meta({ id: 'RejectedChange' });

export const pushRequestSchema = z
  .object({
    epoch: epochSchema.nullish(),
    appVersion: z.string(),
    changes: z.array(syncChangeSchema).max(MAX_SYNC_REQUEST_CHANGES),
  })
  .meta({ id: 'PushRequest' });

/** Leaves each change to `validateChanges`, so that an invalid one does not fail the request. */
export const pushEnvelopeSchema = pushRequestSchema.extend({ changes: z.array(z.unknown()) });

export const pushResponseSchema = z
  .object({
    appliedChanges: z.array(z.object({ entityId: z.string(), version: versionSchema }).meta({ id: 'AppliedChange' })),
    conflicts: z.array(syncRecordSchema),
    rejectedChanges: z.array(rejectedChangeSchema),
  })
  .meta({ id: 'PushResponse' });

export const pullQuerySchema = z.object({ since: integerStringSchema.optional(), epoch: epochSchema.optional() });

export const pullResponseSchema = z
  .object({ epoch: z.string(), records: z.array(syncRecordSchema), cursor: versionSchema, hasMore: z.boolean() })
  .meta({ id: 'PullResponse' });

export type EntityType = z.infer<typeof entityTypeSchema>;
export type RemovalReason = z.infer<typeof removalReasonSchema>;
export type SyncChange = z.infer<typeof syncChangeSchema>;
export type Entity = SyncChange['entity'];
export type SyncRecord = z.infer<typeof syncRecordSchema>;
export type RejectedChange = z.infer<typeof rejectedChangeSchema>;
export type PushResponse = z.infer<typeof pushResponseSchema>;
export type PullResponse = z.infer<typeof pullResponseSchema>;
