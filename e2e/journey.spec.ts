import { readFile } from 'node:fs/promises';

import { expect, test } from '@playwright/test';

import {
  addChapter,
  createStory,
  dragMoment,
  getField,
  launchEmptyLibrary,
  openChapter,
  selectTab,
  tapButton,
  waitUntilSaved,
} from './support/steps';

const ANSWERS = [
  'The goods train, at ten past eleven.',
  'Feeding cloth under the needle.',
  'A goose that hated us all.',
];
const GAP_ANSWER = 'The kitchen smelled of machine oil.';
const CLOSING_LINE = 'I have never slept so well since.';

for (const kind of ['Memoir', 'Family history', 'Lived experience', 'Novel']) {
  test(`${kind}: a new writer goes from first launch to an exported draft`, async ({ page }) => {
    const consoleProblems: string[] = [];
    page.on('pageerror', error => consoleProblems.push(error.message));
    page.on(
      'console',
      message => ['warning', 'error'].includes(message.type()) && consoleProblems.push(message.text()),
    );

    await test.step('Capture', async () => {
      await launchEmptyLibrary(page);
      await createStory(page, 'Alder Lane', { kind });
      for (const answer of ANSWERS) {
        await getField(page, 'Your answer').fill(answer);
        await tapButton(page, 'Save & next');
      }
      await expect(page.getByText('3/120')).toBeVisible();
    });

    await test.step('Shape, with a touch drag', async () => {
      await selectTab(page, 'Shape');
      await page
        .getByRole('checkbox', { name: /^Key moment/ })
        .first()
        .click();
      await addChapter(page, 'Beginnings');
      await page.getByRole('button', { name: /^Options for (?!this story|Beginnings)/ }).click();
      await tapButton(page, 'Rename');
      await getField(page, 'Moment').fill('The goods train');
      await tapButton(page, 'Save');
      await dragMoment(page, 'The goods train', 'Beginnings');
      await expect(page.getByRole('button', { name: '1 Beginnings 1 moment' })).toBeVisible();
    });

    await test.step('Gaps', async () => {
      await selectTab(page, 'Gaps');
      await page
        .getByRole('button', { name: /Nothing yet/ })
        .first()
        .click();
      await getField(page, 'Your answer').fill(GAP_ANSWER);
      await tapButton(page, 'Done');
      await expect(page.getByText('2 of 3 answers')).toBeVisible();
    });

    await test.step('Write, with a purchase and a reload', async () => {
      await openChapter(page, 'Beginnings');
      await tapButton(page, 'Finish this story · £9.99');
      await tapButton(page, 'Start from my answers');
      await getField(page, 'Chapter draft').click();
      await page.keyboard.type(`\n${CLOSING_LINE}`);
      await waitUntilSaved(page);
      await page.reload();
      await tapButton(page, 'Continue chapter 1');
      await page.getByRole('switch', { name: 'Mark done' }).click();
      await expect(page.getByText('You wrote a book')).toBeVisible();
    });

    await test.step('Export', async () => {
      await tapButton(page, 'Export');
      const markdownDownload = page.waitForEvent('download', download => download.suggestedFilename().endsWith('.md'));
      await tapButton(page, 'Share 2 files');
      const markdown = await readFile(await (await markdownDownload).path(), 'utf8');
      expect(markdown).toContain([ANSWERS[0], GAP_ANSWER, CLOSING_LINE].join('\n\n'));
    });

    expect(consoleProblems).toEqual([]);
  });
}
