import { beforeEach, expect, it } from 'vitest';

import { rateLimitCounters } from '../../src/rateLimits/tables';
import { postCodeRequest, postSession, requestCode } from '../support/auth';
import { advanceClock, MINUTE_MS } from '../support/clock';
import { database } from '../support/database';
import { startTestServer } from '../support/server';

const ONE_PER_MINUTE = { maxRequests: 1, windowSeconds: 60 };

beforeEach(async () => {
  await database.delete(rateLimitCounters);
});

it('limits codes by address, and says when to retry', async () => {
  const server = await startTestServer({ rateLimits: { signInCodeByEmail: ONE_PER_MINUTE } });
  await requestCode(server, 'rosa@example.com');

  const { body, headers } = await postCodeRequest(server, 'ROSA@example.com').expect(429);

  expect(body.code).toBe('rate_limited');
  expect(Number(headers['retry-after'])).toBeGreaterThan(0);
});

it('allows a request after the window ends', async () => {
  const server = await startTestServer({ rateLimits: { signInCodeByEmail: ONE_PER_MINUTE } });
  const { email } = await requestCode(server);

  advanceClock(MINUTE_MS);

  await postCodeRequest(server, email).expect(204);
});

it('shares a limit between instances', async () => {
  const options = { rateLimits: { signInCodeByEmail: ONE_PER_MINUTE } };
  const { email } = await requestCode(await startTestServer(options));

  await postCodeRequest(await startTestServer(options), email).expect(429);
});

it('limits sign-in attempts by client across addresses', async () => {
  const server = await startTestServer({ rateLimits: { signInAttemptByClient: ONE_PER_MINUTE } });
  await postSession(server, await requestCode(server)).expect(200);

  await postSession(server, await requestCode(server)).expect(429);
});

it.each([
  ['ignores X-Forwarded-For without a trusted proxy', 0, '192.0.2.1', '192.0.2.2', 429],
  ['separates clients behind a trusted proxy', 1, '192.0.2.1', '192.0.2.2', 204],
  ['ignores an address that the client prepends', 1, '192.0.2.1', '192.0.2.2, 192.0.2.1', 429],
  ['treats an IPv6 /64 network as one client', 1, '2001:db8::1', '2001:db8::2', 429],
  ['separates IPv6 networks', 1, '2001:db8:0:1::1', '2001:db8:0:2::1', 204],
  ['separates IPv4-mapped addresses', 1, '::ffff:192.0.2.1', '::ffff:192.0.2.2', 204],
])('%s', async (_name, trustedProxyCount, firstHeader, secondHeader, expectedStatus) => {
  const server = await startTestServer({ trustedProxyCount, rateLimits: { signInCodeByClient: ONE_PER_MINUTE } });
  await postCodeRequest(server).set('X-Forwarded-For', firstHeader).expect(204);

  await postCodeRequest(server).set('X-Forwarded-For', secondHeader).expect(expectedStatus);
});
