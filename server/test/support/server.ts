import { randomUUID } from 'node:crypto';

import supertest from 'supertest';
import { afterAll } from 'vitest';

import { createFakeLanguageModel } from '../../dev/fakeLanguageModel';
import { createFakeMailer } from '../../dev/fakeMailer';
import { fakePurchaseVerifier } from '../../dev/fakePurchaseVerifier';
import { RELAXED_RATE_LIMITS } from '../../dev/rateLimits';
import { findOrCreateAccount } from '../../src/accounts/service';
import { createApp } from '../../src/app';
import { createSession } from '../../src/auth/sessions';
import { startListener } from '../../src/http/listen';
import { createLogger } from '../../src/logger';
import { createRateLimiter } from '../../src/rateLimits/rateLimiter';
import { loadRemoteConfig } from '../../src/remoteConfig/loadRemoteConfig';
import { database, EMAIL_HASH_KEY } from './database';

const listeners = [];

afterAll(() => Promise.all(listeners.map(listener => listener.close())));

/** Creates a session on a new device, in the account `uid` or in a new account. */
export async function createSignedInClient(url, { uid, deviceId = randomUUID() } = {}) {
  uid ??= (await findOrCreateAccount(database, randomUUID())).uid;
  const token = await createSession(database, uid, deviceId);
  return { uid, token, deviceId, http: supertest.agent(url).auth(token, { type: 'bearer' }) };
}

/** Serves the app on the test file's database. `overrides` replaces dependencies of `createApp`. */
export async function startTestServer({ rateLimits = {}, ...overrides } = {}) {
  const logLines = [];
  const mailer = createFakeMailer();
  const dependencies = {
    database,
    logger: createLogger('info', { write: line => logLines.push(line) }),
    rateLimiter: createRateLimiter(database, { ...RELAXED_RATE_LIMITS, ...rateLimits }),
    mailer,
    languageModel: createFakeLanguageModel(),
    purchaseVerifier: fakePurchaseVerifier,
    emailHashKey: EMAIL_HASH_KEY,
    remoteConfig: await loadRemoteConfig(undefined),
    trustedProxyCount: 0,
    ...overrides,
  };
  const listener = await startListener(createApp(dependencies), 0, '127.0.0.1');
  listeners.push(listener);

  const url = `http://127.0.0.1:${listener.port}`;
  return { url, logLines, mailer, http: supertest(url), signIn: options => createSignedInClient(url, options) };
}
