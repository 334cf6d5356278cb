import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { accountSchema } from '../domain/account';
import type { Database } from './persistence/database';
import { createSingleRow, createTable, type SingleRow, type Table } from './persistence/table';

const sessionSchema = z.object({
  /** Null while signed out, whatever the keychain holds: on iOS it survives a reinstall. */
  account: accountSchema.nullable().default(null),
  /** The address last signed in with, which the server does not keep. */
  email: z.string().default(''),
  /** True from a 401 until the next sign-in. */
  isExpired: z.boolean().default(false),
});

const pullCursorSchema = z.object({
  version: z.int(),
  epoch: z.string().optional(),
  /** Stories that were pulled but do not sync here: their story record has not arrived, or is device-only. */
  unlinkedStoryIds: z.array(z.string()),
});

const storyRemovalSchema = z.object({
  ownerUid: z.string(),
  reason: z.enum(['syncDisabled', 'deleted']),
  /** True until the server has confirmed the removal. */
  isPending: z.boolean(),
});

const remoteConfigSchema = z.object({ body: z.unknown().default(null) });

type Session = z.infer<typeof sessionSchema>;
export type PullCursor = z.infer<typeof pullCursorSchema>;
export type StoryRemoval = z.infer<typeof storyRemovalSchema>;
export type ConnectionStatus = 'online' | 'offline' | 'unreachable';

interface Connection {
  status: ConnectionStatus;
  /** The phone's own report, which can be stale. */
  isReportedOffline: boolean;
}

export interface SyncStores {
  session: SingleRow<Session>;
  /** By account uid. */
  pullCursors: Table<PullCursor>;
  /** By story id. A confirmed removal is kept, to be sent again if the server is restored from a backup. */
  storyRemovals: Table<StoryRemoval>;
  /** The owner's uid, by story id, of each account story that was moved to Trash while its owner was signed out. */
  localDeletions: Table<string>;
  /** The last body of `GET /config`, which is validated when it is applied. */
  remoteConfig: SingleRow<z.infer<typeof remoteConfigSchema>>;
  /** In memory only. */
  connection: StoreApi<Connection>;
  /** In memory only. True from a complete pull until sign-out or a reset of the cursor. */
  hasPulled: StoreApi<boolean>;
}

export function createSyncStores(database: Database): SyncStores {
  return {
    session: createSingleRow(database, 'session', sessionSchema),
    pullCursors: createTable(database, 'pullCursor', pullCursorSchema),
    storyRemovals: createTable(database, 'storyRemoval', storyRemovalSchema),
    localDeletions: createTable(database, 'localDeletion', z.string()),
    remoteConfig: createSingleRow(database, 'remoteConfig', remoteConfigSchema),
    hasPulled: createStore(() => false),
    connection: createStore<Connection>(() => ({ status: 'online', isReportedOffline: false })),
  };
}
