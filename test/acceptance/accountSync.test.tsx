import { act, screen } from '@testing-library/react-native';

import { advanceTime, pressButton, pressControl, selectTab } from '../renderApp';
import { EMAIL, launchSignedInApp } from '../signIn';
import { content } from '../sync/fixture';
import { createNetworkError, createSyncedDevice } from '../sync/syncDevice';

async function openAccount(options = { accountStories: [content] }) {
  const device = await launchSignedInApp(options);
  await selectTab('Account');
  return device;
}

const countServerStories = async ({ api }) => (await createSyncedDevice(api)).listStories().length;

it('uploads a device-only story only once its switch is turned on', async () => {
  const device = await openAccount({ stories: [content] });
  expect(await countServerStories(device)).toBe(0);

  await pressControl('switch', 'Alder Lane, On this device only');
  await advanceTime(2_000);

  expect(screen.getByRole('switch', { name: 'Alder Lane, Saved to your account' })).toBeChecked();
  expect(screen.getByText('Sync · up to date')).toBeOnTheScreen();
  expect(await countServerStories(device)).toBe(1);
});

it('removes the server’s copy after turning sync off is confirmed', async () => {
  const device = await openAccount();

  await pressControl('switch', /^Alder Lane/);
  await pressButton('Stop syncing');
  await advanceTime(2_000);

  expect(screen.getByRole('switch', { name: 'Alder Lane, On this device only' })).not.toBeChecked();
  expect(await countServerStories(device)).toBe(0);
});

it('leaves sync on when the story cannot be pulled first', async () => {
  const { services } = await openAccount();
  await act(async () => services.connectivity.setConnected(false));

  await pressControl('switch', /^Alder Lane/);

  expect(screen.getByText(/Check your connection/)).toBeOnTheScreen();
  expect(screen.getByRole('switch', { name: /^Alder Lane/ })).toBeChecked();
});

it.each([true, false])('sends no text when the switch is turned on and off, with isConnected %s', async isConnected => {
  const { services, sendRequest } = await openAccount({ stories: [content] });
  await act(async () => services.connectivity.setConnected(isConnected));

  await pressControl('switch', /^Alder Lane/);
  await pressControl('switch', /^Alder Lane/);
  await act(async () => services.connectivity.setConnected(true));
  await advanceTime(2_000);

  expect(sendRequest).not.toHaveBeenCalledWith(expect.objectContaining({ data: expect.stringContaining('We left.') }));
});

it('shows the story as paused in the Library after signing out offline', async () => {
  const { services } = await openAccount();
  await act(async () => services.connectivity.setConnected(false));

  await pressButton(`Sign out, ${EMAIL}`);
  await pressButton('Sign out');
  await selectTab('Library');

  expect(screen.getByLabelText('Sync paused while signed out')).toBeOnTheScreen();
});

it('removes synced stories at sign-out when asked', async () => {
  await openAccount();

  await pressButton(`Sign out, ${EMAIL}`);
  await pressControl('checkbox', /^Remove 1 synced story/);
  await pressButton('Sign out and remove');
  await selectTab('Library');

  expect(screen.getByText('Start your first story')).toBeOnTheScreen();
});

it('deletes the account and keeps its story on the device', async () => {
  const { api } = await openAccount();

  await pressButton('Delete account');
  await pressButton('Delete my account');
  await selectTab('Library');

  expect(api.state.usersByEmail.size).toBe(0);
  expect(screen.getByLabelText('On this device only')).toBeOnTheScreen();
});

it('reports a failed account deletion after its sheet was closed', async () => {
  const { sendRequest } = await openAccount();
  sendRequest.mockImplementation(() => new Promise((_, reject) => setTimeout(reject, 2_000, createNetworkError())));
  await pressButton('Delete account');
  await pressButton('Delete my account');

  await pressButton('Close');
  await advanceTime(1_000);
  await advanceTime(1_000);

  expect(screen.getByText(/^Couldn’t reach Quillstep/)).toBeOnTheScreen();
});

it('says that a full disk prevented account deletion', async () => {
  const { api, services } = await openAccount();
  api.state.usersByEmail.get(EMAIL).account.freeCredits = 8;
  jest.spyOn(services.keyValueStorage, 'setMany').mockRejectedValue(new Error('ENOSPC'));

  await pressButton('Delete account');
  await pressButton('Delete my account');

  expect(await screen.findByText(/your account wasn’t deleted/)).toBeOnTheScreen();
});
