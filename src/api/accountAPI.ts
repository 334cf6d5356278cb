import type { ApiClient } from './apiClient';
import type { ApiSchemas } from './types';

export const accountAPI = {
  getAccount: (client: ApiClient): Promise<ApiSchemas['Account']> => client.sendRequest({ url: '/account' }),

  deleteAccount: (client: ApiClient): Promise<void> =>
    client.sendIrreversibleRequest({ method: 'post', url: '/account/delete' }),
};
