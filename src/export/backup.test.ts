import fc from 'fast-check';

import { arbitraryLibrary } from '../../test/arbitraries';
import { buildAnswer, buildChapter, TIMESTAMP } from '../../test/builders';
import { buildPickedFile, buildRecords } from '../../test/exportFiles';
import { createBackup } from './backup';
import { readBackup } from './readBackup';

const exportBackup = (library, isUnlocked = false) =>
  createBackup(
    library.map(records => ({ records, isUnlocked })),
    new Date(TIMESTAMP),
  );

it('reads back the same library for arbitrary Unicode text', async () => {
  const property = fc.asyncProperty(arbitraryLibrary, async library => {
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
