import { expect, it } from 'vitest';

import { buildChapter, buildStory } from '../support/builders';
import { startTestServer } from '../support/server';
import { createEntities, deleteStory, pullEntities, pushEntity } from '../support/sync';

const server = await startTestServer();
const owner = await server.signIn();
const story = buildStory();
const chapter = buildChapter(story, { draft: 'Private' });
await createEntities(owner, [story, chapter]);

it("pulls none of another account's records", async () => {
  const otherAccount = await server.signIn({ deviceId: owner.deviceId });
  const ownStory = buildStory();
  await pushEntity(otherAccount, ownStory);

  expect(await pullEntities(otherAccount)).toEqual([ownStory]);
});

it("exports none of another account's children, even under the same story id", async () => {
  const otherAccount = await server.signIn();
  await pushEntity(otherAccount, story);

  const { body } = await otherAccount.http.get('/export').expect(200);

  expect(body.stories).toEqual([{ ...story, answers: [], moments: [], chapters: [] }]);
});

it("returns none of another account's records as a conflict", async () => {
  const otherAccount = await server.signIn();
  await pushEntity(otherAccount, { ...chapter, draft: 'Mine' });

  const { conflicts } = await pushEntity(otherAccount, chapter, 99);

  expect(conflicts).toMatchObject([{ entity: { draft: 'Mine' } }]);
});

it("does not overwrite another account's record, given its id and version", async () => {
  await pushEntity(await server.signIn(), { ...chapter, draft: 'Overwritten' }, 2);

  expect(await pullEntities(owner)).toEqual([story, chapter]);
});

it("does not remove another account's story, given its id", async () => {
  await deleteStory(await server.signIn(), story).expect(204);

  expect(await pullEntities(owner)).toEqual([story, chapter]);
});
