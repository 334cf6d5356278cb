import { test } from '@playwright/test';

import {
  getField,
  launchEmptyLibrary,
  launchSeededLibrary,
  selectOption,
  selectTab,
  tapButton,
} from '../../e2e/support/steps';
import { buildAnswer, buildContent, generateWords } from '../../test/builders';
import { captureScreen } from './captureScreen';

test('first launch', async ({ page }) => {
  await page.goto('/');
  await captureScreen(page, 'welcome');
  await tapButton(page, 'I’m under 18');
  await captureScreen(page, 'welcome-blocked');
  await tapButton(page, 'I tapped that by mistake');
  await tapButton(page, 'I’m 18 or over');
  await captureScreen(page, 'library-empty');
  await tapButton(page, 'New story');
  await tapButton(page, 'Create story');
  await captureScreen(page, 'new-story-error');
  await getField(page, 'Title').fill('The House on Alder Lane');
  await captureScreen(page, 'new-story');
  await selectOption(page, 'My account');
  await captureScreen(page, 'new-story-signed-out');
});

test('library', async ({ page }) => {
  await launchSeededLibrary(page);
  await captureScreen(page, 'library');
  await tapButton(page, 'Options for The Salt Road');
  await captureScreen(page, 'story-menu');
  await tapButton(page, 'Rename');
  await captureScreen(page, 'story-rename');
  await tapButton(page, 'Close');
  await tapButton(page, 'Options for The Salt Road');
  await tapButton(page, 'Delete');
  await captureScreen(page, 'story-delete');
});

test('backup reminder', async ({ page }) => {
  await launchSeededLibrary(page, {
    stories: [buildContent({ answers: [buildAnswer({ text: generateWords(2_000) })] })],
  });
  await captureScreen(page, 'library-backup-reminder');
});

test('unreadable storage', async ({ page }) => {
  await launchSeededLibrary(page);
  await page.evaluate(() => window.devControls.keyValueStorage.setMany({ 'v1/answer/damaged': '{' }));
  await page.reload();
  await captureScreen(page, 'library-unreadable-record');
  await page.evaluate(() => window.devControls.keyValueStorage.setMany({ 'v2/story/future': '{}' }));
  await page.reload();
  await captureScreen(page, 'load-newer-format');
});

test('settings', async ({ page }) => {
  await launchEmptyLibrary(page);
  await selectTab(page, 'Account');
  await captureScreen(page, 'account-signed-out');
  await tapButton(page, /^Text size/);
  await captureScreen(page, 'text-size');
  await tapButton(page, 'Done');
  await tapButton(page, 'Your words and privacy');
  await captureScreen(page, 'privacy');
  await tapButton(page, 'Back');
  await tapButton(page, 'Trash');
  await captureScreen(page, 'trash-empty');
});
