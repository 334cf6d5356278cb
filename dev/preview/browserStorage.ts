import { createStore, delMany, keys, promisifyRequest, setMany } from 'idb-keyval';

import type { KeyValueStorage, SecretStorage } from '../../src/services/types';

export interface BrowserStorage extends KeyValueStorage {
  setDiskFull(isFull: boolean): void;
}

/** Reads with one range query, as SQLite does on a phone, rather than with one request for each key. */
async function readValues(
  objectStore: IDBObjectStore,
  requestedKeys: string[],
): Promise<Record<string, string | null>> {
  const sortedKeys = [...requestedKeys].sort();
  const range = IDBKeyRange.bound(sortedKeys[0], sortedKeys.at(-1));
  const [foundKeys, values] = await Promise.all([
    promisifyRequest(objectStore.getAllKeys(range)),
    promisifyRequest<string[]>(objectStore.getAll(range)),
  ]);
  const valuesByKey = new Map(foundKeys.map((key, index) => [key, values[index]]));
  return Object.fromEntries(requestedKeys.map(key => [key, valuesByKey.get(key) ?? null]));
}

export function createBrowserStorage(): BrowserStorage {
  const store = createStore('quillstep', 'values');
  let isDiskFull = false;
  return {
    setDiskFull(isFull) {
      isDiskFull = isFull;
    },
    getAllKeys: () => keys<string>(store),
    getMany: requestedKeys => store('readonly', objectStore => readValues(objectStore, requestedKeys)),
    async setMany(entries) {
      if (isDiskFull) {
        throw new Error('setMany failed because isDiskFull is true');
      }
      await setMany(Object.entries(entries), store);
    },
    removeMany: removedKeys => delMany(removedKeys, store),
  };
}

export const browserSecretStorage: SecretStorage = {
  getSecret: async name => localStorage.getItem(name),
  setSecret: async (name, value) => localStorage.setItem(name, value),
  removeSecret: async name => localStorage.removeItem(name),
};
