import type { ApiClient } from './apiClient';
import type { ApiSchemas } from './types';

export const referralsAPI = {
  claimReferral: (client: ApiClient, data: ApiSchemas['ClaimReferralRequest']): Promise<ApiSchemas['Account']> =>
    client.sendRequest({ method: 'post', url: '/referrals/claim', data }),
};
