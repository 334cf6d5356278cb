import { createFakeState } from '../../dev/fakes/fakeApi/state';
import { getAccount } from '../../src/store/actions/sessionActions';
import { writeText } from '../../src/store/actions/textActions';
import { deleteAccount, signOut, signOutAndRemoveStories } from '../../src/sync/session';
import { getStorySyncState } from '../../src/sync/storySyncState';
import { chapter, content } from './fixture';
import { createSyncedPair, EMAIL, runCycles } from './syncDevice';

const OTHER_EMAIL = 'other@example.com';

let api, deviceA, deviceB, uid;

beforeEach(async () => {
  jest.useFakeTimers();
  ({ api, deviceA, deviceB, uid } = await createSyncedPair(content));
});

async function expireSession(device) {
  api.state.sessionsByToken.delete(await device.services.secretStorage.getSecret('sessionToken'));
  await expect(device.runCycle()).rejects.toThrow();
}

it.each([
  ['signing out', signOut],
  ['a 401', expireSession],
])('keeps the text and the queue after %s', async (_name, endSession) => {
  writeText(deviceA.stores, chapter.id, 'We ran.');
  await endSession(deviceA);
  expect(getAccount(deviceA.stores)).toBeNull();

  await deviceA.signIn();
  await runCycles(deviceA, deviceB);

  expect(deviceB.getText(chapter.id)).toBe('We ran.');
});

it('revokes the token on sign-out', async () => {
  const token = await deviceA.services.secretStorage.getSecret('sessionToken');

  await signOut(deviceA);
  await jest.advanceTimersByTimeAsync(0);

  expect(api.state.sessionsByToken.has(token)).toBe(false);
});

it('removes the token from the keychain on sign-out', async () => {
  await signOut(deviceA);

  expect(await deviceA.services.secretStorage.getSecret('sessionToken')).toBeNull();
});

it('keeps every story when the server comes back empty', async () => {
  Object.assign(api.state, createFakeState());
  await expect(deviceA.runCycle()).rejects.toThrow();

  const newUid = await deviceA.signIn();
  await deviceA.runCycle();

  expect(deviceA.getText(chapter.id)).toBe('We left.');
  expect(getStorySyncState(deviceA.listStories()[0], newUid)).toBe('deviceOnly');
});

it('sends nothing to another account that signs in during a cycle', async () => {
  writeText(deviceA.stores, chapter.id, 'We ran.');
  deviceA.interceptReply('get', () => signOut(deviceA).then(() => deviceA.signIn(OTHER_EMAIL)));

  await expect(deviceA.runCycle()).rejects.toThrow('was signed out');
  await deviceA.runCycle();

  expect(api.state.usersByEmail.get(OTHER_EMAIL).records.size).toBe(0);
});

describe('removing synced stories at sign-out', () => {
  it('pulls them again at the next sign-in', async () => {
    await signOutAndRemoveStories(deviceA, uid);
    expect(deviceA.listStories()).toEqual([]);

    await deviceA.signIn();
    await deviceA.runCycle();

    expect(deviceA.getText(chapter.id)).toBe('We left.');
  });

  it('keeps a story with a draft that could not be pushed', async () => {
    writeText(deviceA.stores, chapter.id, 'We ran.');
    writeText(deviceB.stores, chapter.id, 'It snowed.');
    await deviceB.runCycle();

    await signOutAndRemoveStories(deviceA, uid);

    expect(deviceA.getText(chapter.id)).toBe('We ran.');
  });
});

describe('deleting the account', () => {
  beforeEach(async () => {
    writeText(deviceB.stores, chapter.id, 'It snowed.');
    await deviceB.runCycle();
  });

  it('pulls first and makes the stories device-only', async () => {
    await deleteAccount(deviceA, uid);

    expect(api.state.usersByEmail.has(EMAIL)).toBe(false);
    expect(deviceA.getText(chapter.id)).toBe('It snowed.');
    expect(getStorySyncState(deviceA.listStories()[0], undefined)).toBe('deviceOnly');
  });

  it('makes the stories device-only when a background cycle gets a 401 before the reply arrives', async () => {
    deviceA.interceptReply('post', () => expect(deviceA.runCycle()).rejects.toThrow());

    await deleteAccount(deviceA, uid);

    expect(getStorySyncState(deviceA.listStories()[0], undefined)).toBe('deviceOnly');
  });

  it('is refused while the device cannot store what it pulled', async () => {
    deviceA.faults.isDiskFull = true;

    await expect(deleteAccount(deviceA, uid)).rejects.toThrow('not stored');

    expect(api.state.usersByEmail.has(EMAIL)).toBe(true);
  });
});
