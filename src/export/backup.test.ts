import { randomUUID } from 'node:crypto';

import fc from 'fast-check';

import { buildAnswer, buildChapter, buildMoment, buildStory, TIMESTAMP } from '../../test/builders';
import { buildPickedFile, buildRecords } from '../../test/exportFiles';
import { BOOK_KINDS } from '../domain/entities';
import { createBackup } from './backup';
import { readBackup } from './readBackup';

const exportBackup = (library, isUnlocked = false) =>
  createBackup(
    library.map(records => ({ records, isUnlocked })),
    new Date(TIMESTAMP),
  );

const text = fc.string({
  unit: fc.oneof(fc.string({ unit: 'binary' }), fc.constantFrom('\r\n', '\u0000', '\uFEFF', '\uD83C', '"', '\\', ' ')),
});
const optionalText = fc.option(text);
const deletedAt = fc.constantFrom(null, TIMESTAMP);
const order = fc.integer();

const storyRecords = fc
  .record({
    story: fc.record({ title: text, authorName: optionalText, kind: fc.constantFrom(...BOOK_KINDS), deletedAt }),
    answers: fc.array(
      fc.record({ text, customPrompt: optionalText, subjectName: optionalText, deletedAt }).map(buildAnswer),
    ),
    moments: fc.array(fc.record({ title: text, order, deletedAt })),
    chapters: fc.array(fc.record({ title: text, draft: text, done: fc.boolean(), order, deletedAt }).map(buildChapter)),
    conflictingText: text,
  })
  .map(({ story, answers, moments, chapters, conflictingText }) => {
    const references = { answerIds: answers.map(answer => answer.id), chapterId: chapters[0]?.id };
    const records = buildRecords({
      story: buildStory({ ...story, id: randomUUID() }),
      answers,
      moments: moments.map(moment => buildMoment({ ...moment, ...references })),
      chapters,
    });
    if (chapters.length > 0) {
      records.chapters[0].conflictingDraft = { text: conflictingText, updatedAt: TIMESTAMP };
    }
    return records;
  });

it('reads back the same library for arbitrary Unicode text', async () => {
  const property = fc.asyncProperty(fc.array(storyRecords, { maxLength: 3 }), async library => {
    expect(await readBackup(buildPickedFile(exportBackup(library)))).toEqual(library);
  });

  await fc.assert(property, { seed: 1 });
});

it('writes the format version, the export time and the computed fields of each story', () => {
  expect(JSON.parse(exportBackup([buildRecords({ chapters: [buildChapter({ draft: 'We left.' })] })]))).toMatchObject({
    formatVersion: 1,
    exportedAt: TIMESTAMP,
    stories: [{ storage: 'device', stage: 'write', unlockState: 'freeTrial' }],
  });
});

describe('an unlocked account story', () => {
  const records = buildRecords();
  records.story.ownerUid = 'account-17';

  it('is marked as such', () => {
    expect(JSON.parse(exportBackup([records], true)).stories).toMatchObject([
      { storage: 'account', unlockState: 'unlocked' },
    ]);
  });

  it('reads back as device-only', async () => {
    expect(await readBackup(buildPickedFile(exportBackup([records], true)))).toEqual([buildRecords()]);
  });
});

it('leaves out items that were deleted for good', () => {
  const purged = { deletedAt: TIMESTAMP, purgedAt: TIMESTAMP };
  const records = buildRecords({ answers: [buildAnswer(purged)], chapters: [buildChapter(purged)] });

  expect(JSON.parse(exportBackup([records])).stories).toMatchObject([{ answers: [], chapters: [] }]);
});
