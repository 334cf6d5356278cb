import { type Page, test } from '@playwright/test';

import { downloadBackup, pickBackup } from '../../e2e/support/files';
import { launchEmptyLibrary, launchSeededLibrary, selectOption, selectTab, tapButton } from '../../e2e/support/steps';
import { buildAnswer, buildContent } from '../../test/builders';
import { captureScreen } from './captureScreen';

async function openExport(page: Page): Promise<void> {
  await selectTab(page, 'Account');
  await tapButton(page, 'Export your writing');
}

test('export', async ({ page }) => {
  await launchSeededLibrary(page);
  await openExport(page);
  await captureScreen(page, 'export');
  await selectOption(page, 'One story');
  await captureScreen(page, 'export-story-picker');
  await selectOption(page, 'The House on Alder Lane');
  await page.getByRole('checkbox', { name: /^Word/ }).click();
  await captureScreen(page, 'export-one-story');
  await page.evaluate(() => {
    URL.createObjectURL = () => {
      throw new Error('createObjectURL is disabled for this scene');
    };
  });
  await tapButton(page, 'Share 3 files');
  await captureScreen(page, 'export-failed');
});

test('export in progress, without chapters', async ({ page }) => {
  await launchSeededLibrary(page, { stories: [buildContent({ answers: [buildAnswer()] })] });
  await openExport(page);
  await captureScreen(page, 'export-no-chapters');
  await page.evaluate(() => Object.assign(URL, { createObjectURL: () => new Promise(() => {}) }));
  await tapButton(page, 'Share 2 files');
  await captureScreen(page, 'export-progress');
});

test('nothing to export', async ({ page }) => {
  await launchEmptyLibrary(page);
  await openExport(page);
  await captureScreen(page, 'export-empty');
});

test('restore', async ({ page }) => {
  await launchSeededLibrary(page);
  await openExport(page);
  const backup = await downloadBackup(page);
  await tapButton(page, 'Back');
  await tapButton(page, 'Restore from a backup');
  await captureScreen(page, 'restore');
  await pickBackup(page, backup.slice(0, 1_000));
  await captureScreen(page, 'restore-truncated');
  await pickBackup(page, backup);
  await captureScreen(page, 'restore-nothing-new');
  await pickBackup(page, backup.replace('cardboard suitcase', 'borrowed suitcase'));
  await captureScreen(page, 'restore-preview');
  await page.evaluate(() => window.devControls.keyValueStorage.setDiskFull(true));
  await tapButton(page, 'Restore');
  await captureScreen(page, 'restore-disk-full');
  await page.evaluate(() => window.devControls.keyValueStorage.setDiskFull(false));
  await page.getByRole('button', { name: 'Go to Library' }).waitFor();
  await captureScreen(page, 'restore-done');
});
