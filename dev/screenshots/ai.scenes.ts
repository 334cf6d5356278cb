import { test } from '@playwright/test';

import { openStorySignedIn, setAiOutcome, startFirstAction } from '../../e2e/support/ai';
import { submitSignIn } from '../../e2e/support/signIn';
import { getField, launchEmptyLibrary, openChapter, selectTab, tapButton } from '../../e2e/support/steps';
import { captureScreen } from './captureScreen';

test('proofreading', async ({ page }) => {
  await openStorySignedIn(page, 'Write');
  await openChapter(page, 'A Room of Our Own');
  await tapButton(page, 'Proofread');
  await captureScreen(page, 'ai-consent');
  await setAiOutcome(page, 'slow');
  await tapButton(page, 'Save to my account and continue');
  await captureScreen(page, 'ai-progress');
  await tapButton(page, /^Accept: were showed/);
  await captureScreen(page, 'proofread');
  await tapButton(page, 'Close');
  const draftField = getField(page, 'Chapter draft');
  await draftField.fill((await draftField.inputValue()).replace('We took', 'We rented'));
  await captureScreen(page, 'proofread-waiting');
  await tapButton(page, 'Review 3 changes');
  await tapButton(page, 'Reject all');
  await captureScreen(page, 'proofread-stale');
  await tapButton(page, 'Done');
  await setAiOutcome(page, 'empty');
  await tapButton(page, 'Proofread');
  await captureScreen(page, 'proofread-empty');
  await tapButton(page, 'OK');
  await page.evaluate(() => window.devControls.connectivity.setConnected(false));
  await captureScreen(page, 'proofread-offline');
  await page.evaluate(() => window.devControls.connectivity.setConnected(true));
  await draftField.fill('It rained again. '.repeat(2_667));
  await tapButton(page, 'Proofread');
  await captureScreen(page, 'proofread-too-long');
});

test('suggestions', async ({ page }) => {
  await openStorySignedIn(page, 'Shape');
  await startFirstAction(page, 'Suggest moments & chapters');
  await captureScreen(page, 'ai-chapters');
  await tapButton(page, 'Accept all');
  await captureScreen(page, 'ai-chapters-added');
  await tapButton(page, 'Done');
  await selectTab(page, 'Gaps');
  await tapButton(page, 'Suggest questions');
  await captureScreen(page, 'ai-questions');
  await tapButton(page, 'Finish later');
  await setAiOutcome(page, 'error');
  await tapButton(page, 'Find gaps');
  await captureScreen(page, 'ai-failed');
  await setAiOutcome(page, 'slow');
  await tapButton(page, 'Find gaps');
  await tapButton(page, 'Keep working');
  await captureScreen(page, 'ai-running');
  await tapButton(page, 'Review 5 gaps');
  await page
    .getByRole('button', { name: /^Accept:/ })
    .first()
    .click();
  await captureScreen(page, 'ai-gaps');
});

test('referrals', async ({ page }) => {
  await launchEmptyLibrary(page);
  await selectTab(page, 'Account');
  await tapButton(page, 'Sign in');
  await submitSignIn(page);
  await captureScreen(page, 'referral-offer');
  await tapButton(page, 'Not now');
  await captureScreen(page, 'account-ai');
  await tapButton(page, 'Enter a friend’s code');
  await getField(page, 'Friend’s code').fill('K7MD 4QXP');
  await tapButton(page, 'Use this code');
  await captureScreen(page, 'referral-unknown');
});
