import { randomUUID } from 'node:crypto';

import { buildChapter, buildStory, TIMESTAMP } from '../../test/builders';
import { buildRecords } from '../../test/exportFiles';
import { countExportFiles, createExportFiles } from './createExportFiles';
import { EXPORT_FORMATS } from './formats';

const buildExportStory = (fields, draft = '') => ({
  records: buildRecords({ story: buildStory({ id: randomUUID(), ...fields }), chapters: [buildChapter({ draft })] }),
  isUnlocked: false,
});

const stories = [buildExportStory({ title: 'Home' }, 'It rained.'), buildExportStory({ title: 'Home' }, 'It snowed.')];

it('names the files of one story after its title', async () => {
  const files = await createExportFiles({ stories: [buildExportStory({ title: 'Mum/Dad' })], formats: EXPORT_FORMATS });

  expect(files.map(file => file.name)).toEqual(['Mum Dad.md', 'Mum Dad.json', 'Mum Dad.docx', 'Mum Dad.epub']);
});

it.each(['markdown', 'json'])('puts every story in one dated %s file', async format => {
  expect(await createExportFiles({ stories, formats: [format] })).toMatchObject([
    {
      name: expect.stringMatching(/^Quillstep \d{4}-\d\d-\d\d\./),
      content: expect.stringMatching(/It rained.*It snowed/s),
    },
  ]);
});

it('exports two stories with the same title as two files per book format', async () => {
  const files = await createExportFiles({ stories, formats: ['word', 'epub'] });

  expect(files.map(file => file.name)).toEqual(['Home.docx', 'Home (2).docx', 'Home.epub', 'Home (2).epub']);
});

it('exports a story in Trash to the backup only', async () => {
  const files = await createExportFiles({
    stories: [buildExportStory({ deletedAt: TIMESTAMP })],
    formats: EXPORT_FORMATS,
  });

  expect(files.map(file => file.mimeType)).toEqual(['application/json']);
});

it('creates no Word or EPUB file for a story without chapters', async () => {
  const story = { records: buildRecords(), isUnlocked: false };

  expect(await createExportFiles({ stories: [story], formats: ['word', 'epub'] })).toEqual([]);
});

it('counts the files without creating them', () => {
  expect(countExportFiles({ stories, formats: EXPORT_FORMATS })).toBe(6);
});

it('reports progress from 0 to 1', async () => {
  const onProgress = jest.fn();

  await createExportFiles({ stories, formats: ['epub'], onProgress });

  expect(onProgress.mock.calls.flat()).toEqual([0, 0.5, 1]);
});

it('lets other tasks run between files', async () => {
  const paintedFractions = [];

  await createExportFiles({
    stories,
    formats: ['epub'],
    onProgress: fraction => setTimeout(() => paintedFractions.push(fraction)),
  });

  expect(paintedFractions).toEqual([0, 0.5]);
});
