import { beforeEach, expect, it } from 'vitest';

import { buildAnswer, buildChapter, buildStory } from '../support/builders';
import { startTestServer } from '../support/server';
import { buildChange, postChanges, pullEntities, pushEntity } from '../support/sync';

const server = await startTestServer();
const story = buildStory();
const chapter = buildChapter(story, { draft: 'Leeds' });
let client;

beforeEach(async () => {
  client = await server.signIn();
});

it("numbers changes from the account's counter", async () => {
  await postChanges(client, [buildChange(story), buildChange(chapter)]).expect(200, {
    appliedChanges: [
      { entityId: story.id, version: 1 },
      { entityId: chapter.id, version: 2 },
    ],
    conflicts: [],
    rejectedChanges: [],
  });
});

it('accepts an empty batch', async () => {
  await postChanges(client, []).expect(200, { appliedChanges: [], conflicts: [], rejectedChanges: [] });
});

it('applies a change whose baseVersion is the stored version', async () => {
  await pushEntity(client, chapter);

  await pushEntity(client, { ...chapter, draft: 'York' }, 1);

  expect(await pullEntities(client)).toEqual([{ ...chapter, draft: 'York' }]);
});

it('applies any baseVersion when nothing is stored', async () => {
  const { appliedChanges } = await pushEntity(client, chapter, 42);

  expect(appliedChanges).toEqual([{ entityId: chapter.id, version: 1 }]);
});

it('answers a stale baseVersion with 409 and the stored record', async () => {
  await pushEntity(await server.signIn({ uid: client.uid }), chapter);

  const { body } = await postChanges(client, [buildChange({ ...chapter, draft: 'York' }, 0)]).expect(409);

  expect(body.conflicts).toEqual([
    {
      entityType: 'chapter',
      entityId: chapter.id,
      storyId: story.id,
      version: 1,
      entity: chapter,
      removalReason: null,
      isFromSameDevice: false,
    },
  ]);
});

it('applies the rest of a batch that has a conflict', async () => {
  const answer = buildAnswer(story);
  await pushEntity(client, chapter);

  await postChanges(client, [buildChange({ ...chapter, draft: 'York' }, 0), buildChange(answer)]).expect(409);

  expect(await pullEntities(client)).toEqual([chapter, answer]);
});

it('marks a repeated change as from the same device, across sign-ins', async () => {
  await pushEntity(client, chapter);
  const newSession = await server.signIn({ uid: client.uid, deviceId: client.deviceId });

  const { conflicts } = await pushEntity(newSession, chapter);

  expect(conflicts).toMatchObject([{ isFromSameDevice: true }]);
});

it('applies 1 of 10 concurrent changes to the same version', async () => {
  await pushEntity(client, chapter);

  const results = await Promise.all(
    Array.from({ length: 10 }, (_, index) => pushEntity(client, { ...chapter, draft: `Draft ${index}` }, 1)),
  );

  expect(results.flatMap(result => result.appliedChanges)).toEqual([{ entityId: chapter.id, version: 2 }]);
});
