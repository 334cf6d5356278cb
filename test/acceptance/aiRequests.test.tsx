import { act, screen } from '@testing-library/react-native';

import { seedPurchase } from '../../dev/seedPurchases';
import { seedStory } from '../../dev/seedStory';
import { disableStorySync } from '../../src/store/actions/syncActions';
import { buildAiStory, launchAiApp, listAiRequests, startFindGaps, startProofread } from '../aiSteps';
import { STORY_ID } from '../builders';
import { advanceTime, launchSeededApp, openStory, pressButton, pressControl, selectTab } from '../renderApp';
import { completeSignIn, EMAIL, getServerAccount, launchSignedInApp } from '../signIn';
import { createSyncedDevice } from '../sync/syncDevice';

const queryAiPaywall = () => screen.queryByRole('radio', { name: 'AI help', checked: true });

describe('the AI Paywall', () => {
  it('opens at a balance of 0, and no request is sent', async () => {
    const device = await launchAiApp({ account: { freeCredits: 0 } });

    await startFindGaps();

    expect(queryAiPaywall()).toBeOnTheScreen();
    expect(listAiRequests(device)).toEqual([]);
  });

  it('continues the action after a purchase', async () => {
    await launchAiApp({ account: { freeCredits: 0 } });
    await startFindGaps();

    await pressControl('radio', /^20 requests/);
    await pressButton(/^20 requests/);

    expect(await screen.findByText('19 requests left')).toBeOnTheScreen();
  });

  it('continues to consent after signing in', async () => {
    const device = await launchSeededApp({ stories: [buildAiStory()] });
    await startFindGaps();

    await pressButton(/^Sign in/);
    await completeSignIn(device);

    expect(await screen.findByText('Use AI help with this story?')).toBeOnTheScreen();
  });

  describe('when another device has spent the balance', () => {
    async function requestWithStaleBalance() {
      const device = await launchAiApp();
      await openStory('Alder Lane', 'Gaps');
      getServerAccount(device).freeCredits = 0;
      await pressButton('Find gaps');
      return device;
    }

    it('opens on the 402', async () => {
      await requestWithStaleBalance();

      expect(queryAiPaywall()).toBeOnTheScreen();
    });

    it('closes without repeating the request', async () => {
      const device = await requestWithStaleBalance();

      await pressButton('Close');

      expect(listAiRequests(device)).toHaveLength(1);
    });
  });
});

describe('consent', () => {
  it('is asked before the first request', async () => {
    const device = await launchSignedInApp({ accountStories: [buildAiStory()] });

    await startFindGaps();

    expect(screen.getByText('What is sent')).toBeOnTheScreen();
    expect(listAiRequests(device)).toEqual([]);
  });

  it('is asked once for a story', async () => {
    const device = await launchSignedInApp({ accountStories: [buildAiStory()] });
    await startFindGaps();
    await pressButton('Agree and continue');
    await pressButton('Finish later');

    await pressButton('Suggest questions');

    expect(listAiRequests(device)).toHaveLength(2);
  });

  it('sends nothing of a device-only story when it is declined', async () => {
    const device = await launchSignedInApp({ stories: [buildAiStory()] });
    await startFindGaps();

    await pressButton('Not now');
    await advanceTime(20_000);

    expect(device.sendRequest).not.toHaveBeenCalledWith(
      expect.objectContaining({ data: expect.stringContaining('The goods train') }),
    );
  });

  it('saves a device-only story to the account and continues', async () => {
    const device = await launchSignedInApp({ stories: [buildAiStory()] });
    await startFindGaps();

    await pressButton('Save to my account and continue');
    await advanceTime(3_000);

    expect(screen.getByText('2 possible gaps')).toBeOnTheScreen();
    expect(device.sendRequest).toHaveBeenCalledWith(
      expect.objectContaining({ url: '/sync', data: expect.stringContaining('The goods train') }),
    );
  });

  it('is asked again when another device turned sync off while the sheet was open', async () => {
    const { api } = await launchSignedInApp({ accountStories: [buildAiStory()] });
    await startFindGaps();
    const otherDevice = await createSyncedDevice(api);
    disableStorySync(otherDevice.stores, STORY_ID);
    await otherDevice.runCycle();
    await advanceTime(15_000);

    await pressButton('Agree and continue');

    expect(screen.getByRole('button', { name: 'Save to my account and continue' })).toBeOnTheScreen();
  });

  it('keeps the chapter open and unlocked when saving to the account gives it a new id', async () => {
    await launchSignedInApp({
      isLocked: true,
      prepareStores(stores) {
        seedStory(stores, buildAiStory('teh gate'), 'another-uid');
        seedPurchase(stores, 'finish_first', STORY_ID);
      },
    });
    await startProofread();

    await pressButton('Save to my account and continue');
    await pressButton('Accept all');
    await pressButton('Apply 1 change');

    expect(screen.getByLabelText('Chapter draft')).toHaveDisplayValue('the gate');
  });
});

