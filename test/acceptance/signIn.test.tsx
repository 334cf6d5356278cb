import { act, screen } from '@testing-library/react-native';

import { advanceTime, launchSeededApp, pressButton, pressControl, selectTab, typeText } from '../renderApp';
import { completeSignIn, EMAIL, enterCode, launchSignedInApp, requestCode, submitSignIn } from '../signIn';
import { createNetworkError } from '../sync/syncDevice';
import { createTestDevice } from '../testDevice';

async function openSignIn(options = {}) {
  const device = await launchSeededApp(options);
  await selectTab('Account');
  await pressButton('Sign in');
  return device;
}

const getWrongCode = ({ api }) => (api.getLastSignInCode() === '000000' ? '111111' : '000000');

it('keeps the token in the keychain and out of storage', async () => {
  const device = await openSignIn();

  await completeSignIn(device, ' Writer@Example.com ');

  const token = await device.services.secretStorage.getSecret('sessionToken');
  expect(screen.getByRole('button', { name: `Sign out, ${EMAIL}` })).toBeOnTheScreen();
  expect(device.api.state.sessionsByToken.has(token)).toBe(true);
  expect([...device.services.keyValueStorage.values.values()].join()).not.toContain(token);
});

it.each([
  ['spaces', code => ` ${code.slice(0, 3)} ${code.slice(3)}\n`],
  ['surrounding text', code => `Valid for 10 minutes: ${code}`],
])('accepts a code pasted with %s', async (_name, formatCode) => {
  const { api } = await openSignIn();
  await requestCode();

  await enterCode(formatCode(api.getLastSignInCode()));

  expect(screen.getByText('Signed in')).toBeOnTheScreen();
});

it('offers a new account the referral step', async () => {
  const device = await openSignIn();

  await submitSignIn(device);

  expect(screen.getByText('Did a friend invite you?')).toBeOnTheScreen();
});

it('skips the referral step when AI help is hidden', async () => {
  const device = await openSignIn({ prepareStores: stores => stores.settings.updateRow({ isAiHidden: true }) });

  await submitSignIn(device);

  expect(screen.getByRole('button', { name: /^Sign out/ })).toBeOnTheScreen();
});

it('rejects a malformed address without sending a code', async () => {
  const { api } = await openSignIn();

  await requestCode('writer@example');

  expect(screen.getByText(/^Enter an email address/)).toBeOnTheScreen();
  expect(api.getLastSignInCode()).toBeNull();
});

it('says that a code is wrong', async () => {
  const device = await openSignIn();
  await requestCode();

  await enterCode(getWrongCode(device));

  expect(screen.getByText(/^That code isn’t right/)).toBeOnTheScreen();
});

it('says that a code has expired after 10 minutes', async () => {
  const { api } = await openSignIn();
  await requestCode();
  jest.setSystemTime(Date.now() + 10 * 60_000);

  await enterCode(api.getLastSignInCode());

  expect(screen.getByText(/^That code has expired/)).toBeOnTheScreen();
});

it('offers a new code at once after too many tries', async () => {
  const device = await openSignIn();
  await requestCode();
  for (let attemptIndex = 0; attemptIndex < 6; attemptIndex += 1) {
    await enterCode(getWrongCode(device));
  }
  expect(screen.getByText(/^That’s too many tries with this code/)).toBeOnTheScreen();

  await pressButton('Send a new code');
  await enterCode(device.api.getLastSignInCode());

  expect(screen.getByText('Signed in')).toBeOnTheScreen();
});

it('offers a new code after 30 s', async () => {
  await openSignIn();
  await requestCode();
  await advanceTime(6_000);
  expect(screen.getByText('You can ask for a new code in 0:24')).toBeOnTheScreen();

  await advanceTime(24_000);

  expect(screen.getByRole('button', { name: 'Send a new code' })).toBeOnTheScreen();
});

it('says that signing in needs a connection', async () => {
  const { services } = await openSignIn();
  await act(async () => services.connectivity.setConnected(false));

  await requestCode();

  expect(screen.getByText(/Check your connection/)).toBeOnTheScreen();
});

it('mentions an unreachable server only from a failed sign-in until the server is back', async () => {
  const device = createTestDevice();
  device.sendRequest.mockRejectedValue(createNetworkError());
  await launchSeededApp({}, device);
  await pressButton('I already have an account');
  expect(screen.queryByText(/^Can’t reach the server/)).toBeNull();

  await requestCode();
  expect(screen.getByText(/^Can’t reach the server/)).toBeOnTheScreen();

  device.sendRequest.mockImplementation(device.api.adapter);
  await advanceTime(15_000);
  expect(screen.queryByText(/^Can’t reach the server/)).toBeNull();
});

it('keeps the New Story form while signing in', async () => {
  const device = await launchSeededApp();
  await pressButton('New story');
  typeText('Title', 'Alder Lane');
  await pressControl('radio', 'My account');
  await pressButton('Sign in to continue');
  await completeSignIn(device);

  await pressButton('Create story');
  await advanceTime(2_000);

  const records = [...device.api.state.usersByEmail.get(EMAIL).records.values()];
  expect(records).toMatchObject([{ entity: { title: 'Alder Lane' } }]);
});

it('starts signed out after a reinstall that kept the keychain', async () => {
  const { api, services } = await launchSignedInApp();
  screen.unmount();

  const { sendRequest } = await launchSeededApp({}, createTestDevice({ api, secretStorage: services.secretStorage }));
  await selectTab('Account');

  expect(screen.getByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  expect(JSON.stringify(sendRequest.mock.calls)).not.toContain('Bearer');
});
