import type { AxiosInstance } from 'axios';

export const configAPI = {
  /**
   * Bypasses `ApiClient`, because nothing needs this request and its failure must show no banner.
   * The platform's HTTP cache handles the ETag.
   */
  getRemoteConfig: async (httpClient: AxiosInstance): Promise<unknown> => (await httpClient.get('/config')).data,
};
