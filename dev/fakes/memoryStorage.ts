import type { KeyValueStorage, SecretName, SecretStorage } from '../../src/services/types';

export interface MemoryStorage extends KeyValueStorage {
  values: Map<string, string>;
}

export function createMemoryStorage(initialValues: Record<string, string> = {}): MemoryStorage {
  const values = new Map(Object.entries(initialValues));
  return {
    values,
    getAllKeys: async () => [...values.keys()],
    getMany: async keys => Object.fromEntries(keys.map(key => [key, values.get(key) ?? null])),
    setMany: async entries => Object.entries(entries).forEach(([key, value]) => values.set(key, value)),
    removeMany: async keys => keys.forEach(key => values.delete(key)),
  };
}

export function createMemorySecretStorage(): SecretStorage {
  const secrets: Partial<Record<SecretName, string>> = {};
  return {
    getSecret: async name => secrets[name] ?? null,
    async setSecret(name, value) {
      secrets[name] = value;
    },
    async removeSecret(name) {
      delete secrets[name];
    },
  };
}
