import { createMemoryStorage } from '../../dev/fakes/memoryStorage';
import formatOneRows from '../../test/fixtures/device-format-1.json';
import { loadStores } from './stores';

const CHAPTER_ID = '5a1e0000-0000-4000-8000-000000000002';

function loadFormatOne() {
  const values = Object.entries(formatOneRows).map(([key, row]) => [key, JSON.stringify(row)]);
  return loadStores(createMemoryStorage(Object.fromEntries(values)));
}

function getFixtureRows(tableName: string) {
  const prefix = `v1/${tableName}/`;
  const entries = Object.entries(formatOneRows).filter(([key]) => key.startsWith(prefix));
  expect(entries).not.toEqual([]);
  return Object.fromEntries(entries.map(([key, row]) => [key.slice(prefix.length), row]));
}

describe('device format 1', () => {
  it.each(['story', 'answer', 'moment', 'chapter'])('opens every %s with its sync state', async entityType => {
    const { library } = await loadFormatOne();
    const rows = getFixtureRows(entityType);

    expect(Object.keys(rows).map(library.getRecord)).toMatchObject(Object.values(rows));
  });

  it('opens History', async () => {
    const { history } = await loadFormatOne();

    expect(await history.loadVersions(CHAPTER_ID)).toEqual([
      { createdAt: Date.parse('2027-01-04T09:00Z'), reason: 'deletion', text: 'We left in September.' },
    ]);
  });

  it.each(['settings', 'session', 'remoteConfig'] as const)('opens the %s row', async name => {
    const stores = await loadFormatOne();

    expect(stores[name].store.getState()).toMatchObject(getFixtureRows(name).current);
  });

  it.each([
    ['storyState', 'storyStates'],
    ['dailyWords', 'dailyWords'],
    ['pullCursor', 'pullCursors'],
    ['storyRemoval', 'storyRemovals'],
    ['localDeletion', 'localDeletions'],
    ['purchase', 'purchases'],
    ['purchaseRequest', 'purchaseRequests'],
    ['aiReview', 'aiReviews'],
  ] as const)('opens the %s table', async (tableName, storeName) => {
    const stores = await loadFormatOne();

    expect(stores[storeName].store.getState()).toMatchObject(getFixtureRows(tableName));
  });
});
