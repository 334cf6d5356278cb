import type { ApiClient } from './apiClient';
import type { ApiSchemas } from './types';

export const purchasesAPI = {
  recordPurchase: (
    client: ApiClient,
    data: ApiSchemas['RecordPurchaseRequest'],
  ): Promise<ApiSchemas['RecordPurchaseResponse']> => client.sendRequest({ method: 'post', url: '/purchases', data }),

  assignPurchase: (client: ApiClient, purchaseId: string, storyId: string | null): Promise<ApiSchemas['Account']> =>
    client.sendRequest({ method: 'patch', url: `/purchases/${purchaseId}`, data: { storyId } }),
};
