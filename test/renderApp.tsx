import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AppState, type AppStateStatus } from 'react-native';

import { App } from '../App';
import { createTestDevice, type SeedOptions, seedDevice, type TestDevice } from './testDevice';

/** Lets pending promises settle, and runs the timers that are due within `durationMs`. */
export async function advanceTime(durationMs = 0) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export async function launchApp(device: TestDevice = createTestDevice()) {
  render(<App services={device.services} />);
  await advanceTime();
  return device;
}

/** Launches past the age gate. */
export async function launchSeededApp(options: SeedOptions = {}, device: TestDevice = createTestDevice()) {
  await seedDevice(device, options);
  return launchApp(device);
}

/** Kills the app, so that nothing it does while unmounting reaches storage, and launches it again. */
export async function relaunchApp(device: TestDevice) {
  const nextDevice = device.cloneStoredState();
  screen.unmount();
  device.services.connectivity.setConnected(false);
  return launchApp(nextDevice);
}

export async function setAppState(state: AppStateStatus) {
  await act(async () => (AppState as unknown as { emitChange(state: string): void }).emitChange(state));
}

export async function pressControl(role: string, name: string | RegExp) {
  fireEvent.press(await screen.findByRole(role, { name }));
  await advanceTime();
}

export function pressButton(name: string | RegExp) {
  return pressControl('button', name);
}

export function selectTab(name: string) {
  return pressControl('tab', name);
}

export function typeText(label: string, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
}

export async function openStory(title: string, tab?: string) {
  await pressButton(title);
  if (tab) {
    await selectTab(tab);
  }
}

export async function openChapter(storyTitle: string, chapterTitle: string) {
  await openStory(storyTitle, 'Write');
  await pressButton(new RegExp(`^${chapterTitle},`));
}
