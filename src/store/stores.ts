import { z } from 'zod';

import type { KeyValueStorage } from '../services/types';
import { type AiStores, createAiStores } from './aiStores';
import { createEditorRegistry, type EditorRegistry } from './editorRegistry';
import { createHistoryStore, type HistoryStore } from './historyStore';
import { createLibraryStore, type LibraryStore } from './libraryStore';
import { openDatabase } from './persistence/database';
import { createTable, type Table } from './persistence/table';
import type { WriteQueue } from './persistence/writeQueue';
import { createPreferenceStores, type PreferenceStores } from './preferenceStores';
import { createPurchaseStores, type PurchaseStores } from './purchaseStores';
import { createSyncStores, type SyncStores } from './syncStores';

/** Everything that lives on the device. */
export interface Stores extends PreferenceStores, SyncStores, PurchaseStores, AiStores {
  library: LibraryStore;
  history: HistoryStore;
  editors: EditorRegistry;
  /** Words added on this device, by local date. */
  dailyWords: Table<number>;
  writeQueue: WriteQueue;
  unreadableKeys: string[];
}

export async function loadStores(storage: KeyValueStorage): Promise<Stores> {
  const database = await openDatabase(storage);
  return {
    library: createLibraryStore(database),
    history: createHistoryStore(database),
    editors: createEditorRegistry(database.writeQueue),
    dailyWords: createTable(database, 'dailyWords', z.int()),
    ...createPreferenceStores(database),
    ...createSyncStores(database),
    ...createPurchaseStores(database),
    ...createAiStores(database),
    writeQueue: database.writeQueue,
    unreadableKeys: database.unreadableKeys,
  };
}
