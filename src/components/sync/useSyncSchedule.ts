import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useStore } from 'zustand';

import { useServices } from '../../context/ServicesContext';
import { useStores } from '../../context/StoresContext';
import { useAccount } from '../../hooks/useAccount';
import { useAppStateChange } from '../../hooks/useAppStateChange';
import { useToast } from '../../hooks/useToast';
import type { SyncEngine } from '../../sync/syncEngine';
import { hasQueuedChanges } from '../../sync/syncQueue';
import { getPollInterval, subscribeToSyncTriggers } from '../../sync/syncTriggers';

export function useSyncSchedule(engine: SyncEngine, isForeground: boolean): void {
  const { connectivity } = useServices();
  const stores = useStores();
  const { showErrorToast } = useToast();
  const uid = useAccount()?.uid;
  const hasTimedOut = useStore(engine.failures, failures => failures.hasTimedOut);

  const { refetch } = useQuery({
    queryKey: ['sync', uid],
    queryFn: () => engine.runCycle().then(() => null),
    // Without data, `refetch` would join a running cycle instead of queuing another.
    initialData: null,
    enabled: uid !== undefined && isForeground,
    refetchInterval: () => getPollInterval(engine.failures.getState().failureCount),
    notifyOnChangeProps: [],
  });

  useEffect(
    () => (uid === undefined ? undefined : subscribeToSyncTriggers({ stores, connectivity, engine, uid }, refetch)),
    [connectivity, engine, refetch, stores, uid],
  );

  // The last words are pushed on leaving the app, so that they are there on the next device.
  useAppStateChange(isActive => {
    stores.editors.flushEditors();
    if (!isActive && uid !== undefined && hasQueuedChanges(stores, uid)) {
      refetch();
    }
  });

  useEffect(() => {
    if (hasTimedOut) {
      showErrorToast('The sync request failed. Your writing is saved here, and we’ll keep trying.');
    }
  }, [hasTimedOut, showErrorToast]);
}
