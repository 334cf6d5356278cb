import type { Database } from './persistence/database';

export interface SyncStores {}

export function createSyncStores(_database: Database): SyncStores {
  return {};
}
