import { createMemoryStorage } from '../../dev/fakes/memoryStorage';
import { buildAnswer, buildContent, generateWords, STORY_ID } from '../../test/builders';
import { openStores } from '../../test/openStores';
import { getRecordText, listChildRecords } from '../domain/records';
import type { KeyValueStorage } from '../services/types';
import { createAnswer } from './actions/answerActions';
import { createStory, importStory } from './actions/storyActions';
import { createChapter, createMoment } from './actions/structureActions';
import { appendToDraft, replaceText } from './actions/textActions';
import { moveToTrash, purgeEntity } from './actions/trashActions';
import { createEditorSession } from './editorSession';
import { loadStores } from './stores';

type Fault = 'rejected once' | 'rejected from then on' | 'cut off before it applies' | 'cut off after it applies';

function injectFault(storage: KeyValueStorage, fault: Fault, faultIndex: number) {
  const counter = { writeCount: 0 };

  async function runWrite(applyWrite: () => Promise<void>) {
    const index = counter.writeCount++;
    if (index < faultIndex || (index > faultIndex && fault === 'rejected once')) {
      return applyWrite();
    }
    if (fault.startsWith('rejected')) {
      throw new Error(`Injected failure at writeIndex ${index}`);
    }
    if (fault === 'cut off after it applies') {
      await applyWrite();
    }
    return new Promise<void>(() => {});
  }

  const faultyStorage: KeyValueStorage = {
    ...storage,
    setMany: entries => runWrite(() => storage.setMany(entries)),
    removeMany: keys => runWrite(() => storage.removeMany(keys)),
  };
  return { faultyStorage, counter };
}

/** Returns each text that was shown as "Saved". */
async function runWritingScript(storage: KeyValueStorage) {
  const stores = await loadStores(storage);
  const savedTexts: string[] = [];

  async function editText(entityId: string, getNextText: (text: string) => string) {
    const session = createEditorSession(stores, entityId);
    const text = getNextText(session.initialText);
    session.changeText(text);
    await jest.advanceTimersByTimeAsync(2_000);
    if (!stores.editors.status.getState().hasUnsavedText) {
      savedTexts.push(text);
    }
    session.commitText();
    await jest.advanceTimersByTimeAsync(2_000);
  }

  const storyId = createStory(stores, { title: 'Alder Lane', kind: 'memoir' });
  const answerId = createAnswer(stores, { storyId, source: 'bank' });
  await editText(answerId, () => 'The ferry was late.');
  await editText(answerId, text => `${text} We ate plums.`);
  const chapterId = createChapter(stores, storyId, 'Leaving');
  createMoment(stores, { storyId, title: 'The ferry', answerIds: [answerId], chapterId });
  appendToDraft(stores, chapterId, ['The ferry was late.']);
  await editText(chapterId, text => `${text} ${generateWords(60)}`);
  await editText(chapterId, () => 'Typed over all of it.');
  replaceText(stores, chapterId, 'A restored version.', 'restore');
  await editText(chapterId, text => `${text} It snowed.`);
  const purgedId = createChapter(stores, storyId, 'Unused');
  stores.history.addVersion(purgedId, 'An erased version.', 'routine');
  moveToTrash(stores, 'chapter', purgedId);
  purgeEntity(stores, 'chapter', purgedId);
  moveToTrash(stores, 'answer', answerId);
  await editText(chapterId, text => `${text} The end.`);
  jest.clearAllTimers();
  return savedTexts;
}

async function loadReachableText(storage: KeyValueStorage) {
  const { library, history, unreadableKeys } = await loadStores(storage);
  const records = Object.values(library.store.getState()).flatMap(listChildRecords);
  const versions = await Promise.all(records.map(record => history.loadVersions(record.entity.id)));
  expect(unreadableKeys).toEqual([]);
  return [...records.map(getRecordText), ...versions.flat().map(version => version.text)].join('\n');
}

beforeEach(() => jest.useFakeTimers());

it.each<Fault>(['rejected once', 'rejected from then on', 'cut off before it applies', 'cut off after it applies'])(
  'holds all text shown as saved when each write in turn is %s',
  async fault => {
    const cleanRun = injectFault(createMemoryStorage(), fault, Infinity);
    expect(await runWritingScript(cleanRun.faultyStorage)).toHaveLength(6);

    for (let faultIndex = 0; faultIndex < cleanRun.counter.writeCount; faultIndex += 1) {
      const storage = createMemoryStorage();
      const savedTexts = await runWritingScript(injectFault(storage, fault, faultIndex).faultyStorage);
      const reachableText = await loadReachableText(storage);

      const lostTexts = savedTexts.filter(text => !reachableText.includes(text));
      expect({ faultIndex, lostTexts }).toEqual({ faultIndex, lostTexts: [] });
    }
  },
);

it('shows nothing of a story whose copy was interrupted', async () => {
  const source = await openStores(buildContent({ answers: Array.from({ length: 1_000 }, () => buildAnswer()) }));
  const storage = createMemoryStorage();
  const stores = await loadStores(injectFault(storage, 'cut off before it applies', 1).faultyStorage);

  importStory(stores, source.stores.library.store.getState()[STORY_ID]);
  await jest.advanceTimersByTimeAsync(0);

  expect(storage.values.size).toBe(900);
  expect((await loadStores(storage)).library.store.getState()).toEqual({});
});
