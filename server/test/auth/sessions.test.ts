import { randomUUID } from 'node:crypto';

import { expect, it } from 'vitest';

import { routes } from '../../src/routes';
import { advanceClock, DAY_MS } from '../support/clock';
import { startTestServer } from '../support/server';

const server = await startTestServer();

it.each(routes.filter(route => !route.isPublic))('requires a token for $method $path', async ({ method, path }) => {
  const { body } = await server.http[method](path.replace(/:\w+/, randomUUID())).expect(401);

  expect(body.code).toBe('unauthorized');
});

it('rejects an unknown token', async () => {
  await server.http.get('/account').auth('unknown', { type: 'bearer' }).expect(401);
});

it('revokes the token at sign-out', async () => {
  const client = await server.signIn();

  await client.http.delete('/auth/session').expect(204);

  await client.http.get('/account').expect(401);
});

it("keeps another device's token at sign-out", async () => {
  const client = await server.signIn();
  const otherDevice = await server.signIn({ uid: client.uid });

  await client.http.delete('/auth/session').expect(204);

  await otherDevice.http.get('/account').expect(200);
});

it('expires a token after 181 days unused', async () => {
  const client = await server.signIn();

  advanceClock(181 * DAY_MS);

  await client.http.get('/account').expect(401);
});

it('keeps a token that is used every 179 days', async () => {
  const client = await server.signIn();

  advanceClock(179 * DAY_MS);
  await client.http.get('/account').expect(200);
  advanceClock(179 * DAY_MS);

  await client.http.get('/account').expect(200);
});
