import { test } from '@playwright/test';

import { getField, launchSeededLibrary, selectOption, tapButton } from '../../e2e/support/steps';
import { buildContent } from '../../test/builders';
import { captureScreen } from './captureScreen';

test('reader', async ({ page }) => {
  await launchSeededLibrary(page);
  await tapButton(page, 'Options for The House on Alder Lane');
  await tapButton(page, 'Read your book');
  await captureScreen(page, 'reader-title-page');
  await tapButton(page, 'Contents');
  await captureScreen(page, 'reader-contents');
  await selectOption(page, /^Alder Lane/);
  await captureScreen(page, 'reader');
  await tapButton(page, 'Contents');
  await selectOption(page, 'What Nan Knew');
  await captureScreen(page, 'reader-empty-chapter');
});

test('reader without chapters', async ({ page }) => {
  await launchSeededLibrary(page, { stories: [buildContent()] });
  await tapButton(page, 'Options for Alder Lane');
  await tapButton(page, 'Read your book');
  await captureScreen(page, 'reader-empty');
});

test('search', async ({ page }) => {
  await launchSeededLibrary(page);
  await tapButton(page, 'Search');
  await captureScreen(page, 'search-prompt');
  await getField(page, 'Search your stories').fill('zeppelin');
  await captureScreen(page, 'search-no-matches');
  await getField(page, 'Search your stories').fill('mother');
  await captureScreen(page, 'search');
  await tapButton(page, /^Draft · A Room of Our Own/);
  await captureScreen(page, 'search-match-in-reader');
});
