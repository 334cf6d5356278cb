import { AxiosError, isAxiosError } from 'axios';

import type { ApiSchemas } from './types';

/** The server's error code, or why there is none. `unknown` is an error that did not come from a request. */
export type ApiFailure = ApiSchemas['ErrorCode'] | 'offline' | 'timeout' | 'unknown';

/** The account that a request belongs to is not signed in. */
export class SessionEndedError extends Error {}

/** `offline` covers every case in which the API did not answer, a proxy's own error page included. */
export function classifyFailure(error: unknown): ApiFailure {
  if (error instanceof SessionEndedError) {
    return 'unauthorized';
  }
  if (!isAxiosError<Partial<ApiSchemas['ErrorResponse']> | null>(error)) {
    return 'unknown';
  }
  if (error.code === AxiosError.ECONNABORTED || error.code === AxiosError.ETIMEDOUT) {
    return 'timeout';
  }
  return error.response?.data?.code ?? 'offline';
}

export type FailureMessages = Partial<Record<ApiFailure, string>>;

const COMMON_MESSAGES: FailureMessages = {
  offline: 'Couldn’t reach Quillstep. Check your connection and try again.',
  timeout: 'The request failed because it took too long. Please try again.',
  rate_limited: 'That’s too many tries for now. Please try again later.',
  unauthorized: 'Please sign in again to continue.',
};

/** Returns the text to show for `error`. `messages` adds to, and overrides, the text that all requests share. */
export function describeFailure(error: unknown, messages: FailureMessages = {}): string {
  const failure = classifyFailure(error);
  return messages[failure] ?? COMMON_MESSAGES[failure] ?? 'The request failed. Please try again.';
}
