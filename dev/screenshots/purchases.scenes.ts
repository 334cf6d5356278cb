import { type Page, test } from '@playwright/test';

import { completeSignIn, signIn } from '../../e2e/support/signIn';
import {
  launchSeededLibrary,
  openChapter,
  openStory,
  selectOption,
  selectTab,
  tapButton,
} from '../../e2e/support/steps';
import type { BillingOutcome } from '../fakes/fakeBilling';
import { captureScreen } from './captureScreen';

const STORY_TITLE = 'The House on Alder Lane';
const BUY_LABEL = 'Finish this story · £9.99';

async function setOutcome(page: Page, outcome: BillingOutcome): Promise<void> {
  await page.evaluate(value => window.devControls.billing.setOutcome(value), outcome);
}

async function openLockedChapter(page: Page, outcome: BillingOutcome = 'success'): Promise<void> {
  await launchSeededLibrary(page, { isLocked: true });
  await setOutcome(page, outcome);
  await openStory(page, STORY_TITLE);
  await openChapter(page, 'A Room of Our Own');
}

test('paywall', async ({ page }) => {
  await openLockedChapter(page);
  await captureScreen(page, 'paywall');
  await selectOption(page, 'AI help');
  await captureScreen(page, 'paywall-ai-signed-out');
  await tapButton(page, 'Close');
  await captureScreen(page, 'writer-locked');
  await tapButton(page, 'Unlock');
  await page.evaluate(() => window.devControls.connectivity.setConnected(false));
  await captureScreen(page, 'paywall-offline');
});

test('price states', async ({ page }) => {
  await openLockedChapter(page, 'unavailable');
  await captureScreen(page, 'paywall-store-unavailable');
  await page.evaluate(() => {
    window.devControls.billing.getProducts = () => new Promise(() => {});
  });
  await tapButton(page, 'Try again');
  await captureScreen(page, 'paywall-loading');
});

test('checkout states', async ({ page }) => {
  await openLockedChapter(page);
  for (const outcome of ['cancelled', 'failed', 'refused', 'pending'] as const) {
    await setOutcome(page, outcome);
    await tapButton(page, BUY_LABEL);
    await captureScreen(page, `paywall-${outcome}`);
  }
  await page.evaluate(() => {
    window.devControls.billing.purchase = () => new Promise(() => {});
  });
  await selectOption(page, /^Full unlock/);
  await tapButton(page, /^Full unlock ·/);
  await captureScreen(page, 'paywall-buying');
});

test('paid story in Trash', async ({ page }) => {
  await openLockedChapter(page);
  await tapButton(page, BUY_LABEL);
  await captureScreen(page, 'writer-unlocked');
  await page.reload();
  await tapButton(page, `Options for ${STORY_TITLE}`);
  await tapButton(page, 'Delete');
  await tapButton(page, 'Delete story');
  await page.locator('#app').getByText('Story moved to Trash').waitFor({ state: 'hidden' });
  await tapButton(page, 'New story');
  await captureScreen(page, 'paywall-paid-story-in-trash');
  await tapButton(page, 'Open Trash');
  await tapButton(page, /^Delete for good/);
  await tapButton(page, 'Delete for good');
  await tapButton(page, 'Back');
  await openStory(page, 'Letters from Cork');
  await openChapter(page, 'Bridie Sails');
  await captureScreen(page, 'paywall-use-purchase');
});

test('second story', async ({ page }) => {
  await launchSeededLibrary(page, { isLocked: true });
  await tapButton(page, 'New story');
  await captureScreen(page, 'paywall-new-story');
  await tapButton(page, 'Sign in to buy');
  await completeSignIn(page);
  await tapButton(page, 'One more story · £12.99');
  await captureScreen(page, 'new-story-paid');
  await tapButton(page, 'Close');
  await selectTab(page, 'Account');
  await page.getByRole('button', { name: 'Restore purchases' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'account-purchases');
});

test('AI products', async ({ page }) => {
  await launchSeededLibrary(page);
  await signIn(page);
  await tapButton(page, /^Get more/);
  await captureScreen(page, 'paywall-ai');
  await tapButton(page, /^Monthly plan ·/);
  await tapButton(page, /^Get more/);
  await captureScreen(page, 'paywall-plan-owned');
  await selectOption(page, 'Stories');
  await captureScreen(page, 'paywall-full-owned');
  await selectOption(page, 'AI help');
  await setOutcome(page, 'slow');
  await tapButton(page, /^20 requests ·/);
  await page.evaluate(() => window.devControls.connectivity.setConnected(false));
  await page
    .getByRole('dialog')
    .getByText(/no need to buy it again/)
    .waitFor();
  await captureScreen(page, 'paywall-receipt-queued');
});
