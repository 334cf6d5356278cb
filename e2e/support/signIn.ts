import { randomUUID } from 'node:crypto';

import { expect, type Page } from '@playwright/test';

import { getField, selectTab, tapButton } from './steps';

/** The database outlives a run, so each test needs an address of its own. */
export function createEmail() {
  return `writer-${randomUUID().slice(0, 8)}@example.com`;
}

export async function requestCode(page: Page, email: string) {
  await getField(page, 'Email address').fill(email);
  await tapButton(page, 'Email me a code');
  await expect(getField(page, '6-digit code')).toBeVisible();
}

/** Fills in the open Sign in screen and returns the address. A new account is left on the referral offer. */
export async function submitSignIn(page: Page, email = createEmail()) {
  await requestCode(page, email);
  const code = await page.evaluate(() => window.devControls.getLastSignInCode());
  await getField(page, '6-digit code').fill(code!);
  await expect(getField(page, '6-digit code')).toBeHidden();
  return email;
}

/** Fills in the open Sign in screen, declines any referral offer and returns the address. */
export async function completeSignIn(page: Page, email = createEmail()) {
  await submitSignIn(page, email);
  if (await page.getByRole('button', { name: 'Not now' }).isVisible()) {
    await tapButton(page, 'Not now');
  }
  return email;
}

/** Signs in from any bottom tab, ends on Account and returns the address. */
export async function signIn(page: Page, email = createEmail()) {
  await selectTab(page, 'Account');
  await tapButton(page, 'Sign in');
  return completeSignIn(page, email);
}
