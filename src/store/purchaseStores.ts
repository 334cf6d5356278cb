import { z } from 'zod';

import { type Purchase, purchaseSchema } from '../domain/purchase';
import type { Database } from './persistence/database';
import { createTable, type Table } from './persistence/table';

const purchaseRequestSchema = z.object({
  /** The story that the writer was unlocking. */
  storyId: z.string().nullable(),
  /** When the store reported that the payment awaits approval, in milliseconds since the epoch. */
  pendingSince: z.number().nullable(),
});

type PurchaseRequest = z.infer<typeof purchaseRequestSchema>;

export interface PurchaseStores {
  /** Both the cache of what is owned and the queue of what the server has yet to learn. */
  purchases: Table<Purchase>;
  /** Purchases that were started and have no transaction yet, by product id. */
  purchaseRequests: Table<PurchaseRequest>;
}

export function createPurchaseStores(database: Database): PurchaseStores {
  return {
    purchases: createTable(database, 'purchase', purchaseSchema),
    purchaseRequests: createTable(database, 'purchaseRequest', purchaseRequestSchema),
  };
}
