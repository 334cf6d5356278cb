import type { AxiosRequestConfig } from 'axios';

import type { Services } from '../services/types';
import { reportReachability } from '../store/actions/connectionActions';
import { endSession, getAccount } from '../store/actions/sessionActions';
import type { Stores } from '../store/stores';
import { classifyFailure, SessionEndedError } from './failures';

/** Each method resolves to the reply's body and updates the connection status. */
export interface ApiClient {
  /** Sends the bearer token. A 401 ends the session. Rejects unless one account stays signed in throughout. */
  sendRequest<Reply = void>(config: AxiosRequestConfig): Promise<Reply>;
  /** As `sendRequest`, but delivers the reply after a sign-out too, because the request cannot be repeated. */
  sendIrreversibleRequest<Reply = void>(config: AxiosRequestConfig): Promise<Reply>;
  sendPublicRequest<Reply = void>(config: AxiosRequestConfig): Promise<Reply>;
}

export function buildAuthHeaders(token: string | null): Record<string, string> {
  return token ? { Authorization: `Bearer ${token}` } : {};
}

export function createApiClient(
  { httpClient, secretStorage }: Pick<Services, 'httpClient' | 'secretStorage'>,
  stores: Stores,
): ApiClient {
  const isSignedIn = (uid: string | undefined): boolean => uid !== undefined && getAccount(stores)?.uid === uid;

  function assertSignedIn(uid: string | undefined): void {
    if (!isSignedIn(uid)) {
      throw new SessionEndedError(`uid ${uid} is not signed in`);
    }
  }

  async function sendPublicRequest<Reply>(config: AxiosRequestConfig): Promise<Reply> {
    try {
      const { data } = await httpClient.request<Reply>(config);
      reportReachability(stores, true);
      return data;
    } catch (error) {
      const failure = classifyFailure(error);
      if (failure !== 'timeout' && !config.signal?.aborted) {
        reportReachability(stores, failure !== 'offline');
      }
      throw error;
    }
  }

  async function sendIrreversibleRequest<Reply>(config: AxiosRequestConfig): Promise<Reply> {
    const uid = getAccount(stores)?.uid;
    const token = await secretStorage.getSecret('sessionToken');
    assertSignedIn(uid);
    try {
      return await sendPublicRequest<Reply>({ ...config, headers: buildAuthHeaders(token) });
    } catch (error) {
      // A late 401 for an earlier token must not end the session that replaced it.
      const isTokenRefused =
        classifyFailure(error) === 'unauthorized' && token === (await secretStorage.getSecret('sessionToken'));
      if (isTokenRefused && isSignedIn(uid)) {
        endSession(stores, { isExpired: true });
      }
      throw error;
    }
  }

  async function sendRequest<Reply>(config: AxiosRequestConfig): Promise<Reply> {
    const uid = getAccount(stores)?.uid;
    const reply = await sendIrreversibleRequest<Reply>(config);
    assertSignedIn(uid);
    return reply;
  }

  return { sendRequest, sendIrreversibleRequest, sendPublicRequest };
}
