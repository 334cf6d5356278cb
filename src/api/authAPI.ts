import type { AxiosInstance } from 'axios';

import { type ApiClient, buildAuthHeaders } from './apiClient';
import type { ApiSchemas } from './types';

export const authAPI = {
  requestCode: (client: ApiClient, email: string): Promise<void> =>
    client.sendPublicRequest({ method: 'post', url: '/auth/code', data: { email } }),

  createSession: (client: ApiClient, data: ApiSchemas['SessionRequest']): Promise<ApiSchemas['SessionResponse']> =>
    client.sendPublicRequest({ method: 'post', url: '/auth/session', data }),

  /** Runs after sign-out, so it bypasses `ApiClient`, which would report a failure in the banner. */
  deleteSession: (httpClient: AxiosInstance, token: string | null): Promise<unknown> =>
    httpClient.delete('/auth/session', { headers: buildAuthHeaders(token) }),
};
