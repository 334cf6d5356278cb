import { HttpStatusCode } from 'axios';

import type { ApiClient } from './apiClient';
import type { ApiSchemas } from './types';

export const syncAPI = {
  pullRecords: (client: ApiClient, since: number, epoch?: string): Promise<ApiSchemas['PullResponse']> =>
    client.sendRequest({ url: '/sync', params: { since, epoch } }),

  pushChanges: (client: ApiClient, data: ApiSchemas['PushRequest']): Promise<ApiSchemas['PushResponse']> =>
    client.sendRequest({
      method: 'post',
      url: '/sync',
      data,
      validateStatus: status => status === HttpStatusCode.Ok || status === HttpStatusCode.Conflict,
    }),

  removeStory: (client: ApiClient, storyId: string, reason: ApiSchemas['RemovalReason']): Promise<void> =>
    client.sendRequest({ method: 'delete', url: `/stories/${storyId}`, params: { reason } }),
};
