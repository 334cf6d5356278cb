import { createMemoryStorage } from '../../dev/fakes/memoryStorage';
import { buildAnswer, buildChapter, buildContent, STORY_ID } from '../../test/builders';
import { openStores } from '../../test/openStores';
import { readStoryContent } from './actions/entityActions';
import { UnsupportedFormatError } from './persistence/database';
import { loadStores } from './stores';

it('loads a 7 MB library of 1,400 answers', async () => {
  const answers = Array.from({ length: 1_400 }, () => buildAnswer({ text: 'word '.repeat(1_000) }));
  const { stores, storage } = await openStores(buildContent({ answers }));

  const reloadedStores = await loadStores(storage);

  expect(readStoryContent(reloadedStores, STORY_ID)).toEqual(readStoryContent(stores, STORY_ID));
});

it('does not read History at launch', async () => {
  const { stores, storage } = await openStores(buildContent());
  stores.history.addVersion('chapter-id', 'An earlier draft', 'routine');
  await stores.writeQueue.waitUntilStored();
  const getMany = jest.spyOn(storage, 'getMany');

  await loadStores(storage);

  expect(getMany.mock.calls).toEqual([[[`v1/story/${STORY_ID}`]]]);
});

it('refuses data of a newer format', async () => {
  await expect(loadStores(createMemoryStorage({ 'v2/story/id': '{}' }))).rejects.toThrow(UnsupportedFormatError);
});

it('hides a child until its story arrives', async () => {
  const { story, answers } = buildContent({ answers: [buildAnswer()] });
  const { stores } = await openStores();

  stores.library.putRecords([{ entityType: 'answer', entity: answers[0], version: 1, dirty: false }]);
  expect(stores.library.store.getState()).toEqual({});

  stores.library.putRecords([{ entityType: 'story', entity: story, version: 2, dirty: false }]);
  expect(readStoryContent(stores, STORY_ID).answers).toEqual(answers);
});

describe('an unreadable record', () => {
  const chapter = buildChapter({ draft: 'We left.' });
  const answer = buildAnswer();
  const answerKey = `v1/answer/${answer.id}`;

  async function loadWithCorruptKey(key: string) {
    const { storage } = await openStores(buildContent({ answers: [answer], chapters: [chapter] }));
    storage.values.set(key, '{"entity":');
    const stores = await loadStores(storage);
    await stores.writeQueue.waitUntilStored();
    return { stores, storage };
  }

  it('is reported', async () => {
    const { stores } = await loadWithCorruptKey(answerKey);

    expect(stores.unreadableKeys).toEqual([answerKey]);
  });

  it('is left in storage', async () => {
    const { storage } = await loadWithCorruptKey(answerKey);

    expect(storage.values.get(answerKey)).toBe('{"entity":');
  });

  it.each([
    ['an answer', answerKey],
    ['the story', `v1/story/${STORY_ID}`],
  ])('of %s does not hide the chapters', async (_description, key) => {
    const { stores } = await loadWithCorruptKey(key);

    expect(readStoryContent(stores, STORY_ID).chapters).toEqual([chapter]);
  });
});
