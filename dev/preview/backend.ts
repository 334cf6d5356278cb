import type { AxiosInstance } from 'axios';

import { createHttpClient } from '../../src/api/httpClient';
import { type AiOutcome, createFakeApi } from '../fakes/fakeApi';

const API_URL: string = import.meta.env.VITE_API_URL ?? 'http://localhost:3000';

export interface Backend {
  httpClient: AxiosInstance;
  getLastSignInCode(): Promise<string | null>;
  setAiOutcome(outcome: AiOutcome): Promise<unknown>;
}

export function connectToLocalServer(): Backend {
  const devClient = createHttpClient(`${API_URL}/dev`);
  return {
    httpClient: createHttpClient(API_URL),
    getLastSignInCode: async () => (await devClient.get<{ code: string | null }>('/sign-in-code')).data.code,
    setAiOutcome: outcome => devClient.put('/ai-outcome', { outcome }),
  };
}

export function connectToFakeApi(): Backend {
  const fakeApi = createFakeApi();
  return {
    httpClient: createHttpClient(API_URL, fakeApi.adapter),
    getLastSignInCode: async () => fakeApi.getLastSignInCode(),
    setAiOutcome: async outcome => fakeApi.setAiOutcome(outcome),
  };
}
