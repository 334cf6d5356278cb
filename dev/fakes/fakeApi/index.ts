import { type AxiosAdapter, AxiosError } from 'axios';

import type { AI_OUTCOMES } from '../../../server/dev/fakeAiResults';

export type AiOutcome = (typeof AI_OUTCOMES)[number];

export interface FakeApi {
  adapter: AxiosAdapter;
  getLastSignInCode(): string | null;
  setAiOutcome(outcome: AiOutcome): void;
}

export function createFakeApi(): FakeApi {
  return {
    adapter: config => Promise.reject(new AxiosError('Network Error', AxiosError.ERR_NETWORK, config)),
    getLastSignInCode: () => null,
    setAiOutcome: () => {},
  };
}
