import { readFileSync } from 'node:fs';

import { buildPickedFile } from '../../test/exportFiles';
import { MAX_BACKUP_BYTES } from '../constants/limits';
import { readBackup } from './readBackup';

const FIXTURE = readFileSync(require.resolve('../../test/fixtures/backup-format-1.json'), 'utf8');
const OPTIONAL_KEY_PATTERN = /^(authorName|hidden|skipped|questionText|subjectName|theme|purgedAt|conflictingDraft)/;

const readText = text => readBackup(buildPickedFile(text));

function editFixture(editStory) {
  const backup = JSON.parse(FIXTURE);
  editStory(backup.stories[0]);
  return JSON.stringify(backup);
}

it('opens the format 1 fixture', async () => {
  expect(await readText(FIXTURE)).toMatchObject([
    {
      story: { entity: { title: 'The House on Alder Lane', authorName: 'Rosa Okafor' }, version: 0, dirty: true },
      answers: [
        { entity: { text: 'The goods train, and the café’s shutters.' } },
        { entity: { text: '外婆住在海边 🐝', subjectName: 'Gran', deletedAt: '2027-01-04T09:00:00.000Z' } },
      ],
      moments: [{ entity: { title: 'The last night at home' } }],
      chapters: [{ entity: { draft: 'We left.\nNobody waved.' }, conflictingDraft: { text: 'We left. It snowed.' } }],
    },
  ]);
});

it.each([
  ['minified', JSON.stringify(JSON.parse(FIXTURE))],
  ['indented with tabs', JSON.stringify(JSON.parse(FIXTURE), null, '\t')],
  ['its times have another offset', FIXTURE.replaceAll('T09:00:00.000Z', ' 14:30:00+0530')],
  ['saved with CRLF', FIXTURE.replaceAll('\n', '\r\n')],
  ['saved with a byte-order mark', `\uFEFF${FIXTURE}`],
])('reads a backup the same when %s', async (_, text) => {
  expect(await readText(text)).toEqual(await readText(FIXTURE));
});

it('reads a backup with only the required fields', async () => {
  const text = JSON.stringify(JSON.parse(FIXTURE), (key, value) =>
    value === null || OPTIONAL_KEY_PATTERN.test(key) ? undefined : value,
  );

  expect(await readText(text)).toMatchObject([
    {
      story: { entity: { authorName: null, hiddenThemes: [] } },
      chapters: [{ entity: { draft: 'We left.\nNobody waved.' } }],
    },
  ]);
});

it('recomputes word counts', async () => {
  const [records] = await readText(editFixture(story => (story.chapters[0].wordCount = 999)));

  expect(records.chapters[0].entity.wordCount).toBe(4);
});

it('reports a backup cut at any index as truncated', async () => {
  const prefixes = Array.from({ length: FIXTURE.trimEnd().length }, (_, length) => FIXTURE.slice(0, length));

  const reasons = await Promise.all(prefixes.map(prefix => readText(prefix).catch(error => error.reason)));

  expect(new Set(reasons)).toEqual(new Set(['truncated']));
});

it.each([
  ['{"notes": []}', 'otherApp'],
  ['[1, 2]', 'otherApp'],
  ['null', 'otherApp'],
  ['{"stories": []}', 'otherApp'],
  ['{"formatVersion": 3, "passes": []}', 'otherApp'],
  ['# Alder Lane\n\n## Chapter 1', 'markdown'],
  ['PK\u0003\u0004', 'notJson'],
  ['{"formatVersion": 2, "exportedAt": "2030-01-01T00:00:00Z", "books": []}', 'newerFormat'],
  ['{"formatVersion": 1,, "stories": []}', 'damaged'],
])('rejects %j as %s', async (text, reason) => {
  await expect(readText(text)).rejects.toMatchObject({ reason });
});

it.each([
  ['is duplicated', story => story.answers.push(story.answers[0])],
  ['has storyId other', story => (story.moments[0].storyId = 'other')],
  ['stories[0].chapters[0].draft', story => delete story.chapters[0].draft],
  ['stories[0].kind', story => (story.kind = 'cookbook')],
])('rejects a damaged backup with a message that holds %j', async (message, editStory) => {
  await expect(readText(editFixture(editStory))).rejects.toMatchObject({
    reason: 'damaged',
    message: expect.stringContaining(message),
  });
});

it('rejects an oversized file without reading it', async () => {
  const file = { name: 'film.json', byteCount: MAX_BACKUP_BYTES + 1, readText: jest.fn() };

  await expect(readBackup(file)).rejects.toMatchObject({ reason: 'oversized' });
  expect(file.readText).not.toHaveBeenCalled();
});

it('reports a failed read as unreadable', async () => {
  const file = { ...buildPickedFile(''), readText: () => Promise.reject(new Error('invalid UTF-8')) };

  await expect(readBackup(file)).rejects.toMatchObject({ reason: 'unreadable' });
});
