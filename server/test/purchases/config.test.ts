import { generateKeyPairSync } from 'node:crypto';

import { expect, it } from 'vitest';

import { loadPurchaseVerifier } from '../../src/purchases/config';
import { postPurchase } from '../credits/support';
import { startTestServer } from '../support/server';

const EC_KEY = generateKeyPairSync('ec', { namedCurve: 'P-256' }).privateKey.export({ type: 'pkcs8', format: 'pem' });
const APPLE_ENVIRONMENT = { APPLE_BUNDLE_ID: 'com.quillstep', APPLE_ISSUER_ID: 'issuer', APPLE_KEY_ID: 'key' };
const GOOGLE_ENVIRONMENT = {
  GOOGLE_PACKAGE_NAME: 'com.quillstep',
  GOOGLE_SERVICE_ACCOUNT_EMAIL: 'billing@example.com',
};

it.each(['apple', 'google'])('answers 503 for store %s without credentials', async store => {
  const server = await startTestServer({ purchaseVerifier: loadPurchaseVerifier({}) });

  const { body } = await postPurchase(await server.signIn(), 'full', { store }).expect(503);

  expect(body.code).toBe('store_unavailable');
});

it.each(['\n', '\r\n', '\\n'])('accepts a private key whose lines end with %j', lineBreak => {
  const environment = { ...APPLE_ENVIRONMENT, APPLE_PRIVATE_KEY: EC_KEY.replaceAll('\n', lineBreak) };

  expect(() => loadPurchaseVerifier(environment)).not.toThrow();
});

it.each([
  ['a missing key', APPLE_ENVIRONMENT, 'APPLE_PRIVATE_KEY'],
  ['a malformed key', { ...APPLE_ENVIRONMENT, APPLE_PRIVATE_KEY: 'key.p8' }, 'Expected a PEM private key'],
  ['a key of the wrong type', { ...GOOGLE_ENVIRONMENT, GOOGLE_PRIVATE_KEY: EC_KEY }, 'Expected an RSA key'],
])('refuses to start with %s', (_description, environment, expectedMessage) => {
  expect(() => loadPurchaseVerifier(environment)).toThrow(expectedMessage);
});
