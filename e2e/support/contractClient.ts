import { randomUUID } from 'node:crypto';

import axios, { type CreateAxiosDefaults } from 'axios';

import { createFakeApi } from '../../dev/fakes/fakeApi';
import { API_URL } from './ports';
import { createEmail } from './signIn';

export const CONTRACT_TARGETS = ['fake API', 'real server'] as const;

/** Its clients resolve whatever the status, so that a test can assert on failures. */
export function connectToTarget(target: (typeof CONTRACT_TARGETS)[number]) {
  const fakeApi = target === 'fake API' ? createFakeApi() : undefined;
  const defaults: CreateAxiosDefaults = {
    baseURL: API_URL,
    adapter: fakeApi?.adapter,
    proxy: false,
    validateStatus: () => true,
  };
  const publicClient = axios.create(defaults);

  async function requestCode(email: string): Promise<string> {
    await publicClient.post('/auth/code', { email });
    return (
      fakeApi?.getLastSignInCode() ?? (await publicClient.get('/dev/sign-in-code', { params: { email } })).data.code
    );
  }

  function submitCode(email: string, code: string) {
    return publicClient.post('/auth/session', { email, code, deviceId: randomUUID() });
  }

  async function signInDevice(email = createEmail()) {
    const { token, account, isNewAccount } = (await submitCode(email, await requestCode(email))).data;
    const client = axios.create({ ...defaults, headers: { Authorization: `Bearer ${token}` } });
    return {
      email,
      account,
      isNewAccount,
      client,
      pullRecords: async (since = 0) => (await client.get('/sync', { params: { since } })).data,
      pushChanges: (changes: unknown[], epoch?: string) =>
        client.post('/sync', { appVersion: '1.0.0', epoch, changes }),
    };
  }

  return { publicClient, requestCode, submitCode, signInDevice };
}
