import { createStore, type StoreApi } from 'zustand/vanilla';

import type { KeyValueStorage } from '../../services/types';
import { MAX_KEYS_PER_CALL, splitIntoCalls, TOMBSTONE } from './keys';

const RETRY_DELAY_MS = 3_000;

type Batch = Map<string, string>;

export interface WriteQueue {
  status: StoreApi<{ hasFailed: boolean }>;
  /**
   * All values enqueued in one synchronous run are stored in one atomic batch. A run of more than
   * `MAX_KEYS_PER_CALL` keys is stored in several batches, in the order of the calls.
   */
  enqueueValue(key: string, value: string): void;
  /** Returns the newest value of `key` that is not stored yet. */
  getPendingValue(key: string): string | undefined;
  /** Resolves once the queue is empty. It never rejects: a failed batch is retried until it is stored. */
  waitUntilStored(): Promise<void>;
  retryWrites(): void;
}

export function createWriteQueue(storage: KeyValueStorage): WriteQueue {
  const status = createStore(() => ({ hasFailed: false }));
  const sealedBatches: Batch[] = [];
  let openBatch: Batch = new Map();
  let waiters: (() => void)[] = [];
  let isWriting = false;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  function sealOpenBatch(): void {
    // Merging with a failed batch keeps one copy of each value, however long the disk stays full.
    const lastBatch = sealedBatches.at(-1);
    if (lastBatch && lastBatch.size + openBatch.size <= MAX_KEYS_PER_CALL) {
      openBatch.forEach((value, key) => lastBatch.set(key, value));
    } else {
      sealedBatches.push(...splitIntoCalls([...openBatch]).map(entries => new Map(entries)));
    }
    openBatch = new Map();
  }

  async function storeBatch(batch: Batch): Promise<void> {
    await storage.setMany(Object.fromEntries(batch));
    const removedKeys = [...batch.keys()].filter(key => batch.get(key) === TOMBSTONE);
    if (removedKeys.length > 0) {
      await storage.removeMany(removedKeys);
    }
  }

  async function drainQueue(): Promise<void> {
    if (isWriting) {
      return;
    }
    isWriting = true;
    clearTimeout(retryTimer);
    try {
      sealOpenBatch();
      while (sealedBatches[0]) {
        await storeBatch(sealedBatches[0]);
        sealedBatches.shift();
        sealOpenBatch();
      }
      waiters.forEach(resolve => resolve());
      waiters = [];
    } catch {
      retryTimer = setTimeout(drainQueue, RETRY_DELAY_MS);
    }
    isWriting = false;
    status.setState({ hasFailed: sealedBatches.length > 0 });
  }

  return {
    status,
    retryWrites: drainQueue,
    enqueueValue(key, value) {
      if (openBatch.size === 0) {
        Promise.resolve().then(drainQueue);
      }
      openBatch.delete(key);
      openBatch.set(key, value);
    },
    getPendingValue(key) {
      return [...sealedBatches, openBatch]
        .reverse()
        .find(batch => batch.has(key))
        ?.get(key);
    },
    async waitUntilStored() {
      if (openBatch.size > 0 || sealedBatches.length > 0) {
        await new Promise<void>(resolve => waiters.push(resolve));
      }
    },
  };
}
