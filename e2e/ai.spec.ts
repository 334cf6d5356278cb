import { expect, type Page, test } from '@playwright/test';

import { openStorySignedIn, setAiOutcome, startFirstAction } from './support/ai';
import { signIn, submitSignIn } from './support/signIn';
import { getField, launchEmptyLibrary, openChapter, selectTab, tapButton } from './support/steps';

async function rejectSuggestions(page: Page) {
  await tapButton(page, 'Reject all');
  await tapButton(page, 'Done');
}

test('proofreading takes a new account from 3 requests to 2 and applies an accepted change', async ({ page }) => {
  await openStorySignedIn(page, 'Write');
  await openChapter(page, 'A Room of Our Own');

  await startFirstAction(page, 'Proofread');

  await expect(page.getByText('2 requests left')).toBeVisible();
  await expect(page.getByRole('note', { name: /removed: showed.*added: shown/ })).toBeVisible();

  await tapButton(page, 'Accept: were showed to were shown');
  await tapButton(page, 'Apply 1 change');

  await expect(getField(page, 'Chapter draft')).toHaveValue(/we were shown that[^]*ate are supper/);
});

test('Find gaps opens the AI Paywall and sends no request once the balance is 0', async ({ page }) => {
  const aiRequestUrls: string[] = [];
  page.on('request', request => request.url().endsWith('/ai/findGaps') && aiRequestUrls.push(request.url()));
  await openStorySignedIn(page, 'Gaps');
  await startFirstAction(page, 'Find gaps');

  for (const balanceLabel of ['2 requests left', '1 request left', '0 requests left']) {
    await expect(page.getByText(balanceLabel).filter({ visible: true })).toBeVisible();
    await rejectSuggestions(page);
    await tapButton(page, 'Find gaps');
  }

  await expect(page.getByRole('radio', { name: 'AI help' })).toBeChecked();
  expect(aiRequestUrls).toHaveLength(3);
});

test('an AI error shows a toast and refunds the credit', async ({ page }) => {
  await openStorySignedIn(page, 'Gaps');
  await setAiOutcome(page, 'error');

  await startFirstAction(page, 'Find gaps');

  await expect(page.getByText(/^The request failed/).first()).toBeVisible();

  await setAiOutcome(page, 'success');
  await tapButton(page, 'Find gaps');

  await expect(page.getByText('2 requests left')).toBeVisible();
});

test('an accepted chapter is added to Shape', async ({ page }) => {
  await openStorySignedIn(page, 'Shape');
  await startFirstAction(page, 'Suggest moments & chapters');

  await tapButton(page, 'Accept: Where It Began');
  await tapButton(page, 'Done');

  await expect(page.getByRole('radio', { name: 'Chapters · 7' })).toBeVisible();
});

test('an accepted question is listed under its chapter', async ({ page }) => {
  await openStorySignedIn(page, 'Gaps');
  await startFirstAction(page, 'Suggest questions');

  await tapButton(page, /^Accept: Which sounds and smells/);
  await tapButton(page, 'Finish later');

  await expect(page.getByRole('button', { name: /^Which sounds and smells.*From AI help$/ })).toBeVisible();
});

test('a referral gives both accounts 5 requests', async ({ page, browser }) => {
  await launchEmptyLibrary(page);
  await signIn(page);
  const code = await page.getByRole('note', { name: /^Your code/ }).innerText();
  await selectTab(page, 'Library');
  const friendPage = await browser.newPage();
  await launchEmptyLibrary(friendPage);
  await selectTab(friendPage, 'Account');
  await tapButton(friendPage, 'Sign in');
  await submitSignIn(friendPage);

  await getField(friendPage, 'Friend’s code').fill(code.toLowerCase());
  await tapButton(friendPage, 'Use this code');

  await expect(friendPage.getByText('8 AI requests')).toBeVisible();
  await friendPage.close();
  await selectTab(page, 'Account');
  await expect(page.getByText('8 AI requests')).toBeVisible();
});
