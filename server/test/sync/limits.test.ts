import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';

import { accounts } from '../../src/accounts/tables';
import { buildAnswer, buildChapter, buildMoment, buildStory, TIMESTAMP } from '../support/builders';
import { database } from '../support/database';
import { startTestServer } from '../support/server';
import { buildChange, createEntities, deleteStory, postChanges, pushEntity } from '../support/sync';

const server = await startTestServer();
const story = buildStory();

/** Pushes `entity` and returns "applied" or the rejection code. */
async function getPushOutcome(client, entity, baseVersion = 0) {
  const { appliedChanges, rejectedChanges } = await pushEntity(client, entity, baseVersion);
  return appliedChanges.length === 1 ? 'applied' : rejectedChanges[0].code;
}

describe.each([
  ['story title', 120, 'title_too_long', title => buildStory({ title: ` ${title} ` })],
  ['chapter title', 120, 'title_too_long', title => buildChapter(story, { title })],
  ['moment title', 200, 'title_too_long', title => buildMoment(story, { title })],
  ['author name', 120, 'name_too_long', authorName => buildStory({ authorName })],
  ['custom prompt', 500, 'question_too_long', customPrompt => buildAnswer(story, { customPrompt })],
  ['answer text', 200_000, 'text_too_long', text => buildAnswer(story, { text })],
  ['draft', 200_000, 'text_too_long', draft => buildChapter(story, { draft })],
])('%s', (_name, maxLength, expectedCode, buildEntity) => {
  it(`accepts ${maxLength} code points`, async () => {
    expect(await getPushOutcome(await server.signIn(), buildEntity('🍎'.repeat(maxLength)))).toBe('applied');
  });

  it(`rejects ${maxLength + 1} code points with ${expectedCode}`, async () => {
    expect(await getPushOutcome(await server.signIn(), buildEntity('a'.repeat(maxLength + 1)))).toBe(expectedCode);
  });
});

describe('one story', () => {
  async function signInWithEntities(buildEntity, entityCount) {
    const client = await server.signIn();
    const entities = Array.from({ length: entityCount }, () => buildEntity(story));
    await createEntities(client, entities);
    return { client, firstEntity: entities[0] };
  }

  it.each([
    [500, 'too_many_chapters', buildChapter],
    [5_000, 'too_many_answers', buildAnswer],
    [5_000, 'too_many_moments', buildMoment],
  ])('stores %i entities and rejects the next with %s', async (maxCount, code, buildEntity) => {
    const { client } = await signInWithEntities(buildEntity, maxCount - 1);
    const changes = [buildChange(buildEntity(story)), buildChange(buildEntity(story))];

    const { body } = await postChanges(client, changes);

    expect(body.rejectedChanges).toEqual([{ entityId: changes[1].entityId, code }]);
  });

  it('accepts an edit at the limit', async () => {
    const { client, firstEntity } = await signInWithEntities(buildChapter, 500);

    expect(await getPushOutcome(client, { ...firstEntity, draft: 'It rained' }, 1)).toBe('applied');
  });

  it("does not count another story's chapters", async () => {
    const { client } = await signInWithEntities(buildChapter, 500);

    expect(await getPushOutcome(client, buildChapter(buildStory()))).toBe('applied');
  });

  it.each([
    ['counts a chapter in Trash', buildChapter, 500, { deletedAt: TIMESTAMP }, 'too_many_chapters'],
    ['does not count a purged chapter', buildChapter, 500, { deletedAt: TIMESTAMP, purgedAt: TIMESTAMP }, 'applied'],
    ['does not count a deleted moment', buildMoment, 5_000, { deletedAt: TIMESTAMP }, 'applied'],
  ])('%s', async (_name, buildEntity, maxCount, fields, expectedOutcome) => {
    const { client, firstEntity } = await signInWithEntities(buildEntity, maxCount);
    await pushEntity(client, { ...firstEntity, ...fields }, 1);

    expect(await getPushOutcome(client, buildEntity(story))).toBe(expectedOutcome);
  });
});

describe('one account', () => {
  const answer = buildAnswer(story, { text: 'Plums' });

  async function signInWithUsage(syncedBytes) {
    const client = await server.signIn();
    await pushEntity(client, answer);
    await database.update(accounts).set({ syncedBytes }).where(eq(accounts.uid, client.uid));
    return client;
  }

  it.each([
    ['accepts a change that reaches 50 MB', 49_999_999, { text: 'Plums!' }, 'applied'],
    ['rejects a change that passes 50 MB', 49_999_999, { text: 'Plums!!' }, 'account_quota_exceeded'],
    ['measures text in UTF-8 bytes', 49_999_999, { text: 'Plums海' }, 'account_quota_exceeded'],
    ['accepts a shorter text when over the quota', 60_000_000, { text: 'Plum' }, 'applied'],
    ['accepts a move to Trash when over the quota', 60_000_000, { deletedAt: TIMESTAMP }, 'applied'],
  ])('%s', async (_name, syncedBytes, fields, expectedOutcome) => {
    const client = await signInWithUsage(syncedBytes);

    expect(await getPushOutcome(client, { ...answer, ...fields }, 1)).toBe(expectedOutcome);
  });

  it('adds up the usage of separate requests', async () => {
    const client = await signInWithUsage(49_999_999);
    await pushEntity(client, { ...answer, text: 'Plums!' }, 1);

    expect(await getPushOutcome(client, { ...answer, text: 'Plums!!' }, 2)).toBe('account_quota_exceeded');
  });

  it("frees a removed story's bytes", async () => {
    const client = await signInWithUsage(50_000_000);

    await deleteStory(client, story).expect(204);

    expect(await getPushOutcome(client, buildAnswer(buildStory(), { text: 'Pears' }))).toBe('applied');
  });
});

describe('one request', () => {
  it.each([
    ['201 changes', 201, 1, 'too_many_changes'],
    ['more than 4 MB', 21, 200_000, 'request_too_large'],
  ])('answers %s with 413', async (_name, changeCount, textLength, expectedCode) => {
    const text = 'a'.repeat(textLength);
    const changes = Array.from({ length: changeCount }, () => buildChange(buildAnswer(story, { text })));

    const { body } = await postChanges(await server.signIn(), changes).expect(413);

    expect(body.code).toBe(expectedCode);
  });
});
