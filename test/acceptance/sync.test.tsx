import { act, screen } from '@testing-library/react-native';
import { AxiosError } from 'axios';

import { createHttpClient } from '../../src/api/httpClient';
import { createStory } from '../../src/store/actions/storyActions';
import { writeText } from '../../src/store/actions/textActions';
import {
  advanceTime,
  launchApp,
  launchSeededApp,
  openChapter,
  openStory,
  pressButton,
  pressControl,
  setAppState,
  typeText,
} from '../renderApp';
import { completeSignIn, launchSignedInApp } from '../signIn';
import { chapter, content } from '../sync/fixture';
import { createNetworkError, createSyncedDevice } from '../sync/syncDevice';
import { createTestDevice } from '../testDevice';

const OFFLINE_MESSAGE = /^You’re offline/;

async function openSyncedChapter(device = createTestDevice()) {
  await launchSignedInApp({ accountStories: [content] }, device);
  await openChapter('Alder Lane', 'Leaving');
  device.sendRequest.mockClear();
  return device;
}

async function pushFromOtherDevice({ api }, draft) {
  const otherDevice = await createSyncedDevice(api);
  writeText(otherDevice.stores, chapter.id, draft);
  await otherDevice.runCycle();
}

async function setConnected({ services }, isConnected) {
  await act(async () => services.connectivity.setConnected(isConnected));
  await advanceTime();
}

const getServerDraft = async ({ api }) => (await createSyncedDevice(api)).getText(chapter.id);
const countRequests = ({ sendRequest }, url) => sendRequest.mock.calls.filter(([config]) => config.url === url).length;

describe('schedule', () => {
  it('pushes 2 s after a save', async () => {
    const device = await openSyncedChapter();

    typeText('Chapter draft', 'We ran.');
    await advanceTime(2_300);

    expect(await getServerDraft(device)).toBe('We ran.');
  });

  it('pushes after 10 s of continuous typing', async () => {
    const device = await openSyncedChapter();
    await advanceTime(2_000);

    for (let second = 1; second <= 11; second += 1) {
      typeText('Chapter draft', `Second ${second}`);
      await advanceTime(1_000);
    }

    expect(await getServerDraft(device)).toMatch(/^Second 1[01]$/);
  });

  it('pushes on leaving the app', async () => {
    const device = await openSyncedChapter();
    typeText('Chapter draft', 'We ran.');

    await setAppState('background');
    await advanceTime();

    expect(await getServerDraft(device)).toBe('We ran.');
  });

  it('does not poll in the background', async () => {
    const device = await openSyncedChapter();

    await setAppState('background');
    await advanceTime(60_000);

    expect(device.sendRequest).not.toHaveBeenCalled();
  });

  it('pulls and refreshes the account on returning to the foreground', async () => {
    const device = await openSyncedChapter();
    await setAppState('background');

    await setAppState('active');
    await advanceTime();

    expect([countRequests(device, '/sync'), countRequests(device, '/account')]).toEqual([1, 1]);
  });

  it('refreshes the account when a pull brings a new story', async () => {
    const device = await openSyncedChapter();
    const otherDevice = await createSyncedDevice(device.api);
    createStory(otherDevice.stores, { title: 'The Salt Road', kind: 'novel', ownerUid: otherDevice.uid });
    await otherDevice.runCycle();

    await advanceTime(15_000);

    expect(countRequests(device, '/account')).toBe(1);
  });

  it('polls after 15, 30, 60 and 120 s while the server is unreachable', async () => {
    const device = await openSyncedChapter();
    device.sendRequest.mockRejectedValue(createNetworkError());

    await advanceTime(120_000);

    expect(countRequests(device, '/sync')).toBe(4);
    expect(screen.getByText(/^Can’t reach the server/)).toBeOnTheScreen();
  });
});

