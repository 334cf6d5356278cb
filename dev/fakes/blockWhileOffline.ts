import { AxiosError, type AxiosInstance } from 'axios';

import type { FakeConnectivity } from './fakeConnectivity';

/** Makes `httpClient` fail as it would in airplane mode, whenever `connectivity` is offline. */
export function blockWhileOffline(httpClient: AxiosInstance, connectivity: FakeConnectivity): AxiosInstance {
  httpClient.interceptors.request.use(config => {
    if (connectivity.isOffline()) {
      throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    }
    return config;
  });
  return httpClient;
}
