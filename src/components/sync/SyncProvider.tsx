import { type ReactElement, type ReactNode, useState } from 'react';

import { useServices } from '../../context/ServicesContext';
import { useStores } from '../../context/StoresContext';
import { SyncEngineProvider } from '../../context/SyncEngineContext';
import { useApiClient } from '../../hooks/useApiClient';
import { useAppStateChange } from '../../hooks/useAppStateChange';
import { useRefreshAccount } from '../../hooks/useRefreshAccount';
import { createSyncEngine } from '../../sync/syncEngine';
import { useConnectionMonitor } from './useConnectionMonitor';
import { useRemoteConfigRefresh } from './useRemoteConfigRefresh';
import { useSessionMonitor } from './useSessionMonitor';
import { useSyncSchedule } from './useSyncSchedule';

export interface SyncProviderProps {
  children: ReactNode;
}

/** Runs the background requests that keep the library, the account and the question bank current. */
export function SyncProvider({ children }: SyncProviderProps): ReactElement {
  const { appVersion } = useServices().deviceInfo;
  const stores = useStores();
  const client = useApiClient();
  const refreshAccount = useRefreshAccount();
  // A story from another device may have a purchase that the cached account lacks.
  const [engine] = useState(() => createSyncEngine({ stores, client, appVersion, onNewStory: refreshAccount }));
  const [isForeground, setIsForeground] = useState(true);

  useAppStateChange(setIsForeground);
  useConnectionMonitor(isForeground);
  useSessionMonitor(isForeground);
  useRemoteConfigRefresh(isForeground);
  useSyncSchedule(engine, isForeground);

  return <SyncEngineProvider value={engine}>{children}</SyncEngineProvider>;
}
