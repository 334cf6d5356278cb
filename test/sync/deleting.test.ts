import { endSession } from '../../src/store/actions/sessionActions';
import { createStory, getStoryState, updateStoryState } from '../../src/store/actions/storyActions';
import { disableStorySync, enableStorySync, purgeStory, trashStory } from '../../src/store/actions/syncActions';
import { writeText } from '../../src/store/actions/textActions';
import { moveToTrash, purgeEntity, restoreFromTrash } from '../../src/store/actions/trashActions';
import { chapter, content, storyId } from './fixture';
import { backUpServer, createSyncedDevice, createSyncedPair, runCycles } from './syncDevice';

let api, deviceA, deviceB, uid;

beforeEach(async () => {
  jest.useFakeTimers();
  ({ api, deviceA, deviceB, uid } = await createSyncedPair(content));
});

const summarizeStories = device =>
  device.listStories().map(({ story, chapters }) => ({
    isSynced: story.ownerUid === uid,
    isInTrash: story.entity.deletedAt !== null,
    draft: chapters[0].entity.draft,
  }));

const countServerStories = async () => (await createSyncedDevice(api)).listStories().length;

it('keeps a chapter deleted when a stale device syncs', async () => {
  moveToTrash(deviceA.stores, 'chapter', chapter.id);

  await runCycles(deviceA, deviceB, deviceA);

  for (const { stores } of [deviceA, deviceB]) {
    expect(stores.library.getRecord(chapter.id).entity.deletedAt).not.toBeNull();
  }
});

it('erases the text and History of a purged chapter on other devices', async () => {
  deviceB.stores.history.addVersion(chapter.id, 'We packed.', 'routine');
  moveToTrash(deviceA.stores, 'chapter', chapter.id);
  purgeEntity(deviceA.stores, 'chapter', chapter.id);

  await runCycles(deviceA, deviceB);

  expect(deviceB.getText(chapter.id)).toBe('');
  expect(await deviceB.loadHistoryTexts(chapter.id)).toEqual([]);
});

describe('deleting a story for good', () => {
  it('leaves it in Trash on another device, with that device’s unsynced text', async () => {
    writeText(deviceB.stores, chapter.id, 'It snowed.');
    purgeStory(deviceA.stores, storyId);

    await runCycles(deviceA, deviceB, deviceA);

    expect(summarizeStories(deviceA)).toEqual([]);
    expect(summarizeStories(deviceB)).toEqual([{ isSynced: false, isInTrash: true, draft: 'It snowed.' }]);
  });

  it('sends the DELETE after a kill', async () => {
    purgeStory(deviceA.stores, storyId);
    await deviceA.stores.writeQueue.waitUntilStored();

    await runCycles(await deviceA.relaunchApp());

    expect(await countServerStories()).toBe(0);
  });

  it('is repeated by any device after the server is restored from a backup', async () => {
    const restoreServer = backUpServer(api);
    purgeStory(deviceA.stores, storyId);
    await runCycles(deviceA, deviceB);
    restoreServer();

    await deviceB.runCycle();

    expect(await countServerStories()).toBe(0);
  });
});

describe('deleting a story while signed out', () => {
  const accountCopy = { isSynced: true, isInTrash: false, draft: 'We left.' };

  beforeEach(() => {
    endSession(deviceA.stores);
    writeText(deviceA.stores, chapter.id, 'We ran.');
    trashStory(deviceA.stores, storyId);
  });

  it('keeps the device’s copy in Trash and pulls the account’s again', async () => {
    await deviceA.signIn();
    await deviceA.runCycle();

    expect(summarizeStories(deviceA)).toEqual([{ isSynced: false, isInTrash: true, draft: 'We ran.' }, accountCopy]);
  });

  it('leaves the account’s copy when the device’s is deleted for good', async () => {
    purgeStory(deviceA.stores, storyId);

    await deviceA.signIn();
    await deviceA.runCycle();

    expect(summarizeStories(deviceA)).toEqual([accountCopy]);
  });

  it('is undone by a restore before signing in', async () => {
    restoreFromTrash(deviceA.stores, 'story', storyId);

    await deviceA.signIn();
    await runCycles(deviceA, deviceB);

    expect(summarizeStories(deviceB)).toEqual([{ ...accountCopy, draft: 'We ran.' }]);
  });
});

describe('turning sync off', () => {
  it('removes the server’s copy and leaves every device its own', async () => {
    disableStorySync(deviceA.stores, storyId);
    writeText(deviceB.stores, chapter.id, 'It snowed.');

    await runCycles(deviceB, deviceA, deviceB);

    expect(await countServerStories()).toBe(0);
    expect(summarizeStories(deviceA)).toEqual([{ isSynced: false, isInTrash: false, draft: 'We left.' }]);
    expect(summarizeStories(deviceB)).toEqual([{ isSynced: false, isInTrash: false, draft: 'It snowed.' }]);
  });

  it('keeps the server’s copy while the device cannot store its own', async () => {
    deviceA.faults.isDiskFull = true;
    disableStorySync(deviceA.stores, storyId);

    await deviceA.runCycle();

    expect(await countServerStories()).toBe(1);
  });
});

describe('turning sync on', () => {
  it('keeps the id of a story that was never synced', async () => {
    const localStoryId = createStory(deviceA.stores, { title: 'The Salt Road', kind: 'novel' });

    await enableStorySync(deviceA.stores, localStoryId);
    await runCycles(deviceA, deviceB);

    expect(deviceB.stores.library.getRecord(localStoryId).entity.title).toBe('The Salt Road');
  });

  it('uploads a removed story under new ids, which its History and state follow', async () => {
    deviceA.stores.history.addVersion(chapter.id, 'We packed.', 'routine');
    updateStoryState(deviceA.stores, storyId, { chapterId: chapter.id });
    disableStorySync(deviceA.stores, storyId);

    const newIds = await enableStorySync(deviceA.stores, storyId);
    await deviceA.runCycle();

    const newChapterId = newIds.get(chapter.id);
    expect((await createSyncedDevice(api)).getText(newChapterId)).toBe('We left.');
    expect(await deviceA.loadHistoryTexts(newChapterId)).toEqual(['We packed.']);
    expect(getStoryState(deviceA.stores, newIds.get(storyId)).chapterId).toBe(newChapterId);
  });

  it('makes one copy after a double tap', async () => {
    disableStorySync(deviceA.stores, storyId);

    await Promise.all([enableStorySync(deviceA.stores, storyId), enableStorySync(deviceA.stores, storyId)]);

    expect(deviceA.listStories()).toHaveLength(1);
  });
});
