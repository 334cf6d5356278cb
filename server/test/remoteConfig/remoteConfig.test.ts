import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { afterAll, expect, it } from 'vitest';

import { loadRemoteConfig } from '../../src/remoteConfig/loadRemoteConfig';
import { startTestServer } from '../support/server';

const QUESTION = {
  id: 'memoir-home-garden',
  kinds: ['memoir'],
  role: 'core',
  text: 'What grew outside your first home?',
  hint: 'Weeds count.',
  label: 'The garden',
  tags: ['home', 'setting'],
  order: 15,
};

const directory = await mkdtemp(join(tmpdir(), 'quillstep-'));
afterAll(() => rm(directory, { recursive: true }));

async function loadFileContent(content) {
  const filePath = join(directory, 'config.json');
  await writeFile(filePath, content);
  return loadRemoteConfig(filePath);
}

async function startServerWithConfig(config) {
  return startTestServer({ remoteConfig: await loadFileContent(JSON.stringify(config)) });
}

it('serves no changes when no file is configured', async () => {
  const server = await startTestServer();

  await server.http.get('/config').expect(200, { addedQuestions: [], updatedQuestions: [], retiredQuestionIds: [] });
});

it('serves added, reworded, reordered and retired questions', async () => {
  const config = {
    addedQuestions: [QUESTION],
    updatedQuestions: [
      { id: 'a', text: 'Where did you grow up?' },
      { id: 'b', order: 1 },
    ],
    retiredQuestionIds: ['c'],
  };
  const server = await startServerWithConfig(config);

  await server.http.get('/config').expect(200, config);
});

it.each([
  [304, 'the same file', ['a']],
  [200, 'a changed file', ['a', 'b']],
])('answers a cached ETag with %i on an instance with %s', async (expectedStatus, _name, retiredQuestionIds) => {
  const firstServer = await startServerWithConfig({ retiredQuestionIds: ['a'] });
  const secondServer = await startServerWithConfig({ retiredQuestionIds });
  const { headers } = await firstServer.http.get('/config');

  await secondServer.http.get('/config').set('If-None-Match', headers.etag).expect(expectedStatus);
});

it('reads a file with a byte order mark and CRLF line ends', async () => {
  const config = await loadFileContent('\uFEFF{\r\n"retiredQuestionIds": ["a"]\r\n}');

  expect(config).toEqual({ addedQuestions: [], updatedQuestions: [], retiredQuestionIds: ['a'] });
});

it.each([
  ['a misspelt key', { retiredQuestions: ['a'] }, 'retiredQuestions'],
  ['blank text', { updatedQuestions: [{ id: 'a', text: ' ' }] }, 'updatedQuestions[0].text'],
  ['an unknown facet', { addedQuestions: [{ ...QUESTION, tags: ['home', 'smell'] }] }, 'addedQuestions[0].tags[1]'],
  ['a repeated id', { addedQuestions: [QUESTION, QUESTION] }, '"memoir-home-garden" appears more than once'],
])('names %s in its error', async (_name, config, expectedMessage) => {
  await expect(loadFileContent(JSON.stringify(config))).rejects.toThrow(expectedMessage);
});

it('names REMOTE_CONFIG_PATH when the file is missing', async () => {
  await expect(loadRemoteConfig(join(directory, 'missing.json'))).rejects.toThrow('REMOTE_CONFIG_PATH');
});
