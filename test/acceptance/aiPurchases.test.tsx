import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { EXAMPLE_LINKS } from '../../dev/fakes/exampleLinks';
import { buildAnswer, buildChapter, buildContent } from '../builders';
import { buildApiError } from '../purchaseBuilders';
import {
  advanceTime,
  launchSeededApp,
  openStory,
  pressButton,
  pressControl,
  selectTab,
  setAppState,
} from '../renderApp';
import { completeSignIn, launchSignedInApp } from '../signIn';

const PAYWALL_TITLE = 'A second pair of eyes';

async function openAiPaywall() {
  const device = await launchSignedInApp();
  await selectTab('Account');
  await pressButton(/^Get more/);
  await advanceTime(1_000);
  return device;
}

async function buyPlan() {
  const device = await openAiPaywall();
  await pressButton('Monthly plan · £4.99 a month');
  await advanceTime(1_000);
  return device;
}

async function buyPack() {
  await pressControl('radio', /^20 requests/);
  await pressButton('20 requests · £2.99');
  await advanceTime(1_000);
}

it('closes once signing in has given the three free requests', async () => {
  const device = await launchSeededApp({
    stories: [buildContent({ answers: [buildAnswer()], chapters: [buildChapter()] })],
  });
  await openStory('Alder Lane', 'Gaps');
  await pressButton(/^Find gaps/);

  await pressButton('Sign in for 3 free requests');
  await completeSignIn(device);
  await advanceTime(2_000);

  expect(screen.queryByText(PAYWALL_TITLE, { includeHiddenElements: true })).toBeNull();
});

it('adds a pack to the balance and closes', async () => {
  await openAiPaywall();

  await buyPack();

  expect(screen.queryByText(PAYWALL_TITLE)).not.toBeOnTheScreen();
  expect(screen.getByText('23 AI requests')).toBeOnTheScreen();
});

it('says that a paid pack is queued, and adds it when a retry succeeds', async () => {
  const device = await openAiPaywall();
  device.sendRequest.mockRejectedValue(buildApiError('store_unavailable'));
  await buyPack();
  expect(screen.getByText(/no need to buy it again/)).toBeOnTheScreen();

  device.sendRequest.mockImplementation(device.api.adapter);
  await advanceTime(61_000);

  expect(await screen.findByText('23 AI requests')).toBeOnTheScreen();
});

it('shows the renewal terms with the plan', async () => {
  await openAiPaywall();

  expect(screen.getByText(/^Renews automatically at £4.99 a month/)).toBeOnTheScreen();
});

it('shows the legal links', async () => {
  await openAiPaywall();

  expect(screen.getByRole('button', { name: 'Privacy policy' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Terms of use' })).toBeOnTheScreen();
});

it('sells only packs to an account that has the plan', async () => {
  await buyPlan();

  await pressButton(/^Get more/);

  expect(await screen.findByRole('radio', { name: /^20 requests/ })).toBeChecked();
  expect(screen.queryByRole('radio', { name: /^Monthly plan/ })).not.toBeOnTheScreen();
});

it('opens the store’s page for managing the plan from Account', async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(undefined);
  await buyPlan();

  await pressButton(/^Manage your plan/);

  expect(openUrl).toHaveBeenCalledWith(EXAMPLE_LINKS.manageSubscriptionUrl);
});

it('sends a renewal to the server on foreground', async () => {
  const { api, services } = await buyPlan();
  services.billing.renewPlan();

  await setAppState('active');
  await advanceTime(1_000);

  const [renewal] = await services.billing.currentEntitlements();
  expect(api.state.purchaseIdsByReceipt.has(renewal!.receipt)).toBe(true);
});

it('says so when Restore purchases finds nothing', async () => {
  await launchSignedInApp({ isLocked: true });
  await selectTab('Account');

  await pressButton('Restore purchases');

  expect(await screen.findByText('No earlier purchases were found.')).toBeOnTheScreen();
});
