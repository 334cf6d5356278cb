import { type AxiosAdapter, AxiosError, type InternalAxiosRequestConfig } from 'axios';

import type { AiOutcome } from '../../../server/dev/fakeAiResults';
import { accountRoutes } from './accountRoutes';
import { aiRoutes } from './aiRoutes';
import { purchaseRoutes } from './purchaseRoutes';
import { createApiError, type FakeRoutes, ReplyError } from './routing';
import { createFakeState, type FakeState } from './state';
import { syncRoutes } from './syncRoutes';

export type { AiOutcome };

export interface FakeApi {
  adapter: AxiosAdapter;
  /** The fake's database, which a test may read and change. */
  state: FakeState;
  getLastSignInCode(): string | null;
  setAiOutcome(outcome: AiOutcome): void;
}

const ROUTES: FakeRoutes = {
  ...accountRoutes,
  ...syncRoutes,
  ...purchaseRoutes,
  ...aiRoutes,
  'GET /config': ({ state }) => state.remoteConfig,
  'GET /health': () => ({ status: 'ok' }),
};

function callRoute(state: FakeState, config: InternalAxiosRequestConfig): unknown {
  const { method = 'get', url = '', headers, data = '{}', params = {} } = config;
  const [, resource, pathId = ''] = url.split('/');
  const handleRequest = ROUTES[`${method.toUpperCase()} ${url}`] ?? ROUTES[`${method.toUpperCase()} /${resource}/:id`];
  if (!handleRequest) {
    throw createApiError(404, 'not_found');
  }
  const session = state.sessionsByToken.get(String(headers.Authorization).replace('Bearer ', ''));
  return handleRequest({
    state,
    pathId,
    query: params,
    body: JSON.parse(data) as never,
    get session() {
      if (!session) {
        throw createApiError(401, 'unauthorized');
      }
      return session;
    },
  });
}

async function getReply(
  state: FakeState,
  config: InternalAxiosRequestConfig,
): Promise<{ status: number; body: unknown }> {
  try {
    const body = await callRoute(state, config);
    return { status: body === undefined ? 204 : 200, body };
  } catch (error) {
    if (error instanceof ReplyError) {
      return error;
    }
    throw error;
  }
}

/** The server's routes, in memory. e2e/contract.spec.ts holds them to the real ones. */
export function createFakeApi(): FakeApi {
  const state = createFakeState();
  return {
    state,
    async adapter(config) {
      const { status, body } = await getReply(state, config);
      const response = { status, statusText: '', headers: {}, config, data: JSON.stringify(body) ?? '' };
      if (config.validateStatus?.(status) === false) {
        throw new AxiosError(
          `Request failed with status ${status}`,
          AxiosError.ERR_BAD_RESPONSE,
          config,
          null,
          response,
        );
      }
      return response;
    },
    getLastSignInCode: () => state.lastSignInCode,
    setAiOutcome(outcome) {
      state.aiOutcome = outcome;
    },
  };
}
