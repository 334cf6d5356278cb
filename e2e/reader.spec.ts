import { expect, type Page, test } from '@playwright/test';

import { buildChapter, buildContent, generateWords } from '../test/builders';
import { getField, launchSeededLibrary, selectOption, tapButton } from './support/steps';

// Each paragraph is several screens high, and no two chapters have the same height.
const chapters = Array.from({ length: 40 }, (_, order) =>
  buildChapter({
    order,
    title: `Part ${order}`,
    draft: `${generateWords(150 + order * 5)} lighthouse ${order}. ${generateWords(150)}`,
  }),
);

async function openReader(page: Page) {
  await tapButton(page, 'Options for Alder Lane');
  await tapButton(page, 'Read your book');
}

async function getParagraphTop(page: Page, text: string) {
  return (await page.getByText(text).boundingBox())!.y;
}

test.beforeEach(({ page }) => launchSeededLibrary(page, { stories: [buildContent({ chapters })], isLocked: true }));

test('the Reader reopens on the same line of a long paragraph', async ({ page }) => {
  await openReader(page);
  await tapButton(page, 'Contents');
  await selectOption(page, 'Part 30');
  await expect(page.getByRole('heading', { name: 'Part 30' })).toBeInViewport();
  await page.waitForTimeout(1_000);
  await page.getByTestId('Reader list').evaluate(list => list.scrollBy(0, 1_500));
  await page.waitForTimeout(2_000);
  const expectedTop = await getParagraphTop(page, 'lighthouse 30.');

  await page.reload();
  await openReader(page);

  await expect.poll(() => getParagraphTop(page, 'lighthouse 30.')).toBeCloseTo(expectedTop, -1);
});

test('a search match deep in a long paragraph is scrolled into view', async ({ page }) => {
  await tapButton(page, 'Search');
  await getField(page, 'Search your stories').fill('lighthouse 35');

  await tapButton(page, /^Draft · Part 35/);

  await expect(page.getByTestId('Reader list').getByText('lighthouse 35', { exact: true })).toBeInViewport();
});

test('"Show more" lists the matches after the first 30', async ({ page }) => {
  await tapButton(page, 'Search');
  await getField(page, 'Search your stories').fill('lighthouse');
  await page.getByText('40 matches').hover();
  await page.mouse.wheel(0, 10_000);

  await tapButton(page, 'Show more (10 left)');

  await expect(page.getByText('Draft · Part 30')).toBeVisible();
});
