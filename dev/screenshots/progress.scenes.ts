import { test } from '@playwright/test';

import {
  getField,
  launchEmptyLibrary,
  launchSeededLibrary,
  selectOption,
  selectTab,
  tapButton,
} from '../../e2e/support/steps';
import { captureScreen } from './captureScreen';

test('progress', async ({ page }) => {
  await launchEmptyLibrary(page);
  await selectTab(page, 'Progress');
  await captureScreen(page, 'progress-empty');
  await launchSeededLibrary(page);
  await selectTab(page, 'Progress');
  await captureScreen(page, 'progress');
  await tapButton(page, /^Weekly goal/);
  await getField(page, 'Words a week').fill('0');
  await tapButton(page, 'Save goal');
  await captureScreen(page, 'progress-goal-error');
  await selectOption(page, '5,000');
  await tapButton(page, 'Save goal');
  await captureScreen(page, 'progress-goal-open');
});
