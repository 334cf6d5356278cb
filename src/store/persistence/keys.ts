export const DEVICE_FORMAT_VERSION = 1;

/** Stays below the limit of `KeyValueStorage`. */
export const MAX_KEYS_PER_CALL = 900;

/**
 * The stored value of a removed key. A set plus a remove would be two transactions, so a removal is
 * first written as this value, atomically with the rest of its batch.
 */
export const TOMBSTONE = 'null';

const KEY_PATTERN = /^v(\d+)\/([^/]+)\/(.+)$/;

export interface ParsedKey {
  formatVersion: number;
  tableName: string;
  id: string;
}

export function buildKey(tableName: string, id: string): string {
  return `v${DEVICE_FORMAT_VERSION}/${tableName}/${id}`;
}

export function parseKey(key: string): ParsedKey | null {
  const [, formatVersion, tableName, id] = KEY_PATTERN.exec(key) ?? [];
  return tableName && id ? { formatVersion: Number(formatVersion), tableName, id } : null;
}

export function splitIntoCalls<Item>(items: Item[]): Item[][] {
  return Array.from({ length: Math.ceil(items.length / MAX_KEYS_PER_CALL) }, (_, index) =>
    items.slice(index * MAX_KEYS_PER_CALL, (index + 1) * MAX_KEYS_PER_CALL),
  );
}
