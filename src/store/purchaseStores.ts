import type { Database } from './persistence/database';

export interface PurchaseStores {}

export function createPurchaseStores(_database: Database): PurchaseStores {
  return {};
}
