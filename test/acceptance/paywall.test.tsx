import { act, fireEvent, screen } from '@testing-library/react-native';

import type { BillingOutcome } from '../../dev/fakes/fakeBilling';
import { seedPurchase } from '../../dev/seedPurchases';
import { endSession } from '../../src/store/actions/sessionActions';
import { updateStoryState } from '../../src/store/actions/storyActions';
import { buildChapter, buildContent, buildStory, STORY_ID, TIMESTAMP } from '../builders';
import {
  advanceTime,
  launchSeededApp,
  openChapter,
  pressButton,
  pressControl,
  relaunchApp,
  selectTab,
  setAppState,
  typeText,
} from '../renderApp';
import { completeSignIn, getServerAccount, launchSignedInApp } from '../signIn';
import { createTestDevice, type SeedOptions } from '../testDevice';

const FREE_STORY = { stories: [buildContent({ chapters: [buildChapter({ draft: 'We left.' })] })], isLocked: true };
const BUY_LABEL = 'Finish this story · £9.99';

async function openLockedChapter(outcome: BillingOutcome = 'success', options: SeedOptions = {}) {
  const device = await launchSeededApp({ ...FREE_STORY, ...options });
  device.services.billing.setOutcome(outcome);
  await openChapter('Alder Lane', 'Leaving');
  await advanceTime(10);
  return device;
}

function expectEditableChapter() {
  expect(screen.queryByText('Ready to write it?')).not.toBeOnTheScreen();
  expect(screen.getByLabelText('Chapter draft')).toBeOnTheScreen();
}

describe('a locked chapter', () => {
  it('opens the Paywall for a free story with no purchase', async () => {
    await openLockedChapter();

    expect(screen.getByRole('heading', { name: 'Ready to write it?' })).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: /^Finish this story, £9.99/ })).toBeChecked();
  });

  it('stays readable, with an Unlock button, after the Paywall is closed', async () => {
    await openLockedChapter();

    await pressButton('Close');

    expect(screen.getByText('We left.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Unlock' })).toBeOnTheScreen();
    expect(screen.queryByLabelText('Chapter draft')).not.toBeOnTheScreen();
  });

  it('is editable after a purchase, which a double tap starts once', async () => {
    const device = await openLockedChapter();
    const purchase = jest.spyOn(device.services.billing, 'purchase');
    const button = screen.getByRole('button', { name: BUY_LABEL });

    fireEvent.press(button);
    fireEvent.press(button);
    await advanceTime(1_000);

    expectEditableChapter();
    expect(purchase).toHaveBeenCalledTimes(1);
  });

  it('is editable when an approved payment is found on foreground', async () => {
    const device = await openLockedChapter('pending');
    await pressButton(BUY_LABEL);
    expect(await screen.findByText(/waiting for approval/)).toBeOnTheScreen();

    device.services.billing.approvePendingPurchases();
    await setAppState('active');
    await advanceTime(1_000);

    expectEditableChapter();
  });

  it('is editable after Restore purchases finds the full unlock', async () => {
    const device = await openLockedChapter();
    await device.services.billing.purchase('full');

    await pressButton('Restore purchases');
    await advanceTime(1_000);

    expectEditableChapter();
  });

  it.each([null, 'absent'])('offers a purchase with storyId %s in place of a sale', async storyId => {
    await openLockedChapter('success', { prepareStores: stores => seedPurchase(stores, 'story_slot', storyId) });
    expect(screen.queryByRole('button', { name: BUY_LABEL })).not.toBeOnTheScreen();

    await pressButton('Use this purchase');
    await advanceTime(1_000);

    expectEditableChapter();
  });

  it('is not offered the purchase of an account story that is still to be pulled', async () => {
    const device = createTestDevice();
    device.sendRequest.mockImplementation(config =>
      config.url === '/sync' ? new Promise(() => {}) : device.api.adapter(config),
    );
    const purchases = [{ purchaseId: 'slot', productId: 'story_slot' as const, storyId: 'unpulled' }];
    await launchSignedInApp({ ...FREE_STORY, account: { purchases } }, device);

    await openChapter('Alder Lane', 'Leaving');

    expect(await screen.findByRole('button', { name: BUY_LABEL })).toBeOnTheScreen();
  });

  it('names the story in Trash that holds finish_first, and does not sell it again', async () => {
    const trashed = buildContent({ story: buildStory({ id: 'trashed', title: 'Cork', deletedAt: TIMESTAMP }) });

    await openLockedChapter('success', {
      stories: [...FREE_STORY.stories, trashed],
      prepareStores: stores => seedPurchase(stores, 'finish_first', 'trashed'),
    });

    expect(screen.getByText(/You’ve paid for “Cork”, which is in Trash/)).toBeOnTheScreen();
    expect(screen.queryByRole('radio', { name: /^Finish this story/ })).not.toBeOnTheScreen();
  });
});