it('sends an offline edit on reconnecting', async () => {
  const device = await openSyncedChapter();
  await setConnected(device, false);
  typeText('Chapter draft', 'We ran.');
  await advanceTime(5_000);
  expect(screen.getByText(OFFLINE_MESSAGE)).toBeOnTheScreen();

  await setConnected(device, true);

  expect(await getServerDraft(device)).toBe('We ran.');
});

it.each([null, false])('syncs and shows no banner when the phone reports %s but the API answers', async report => {
  const device = createTestDevice();
  device.services.httpClient = createHttpClient('https://api.example.com', device.sendRequest);
  await openSyncedChapter(device);
  await setConnected(device, report);

  typeText('Chapter draft', 'We ran.');
  await advanceTime(2_300);

  expect(await getServerDraft(device)).toBe('We ran.');
  expect(screen.queryByText(OFFLINE_MESSAGE)).toBeNull();
});

it('keeps another device’s words when typing continues in the open chapter', async () => {
  const device = await openSyncedChapter();
  await pushFromOtherDevice(device, 'We left. It snowed.');
  await advanceTime(15_000);

  typeText('Chapter draft', `${screen.getByLabelText('Chapter draft').props.defaultValue} We ran.`);
  await advanceTime(2_300);

  expect(await getServerDraft(device)).toBe('We left. It snowed. We ran.');
});

it('resolves a conflict from the editor’s notice', async () => {
  const device = await openSyncedChapter();
  await pushFromOtherDevice(device, 'It snowed.');
  typeText('Chapter draft', 'We ran.');
  await advanceTime(2_300);

  await pressButton('Compare versions');
  await pressControl('radio', /Your other device/);
  await pressButton('Keep this version');

  expect(screen.getByLabelText('Chapter draft').props.defaultValue).toBe('It snowed.');
  expect(screen.queryByRole('button', { name: 'Compare versions' })).toBeNull();
});

it('names the limit that keeps a long draft from syncing', async () => {
  await openSyncedChapter();

  typeText('Chapter draft', 'word '.repeat(40_001));
  await advanceTime(300);

  expect(screen.getByText(/not synced.*200,000 characters/)).toBeOnTheScreen();
});

describe('repeated timeouts', () => {
  async function typeDuringTimeouts() {
    const device = await openSyncedChapter();
    device.sendRequest.mockRejectedValue(createNetworkError(AxiosError.ECONNABORTED));
    typeText('Chapter draft', 'We ran.');
    await advanceTime(2_300);
    await advanceTime(50_000);
    return device;
  }

  it('show one toast', async () => {
    const { services } = await typeDuringTimeouts();

    const announcements = services.screenReader.announceMessage.mock.calls.flat();
    expect(announcements.filter(message => message.includes('request failed'))).toHaveLength(1);
  });

  it('leave the change queued', async () => {
    const device = await typeDuringTimeouts();

    device.sendRequest.mockImplementation(device.api.adapter);
    await advanceTime(60_000);

    expect(await getServerDraft(device)).toBe('We ran.');
  });
});

it('saves the editor’s text and asks for sign-in after a 401', async () => {
  const device = await openSyncedChapter();
  device.api.state.sessionsByToken.clear();
  await advanceTime(14_900);
  typeText('Chapter draft', 'We ran.');
  await advanceTime(150);
  expect(screen.getByText('Please sign in again')).toBeOnTheScreen();
  expect([...device.services.keyValueStorage.values.values()].join()).toContain('We ran.');

  await completeSignIn(device);

  expect(await getServerDraft(device)).toBe('We ran.');
});

it('asks a reworded question from the cached config while offline', async () => {
  const device = createTestDevice();
  device.api.state.remoteConfig.updatedQuestions.push({ id: 'memoir.home.01', text: 'What woke you?' });
  await launchSeededApp({ stories: [content] }, device);
  const offlineDevice = device.cloneStoredState();
  screen.unmount();
  offlineDevice.services.connectivity.setConnected(false);

  await launchApp(offlineDevice);
  await openStory('Alder Lane', 'Capture');

  expect(screen.getByText('What woke you?')).toBeOnTheScreen();
});
