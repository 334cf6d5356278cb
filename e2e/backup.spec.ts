import { expect, test } from '@playwright/test';

import { downloadBackup, pickBackup } from './support/files';
import { launchEmptyLibrary, launchSeededLibrary, selectTab, tapButton } from './support/steps';

test('a library exported on one device is restored on a fresh one', async ({ browser, page }) => {
  const sourceContext = await browser.newContext();
  const sourcePage = await sourceContext.newPage();
  await launchSeededLibrary(sourcePage);
  await selectTab(sourcePage, 'Account');
  await tapButton(sourcePage, 'Export your writing');
  const backup = await downloadBackup(sourcePage);
  await sourceContext.close();

  await launchEmptyLibrary(page);
  await tapButton(page, 'Restore from a backup');
  await pickBackup(page, backup);
  await tapButton(page, 'Restore');
  await tapButton(page, 'Go to Library');
  await page.reload();

  await expect(page.getByRole('button', { name: /^Options for/ })).toHaveCount(3);
  await tapButton(page, 'Options for The House on Alder Lane');
  await tapButton(page, 'Read your book');
  await expect(page.getByText(/^The goods train came through at ten past eleven/)).toBeVisible();
});
