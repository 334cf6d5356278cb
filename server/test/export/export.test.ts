import { expect, it } from 'vitest';

import { buildAnswer, buildChapter, buildMoment, buildStory, TIMESTAMP } from '../support/builders';
import { startTestServer } from '../support/server';
import { createEntities, deleteStory } from '../support/sync';

const server = await startTestServer();
const story = buildStory({ title: 'Mum/Dad: "1962" }' });

async function exportEntities(entities) {
  const client = await server.signIn();
  await createEntities(client, entities);
  return (await client.http.get('/export').expect(200)).body;
}

it('exports an empty account in the backup format', async () => {
  expect(await exportEntities([])).toEqual({ formatVersion: 1, exportedAt: expect.stringMatching(/Z$/), stories: [] });
});

it('nests children under their own story', async () => {
  const otherStory = buildStory();
  const [answer, moment, chapter] = [buildAnswer(story), buildMoment(story), buildChapter(otherStory)];

  const { stories } = await exportEntities([story, otherStory, answer, moment, chapter]);

  expect(stories).toEqual([
    { ...story, answers: [answer], moments: [moment], chapters: [] },
    { ...otherStory, answers: [], moments: [], chapters: [chapter] },
  ]);
});

it('includes what is in Trash', async () => {
  const chapter = buildChapter(story, { deletedAt: TIMESTAMP });

  const { stories } = await exportEntities([{ ...story, deletedAt: TIMESTAMP }, chapter]);

  expect(stories).toMatchObject([{ deletedAt: TIMESTAMP, chapters: [chapter] }]);
});

it.each([100, 250])('exports each of %i answers once', async answerCount => {
  const answers = Array.from({ length: answerCount }, () => buildAnswer(story));

  const { stories } = await exportEntities([story, ...answers]);

  expect(stories[0].answers.map(answer => answer.id)).toEqual(answers.map(answer => answer.id).sort());
});

it('leaves out a removed story', async () => {
  const client = await server.signIn();
  await deleteStory(client, story).expect(204);

  const { body } = await client.http.get('/export').expect(200);

  expect(body.stories).toEqual([]);
});

it('compresses the backup', async () => {
  const client = await server.signIn();

  await client.http.get('/export').set('Accept-Encoding', 'gzip').expect('Content-Encoding', 'gzip');
});
