import type { ApiClient } from './apiClient';
import type { ApiSchemas } from './types';

export const aiAPI = {
  suggestStructure: (
    client: ApiClient,
    data: ApiSchemas['AiStoryRequest'],
  ): Promise<ApiSchemas['SuggestStructureResponse']> =>
    client.sendIrreversibleRequest({ method: 'post', url: '/ai/suggestStructure', data }),

  findGaps: (client: ApiClient, data: ApiSchemas['AiStoryRequest']): Promise<ApiSchemas['FindGapsResponse']> =>
    client.sendIrreversibleRequest({ method: 'post', url: '/ai/findGaps', data }),

  suggestQuestions: (
    client: ApiClient,
    data: ApiSchemas['SuggestQuestionsRequest'],
  ): Promise<ApiSchemas['SuggestQuestionsResponse']> =>
    client.sendIrreversibleRequest({ method: 'post', url: '/ai/suggestQuestions', data }),

  proofreadText: (client: ApiClient, data: ApiSchemas['ProofreadRequest']): Promise<ApiSchemas['ProofreadResponse']> =>
    client.sendIrreversibleRequest({ method: 'post', url: '/ai/proofread', data }),
};
