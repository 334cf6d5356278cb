import { expect, test } from '@playwright/test';

import { signIn } from './support/signIn';
import {
  addChapter,
  createStory,
  getField,
  launchEmptyLibrary,
  openChapter,
  openStory,
  selectOption,
  selectTab,
  tapButton,
} from './support/steps';

test('a purchase on one device unlocks the story on another', async ({ page: phone, browser }) => {
  await launchEmptyLibrary(phone);
  const email = await signIn(phone);
  await selectTab(phone, 'Library');
  await createStory(phone, 'Alder Lane', { storage: 'My account' });
  await addChapter(phone, 'Leaving');

  const tablet = await browser.newPage();
  await launchEmptyLibrary(tablet);
  await signIn(tablet, email);
  await selectTab(tablet, 'Library');
  await openStory(tablet, 'Alder Lane');
  await openChapter(tablet, 'Leaving');
  await expect(tablet.getByRole('dialog', { name: 'Ready to write it?' })).toBeVisible();
  await tapButton(tablet, 'Close');

  await openChapter(phone, 'Leaving');
  const receiptResponse = phone.waitForResponse('**/purchases');
  await tapButton(phone, 'Finish this story · £9.99');
  await expect(getField(phone, 'Chapter draft')).toBeEditable();
  await receiptResponse;

  await tapButton(tablet, 'Unlock');
  await expect(getField(tablet, 'Chapter draft')).toBeEditable();
  await tablet.close();
});

test('the server adds a pack to the balance', async ({ page }) => {
  await launchEmptyLibrary(page);
  await signIn(page);

  await tapButton(page, /^Get more/);
  await selectOption(page, /^20 requests/);
  await tapButton(page, '20 requests · £2.99');

  await expect(page.getByText('23 AI requests')).toBeVisible();
  await expect(page.getByRole('dialog')).toBeHidden();
});
