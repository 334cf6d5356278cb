import { and, eq, getTableColumns, gt, lt, sql } from 'drizzle-orm';

import type { Session } from '../auth/sessions';
import type { Database } from '../db/database';
import { convertToSyncRecord } from './records';
import type { PullResponse } from './schemas';
import { syncRecords, type SyncRecordRow } from './tables';

const MAX_PAGE_RECORDS = 500;
/** A page ends with the record that reaches this size. */
const PAGE_BYTE_THRESHOLD = 2_000_000;

async function getPage(database: Database, uid: string, since: number): Promise<SyncRecordRow[]> {
  const { byteCount, version } = syncRecords;
  const candidates = database
    .select({
      ...getTableColumns(syncRecords),
      byteOffset: sql`sum(${byteCount}) over (order by ${version}) - ${byteCount}`.as('byte_offset'),
    })
    .from(syncRecords)
    .where(and(eq(syncRecords.uid, uid), gt(version, since)))
    .orderBy(version)
    .limit(MAX_PAGE_RECORDS)
    .as('candidates');
  return database
    .select()
    .from(candidates)
    .where(lt(candidates.byteOffset, PAGE_BYTE_THRESHOLD))
    .orderBy(candidates.version);
}

export async function pullRecords(database: Database, session: Session, since: number): Promise<PullResponse> {
  const rows = await getPage(database, session.uid, since);
  const cursor = rows.at(-1)?.version ?? since;
  return {
    epoch: session.syncEpoch,
    records: rows.map(row => convertToSyncRecord(row, session.deviceId)),
    cursor,
    // A record is only ever replaced by a newer one, so one at or above `syncCounter` always exists.
    hasMore: cursor < session.totals.syncCounter,
  };
}
