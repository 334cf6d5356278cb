import { MAX_SYNC_REQUEST_BYTES, MAX_SYNCED_TEXT_LENGTH } from '../../src/constants/limits';
import { createAnswer } from '../../src/store/actions/answerActions';
import { updateEntity } from '../../src/store/actions/entityActions';
import { createStory } from '../../src/store/actions/storyActions';
import { createChapter } from '../../src/store/actions/structureActions';
import { resolveConflict } from '../../src/store/actions/syncActions';
import { writeText } from '../../src/store/actions/textActions';
import { purgeEntity } from '../../src/store/actions/trashActions';
import { createEditorSession } from '../../src/store/editorSession';
import { getStorySyncState } from '../../src/sync/storySyncState';
import { answer, chapter, content, storyId } from './fixture';
import { backUpServer, createNetworkError, createSyncedDevice, createSyncedPair, runCycles } from './syncDevice';

let api, deviceA, deviceB, uid;

beforeEach(async () => {
  jest.useFakeTimers();
  ({ api, deviceA, deviceB, uid } = await createSyncedPair(content));
});

const listAnswerTexts = device =>
  device
    .listStories()[0]
    .answers.map(({ entity }) => entity.text)
    .sort();
const getSyncState = device => getStorySyncState(device.listStories()[0], uid);
const loseReply = () => Promise.reject(createNetworkError());

it('keeps both texts on both devices when one answer is edited on each', async () => {
  writeText(deviceA.stores, answer.id, 'Leeds');
  writeText(deviceB.stores, answer.id, 'York');

  await runCycles(deviceA, deviceB, deviceA);

  expect(listAnswerTexts(deviceA)).toEqual(['Leeds', 'York']);
  expect(listAnswerTexts(deviceB)).toEqual(['Leeds', 'York']);
});

it('makes no conflict and no duplicate when a reply is lost and the writer types on', async () => {
  const writeBoth = text => [answer, chapter].forEach(({ id }) => writeText(deviceA.stores, id, text));
  writeBoth('The ferry');
  deviceA.interceptReply('post', loseReply);
  await expect(deviceA.runCycle()).rejects.toThrow();
  writeBoth('The ferry was late');

  await runCycles(deviceA, deviceB);

  expect(listAnswerTexts(deviceB)).toEqual(['The ferry was late']);
  expect(deviceB.getText(chapter.id)).toBe('The ferry was late');
});

it('keeps a record dirty when it changes during its push', async () => {
  writeText(deviceA.stores, answer.id, 'Leeds');
  deviceA.interceptReply('post', () => writeText(deviceA.stores, answer.id, 'Leeds, in 1962'));

  await deviceA.runCycle();

  expect(deviceA.stores.library.getRecord(answer.id)).toMatchObject({ dirty: true, baseEntity: { text: 'Leeds' } });
});

it('merges a 409 and pushes the result in the same cycle', async () => {
  updateEntity(deviceA.stores, 'chapter', chapter.id, { title: 'The Ferry' });
  writeText(deviceB.stores, chapter.id, 'It snowed.');
  deviceA.interceptReply('get', deviceB.runCycle);

  await runCycles(deviceA, deviceB);

  expect(deviceB.stores.library.getRecord(chapter.id).entity).toMatchObject({
    title: 'The Ferry',
    draft: 'It snowed.',
  });
});

it('saves typed text before merging a pulled draft', async () => {
  writeText(deviceB.stores, chapter.id, 'It snowed.');
  createEditorSession(deviceA.stores, chapter.id).changeText('We ran.');

  await runCycles(deviceB, deviceA);

  expect(deviceA.getText(chapter.id)).toBe('We ran.');
  expect(getSyncState(deviceA)).toBe('conflict');
});

describe('a draft conflict', () => {
  beforeEach(async () => {
    writeText(deviceA.stores, chapter.id, 'We ran.');
    writeText(deviceB.stores, chapter.id, 'It snowed.');
    await runCycles(deviceB, deviceA, deviceB);
  });

  it('is not pushed until the writer picks', () => {
    expect(deviceB.getText(chapter.id)).toBe('It snowed.');
  });

  it.each([
    ['local', 'We ran.', ['It snowed.']],
    ['remote', 'It snowed.', ['We ran.']],
    ['both', 'We ran.\n\nIt snowed.', ['It snowed.', 'We ran.']],
  ])('survives a kill and resolves to %s', async (choice, expectedDraft, expectedHistory) => {
    await deviceA.stores.writeQueue.waitUntilStored();
    deviceA = await deviceA.relaunchApp();

    resolveConflict(deviceA.stores, chapter.id, choice);
    await runCycles(deviceA, deviceB);

    expect(deviceB.getText(chapter.id)).toBe(expectedDraft);
    expect(await deviceA.loadHistoryTexts(chapter.id)).toEqual(expectedHistory);
  });
});

