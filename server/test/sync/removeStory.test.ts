import { beforeEach, expect, it } from 'vitest';

import { buildAnswer, buildChapter, buildStory } from '../support/builders';
import { startTestServer } from '../support/server';
import { createEntities, deleteStory, pullEntities, pullPage, pushEntity } from '../support/sync';

const server = await startTestServer();
const story = buildStory();
const answer = buildAnswer(story);
let client;

beforeEach(async () => {
  client = await server.signIn();
  await createEntities(client, [story, answer]);
});

it.each(['syncDisabled', 'deleted'])("replaces a story's records with one whose reason is %s", async removalReason => {
  await deleteStory(client, story, removalReason).expect(204);

  expect((await pullPage(client)).records).toEqual([
    {
      entityType: 'story',
      entityId: story.id,
      storyId: story.id,
      version: 3,
      entity: null,
      removalReason,
      isFromSameDevice: true,
    },
  ]);
});

it('keeps other stories', async () => {
  const otherStory = buildStory();
  await pushEntity(client, otherStory);

  await deleteStory(client, story).expect(204);

  expect(await pullEntities(client)).toEqual([otherStory, null]);
});

it('changes nothing when repeated', async () => {
  await deleteStory(client, story, 'syncDisabled').expect(204);
  const page = await pullPage(client);

  await deleteStory(client, story, 'deleted').expect(204);

  expect(await pullPage(client)).toEqual(page);
});

it.each([
  ['the story', story],
  ['an erased child', answer],
  ['a new child', buildChapter(story)],
])('rejects a later change to %s', async (_name, entity) => {
  await deleteStory(client, story).expect(204);

  const { rejectedChanges } = await pushEntity(client, entity, 3);

  expect(rejectedChanges).toEqual([{ entityId: entity.id, code: 'story_removed' }]);
});

it('records the removal of a story that was never stored', async () => {
  const unsyncedStory = buildStory();

  await deleteStory(client, unsyncedStory).expect(204);

  expect((await pushEntity(client, unsyncedStory)).rejectedChanges).toMatchObject([{ code: 'story_removed' }]);
});

it('leaves no child that is pushed concurrently', async () => {
  const pushes = Array.from({ length: 10 }, () => pushEntity(client, buildAnswer(story)));

  await Promise.all([deleteStory(client, story).expect(204), ...pushes]);

  expect(await pullEntities(client)).toEqual([null]);
});

it.each([
  ["an answer's id", answer, 'deleted'],
  ['an id that is not a UUID', { id: 'story-1' }, 'deleted'],
  ['an unknown reason', story, 'archived'],
])('rejects %s and erases nothing', async (_name, entity, reason) => {
  await deleteStory(client, entity, reason).expect(400);

  expect(await pullEntities(client)).toEqual([story, answer]);
});
