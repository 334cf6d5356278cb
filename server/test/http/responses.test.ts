import { expect, it } from 'vitest';

import { createDatabase } from '../../src/db/database';
import { createLogger } from '../../src/logger';
import { postPurchase } from '../credits/support';
import { requestCode } from '../support/auth';
import { databaseUrl } from '../support/database';
import { startTestServer } from '../support/server';

const server = await startTestServer();
const client = await server.signIn();

it('answers GET /health with 200 when the database answers', async () => {
  await server.http.get('/health').expect(200, { status: 'ok' });
});

it('answers GET /health with 503 when the database does not', async () => {
  const closedDatabase = createDatabase(databaseUrl, createLogger('silent'));
  await closedDatabase.$client.end();
  const { http } = await startTestServer({ database: closedDatabase });

  const { body } = await http.get('/health').expect(503);

  expect(body.code).toBe('database_unavailable');
});

it('sets security headers', async () => {
  const { headers } = await client.http.get('/account');

  expect(headers).toMatchObject({
    'strict-transport-security': expect.stringContaining('max-age='),
    'x-content-type-options': 'nosniff',
    'cache-control': 'no-store',
  });
});

it('allows no cross-origin reads', async () => {
  const { headers } = await server.http.get('/config').set('Origin', 'http://localhost:5173');

  expect(headers).not.toHaveProperty('access-control-allow-origin');
});

it('answers an unknown route with not_found', async () => {
  await client.http
    .get('/dev/sign-in-code')
    .expect(404, { code: 'not_found', message: 'No route matches GET /dev/sign-in-code' });
});

it.each([
  ['malformed JSON', () => client.http.post('/sync').type('json').send('{"changes":')],
  ['a missing body', () => client.http.post('/sync')],
  ['a body of the wrong type', () => client.http.post('/sync').send([])],
  ['a corrupt gzip body', () => client.http.post('/sync').set('Content-Encoding', 'gzip').send({})],
  ['invalid percent-encoding', () => client.http.delete('/stories/%E0%A4?reason=deleted')],
])('answers %s with invalid_request', async (_name, sendRequest) => {
  const { body } = await sendRequest().expect(400);

  expect(body).toEqual({ code: 'invalid_request', message: expect.any(String) });
});

it.each([
  [
    'deviceId',
    200,
    async deviceId => server.http.post('/auth/session').send({ ...(await requestCode(server)), deviceId }),
  ],
  ['receipt', 200, receipt => postPurchase(client, 'ai_monthly', { receipt })],
  ['referral code', 404, code => client.http.post('/referrals/claim').send({ code })],
])('answers a %s that holds NUL and a lone surrogate with %i', async (_name, expectedStatus, sendRequest) => {
  expect((await sendRequest('fake-\0\uD83C')).status).toBe(expectedStatus);
});
