import type { ApiSchemas } from '../../../src/api/types';
import type { FakeSession, FakeState } from './state';

export interface FakeRequest<Body = unknown> {
  state: FakeState;
  /** Reading it throws a 401 unless the request has a valid token. */
  session: FakeSession;
  body: Body;
  query: Record<string, string | number | undefined>;
  /** The value of `:id` in the route's path. */
  pathId: string;
}

/** Handlers by method and path. Each returns the reply's body, or nothing for a 204. */
export type FakeRoutes = Record<string, (request: FakeRequest<never>) => unknown>;

/** Thrown by a handler to reply with a status other than 200 or 204. */
export class ReplyError extends Error {
  constructor(
    readonly status: number,
    readonly body: unknown,
  ) {
    super(`Request failed with status ${status}`);
  }
}

export function createApiError(status: number, code: ApiSchemas['ErrorCode']): ReplyError {
  return new ReplyError(status, { code, message: `The fake API refused the request with code ${code}` });
}
