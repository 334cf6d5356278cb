import { buildChapter, buildContent, generateWords } from '../../test/builders';
import { openStores } from '../../test/openStores';
import { getRecordText } from '../domain/records';
import { appendToDraft, writeText } from './actions/textActions';
import { createEditorSession } from './editorSession';

const MINUTE_MS = 60_000;

async function openEditor(draft = '') {
  const chapter = buildChapter({ draft });
  const { stores, storage } = await openStores(buildContent({ chapters: [chapter] }));
  const session = createEditorSession(stores, chapter.id);
  return {
    stores,
    storage,
    session,
    chapterId: chapter.id,
    readDraft: () => getRecordText(stores.library.getRecord(chapter.id)),
    loadVersions: async () => (await stores.history.loadVersions(chapter.id)).map(({ reason, text }) => [reason, text]),
    async typeText(text: string, pauseMs = 300) {
      session.changeText(text);
      await jest.advanceTimersByTimeAsync(pauseMs);
    },
  };
}

beforeEach(() => jest.useFakeTimers({ now: new Date(2027, 0, 4, 9) }));

describe('autosave', () => {
  it('saves 300 ms after the last change', async () => {
    const { typeText, readDraft } = await openEditor();

    await typeText('We left.', 299);
    expect(readDraft()).toBe('');

    await jest.advanceTimersByTimeAsync(1);
    expect(readDraft()).toBe('We left.');
  });

  it('saves after one second of continuous input', async () => {
    const { typeText, readDraft } = await openEditor();

    for (const text of ['f', 'fe', 'fer', 'ferr', 'ferry']) {
      await typeText(text, 200);
    }

    expect(readDraft()).toBe('ferry');
  });

  it('writes only the changed record', async () => {
    const { typeText, storage, chapterId } = await openEditor();
    const setMany = jest.spyOn(storage, 'setMany');

    await typeText('We left.');

    expect(setMany.mock.calls.map(([entries]) => Object.keys(entries))).toEqual([[`v1/chapter/${chapterId}`]]);
  });

  it('reports unsaved text until the write resolves', async () => {
    const { typeText, storage, stores } = await openEditor();
    jest.spyOn(storage, 'setMany').mockReturnValue(new Promise(() => {}));

    await typeText('We left.', 5_000);

    expect(stores.editors.status.getState().hasUnsavedText).toBe(true);
  });

  it('saves pending text before a passage is appended', async () => {
    const { session, stores, chapterId, readDraft } = await openEditor();

    session.changeText('We left.');
    appendToDraft(stores, chapterId, ['Nobody waved.']);

    expect(readDraft()).toBe('We left.\n\nNobody waved.');
  });

  it('keeps both texts when a keystroke arrives after an outside change', async () => {
    const { typeText, stores, chapterId, readDraft, loadVersions } = await openEditor('We left.');

    writeText(stores, chapterId, 'We left. It snowed.');
    await typeText('We left. At dawn');

    expect(readDraft()).toBe('We left. It snowed.');
    expect(await loadVersions()).toEqual([['conflict', 'We left. At dawn']]);
  });
});

describe('History', () => {
  it('keeps one routine version for every 5 minutes of editing', async () => {
    const { typeText, loadVersions } = await openEditor('One');

    await typeText('One two', 4 * MINUTE_MS);
    await typeText('One two three', 2 * MINUTE_MS);
    await typeText('One two three four');

    expect(await loadVersions()).toEqual([
      ['routine', 'One two three'],
      ['routine', 'One'],
    ]);
  });

  it('keeps no version of the first letters of a new text', async () => {
    const { typeText, loadVersions } = await openEditor();

    await typeText('Th');
    await typeText('The ferry');

    expect(await loadVersions()).toEqual([]);
  });

  it.each([
    ['a letter', 'x'],
    ['a pasted text of the same length', generateWords(100).toUpperCase()],
  ])('keeps the text when all of it is replaced by %s', async (_description, replacement) => {
    const { typeText, loadVersions } = await openEditor();
    await typeText(generateWords(100));

    await typeText(replacement);

    expect(await loadVersions()).toEqual([['deletion', generateWords(100)]]);
  });

  it('keeps the text from before a long run of small deletions', async () => {
    const { typeText, loadVersions } = await openEditor();

    for (const wordCount of [200, 190, 180, 170]) {
      await typeText(generateWords(wordCount));
    }

    expect(await loadVersions()).toEqual([['deletion', generateWords(200)]]);
  });
});

describe('Progress', () => {
  it('adds typed words to the local date and subtracts no deletion', async () => {
    const { typeText, session, stores } = await openEditor('One');

    await typeText('One two three four');
    await typeText('One two');
    session.commitText();

    expect(stores.dailyWords.store.getState()).toEqual({ '2027-01-04': 3 });
  });

  it('does not count answers copied into the draft', async () => {
    const { session, stores, chapterId } = await openEditor();

    appendToDraft(stores, chapterId, ['Nobody waved.']);
    session.commitText();

    expect(stores.dailyWords.store.getState()).toEqual({});
  });
});
