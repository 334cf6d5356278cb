import { deriveCorrections, deriveGaps, deriveQuestions, deriveStructure } from '../../../server/dev/fakeAiResults';
import type { ApiSchemas } from '../../../src/api/types';
import { MAX_PROOFREAD_WORDS } from '../../../src/constants/limits';
import { countWords } from '../../../src/domain/countWords';
import { createApiError, type FakeRequest, type FakeRoutes } from './routing';

const SLOW_RESPONSE_MS = 8_000;
const CREDIT_SOURCES = ['planCredits', 'freeCredits', 'packCredits'] as const;

/** Applies the forced outcome to `items`. Only a non-empty result costs a credit. */
async function chargeForItems<Item>({ state, session }: FakeRequest, items: Item[]): Promise<Item[]> {
  const { account } = session.user;
  const creditSource = CREDIT_SOURCES.find(source => account[source] > 0);
  if (!creditSource) {
    throw createApiError(402, 'insufficient_credits');
  }
  if (state.aiOutcome === 'error') {
    throw createApiError(502, 'ai_failed');
  }
  if (state.aiOutcome === 'slow') {
    await new Promise(resolve => setTimeout(resolve, SLOW_RESPONSE_MS));
  }
  if (state.aiOutcome === 'empty' || items.length === 0) {
    return [];
  }
  account[creditSource] -= 1;
  return items;
}

function getSharedFields({ session }: FakeRequest): { account: ApiSchemas['Account']; wasExcerpted: boolean } {
  return { account: session.user.account, wasExcerpted: false };
}

type StoryRequest = FakeRequest<ApiSchemas['AiStoryRequest']>;

export const aiRoutes: FakeRoutes = {
  'POST /ai/suggestStructure': async (request: StoryRequest): Promise<ApiSchemas['SuggestStructureResponse']> => ({
    chapters: await chargeForItems(request, deriveStructure(request.body)),
    ...getSharedFields(request),
  }),

  'POST /ai/findGaps': async (request: StoryRequest): Promise<ApiSchemas['FindGapsResponse']> => ({
    gaps: await chargeForItems(request, deriveGaps(request.body)),
    ...getSharedFields(request),
  }),

  'POST /ai/suggestQuestions': async (
    request: FakeRequest<ApiSchemas['SuggestQuestionsRequest']>,
  ): Promise<ApiSchemas['SuggestQuestionsResponse']> => ({
    questions: await chargeForItems(request, deriveQuestions(request.body)),
    ...getSharedFields(request),
  }),

  'POST /ai/proofread': async (
    request: FakeRequest<ApiSchemas['ProofreadRequest']>,
  ): Promise<ApiSchemas['ProofreadResponse']> => {
    const { session, body } = request;
    if (countWords(body.text) > MAX_PROOFREAD_WORDS) {
      throw createApiError(413, 'chapter_too_long');
    }
    return { corrections: await chargeForItems(request, deriveCorrections(body.text)), account: session.user.account };
  },
};
