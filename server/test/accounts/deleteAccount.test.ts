import { randomUUID } from 'node:crypto';

import { expect, it } from 'vitest';

import { getAccountRow } from '../../src/accounts/queries';
import { computeSha256 } from '../../src/hash';
import { generateEmail, requestCode, signInByEmail } from '../support/auth';
import { buildAnswer, buildStory } from '../support/builders';
import { database } from '../support/database';
import { dumpDatabase } from '../support/dumpDatabase';
import { startTestServer } from '../support/server';
import { createEntities, pullEntities, pushEntity } from '../support/sync';

const server = await startTestServer();

/** Creates an account with a row in every table, and lists the values that identify those rows. */
async function createPopulatedAccount(email = generateEmail()) {
  const { account } = await signInByEmail(server, email);
  const client = await server.signIn({ uid: account.uid });
  const story = buildStory();
  const receipt = `fake-${randomUUID()}`;
  await createEntities(client, [story, buildAnswer(story)]);
  await client.http
    .post('/purchases')
    .send({ store: 'apple', productId: 'ai_monthly', receipt, storyId: null })
    .expect(200);
  await client.http
    .post('/ai/proofread')
    .send({ requestId: randomUUID(), storyId: story.id, kind: story.kind, text: 'teh ferry' })
    .expect(200);
  await requestCode(server, email);

  const { uid, emailHash } = await getAccountRow(database, account.uid);
  return { client, identifiers: [uid, emailHash, computeSha256(uid), computeSha256(emailHash), story.id, receipt] };
}

async function findStoredValues(values) {
  const dump = await dumpDatabase();
  return values.filter(value => dump.includes(value));
}

it('leaves no row of the account in any table', async () => {
  const { client, identifiers } = await createPopulatedAccount();
  expect(await findStoredValues(identifiers)).toEqual(identifiers);

  await client.http.post('/account/delete').expect(204);

  expect(await findStoredValues(identifiers)).toEqual([]);
});

it("keeps another account's rows", async () => {
  const { identifiers } = await createPopulatedAccount();
  const client = await server.signIn();

  await client.http.post('/account/delete').expect(204);

  expect(await findStoredValues(identifiers)).toEqual(identifiers);
});

it('leaves no record that is pushed concurrently', async () => {
  const client = await server.signIn();
  const pushes = Array.from({ length: 10 }, () => pushEntity(client, buildStory()));

  await Promise.all([client.http.post('/account/delete').expect(204), ...pushes]);

  expect(await findStoredValues([client.uid])).toEqual([]);
});

it('signs out every device', async () => {
  const client = await server.signIn();
  const otherDevice = await server.signIn({ uid: client.uid });

  await client.http.post('/account/delete').expect(204);

  await otherDevice.http.get('/sync').expect(401);
});

it('gives the same address a new, empty account', async () => {
  const { client } = await createPopulatedAccount('rosa@example.com');
  await client.http.post('/account/delete').expect(204);

  const { account, isNewAccount } = await signInByEmail(server, 'rosa@example.com');

  expect(isNewAccount).toBe(true);
  expect(await pullEntities(await server.signIn({ uid: account.uid }))).toEqual([]);
});
