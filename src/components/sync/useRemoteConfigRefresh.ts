import { useQuery } from '@tanstack/react-query';
import isEqual from 'fast-deep-equal';

import { configAPI } from '../../api/configAPI';
import { useServices } from '../../context/ServicesContext';
import { useStores } from '../../context/StoresContext';
import { useConnectionStatus } from '../../hooks/useConnectionStatus';
import { remoteConfigSchema } from '../../questions/remoteConfig';

const STALE_TIME_MS = 60 * 60_000;

/** Caches the changes to the question bank. A failed request or an invalid reply leaves the cache as it is. */
export function useRemoteConfigRefresh(isForeground: boolean): void {
  const { httpClient } = useServices();
  const { remoteConfig } = useStores();
  const isOnline = useConnectionStatus() === 'online';

  useQuery({
    queryKey: ['remoteConfig'],
    async queryFn() {
      const body = remoteConfigSchema.parse(await configAPI.getRemoteConfig(httpClient));
      if (!isEqual(body, remoteConfig.store.getState().body)) {
        remoteConfig.updateRow({ body });
      }
      return body;
    },
    enabled: isForeground && isOnline,
    staleTime: STALE_TIME_MS,
    notifyOnChangeProps: [],
  });
}