describe('an AI error', () => {
  async function sendFailingRequest() {
    const device = await launchAiApp();
    device.api.setAiOutcome('error');
    await startFindGaps();
    return device;
  }

  it('shows a toast and leaves the balance at 3', async () => {
    await sendFailingRequest();
    expect(screen.getByText(/^The request failed/)).toBeOnTheScreen();

    await pressButton('Back');
    await selectTab('Account');

    expect(screen.getByText('3 AI requests')).toBeOnTheScreen();
  });

  it('is retried under a new requestId', async () => {
    const device = await sendFailingRequest();

    await pressButton('Find gaps');

    expect(new Set(listAiRequests(device).map(({ data }) => JSON.parse(data).requestId)).size).toBe(2);
  });
});

it('replaces the progress sheet with Sign in when the session has expired', async () => {
  const device = await launchAiApp();
  await openStory('Alder Lane', 'Gaps');
  device.api.state.sessionsByToken.clear();

  await pressButton('Find gaps');

  expect(screen.getByLabelText('Email address')).toBeOnTheScreen();
});

describe('a request whose progress sheet was left', () => {
  beforeEach(async () => {
    const device = await launchAiApp();
    device.api.setAiOutcome('slow');
    await startFindGaps();
    await pressButton('Keep working');
  });

  it('shows on its button', () => {
    expect(screen.getByRole('button', { name: 'Finding gaps…' })).toBeDisabled();
  });

  it('waits on its button instead of opening', async () => {
    await advanceTime(8_000);

    expect(screen.getByRole('button', { name: 'Review 2 gaps' })).toBeOnTheScreen();
  });

  it('opens from its toast after the story was closed', async () => {
    await pressButton('Back');
    await advanceTime(1_000);
    await advanceTime(7_000);

    await pressButton('Review');

    expect(screen.getByText('2 possible gaps')).toBeOnTheScreen();
  });

  describe('during sign-out', () => {
    beforeEach(async () => {
      await pressButton('Back');
      await selectTab('Account');
      await pressButton(`Sign out, ${EMAIL}`);
    });

    it('keeps its result', async () => {
      await pressButton('Sign out');
      await advanceTime(8_000);

      await pressButton('Review');

      expect(screen.getByText('2 possible gaps')).toBeOnTheScreen();
    });

    it('offers no review once its story is removed from the device', async () => {
      await pressControl('checkbox', /^Remove 1 synced story/);
      await pressButton('Sign out and remove');

      await advanceTime(8_000);

      expect(screen.queryByText(/ready to review/)).toBeNull();
    });
  });
});

describe('offline', () => {
  it('disables the button and says why', async () => {
    const device = await launchAiApp();
    await openStory('Alder Lane', 'Shape');

    await act(async () => device.services.connectivity.setConnected(false));

    expect(screen.getByRole('button', { name: 'Suggest moments & chapters' })).toBeDisabled();
    expect(screen.getByText('Needs a connection')).toBeOnTheScreen();
  });

  it('still opens a waiting result', async () => {
    const device = await launchAiApp();
    await startFindGaps();
    await pressButton('Finish later');
    await act(async () => device.services.connectivity.setConnected(false));

    await pressButton('Review 2 gaps');

    expect(screen.getByText('2 possible gaps')).toBeOnTheScreen();
  });
});

it('removes the AI buttons under “Hide AI help”', async () => {
  await launchAiApp({ prepareStores: stores => stores.settings.updateRow({ isAiHidden: true }) });

  await openStory('Alder Lane', 'Gaps');

  expect(screen.queryByRole('button', { name: /Find gaps|Suggest questions/ })).toBeNull();
});
