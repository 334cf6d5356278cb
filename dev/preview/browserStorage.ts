import { createStore, delMany, getMany, keys, setMany } from 'idb-keyval';

import type { KeyValueStorage, SecretStorage } from '../../src/services/types';

export interface BrowserStorage extends KeyValueStorage {
  setDiskFull(isFull: boolean): void;
}

export function createBrowserStorage(): BrowserStorage {
  const store = createStore('quillstep', 'values');
  let isDiskFull = false;
  return {
    setDiskFull(isFull) {
      isDiskFull = isFull;
    },
    getAllKeys: () => keys<string>(store),
    async getMany(requestedKeys) {
      const values = await getMany<string | undefined>(requestedKeys, store);
      return Object.fromEntries(requestedKeys.map((key, index) => [key, values[index] ?? null]));
    },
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
