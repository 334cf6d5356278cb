import { type Page, test } from '@playwright/test';

import {
  addChapter,
  createStory,
  dragMoment,
  getField,
  launchEmptyLibrary,
  launchSeededLibrary,
  openChapter,
  openStory,
  selectOption,
  selectTab,
  tapButton,
} from '../../e2e/support/steps';
import { captureScreen } from './captureScreen';

const LONG_TITLE =
  'The Remarkable and Mostly True Account of How My Grandmother Crossed the Irish Sea with a Piano, Two Hens and a Grievance'.slice(
    0,
    120,
  );

async function openSampleStory(page: Page, tab: string): Promise<void> {
  await launchSeededLibrary(page);
  await openStory(page, 'The House on Alder Lane', tab);
}

async function answerQuestions(page: Page, questionCount: number): Promise<void> {
  for (let index = 0; index < questionCount; index += 1) {
    await getField(page, 'Your answer').fill('The goods train.');
    await tapButton(page, 'Save & next');
  }
}

test('empty stages', async ({ page }) => {
  await launchEmptyLibrary(page);
  await createStory(page, 'The House on Alder Lane');
  await captureScreen(page, 'capture-empty');
  for (const tab of ['Gaps', 'Write', 'Shape']) {
    await selectTab(page, tab);
    await captureScreen(page, `${tab.toLowerCase()}-empty`);
  }
  await selectOption(page, /^Chapters/);
  await captureScreen(page, 'shape-chapters-empty');
});

test('capture', async ({ page }) => {
  await openSampleStory(page, 'Capture');
  await captureScreen(page, 'capture');
  await page.evaluate(() => window.devControls.keyboard.setVisible(true));
  await captureScreen(page, 'capture-keyboard');
  await page.evaluate(() => window.devControls.keyboard.setVisible(false));
  await tapButton(page, 'Save & next');
  await tapButton(page, 'Answer for someone else');
  await getField(page, 'Name').fill('Nan');
  await tapButton(page, 'Answer again');
  await captureScreen(page, 'capture-someone-else');
  await tapButton(page, 'Options for this question');
  await captureScreen(page, 'capture-menu');
  await tapButton(page, 'Close');
  await page.evaluate(() => window.devControls.keyValueStorage.setDiskFull(true));
  await getField(page, 'Your answer').fill('Shelling peas into her apron.');
  await captureScreen(page, 'capture-save-failed');
});

test('milestones and all questions', async ({ page }) => {
  await launchEmptyLibrary(page);
  await createStory(page, 'The House on Alder Lane');
  await answerQuestions(page, 10);
  await captureScreen(page, 'capture-shape-tip');
  await tapButton(page, 'Keep answering');
  await tapButton(page, 'Skip');
  await answerQuestions(page, 8);
  await captureScreen(page, 'capture-theme-finished');
  await tapButton(page, 'Next question');
  await tapButton(page, 'All questions');
  await captureScreen(page, 'all-questions');
  await selectOption(page, 'Hidden');
  await captureScreen(page, 'all-questions-none-hidden');
  await tapButton(page, 'Back');
  for (let themeIndex = 1; themeIndex < 12; themeIndex += 1) {
    await tapButton(page, 'Options for this question');
    await tapButton(page, /^Hide the theme/);
  }
  await captureScreen(page, 'capture-last-card');
  await tapButton(page, 'See 1 skipped question');
  await selectOption(page, 'Hidden');
  await captureScreen(page, 'all-questions-hidden');
});

test('shape', async ({ page }) => {
  await openSampleStory(page, 'Shape');
  await captureScreen(page, 'shape-answers');
  await selectOption(page, /^Chapters/);
  await captureScreen(page, 'shape-chapters');
  await dragMoment(page, 'Who sat where', 'Leaving', async () => {
    await page.screenshot({ path: 'build/screenshots/light/shape-dragging.png' });
  });
  await tapButton(page, 'Options for The cardboard suitcase');
  await captureScreen(page, 'moment-menu');
  await tapButton(page, 'Move to chapter');
  await captureScreen(page, 'moment-move');
  await tapButton(page, 'Close');
  await tapButton(page, /^Group by theme/);
  await captureScreen(page, 'group-by-theme');
});

test('gaps', async ({ page }) => {
  await openSampleStory(page, 'Gaps');
  await captureScreen(page, 'gaps');
  await page
    .getByRole('button', { name: /Nothing yet/ })
    .first()
    .click();
  await captureScreen(page, 'gap-answer');
  await tapButton(page, 'Done');
  await tapButton(page, 'Link an answer');
  await captureScreen(page, 'link-answers');
});

test('write', async ({ page }) => {
  await openSampleStory(page, 'Write');
  await captureScreen(page, 'write');
  await openChapter(page, 'A Room of Our Own');
  await captureScreen(page, 'writer');
  await page.evaluate(() => window.devControls.keyboard.setVisible(true));
  await captureScreen(page, 'writer-keyboard');
  await page.evaluate(() => window.devControls.keyboard.setVisible(false));
  await getField(page, 'Chapter draft').fill('');
  await captureScreen(page, 'writer-empty');
  await tapButton(page, 'Start from my answers');
  await tapButton(page, 'Options for this chapter');
  await captureScreen(page, 'chapter-menu');
  await tapButton(page, 'History');
  await captureScreen(page, 'history');
  await tapButton(page, /Before a large deletion/);
  await captureScreen(page, 'history-version');
});

test('draft complete and trash', async ({ page }) => {
  await launchSeededLibrary(page);
  await openStory(page, 'Letters from Cork');
  await tapButton(page, 'Your draft is complete');
  await captureScreen(page, 'draft-complete');
  await tapButton(page, 'Close');
  await openChapter(page, 'Bridie Sails');
  await tapButton(page, 'Options for this chapter');
  await tapButton(page, 'History');
  await captureScreen(page, 'history-empty');
  await tapButton(page, 'Back');
  await tapButton(page, 'Options for this chapter');
  await tapButton(page, 'Delete chapter');
  await captureScreen(page, 'undo-toast');
  await page.reload();
  await selectTab(page, 'Account');
  await tapButton(page, /^Trash/);
  await captureScreen(page, 'trash');
  await tapButton(page, /^Delete for good/);
  await captureScreen(page, 'trash-confirm');
});

test('120-character titles', async ({ page }) => {
  await launchSeededLibrary(page, { stories: [] });
  await createStory(page, LONG_TITLE, { kind: 'Lived experience' });
  await addChapter(page, LONG_TITLE);
  await captureScreen(page, 'long-title-shape');
  await selectTab(page, 'Gaps');
  await captureScreen(page, 'long-title-gaps');
  await openChapter(page, LONG_TITLE);
  await captureScreen(page, 'long-title-writer');
  await page.getByRole('switch', { name: 'Mark done' }).click();
  await captureScreen(page, 'mark-empty-done');
  await tapButton(page, 'Mark done anyway');
  await captureScreen(page, 'long-title-complete');
  await tapButton(page, 'Close');
  await captureScreen(page, 'long-title-write');
  await tapButton(page, 'Back');
  await captureScreen(page, 'long-title-library');
});
