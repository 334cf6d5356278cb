import fc from 'fast-check';

import { createMemoryStorage } from '../../../dev/fakes/memoryStorage';
import { arbitraryLibrary } from '../../../test/arbitraries';
import { buildChapter, STORY_ID } from '../../../test/builders';
import { buildPickedFile, buildRecords } from '../../../test/exportFiles';
import { createBackup } from '../../export/backup';
import { readBackup } from '../../export/readBackup';
import { loadStores } from '../stores';
import { planRestore, restoreStories } from './restoreActions';
import { insertStoryRecords } from './storyActions';

const UUID_PATTERN = /[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}/g;

const listStories = stores => Object.values(stores.library.store.getState());

async function createStores(library, storage = createMemoryStorage()) {
  const stores = await loadStores(storage);
  library.forEach(records => insertStoryRecords(stores, records));
  return stores;
}

function exportAndReadBackup(stores) {
  const stories = listStories(stores).map(records => ({ records, isUnlocked: false }));
  return readBackup(buildPickedFile(createBackup(stories, new Date())));
}

/** Replaces each id by the index of its first occurrence, which keeps references comparable. */
function normalizeIds(records) {
  const json = JSON.stringify(records);
  const ids = [...new Set(json.match(UUID_PATTERN))];
  return JSON.parse(json.replace(UUID_PATTERN, id => ids.indexOf(id)));
}

it('gives the same library after export, restore on an empty device and reload', async () => {
  const property = fc.asyncProperty(arbitraryLibrary, async library => {
    const backupStories = await exportAndReadBackup(await createStores(library));
    const storage = createMemoryStorage();
    const stores = await createStores([], storage);

    await restoreStories(stores, planRestore(stores, backupStories));

    const reloadedLibrary = listStories(await loadStores(storage));
    expect(reloadedLibrary).toHaveLength(library.length);
    expect(reloadedLibrary.map(normalizeIds)).toEqual(expect.arrayContaining(library.map(normalizeIds)));
  });

  await fc.assert(property, { seed: 1 });
});

it('skips every story when the same backup is restored again', async () => {
  const property = fc.asyncProperty(arbitraryLibrary, async library => {
    const stores = await createStores([]);

    await restoreStories(stores, planRestore(stores, library));

    expect(planRestore(stores, library).newStories).toEqual([]);
  });

  await fc.assert(property, { seed: 1, numRuns: 25 });
});

it('adds a story that has changed since the backup as a copy with a new id', async () => {
  const chapter = buildChapter({ draft: 'We left.' });
  const stores = await createStores([buildRecords({ chapters: [{ ...chapter, draft: 'We stayed.' }] })]);

  await restoreStories(stores, planRestore(stores, [buildRecords({ chapters: [chapter] })]));

  expect(listStories(stores).map(({ chapters }) => chapters[0].entity)).toMatchObject([
    { storyId: STORY_ID, draft: 'We stayed.' },
    { storyId: expect.not.stringMatching(STORY_ID), draft: 'We left.' },
  ]);
});
