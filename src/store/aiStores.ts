import type { Database } from './persistence/database';

export interface AiStores {}

export function createAiStores(_database: Database): AiStores {
  return {};
}
