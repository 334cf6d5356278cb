import isEqual from 'fast-deep-equal';

import { syncAPI } from '../api/syncAPI';
import type { ApiSchemas } from '../api/types';
import { UNSYNCED } from '../domain/records';
import type { PullCursor } from '../store/syncStores';
import { applyRemoteRecords } from './applyRemoteRecords';
import { isAccountStory, listAccountStories, listRemovals } from './syncQueue';
import type { CycleContext } from './types';

const INITIAL_CURSOR: PullCursor = { version: 0, unlinkedStoryIds: [] };

export function getPullCursor({ stores, uid }: CycleContext): PullCursor {
  return stores.pullCursors.getRow(uid) ?? INITIAL_CURSOR;
}

function storePage(context: CycleContext, page: ApiSchemas['PullResponse']): void {
  const { stores, uid } = context;
  const cursor = getPullCursor(context);
  applyRemoteRecords(context, page.records);

  const storyIds = new Set([...cursor.unlinkedStoryIds, ...page.records.map(record => record.storyId)]);
  const unlinkedStoryIds = [...storyIds].filter(
    storyId => !isAccountStory(stores, uid, storyId) && !stores.storyRemovals.getRow(storyId),
  );
  const nextCursor = { version: page.cursor, epoch: page.epoch, unlinkedStoryIds };
  if (!isEqual(cursor, nextCursor)) {
    stores.pullCursors.setRow(uid, nextCursor);
  }
}

export async function pullRecords(context: CycleContext): Promise<void> {
  let hasMore = true;
  while (hasMore) {
    const cursor = getPullCursor(context);
    const page = await syncAPI.pullRecords(context.client, cursor.version, cursor.epoch);
    // Storing the page would undo a reset of the cursor that happened during the request.
    if (getPullCursor(context) === cursor) {
      storePage(context, page);
      hasMore = page.hasMore;
    }
  }
  context.stores.hasPulled.setState(true);
}

/** Queues every record and removal again, after the server was restored from a backup. */
export function resetSyncState(context: CycleContext): void {
  const { stores, uid } = context;
  const storyIds = listAccountStories(stores, uid).map(({ story }) => story.entity.id);
  const incompleteStoryIds = getPullCursor(context).unlinkedStoryIds.filter(id => !stores.library.getRecord(id));
  const records = [...storyIds, ...incompleteStoryIds].flatMap(stores.library.listRecords);

  stores.library.putRecords(records.map(record => ({ ...record, ...UNSYNCED })));
  for (const [storyId, removal] of listRemovals(stores, uid)) {
    stores.storyRemovals.setRow(storyId, { ...removal, isPending: true });
  }
  stores.pullCursors.setRow(uid, { ...getPullCursor(context), version: 0, epoch: undefined });
}