describe('checkout states', () => {
  it.each([
    ['cancelled', /You haven’t been charged/],
    ['failed', /didn’t go through/],
    ['refused', /didn’t allow the payment/],
  ] as const)('explains a %s purchase and allows another attempt', async (outcome, message) => {
    await openLockedChapter(outcome);

    await pressButton(BUY_LABEL);

    expect(await screen.findByText(message)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: BUY_LABEL })).toBeEnabled();
  });

  it('shows progress while a slow store loads prices and takes payment', async () => {
    await openLockedChapter('slow');
    expect(screen.getByText('Fetching prices…')).toBeOnTheScreen();

    await advanceTime(5_000);
    await pressButton(BUY_LABEL);

    expect(await screen.findByRole('button', { name: 'Completing your purchase…' })).toBeBusy();
  });

  it('loads prices on a second attempt when the store was unavailable', async () => {
    const device = await openLockedChapter('unavailable');

    device.services.billing.setOutcome('success');
    await pressButton('Try again');

    expect(await screen.findByRole('button', { name: BUY_LABEL })).toBeEnabled();
  });

  it('disables buying while offline and says why', async () => {
    const device = await openLockedChapter();

    await act(async () => device.services.connectivity.setConnected(false));

    expect(screen.getByRole('button', { name: BUY_LABEL })).toBeDisabled();
    expect(screen.getByText(/^Buying needs a connection/)).toBeOnTheScreen();
  });
});

describe('a second story', () => {
  it('opens the Paywall, without finish_first, when there is one story and no slot', async () => {
    await launchSeededApp(FREE_STORY);

    await pressButton('New story');

    expect(await screen.findByRole('radio', { name: /^One more story/ })).toBeChecked();
    expect(screen.queryByRole('radio', { name: /^Finish this story/ })).not.toBeOnTheScreen();
  });

  it('signs in, buys a slot and assigns it to the new story', async () => {
    const device = await launchSeededApp(FREE_STORY);
    await pressButton('New story');
    await pressButton('Sign in to buy');
    await completeSignIn(device);
    await pressButton('One more story · £12.99');

    expect(await screen.findByText(/already paid for/)).toBeOnTheScreen();
    typeText('Title', 'The Salt Road');
    await pressButton('Create story');
    await advanceTime(1_000);

    expect(getServerAccount(device).purchases).toMatchObject([{ storyId: expect.any(String) }]);
    expect(getServerAccount(device).purchases).not.toMatchObject([{ storyId: STORY_ID }]);
  });

  it('opens New Story after a full unlock bought while signed out', async () => {
    await launchSeededApp(FREE_STORY);
    await pressButton('New story');

    await pressControl('radio', /^Full unlock/);
    await pressButton('Full unlock · £29.99');

    expect(await screen.findByRole('button', { name: 'Create story' })).toBeOnTheScreen();
  });
});

describe('the purchase cache', () => {
  it('collects at launch a payment that was approved while the app was closed', async () => {
    const device = await openLockedChapter('pending');
    await pressButton(BUY_LABEL);

    device.services.billing.approvePendingPurchases();
    await relaunchApp(device);
    await selectTab('Account');

    expect(screen.getByText('Unlocks “Alder Lane”')).toBeOnTheScreen();
  });

  it('moves an account’s purchase from a lost story to its restored copy', async () => {
    const device = await launchSignedInApp({
      ...FREE_STORY,
      account: { purchases: [{ purchaseId: 'slot', productId: 'story_slot', storyId: 'lost' }] },
      prepareStores: stores => updateStoryState(stores, STORY_ID, { restoredFromStoryId: 'lost' }),
    });

    await advanceTime(1_000);

    expect(getServerAccount(device).purchases).toMatchObject([{ storyId: STORY_ID }]);
  });

  it('leaves a purchase with an original that arrives by sync after its copy was restored', async () => {
    const purchases = [{ purchaseId: 'slot', productId: 'story_slot' as const, storyId: STORY_ID }];
    const { api } = await launchSignedInApp({ accountStories: FREE_STORY.stories, account: { purchases } });
    await advanceTime(5_000);
    screen.unmount();

    const device = await launchSignedInApp(
      {
        stories: [buildContent({ story: buildStory({ id: 'copy' }) })],
        isLocked: true,
        prepareStores: stores => updateStoryState(stores, 'copy', { restoredFromStoryId: STORY_ID }),
      },
      createTestDevice({ api }),
    );
    await advanceTime(5_000);

    expect(getServerAccount(device).purchases).toMatchObject([{ storyId: STORY_ID }]);
  });

  it('keeps an account’s purchase after the session has ended', async () => {
    const purchases = [{ purchaseId: 'slot', productId: 'story_slot' as const, storyId: STORY_ID }];
    const device = await launchSignedInApp({ ...FREE_STORY, account: { purchases } });
    screen.unmount();

    await launchSeededApp({ isLocked: true, prepareStores: endSession }, device.cloneStoredState());
    await openChapter('Alder Lane', 'Leaving');

    expectEditableChapter();
  });
});
