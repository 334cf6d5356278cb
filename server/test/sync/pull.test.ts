import { expect, it } from 'vitest';

import { rotateSyncEpoch } from '../../src/serverState/service';
import { buildAnswer, buildStory } from '../support/builders';
import { database } from '../support/database';
import { startTestServer } from '../support/server';
import { buildChange, createEntities, postChanges, pullEntities, pullPage, pushEntity } from '../support/sync';

const server = await startTestServer();
const story = buildStory();

async function signInWithAnswers(answerCount, text = 'Plums') {
  const client = await server.signIn();
  await createEntities(
    client,
    Array.from({ length: answerCount }, () => buildAnswer(story, { text })),
  );
  return client;
}

it('returns the records above since, in version order', async () => {
  const page = await pullPage(await signInWithAnswers(3), 1);

  expect(page).toMatchObject({ records: [{ version: 2 }, { version: 3 }], cursor: 3, hasMore: false });
});

it('keeps the cursor when nothing is new', async () => {
  const page = await pullPage(await signInWithAnswers(3), 3);

  expect(page).toEqual({ epoch: expect.any(String), records: [], cursor: 3, hasMore: false });
});

it("marks only the caller's own records as from the same device", async () => {
  const client = await signInWithAnswers(1);
  await pushEntity(await server.signIn({ uid: client.uid }), story);

  const { records } = await pullPage(client);

  expect(records.map(record => record.isFromSameDevice)).toEqual([true, false]);
});

it('ends a page at 500 records', async () => {
  const client = await signInWithAnswers(501);

  expect(await pullPage(client, 0)).toMatchObject({ cursor: 500, hasMore: true });
  expect(await pullPage(client, 1)).toMatchObject({ cursor: 501, hasMore: false });
});

it('ends a page with the record that reaches 2 MB', async () => {
  const { cursor, hasMore } = await pullPage(await signInWithAnswers(12, 'a'.repeat(200_000)));

  expect({ cursor, hasMore }).toEqual({ cursor: 10, hasMore: true });
});

it.each([
  ['Android', 'gzip', 'gzip'],
  ['iOS', 'gzip, deflate, br', 'br'],
])('compresses a page for %s', async (_platform, acceptEncoding, expectedEncoding) => {
  const client = await signInWithAnswers(20);

  await client.http.get('/sync').set('Accept-Encoding', acceptEncoding).expect('Content-Encoding', expectedEncoding);
});

it('skips no record that is pushed during a series of pulls', async () => {
  const client = await server.signIn();
  const pushes = Promise.all(Array.from({ length: 30 }, () => pushEntity(client, buildAnswer(story))));
  const versions = [];

  for (let cursor = 0; cursor < 30;) {
    const page = await pullPage(client, cursor);
    versions.push(...page.records.map(record => record.version));
    cursor = page.cursor;
  }
  await pushes;

  expect(versions).toEqual(Array.from({ length: 30 }, (_, index) => index + 1));
});

it.each(['', '-1', '1.5', '1e3', '99999999999999999999'])('rejects since=%j', async since => {
  const client = await server.signIn();

  await client.http
    .get('/sync')
    .query({ since })
    .expect(400, { code: 'invalid_request', message: 'since: Expected a non-negative integer' });
});

it('accepts the current epoch', async () => {
  const client = await server.signIn();
  const { epoch } = await pullPage(client);

  await client.http.get('/sync').query({ since: 0, epoch }).expect(200);
});

it('answers a pull with 410 after the epoch changes', async () => {
  const client = await server.signIn();
  const { epoch } = await pullPage(client);
  await rotateSyncEpoch(database);

  const { body } = await client.http.get('/sync').query({ since: 0, epoch }).expect(410);

  expect(body.code).toBe('epoch_changed');
});

it('stores nothing from a push with an old epoch', async () => {
  const client = await server.signIn();

  await postChanges(client, [buildChange(story)], 'old-epoch').expect(410);

  expect(await pullEntities(client)).toEqual([]);
});
