import type { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Database } from './database';

/** A zustand store of rows by id. Changes apply at once in memory, and each row is stored under its own key. */
export interface Table<Row> {
  store: StoreApi<Record<string, Row>>;
  getRow(id: string): Row | undefined;
  setRow(id: string, row: Row): void;
  removeRow(id: string): void;
}

export function createTable<Row>(database: Database, tableName: string, schema: z.ZodType<Row>): Table<Row> {
  const store = createStore(() => Object.fromEntries(database.takeInitialRows(tableName, schema)));
  return {
    store,
    getRow: id => store.getState()[id],
    setRow(id, row) {
      database.writeRow(tableName, id, row);
      store.setState({ [id]: row });
    },
    removeRow(id) {
      const rows = { ...store.getState() };
      delete rows[id];
      database.removeRow(tableName, id);
      store.setState(rows, true);
    },
  };
}

/** A zustand store of one small object, stored under one key. */
export interface SingleRow<Row> {
  store: StoreApi<Row>;
  updateRow(changes: Partial<Row>): void;
}

const SINGLE_ROW_ID = 'current';

/** Every field of `schema` needs a default. */
export function createSingleRow<Row>(database: Database, tableName: string, schema: z.ZodType<Row>): SingleRow<Row> {
  const store = createStore(() => database.takeInitialRows(tableName, schema).get(SINGLE_ROW_ID) ?? schema.parse({}));
  return {
    store,
    updateRow(changes) {
      database.writeRow(tableName, SINGLE_ROW_ID, { ...store.getState(), ...changes });
      store.setState(changes);
    },
  };
}
