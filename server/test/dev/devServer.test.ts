import { randomUUID } from 'node:crypto';

import { expect, it, onTestFinished } from 'vitest';

import { startListener } from '../../src/http/listen';
import { postCodeRequest, postSession } from '../support/auth';
import { databaseUrl } from '../support/database';
import { spawnEntryPoint, waitUntilListening } from '../support/processes';
import { createSignedInClient } from '../support/server';

function startDevServer(environment = {}) {
  return waitUntilListening(spawnEntryPoint('dev/index.ts', environment));
}

it('creates and migrates a missing database', async () => {
  const missingDatabaseUrl = new URL(databaseUrl);
  missingDatabaseUrl.pathname += '_dev';

  const server = await startDevServer({ DATABASE_URL: missingDatabaseUrl.href });

  await postCodeRequest(server).expect(204);
});

it('prints one line that names DATABASE_URL when no database answers', async () => {
  const listener = await startListener(() => {}, 0, '127.0.0.1');
  onTestFinished(() => listener.close());

  const server = spawnEntryPoint('dev/index.ts', {
    DATABASE_URL: `postgres://postgres@127.0.0.1:${listener.port}/none`,
  });

  expect(await server.exitCode).toBe(1);
  expect(server.getOutput()).toMatch(/^.*DATABASE_URL.*\n$/);
});

it.each([
  ['the given address', { email: 'First@example.com' }, 'first@example.com'],
  ['the last address when none is given', {}, 'second@example.com'],
])('returns the sign-in code of %s', async (_name, query, email) => {
  const server = await startDevServer();
  await postCodeRequest(server, 'first@example.com');
  await postCodeRequest(server, 'second@example.com');

  const { body } = await server.http.get('/dev/sign-in-code').query(query).expect(200);

  await postSession(server, { email, code: body.code }).expect(200);
});

it("sets the fake model's outcome", async () => {
  const server = await startDevServer();
  const client = await createSignedInClient(server.url);

  await server.http.put('/dev/ai-outcome').send({ outcome: 'error' }).expect(204);

  await client.http
    .post('/ai/proofread')
    .send({ requestId: randomUUID(), storyId: randomUUID(), kind: 'memoir', text: 'teh ferry' })
    .expect(502);
});

it('allows cross-origin requests from localhost only', async () => {
  const server = await startDevServer();
  const origins = ['http://localhost:5173', 'http://127.0.0.1:4000', 'http://localhost.example.com'];

  const responses = await Promise.all(origins.map(origin => server.http.options('/sync').set('Origin', origin)));

  expect(responses.map(response => response.headers['access-control-allow-origin'])).toEqual([
    origins[0],
    origins[1],
    undefined,
  ]);
});
