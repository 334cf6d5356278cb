import { randomUUID } from 'node:crypto';

import fc from 'fast-check';
import { expect, it } from 'vitest';

import { buildAnswer, buildChapter, buildMoment, buildStory, TIMESTAMP } from '../support/builders';
import { startTestServer } from '../support/server';
import { buildChange, createEntities, postChanges, pullEntities, pushEntity } from '../support/sync';

const server = await startTestServer();
const story = buildStory();

async function pushAndPullEntity(entity) {
  const client = await server.signIn();
  await createEntities(client, [entity]);
  return (await pullEntities(client))[0];
}

it.each([
  ['a story without optional fields', story],
  ['an answer without optional fields', buildAnswer(story)],
  ['a moment without optional fields', buildMoment(story)],
  ['a chapter without optional fields', buildChapter(story)],
  [
    'a story with every field',
    buildStory({
      authorName: 'Rosa',
      hiddenQuestionIds: ['a'],
      hiddenThemes: ['loss'],
      skippedQuestionIds: [],
      deletedAt: TIMESTAMP,
    }),
  ],
  ['null fields', buildAnswer(story, { questionId: null, subjectName: null, chapterId: null, createdAt: null })],
  ['an untrimmed title', buildStory({ title: '  The Ferry ' })],
  ['a timestamp with an offset', buildStory({ updatedAt: '2026-01-05T10:00:00+01:00' })],
  ['the lowest 32-bit order', buildMoment(story, { order: -(2 ** 31) })],
  ['a purged chapter without a title', buildChapter(story, { title: '', draft: '', purgedAt: TIMESTAMP })],
  ['text that resembles SQL and escapes', buildAnswer(story, { text: `'); drop table accounts; -- \\u0000 {"$1"}` })],
  ['text with NUL', buildAnswer(story, { text: 'blue\0 gate' })],
  ['text with a lone surrogate', buildAnswer(story, { text: 'plums \uD83C' })],
  ['text that resembles JSON Lines', buildAnswer(story, { text: '"}\nnull\r\n{}\u2028' })],
])('returns %s unchanged', async (_name, entity) => {
  expect(await pushAndPullEntity(entity)).toStrictEqual(entity);
});

it('returns any Unicode text unchanged', async () => {
  const textArbitrary = fc.string({ unit: 'binary', size: 'medium' });

  await fc.assert(
    fc.asyncProperty(textArbitrary, async text => {
      expect((await pushAndPullEntity(buildAnswer(story, { text }))).text).toBe(text);
    }),
    { numRuns: 25, seed: 1 },
  );
});

it('drops the fields that are computed or belong to one device', async () => {
  expect(await pushAndPullEntity({ ...story, stage: 'write', unlockState: 'unlocked', storage: 'account' })).toEqual(
    story,
  );
});

it.each([
  ['an unknown entityType', { ...buildChange(buildStory()), entityType: 'note' }],
  ['an unknown kind', buildChange(buildStory({ kind: 'poem' }))],
  ['a blank story title', buildChange(buildStory({ title: ' \n' }))],
  ['a blank chapter title', buildChange(buildChapter(story, { title: ' ' }))],
  ['an id that is not a UUID', buildChange(buildAnswer(story, { id: 'answer-1' }))],
  ['a negative baseVersion', buildChange(buildStory(), -1)],
  ['an order above 32 bits', buildChange(buildMoment(story, { order: 2 ** 31 }))],
  ['a null entity', { ...buildChange(buildStory()), entity: null }],
  ["an entityId that is not the entity's", { ...buildChange(buildAnswer(story)), entityId: randomUUID() }],
  ["a storyId that is not the entity's", { ...buildChange(buildAnswer(story)), storyId: randomUUID() }],
  ["a child with its story's id", buildChange(buildAnswer(story, { id: story.id }))],
  ['a change that is not an object', null],
])('rejects %s and applies the rest of the batch', async (_name, change) => {
  await postChanges(await server.signIn(), [change, buildChange(story)]).expect(200, {
    appliedChanges: [{ entityId: story.id, version: 1 }],
    conflicts: [],
    rejectedChanges: [{ entityId: change?.entityId ?? '', code: 'invalid_change' }],
  });
});

it('rejects the second change to one entity in a batch', async () => {
  const { body } = await postChanges(await server.signIn(), [buildChange(story), buildChange(story)]).expect(200);

  expect(body.appliedChanges).toHaveLength(1);
  expect(body.rejectedChanges).toEqual([{ entityId: story.id, code: 'duplicate_change' }]);
});

it('treats an upper-case UUID as the same id', async () => {
  const client = await server.signIn();
  await pushEntity(client, story);

  const { appliedChanges } = await pushEntity(client, { ...story, id: story.id.toUpperCase() }, 1);

  expect(appliedChanges).toEqual([{ entityId: story.id, version: 2 }]);
});

it.each([
  ['entityType', buildChapter(story)],
  ['storyId', buildAnswer(buildStory())],
])("rejects a change to a stored record's %s", async (_name, entity) => {
  const client = await server.signIn();
  await pushEntity(client, buildAnswer(story, { id: entity.id }));

  const { rejectedChanges } = await pushEntity(client, entity, 1);

  expect(rejectedChanges).toEqual([{ entityId: entity.id, code: 'invalid_change' }]);
});
