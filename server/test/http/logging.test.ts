import { expect, it, onTestFinished, vi } from 'vitest';

import { postSession, requestCode } from '../support/auth';
import { buildAnswer, buildStory } from '../support/builders';
import { database } from '../support/database';
import { startTestServer } from '../support/server';
import { buildChange, postChanges } from '../support/sync';

/** PostgreSQL quotes the failing row in this error, and Drizzle quotes the bound parameters. */
async function failInserts(tableName) {
  await database.$client.query(`alter table ${tableName} add constraint injected_failure check (false) not valid`);
  onTestFinished(() => database.$client.query(`alter table ${tableName} drop constraint injected_failure`));
}

async function pushWithFailingQuery(text) {
  const server = await startTestServer();
  const client = await server.signIn({ deviceId: `\n    at ${text}` });
  await failInserts('sync_records');
  const response = await postChanges(client, [buildChange(buildAnswer(buildStory(), { text }))]).expect(500);
  return { log: server.logLines.join(), token: client.token, body: response.body };
}

it('logs the SQLSTATE and constraint of a failed query', async () => {
  const { log } = await pushWithFailingQuery('blue gate');

  expect(log).toContain('"code":"23514","constraint":"injected_failure"');
});

it('logs no text or token when a query fails', async () => {
  const { log, token } = await pushWithFailingQuery('blue gate');

  expect(log).not.toMatch(new RegExp(`blue gate|${token}`));
});

it('tells the client nothing about a failed query', async () => {
  const { body } = await pushWithFailingQuery('blue gate');

  expect(body).toEqual({ code: 'internal_error', message: 'The request failed on the server' });
});

it('logs no address or code when a sign-in query fails', async () => {
  const server = await startTestServer();
  const request = await requestCode(server, 'okafor@example.com');
  await failInserts('sessions');

  await postSession(server, request).expect(500);

  expect(server.logLines.join()).toContain('Request failed');
  expect(server.logLines.join()).not.toMatch(new RegExp(`okafor|\\b${request.code}\\b`));
});

it('logs no text from malformed JSON or a query string', async () => {
  const server = await startTestServer();
  const client = await server.signIn();

  await client.http.post('/sync?title=plums').type('json').send('{"text": plums}').expect(400);

  await vi.waitFor(() => expect(server.logLines.join()).toContain('"status":400'));
  expect(server.logLines.join()).not.toContain('plums');
});
