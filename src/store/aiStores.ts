import { createStore, type StoreApi } from 'zustand/vanilla';

import { type AiReview, aiReviewSchema } from '../domain/aiReview';
import type { Database } from './persistence/database';
import { createTable, type Table } from './persistence/table';

/** A request is in the foreground until the writer leaves its progress sheet. */
type AiRequestMode = 'foreground' | 'background';

/** Both stores are keyed by `getTargetKey`. */
export interface AiStores {
  /** Results that wait for the writer's decisions. They are never synced. */
  aiReviews: Table<AiReview>;
  /** The requests in progress, in memory only. */
  aiRequests: StoreApi<Record<string, AiRequestMode | undefined>>;
}

export function createAiStores(database: Database): AiStores {
  return {
    aiReviews: createTable(database, 'aiReview', aiReviewSchema),
    aiRequests: createStore(() => ({})),
  };
}
