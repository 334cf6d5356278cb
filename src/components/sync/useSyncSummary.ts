import { useStore } from 'zustand';

import { useStores } from '../../context/StoresContext';
import { useSyncEngine } from '../../context/SyncEngineContext';
import { listActiveStories } from '../../domain/storyContent';
import { useConnectionStatus } from '../../hooks/useConnectionStatus';
import { useLibrary } from '../../hooks/useLibrary';
import { getBlockingReason, listDirtyRecords, listPendingRemovals, listPushableRecords } from '../../sync/syncQueue';

/** The state of the whole account's sync, in a few words. */
export function useSyncSummary(uid: string): string {
  const stores = useStores();
  const isOnline = useConnectionStatus() === 'online';
  const hasFailed = useStore(useSyncEngine().failures, failures => failures.failureCount > 0);
  const hasPulled = useStore(stores.hasPulled);
  const hasRemovals = useStore(stores.storyRemovals.store, () => listPendingRemovals(stores, uid).length > 0);
  const hasChanges = useLibrary(() => listPushableRecords(stores, uid).length > 0);
  const isBlocked = useLibrary(library =>
    listActiveStories(library).some(
      records => records.story.ownerUid === uid && listDirtyRecords(records).some(getBlockingReason),
    ),
  );

  if (!isOnline) {
    return 'waiting for a connection';
  }
  if (hasFailed) {
    return 'didn’t finish, trying again soon';
  }
  if (!hasPulled || hasChanges || hasRemovals) {
    return 'in progress';
  }
  return isBlocked ? 'needs your attention' : 'up to date';
}
