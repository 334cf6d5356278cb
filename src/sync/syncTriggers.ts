import type { Connectivity, Unsubscribe } from '../services/types';
import { createDebouncer } from '../store/debouncer';
import type { Stores } from '../store/stores';
import type { SyncEngine } from './syncEngine';
import { hasQueuedChanges } from './syncQueue';

const POLL_INTERVAL_MS = 15_000;
const MAX_POLL_INTERVAL_MS = 120_000;
const IDLE_PUSH_DELAY_MS = 2_000;
const MAX_PUSH_DELAY_MS = 10_000;

/** The interval doubles with each consecutive failure after the first. */
export function getPollInterval(failureCount: number): number {
  return Math.min(POLL_INTERVAL_MS * 2 ** Math.max(failureCount - 1, 0), MAX_POLL_INTERVAL_MS);
}

interface TriggerSources {
  stores: Stores;
  connectivity: Connectivity;
  engine: SyncEngine;
  uid: string;
}

/** Calls `startCycle` after a save, when a story is opened and on reconnect. */
export function subscribeToSyncTriggers(
  { stores, connectivity, engine, uid }: TriggerSources,
  startCycle: () => void,
): Unsubscribe {
  const pushDebouncer = createDebouncer(pushSavedChanges, IDLE_PUSH_DELAY_MS, MAX_PUSH_DELAY_MS);
  let wasConnected: boolean | null | undefined;

  function pushSavedChanges(): void {
    // After a failure the poll retries, so that typing does not defeat the backoff.
    if (engine.failures.getState().failureCount === 0 && hasQueuedChanges(stores, uid)) {
      startCycle();
    }
  }

  const cleanups = [
    pushDebouncer.cancelCall,
    stores.library.store.subscribe(pushDebouncer.scheduleCall),
    stores.storyStates.store.subscribe((states, previousStates) => {
      if (Object.entries(states).some(([id, { openedAt }]) => openedAt > (previousStates[id]?.openedAt ?? 0))) {
        startCycle();
      }
    }),
    connectivity.subscribe(isConnected => {
      if (wasConnected !== undefined && isConnected !== wasConnected && isConnected !== false) {
        startCycle();
      }
      wasConnected = isConnected;
    }),
  ];
  return () => cleanups.forEach(cleanUp => cleanUp());
}
