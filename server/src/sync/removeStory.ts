import { and, eq } from 'drizzle-orm';

import { lockAccount } from '../accounts/queries';
import type { Session } from '../auth/sessions';
import { runTransaction, type Database } from '../db/database';
import { ApiError } from '../errors';
import { getMetadataById, writeRecords } from './queries';
import type { RemovalReason } from './schemas';
import { syncRecords, type RecordWrite } from './tables';

/** Replaces a story's records with one removal record. A repeated call changes nothing. */
export async function removeStory(
  database: Database,
  session: Session,
  storyId: string,
  removalReason: RemovalReason,
): Promise<void> {
  await runTransaction(database, async (transaction, client) => {
    const account = await lockAccount(transaction, session.uid);
    const stored = (await getMetadataById(client, session.uid, [storyId])).get(storyId);
    if (stored?.removalReason) {
      return;
    }
    if (stored && stored.entityType !== 'story') {
      throw new ApiError('invalid_request', `storyId ${storyId} has entityType ${stored.entityType}`);
    }

    const deletedRows = await transaction
      .delete(syncRecords)
      .where(and(eq(syncRecords.uid, session.uid), eq(syncRecords.storyId, storyId)))
      .returning({ byteCount: syncRecords.byteCount });
    const removal: RecordWrite = {
      entityType: 'story',
      entityId: storyId,
      storyId,
      version: account.syncCounter + 1,
      entity: null,
      removalReason,
      byteCount: 0,
      isCounted: false,
    };
    await writeRecords(client, session, {
      writes: [removal],
      syncCounter: removal.version,
      syncedBytes: deletedRows.reduce((total, row) => total - row.byteCount, account.syncedBytes),
    });
  });
}
