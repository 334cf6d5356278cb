import type { z } from 'zod';

import type { KeyValueStorage } from '../../services/types';
import { buildKey, DEVICE_FORMAT_VERSION, parseKey, splitIntoCalls, TOMBSTONE } from './keys';
import { createWriteQueue, type WriteQueue } from './writeQueue';

/** The values of this table are read on demand and not at launch. */
export const HISTORY_TABLE = 'history';

export class UnsupportedFormatError extends Error {}

/** Tables of JSON rows over key-value storage, with one key for each row. */
export interface Database {
  writeQueue: WriteQueue;
  /** The keys of rows that failed to parse. They are left in storage. */
  unreadableKeys: string[];
  /** Lists the ids that the table held at launch. */
  listInitialIds(tableName: string): string[];
  /** Parses the rows that were read at launch and releases their JSON text, so call it once for each table. */
  takeInitialRows<Row>(tableName: string, schema: z.ZodType<Row>): Map<string, Row>;
  readRows<Row>(tableName: string, ids: string[], schema: z.ZodType<Row>): Promise<Map<string, Row>>;
  writeRow(tableName: string, id: string, row: unknown): void;
  removeRow(tableName: string, id: string): void;
}

function groupIdsByTable(keys: string[]): Map<string, string[]> {
  const idsByTable = new Map<string, string[]>();
  for (const { formatVersion, tableName, id } of keys.flatMap(key => parseKey(key) ?? [])) {
    if (formatVersion > DEVICE_FORMAT_VERSION) {
      throw new UnsupportedFormatError(`formatVersion ${formatVersion} exceeds ${DEVICE_FORMAT_VERSION}`);
    }
    const ids = idsByTable.get(tableName) ?? [];
    ids.push(id);
    idsByTable.set(tableName, ids);
  }
  return idsByTable;
}

async function readValues(storage: KeyValueStorage, keys: string[]): Promise<Map<string, string | null>> {
  const pages = await Promise.all(splitIntoCalls(keys).map(page => storage.getMany(page)));
  return new Map(pages.flatMap(page => Object.entries(page)));
}

/** Reads everything but History. No write is possible before it resolves, since it creates the write queue. */
export async function openDatabase(storage: KeyValueStorage): Promise<Database> {
  const keys = await storage.getAllKeys();
  const idsByTable = groupIdsByTable(keys);
  const historyPrefix = buildKey(HISTORY_TABLE, '');
  const initialValues = await readValues(
    storage,
    keys.filter(key => !key.startsWith(historyPrefix)),
  );
  const writeQueue = createWriteQueue(storage);
  const unreadableKeys: string[] = [];

  const listInitialIds = (tableName: string): string[] => idsByTable.get(tableName) ?? [];

  function takeRows<Row>(
    values: Map<string, string | null>,
    tableName: string,
    ids: string[],
    schema: z.ZodType<Row>,
  ): Map<string, Row> {
    const rows = new Map<string, Row>();
    for (const id of ids) {
      const key = buildKey(tableName, id);
      const value = values.get(key) ?? TOMBSTONE;
      values.delete(key);
      if (value !== TOMBSTONE) {
        try {
          rows.set(id, schema.parse(JSON.parse(value)));
        } catch {
          unreadableKeys.push(key);
        }
      }
    }
    return rows;
  }

  return {
    writeQueue,
    unreadableKeys,
    listInitialIds,
    takeInitialRows: (tableName, schema) => takeRows(initialValues, tableName, listInitialIds(tableName), schema),
    async readRows(tableName, ids, schema) {
      const rowKeys = ids.map(id => buildKey(tableName, id));
      const pendingValues = rowKeys.map(writeQueue.getPendingValue);
      const storedValues = await readValues(storage, rowKeys);
      const values = new Map(rowKeys.map((key, index) => [key, pendingValues[index] ?? storedValues.get(key) ?? null]));
      return takeRows(values, tableName, ids, schema);
    },
    writeRow: (tableName, id, row) => writeQueue.enqueueValue(buildKey(tableName, id), JSON.stringify(row)),
    removeRow: (tableName, id) => writeQueue.enqueueValue(buildKey(tableName, id), TOMBSTONE),
  };
}
