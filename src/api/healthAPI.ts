import type { ApiClient } from './apiClient';

export const healthAPI = {
  checkHealth: (client: ApiClient): Promise<unknown> => client.sendPublicRequest({ url: '/health' }),
};
