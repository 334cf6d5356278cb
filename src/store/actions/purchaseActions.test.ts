import { createMemoryStorage } from '../../../dev/fakes/memoryStorage';
import { seedPurchase } from '../../../dev/seedPurchases';
import { seedStory } from '../../../dev/seedStory';
import { buildChapter, buildContent, STORY_ID, TIMESTAMP } from '../../../test/builders';
import { loadStores, type Stores } from '../stores';
import { assignPurchaseToNewStory, isStoryUnlocked, movePurchase, releaseUnusedPurchase } from './purchaseActions';
import { createStory, importStory, removeStoryFromDevice } from './storyActions';
import { replaceText } from './textActions';
import { moveToTrash, restoreFromTrash } from './trashActions';

async function loadPaidStory(chapter = buildChapter(), ownerUid?: string) {
  const stores = await loadStores(createMemoryStorage());
  seedStory(stores, buildContent({ chapters: [chapter] }), ownerUid);
  seedPurchase(stores, 'finish_first', STORY_ID);
  return stores;
}

/** Deletes the paid story, creates another, restores the first from Trash, and reports which are unlocked. */
function replacePaidStory(stores: Stores) {
  releaseUnusedPurchase(stores, STORY_ID);
  moveToTrash(stores, 'story', STORY_ID);
  const newStoryId = createStory(stores, { title: 'The Salt Road', kind: 'novel' });
  assignPurchaseToNewStory(stores, newStoryId);
  restoreFromTrash(stores, 'story', STORY_ID);
  return { isOldUnlocked: isStoryUnlocked(stores, STORY_ID), isNewUnlocked: isStoryUnlocked(stores, newStoryId) };
}

it('gives the purchase of a story deleted without a draft to the next story alone', async () => {
  const stores = await loadPaidStory();

  expect(replacePaidStory(stores)).toEqual({ isOldUnlocked: false, isNewUnlocked: true });
});

it.each([null, TIMESTAMP])(
  'keeps the purchase with a story whose drafted chapter has deletedAt %s',
  async deletedAt => {
    const stores = await loadPaidStory(buildChapter({ draft: 'We left.', deletedAt }));

    expect(replacePaidStory(stores)).toEqual({ isOldUnlocked: true, isNewUnlocked: false });
  },
);

it('keeps the purchase with a story whose draft is only in History', async () => {
  const chapter = buildChapter({ draft: 'We left.' });
  const stores = await loadPaidStory(chapter);
  replaceText(stores, chapter.id, '', 'deletion');

  expect(replacePaidStory(stores)).toEqual({ isOldUnlocked: true, isNewUnlocked: false });
});

it('keeps the purchase of an account story that is deleted while signed out', async () => {
  const stores = await loadPaidStory(buildChapter(), 'owner');

  releaseUnusedPurchase(stores, STORY_ID);

  expect(isStoryUnlocked(stores, STORY_ID)).toBe(true);
});

it('moves a purchase to a story’s new id', async () => {
  const stores = await loadPaidStory();

  movePurchase(stores, STORY_ID, 'new');

  expect([isStoryUnlocked(stores, STORY_ID), isStoryUnlocked(stores, 'new')]).toEqual([false, true]);
});

it('unlocks a restored copy only once the original is absent', async () => {
  const stores = await loadPaidStory();
  const copyId = importStory(stores, stores.library.store.getState()[STORY_ID]!);
  expect(isStoryUnlocked(stores, copyId)).toBe(false);

  removeStoryFromDevice(stores, STORY_ID);

  expect(isStoryUnlocked(stores, copyId)).toBe(true);
});
