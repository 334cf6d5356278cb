import { expect, it } from 'vitest';

import { createFakeLanguageModel } from '../../dev/fakeLanguageModel';
import { fetchAccount } from '../credits/support';
import { startTestServer } from '../support/server';
import { buildStoryRequest, postProofread } from './support';

const server = await startTestServer();
const RESULT_FIELDS = [
  ['suggestStructure', 'chapters'],
  ['findGaps', 'gaps'],
  ['suggestQuestions', 'questions'],
  ['proofread', 'corrections'],
];

function postAiRequest(client, type) {
  return client.http.post(`/ai/${type}`).send(buildStoryRequest({ chapterId: 'chapter-id', text: 'teh ferry' }));
}

it.each(RESULT_FIELDS)('%s returns %s and charges one credit', async (type, resultField) => {
  const { body } = await postAiRequest(await server.signIn(), type).expect(200);

  expect(body[resultField]).not.toHaveLength(0);
  expect(body.account.freeCredits).toBe(2);
});

it.each(RESULT_FIELDS)('%s with no %s is a 200 and is refunded', async (type, resultField) => {
  const languageModel = createFakeLanguageModel();
  languageModel.setOutcome('empty');
  const client = await (await startTestServer({ languageModel })).signIn();

  const { body } = await postAiRequest(client, type).expect(200);

  expect(body[resultField]).toEqual([]);
  expect(body.account.freeCredits).toBe(3);
});

it.each([
  ['Teh ferry', 'Teh', 'The'],
  ['We recieved it', 'recieved', 'received'],
  ['We dont know', 'dont', 'don’t'],
  ['My mothers sewing box', 'mothers sewing', 'mother’s sewing'],
  ['We were showed in', 'were showed', 'were shown'],
  ['We ate are supper', 'ate are supper', 'ate our supper'],
  ['In winter i hid', 'i', 'I'],
  ['On the the quay', 'the the', 'the'],
])('proofreads %j with the fake model', async (text, original, replacement) => {
  const { body } = await postProofread(await server.signIn(), { text }).expect(200);

  expect(body.corrections).toMatchObject([{ original, replacement }]);
});

it('gives offsets in the text as it was sent, when it holds NUL', async () => {
  const { body } = await postProofread(await server.signIn(), { text: 'We\0 took teh ferry.' }).expect(200);

  expect(body.corrections).toMatchObject([{ offset: 9, original: 'teh' }]);
});

it('proofreads 8,000 words for one credit', async () => {
  const text = `${'We took the ferry.\n'.repeat(1_999)}We took teh ferry.`;

  const { body } = await postProofread(await server.signIn(), { text }).expect(200);

  expect(body.corrections).toEqual([
    { paragraphIndex: 1_999, offset: 8, original: 'teh', replacement: 'the', reason: 'Spelling' },
  ]);
  expect(body.account.freeCredits).toBe(2);
});

it.each([
  ['8,001 words', 'teh '.repeat(8_001)],
  ['100,001 characters', 'a'.repeat(100_001)],
])('refuses to proofread %s, at no charge', async (_description, text) => {
  const client = await server.signIn();

  const { body } = await postProofread(client, { text }).expect(413);

  expect(body.code).toBe('chapter_too_long');
  expect((await fetchAccount(client)).freeCredits).toBe(3);
});

it('rejects suggestQuestions for a chapter that is not in the request', async () => {
  const client = await server.signIn();
  const request = buildStoryRequest({ chapterId: 'unknown-id' });

  const { body } = await client.http.post('/ai/suggestQuestions').send(request).expect(400);

  expect(body.message).toContain('chapterId');
});

it('answers 503 at no charge when no model is configured', async () => {
  const client = await (await startTestServer({ languageModel: null })).signIn();

  const { body } = await postProofread(client).expect(503);

  expect(body.code).toBe('ai_unavailable');
  expect((await fetchAccount(client)).freeCredits).toBe(3);
});

it('rate-limits each account separately, at no charge', async () => {
  const limitedServer = await startTestServer({
    rateLimits: { aiRequestByAccount: { maxRequests: 1, windowSeconds: 600 } },
  });
  const client = await limitedServer.signIn();
  await postProofread(client).expect(200);

  await postProofread(client).expect(429);

  await postProofread(await limitedServer.signIn()).expect(200);
  expect((await fetchAccount(client)).freeCredits).toBe(2);
});
