import { buildChapter, buildContent } from '../../../test/builders';
import { openStores } from '../../../test/openStores';
import { updateEntity } from './entityActions';

const chapter = buildChapter({ title: 'Leaving' });

async function openWithSyncedChapter() {
  const { stores } = await openStores(buildContent());
  stores.library.putRecords([{ entityType: 'chapter', entity: chapter, version: 7, dirty: false }]);
  return stores;
}

it('keeps the last synced entity as baseEntity across several edits', async () => {
  const stores = await openWithSyncedChapter();

  updateEntity(stores, 'chapter', chapter.id, { title: 'Going' });
  updateEntity(stores, 'chapter', chapter.id, { title: 'Gone' });

  expect(stores.library.getRecord(chapter.id)).toMatchObject({ version: 7, dirty: true, baseEntity: chapter });
});

it('leaves a record clean when no value changes', async () => {
  const stores = await openWithSyncedChapter();

  updateEntity(stores, 'chapter', chapter.id, { title: 'Leaving' });

  expect(stores.library.getRecord(chapter.id)?.dirty).toBe(false);
});
