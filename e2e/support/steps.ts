import { expect, type Page } from '@playwright/test';

import type { SeedOptions } from '../../dev/preview/previewServices';

/** A string matches the whole name. */
export async function tapButton(page: Page, name: string | RegExp) {
  await page.getByRole('button', { name, exact: true }).click();
}

export async function selectTab(page: Page, name: string) {
  await page.getByRole('tab', { name }).click();
}

export async function selectOption(page: Page, name: string | RegExp) {
  await page.getByRole('radio', { name }).click();
}

export function getField(page: Page, name: string) {
  return page.getByRole('textbox', { name, exact: true });
}

export async function launchEmptyLibrary(page: Page) {
  await page.goto('/');
  await tapButton(page, 'I’m 18 or over');
}

export async function launchSeededLibrary(page: Page, options: SeedOptions = {}) {
  await page.goto('/');
  await page.evaluate(seedOptions => window.devControls.seedLibrary(seedOptions), options);
  await page.reload();
  await expect(page.getByRole('heading', { name: 'Library' })).toBeVisible();
}

export async function createStory(page: Page, title: string, { kind = 'Memoir', storage = 'This device' } = {}) {
  await tapButton(page, 'New story');
  await getField(page, 'Title').fill(title);
  await selectOption(page, kind);
  await selectOption(page, storage);
  await tapButton(page, 'Create story');
}

export async function openStory(page: Page, title: string, tab?: string) {
  await tapButton(page, new RegExp(`^${title}`));
  if (tab) {
    await selectTab(page, tab);
  }
}

export async function addChapter(page: Page, title: string) {
  await selectTab(page, 'Shape');
  await selectOption(page, /^Chapters/);
  await tapButton(page, 'New chapter');
  await getField(page, 'Chapter title').fill(title);
  await tapButton(page, 'Add chapter');
}

export async function openChapter(page: Page, title: string) {
  await selectTab(page, 'Write');
  await tapButton(page, new RegExp(`^${title},`));
}

export async function waitUntilSaved(page: Page) {
  await expect(page.getByText('Saved', { exact: true }).filter({ visible: true })).toBeVisible();
}

/** Drags a moment by its handle with a finger, to just below a section's title. `onHold` runs before the release. */
export async function dragMoment(page: Page, momentTitle: string, sectionTitle: string, onHold?: () => Promise<void>) {
  const handle = page.getByTestId(`Drag ${momentTitle}`);
  await handle.hover();
  const source = (await handle.boundingBox())!;
  const target = (await page.getByRole('button', { name: new RegExp(`^\\d* ?${sectionTitle}`) }).boundingBox())!;
  const x = source.x + source.width / 2;
  const startY = source.y + source.height / 2;
  const endY = target.y + target.height + (startY > target.y ? 24 : -12);
  const session = await page.context().newCDPSession(page);
  const stepCount = 25;

  await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [{ x, y: startY }] });
  await page.waitForTimeout(400);
  for (let step = 1; step <= stepCount; step += 1) {
    const y = startY + ((endY - startY) * step) / stepCount;
    await session.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints: [{ x, y }] });
    await page.waitForTimeout(30);
  }
  await page.waitForTimeout(400);
  await onHold?.();
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}
