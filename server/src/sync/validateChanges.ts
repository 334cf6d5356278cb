import { z } from 'zod';

import { ApiError } from '../errors';
import { MAX_SYNC_REQUEST_CHANGES } from '../limits';
import { rejectionCodeSchema } from './rejectionCodes';
import { syncChangeSchema, type RejectedChange, type SyncChange } from './schemas';

const consistentChangeSchema = syncChangeSchema
  .refine(
    ({ entityId, storyId, entity }) =>
      entityId === entity.id && storyId === ('storyId' in entity ? entity.storyId : entity.id),
    'entityId or storyId differs from the entity',
  )
  .refine(
    ({ entityType, entityId, storyId }) => entityType === 'story' || entityId !== storyId,
    'entityId of a child equals storyId',
  );

const identifiedChangeSchema = z.object({ entityId: z.string() });

function describeInvalidChange(input: unknown, error: z.ZodError): RejectedChange {
  return {
    entityId: identifiedChangeSchema.safeParse(input).data?.entityId ?? '',
    code: rejectionCodeSchema.safeParse(error.issues[0]?.message).data ?? 'invalid_change',
  };
}

/** Applies every check that needs no stored data. Of several changes to one entity, the first is kept. */
export function validateChanges(inputs: unknown[]): { changes: SyncChange[]; rejectedChanges: RejectedChange[] } {
  if (inputs.length > MAX_SYNC_REQUEST_CHANGES) {
    throw new ApiError(
      'too_many_changes',
      `changes has ${inputs.length} items; the limit is ${MAX_SYNC_REQUEST_CHANGES}`,
    );
  }
  const changesById = new Map<string, SyncChange>();
  const rejectedChanges: RejectedChange[] = [];

  for (const input of inputs) {
    const { data: change, error } = consistentChangeSchema.safeParse(input);
    if (error) {
      rejectedChanges.push(describeInvalidChange(input, error));
    } else if (changesById.has(change.entityId)) {
      rejectedChanges.push({ entityId: change.entityId, code: 'duplicate_change' });
    } else {
      changesById.set(change.entityId, change);
    }
  }
  return { changes: [...changesById.values()], rejectedChanges };
}
