import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { healthAPI } from '../../api/healthAPI';
import { useServices } from '../../context/ServicesContext';
import { useStores } from '../../context/StoresContext';
import { useAccount } from '../../hooks/useAccount';
import { useApiClient } from '../../hooks/useApiClient';
import { useConnectionStatus } from '../../hooks/useConnectionStatus';
import { reportConnectivity } from '../../store/actions/connectionActions';

const HEALTH_CHECK_INTERVAL_MS = 15_000;

export function useConnectionMonitor(isForeground: boolean): void {
  const { connectivity } = useServices();
  const stores = useStores();
  const client = useApiClient();
  const account = useAccount();
  const status = useConnectionStatus();

  useEffect(
    () => connectivity.subscribe(isConnected => reportConnectivity(stores, isConnected)),
    [connectivity, stores],
  );

  // Signed out, no sync cycle runs whose reply would clear the banner.
  useQuery({
    queryKey: ['health'],
    queryFn: () => healthAPI.checkHealth(client),
    enabled: isForeground && !account && status !== 'online',
    refetchInterval: HEALTH_CHECK_INTERVAL_MS,
    notifyOnChangeProps: [],
  });
}