it('writes nothing and notifies no subscriber in an idle cycle', async () => {
  const listener = jest.fn();
  await deviceA.stores.writeQueue.waitUntilStored();
  [deviceA.stores.library.store, deviceA.engine.failures].forEach(store => store.subscribe(listener));
  deviceA.log.writeCount = 0;

  await deviceA.runCycle();

  expect(deviceA.log.writeCount).toBe(0);
  expect(listener).not.toHaveBeenCalled();
});

it('shares one further cycle among the calls made during a cycle', async () => {
  let laterCycles;
  deviceA.log.requests = [];
  deviceA.interceptReply('get', () => (laterCycles = [deviceA.runCycle(), deviceA.runCycle()]));

  await deviceA.runCycle();
  await Promise.all(laterCycles);

  expect(deviceA.log.requests).toHaveLength(2);
});

it('pushes while the disk is full', async () => {
  deviceA.faults.isDiskFull = true;
  writeText(deviceA.stores, answer.id, 'Leeds');

  await runCycles(deviceA, deviceB);

  expect(deviceB.getText(answer.id)).toBe('Leeds');
});

it('sends nothing from a device-only story', async () => {
  const privateStoryId = createStory(deviceA.stores, { title: 'Private diary', kind: 'memoir' });
  writeText(deviceA.stores, createChapter(deviceA.stores, privateStoryId, 'Private chapter'), 'Private words');
  writeText(deviceA.stores, answer.id, 'Leeds');

  await deviceA.runCycle();

  const traffic = JSON.stringify(deviceA.log.requests);
  expect(traffic).toContain('Leeds');
  expect(traffic).not.toMatch(new RegExp(`Private|${privateStoryId}`));
});

it('pushes again what a server restored from a backup has lost', async () => {
  const restoreServer = backUpServer(api);
  writeText(deviceA.stores, chapter.id, 'We left at six.');
  await deviceA.runCycle();
  restoreServer();

  await deviceA.runCycle();

  expect((await createSyncedDevice(api)).getText(chapter.id)).toBe('We left at six.');
});

describe('limits', () => {
  it('moves 600 answers in several requests and pages', async () => {
    Array.from({ length: 599 }, () => createAnswer(deviceA.stores, { storyId, source: 'bank' }));

    await runCycles(deviceA, deviceB);

    expect(listAnswerTexts(deviceB)).toHaveLength(600);
  });

  it('keeps each request under 4 MB', async () => {
    const answerIds = Array.from({ length: 8 }, () => createAnswer(deviceA.stores, { storyId, source: 'bank' }));
    answerIds.forEach(id => writeText(deviceA.stores, id, '海'.repeat(MAX_SYNCED_TEXT_LENGTH)));

    await deviceA.runCycle();

    const byteCounts = deviceA.log.requests.map(({ data = '' }) => Buffer.byteLength(data));
    expect(Math.max(...byteCounts)).toBeLessThan(MAX_SYNC_REQUEST_BYTES);
    expect(getSyncState(deviceA)).toBe('synced');
  });

  it('flags a text of 200,001 characters and pushes the rest', async () => {
    writeText(deviceA.stores, answer.id, 'a'.repeat(MAX_SYNCED_TEXT_LENGTH + 1));
    writeText(deviceA.stores, chapter.id, 'We ran.');

    await runCycles(deviceA, deviceB);

    expect(getSyncState(deviceA)).toBe('text_too_long');
    expect(deviceB.getText(chapter.id)).toBe('We ran.');
  });

  it('retries a change rejected at the quota only once a purge has made room', async () => {
    const data = {
      appliedChanges: [],
      conflicts: [],
      rejectedChanges: [{ entityId: answer.id, code: 'account_quota_exceeded' }],
    };
    deviceA.faults.adapter = async config => (config.method === 'post' ? { status: 200, data } : api.adapter(config));
    writeText(deviceA.stores, answer.id, 'Leeds');
    await deviceA.runCycle();
    deviceA.faults.adapter = undefined;
    await deviceA.runCycle();
    expect(getSyncState(deviceA)).toBe('account_quota_exceeded');

    purgeEntity(deviceB.stores, 'chapter', chapter.id);
    await runCycles(deviceB, deviceA);

    expect(getSyncState(deviceA)).toBe('synced');
  });
});
