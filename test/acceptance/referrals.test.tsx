import { screen } from '@testing-library/react-native';

import { createSession } from '../../dev/fakes/fakeApi/accountRoutes';
import { launchSeededApp, pressButton, selectTab, typeText } from '../renderApp';
import { getServerAccount, launchSignedInApp, submitSignIn } from '../signIn';
import { createTestDevice } from '../testDevice';

function createDeviceWithFriend() {
  const device = createTestDevice();
  createSession(device.api.state, 'friend@example.com', 'friend-device').account.referralCode = 'FRND2345';
  return device;
}

async function openAccount() {
  const device = await launchSignedInApp({ account: { referralCode: 'K7MD4QXP' } }, createDeviceWithFriend());
  await selectTab('Account');
  return device;
}

async function submitCode(code: string) {
  typeText('Friend’s code', code);
  await pressButton('Use this code');
}

describe('Account', () => {
  it('shares the code with the store link', async () => {
    const { services } = await openAccount();

    await pressButton('Share');

    const [message] = services.share.shareText.mock.lastCall!;
    expect(message).toContain('K7MD4QXP');
    expect(message).toContain(services.links.storeListingUrl);
  });

  it('adds 5 requests for a friend’s code', async () => {
    await openAccount();
    await pressButton('Enter a friend’s code');

    await submitCode(' frnd-2345 ');

    expect(screen.getByText('8 AI requests')).toBeOnTheScreen();
  });

  it('stops asking for a friend’s code once one is claimed', async () => {
    await openAccount();
    await pressButton('Enter a friend’s code');

    await submitCode('FRND2345');

    expect(screen.queryByRole('button', { name: 'Enter a friend’s code' })).toBeNull();
  });

  it.each([
    ['K7MD4QXP', /^That’s your own code/],
    ['ZZZZ9999', /^We don’t recognise that code/],
    ['FRND', /^Enter the 8 letters and numbers/],
  ])('explains why %s is refused', async (code, expectedMessage) => {
    await openAccount();
    await pressButton('Enter a friend’s code');

    await submitCode(code);

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  it('explains that another device has already claimed a code', async () => {
    const device = await openAccount();
    await pressButton('Enter a friend’s code');
    getServerAccount(device).referredBy = 'ZZZZ9999';

    await submitCode('FRND2345');

    expect(screen.getByText(/^You’ve already used a friend’s code/)).toBeOnTheScreen();
  });

  it('shows requests that were granted since it was last open', async () => {
    const device = await openAccount();
    await selectTab('Library');
    getServerAccount(device).freeCredits = 8;

    await selectTab('Account');

    expect(screen.getByText('8 AI requests')).toBeOnTheScreen();
  });
});

it('claims a friend’s code as the last step of a new account’s sign-in', async () => {
  const device = await launchSeededApp({}, createDeviceWithFriend());
  await selectTab('Account');
  await pressButton('Sign in');
  await submitSignIn(device);

  await submitCode('FRND2345');

  expect(screen.getByText('8 AI requests')).toBeOnTheScreen();
});
