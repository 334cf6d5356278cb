import { randomUUID } from 'node:crypto';

import { screen } from '@testing-library/react-native';

import { createSession } from '../dev/fakes/fakeApi/accountRoutes';
import { seedStory } from '../dev/seedStory';
import { type Account, accountSchema } from '../src/domain/account';
import type { StoryContent } from '../src/domain/entities';
import { startSession } from '../src/store/actions/sessionActions';
import { advanceTime, launchSeededApp, pressButton, typeText } from './renderApp';
import { EMAIL } from './sync/syncDevice';
import { createTestDevice, type SeedOptions, type TestDevice } from './testDevice';

export { EMAIL };

export interface SignedInOptions extends SeedOptions {
  email?: string;
  /** Overrides fields of the account, on the fake API and in the device's cache. */
  account?: Partial<Account>;
  /** Stories that belong to the account. Those in `stories` are device-only. */
  accountStories?: StoryContent[];
}

/** Returns the fake API's own account object, which a test may change. */
export function getServerAccount({ api }: TestDevice, email = EMAIL) {
  return api.state.usersByEmail.get(email)!.account;
}

/** Launches past the age gate, already signed in. */
export async function launchSignedInApp(
  { email = EMAIL, account: overrides, accountStories = [], ...options }: SignedInOptions = {},
  device: TestDevice = createTestDevice(),
) {
  const deviceId = randomUUID();
  const { token, account } = createSession(device.api.state, email, deviceId);
  Object.assign(account, overrides);
  await device.services.secretStorage.setSecret('deviceId', deviceId);
  await device.services.secretStorage.setSecret('sessionToken', token);
  return launchSeededApp(
    {
      ...options,
      prepareStores(stores) {
        startSession(stores, accountSchema.parse(account), email);
        accountStories.forEach(content => seedStory(stores, content, account.uid));
        options.prepareStores?.(stores);
      },
    },
    device,
  );
}

export async function requestCode(email = EMAIL) {
  typeText('Email address', email);
  await pressButton('Email me a code');
}

export async function enterCode(code: string) {
  typeText('6-digit code', code);
  await advanceTime();
}

/** Fills in the open Sign in screen. A new account is left on the referral offer. */
export async function submitSignIn({ api }: TestDevice, email = EMAIL) {
  await requestCode(email);
  await enterCode(api.getLastSignInCode()!);
}

/** Fills in the open Sign in screen and declines any referral offer. */
export async function completeSignIn(device: TestDevice, email = EMAIL) {
  await submitSignIn(device, email);
  if (screen.queryByRole('button', { name: 'Not now' })) {
    await pressButton('Not now');
  }
}
