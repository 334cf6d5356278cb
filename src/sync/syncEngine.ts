import { createStore, type StoreApi } from 'zustand/vanilla';

import type { ApiClient } from '../api/apiClient';
import { classifyFailure, SessionEndedError } from '../api/failures';
import { getAccount } from '../store/actions/sessionActions';
import { detachLocalDeletions } from '../store/actions/syncActions';
import { pullRecords, resetSyncState } from './pullRecords';
import { pushChanges, pushRemovals } from './pushChanges';
import type { CycleContext, SyncDependencies } from './types';

/** Describes the cycles since the last successful one. */
interface SyncFailures {
  failureCount: number;
  hasTimedOut: boolean;
}

const NO_FAILURES: SyncFailures = { failureCount: 0, hasTimedOut: false };

export interface SyncEngine {
  failures: StoreApi<SyncFailures>;
  /** Settles with a cycle that starts after the call. Calls made during a cycle share the next one. */
  runCycle(): Promise<void>;
}

async function exchangeRecords(context: CycleContext): Promise<void> {
  await pullRecords(context);
  await pushChanges(context);
  await pushRemovals(context);
}

async function syncAccount(context: CycleContext): Promise<void> {
  await detachLocalDeletions(context.stores, context.uid);
  try {
    await exchangeRecords(context);
  } catch (error) {
    if (classifyFailure(error) !== 'epoch_changed') {
      throw error;
    }
    resetSyncState(context);
    await exchangeRecords(context);
  }
}

/** Signing out aborts the cycle, so that it cannot continue with the token of a later session. */
async function syncCurrentSession(dependencies: SyncDependencies): Promise<void> {
  const { stores, client } = dependencies;
  const uid = getAccount(stores)?.uid;
  if (uid === undefined) {
    throw new SessionEndedError('No account is signed in');
  }
  const controller = new AbortController();
  const unsubscribe = stores.session.store.subscribe(({ account }) => account?.uid !== uid && controller.abort());
  const abortableClient: ApiClient = {
    ...client,
    sendRequest: config => client.sendRequest({ ...config, signal: controller.signal }),
  };
  try {
    await syncAccount({ ...dependencies, uid, client: abortableClient });
  } catch (error) {
    throw controller.signal.aborted ? new SessionEndedError(`uid ${uid} was signed out during the cycle`) : error;
  } finally {
    unsubscribe();
  }
}

export function createSyncEngine(dependencies: SyncDependencies): SyncEngine {
  const failures = createStore(() => NO_FAILURES);
  let previousCycle: Promise<void> = Promise.resolve();
  let queuedCycle: Promise<void> | undefined;

  function recordFailure(error: unknown): void {
    const failure = classifyFailure(error);
    failures.setState(({ failureCount, hasTimedOut }) =>
      failure === 'unauthorized'
        ? NO_FAILURES
        : { failureCount: failureCount + 1, hasTimedOut: hasTimedOut || failure === 'timeout' },
    );
  }

  function runCycle(): Promise<void> {
    if (!queuedCycle) {
      queuedCycle = previousCycle.then(() => {
        queuedCycle = undefined;
        return syncCurrentSession(dependencies);
      });
      previousCycle = queuedCycle.then(() => failures.setState(NO_FAILURES), recordFailure);
    }
    return queuedCycle;
  }

  return { failures, runCycle };
}
