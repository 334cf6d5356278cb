import { expect, type Page, test as baseTest } from '@playwright/test';

import { buildChapter, buildContent } from '../test/builders';
import { signIn } from './support/signIn';
import {
  getField,
  launchSeededLibrary,
  openChapter,
  openStory,
  selectOption,
  selectTab,
  tapButton,
  waitUntilSaved,
} from './support/steps';

// A change reaches another device at that device's next 15 s poll.
const POLL_OPTIONS = { timeout: 40_000 };

/** Two devices of one account, each with the same chapter open. */
const test = baseTest.extend<{ pages: [Page, Page] }>({
  async pages({ page: pageA, browser }, runTest) {
    const pageB = await browser.newPage();
    await launchSeededLibrary(pageA, { stories: [buildContent({ chapters: [buildChapter({ draft: 'We left.' })] })] });
    const email = await signIn(pageA);
    await pageA.getByRole('switch', { name: /^Alder Lane/ }).click();
    await expect(pageA.getByRole('switch', { name: 'Alder Lane, Saved to your account' })).toBeVisible();
    await launchSeededLibrary(pageB, { stories: [] });
    await signIn(pageB, email);
    for (const page of [pageA, pageB]) {
      await selectTab(page, 'Library');
      await openStory(page, 'Alder Lane');
      await openChapter(page, 'Leaving');
    }
    await runTest([pageA, pageB]);
    await pageB.close();
  },
});

async function writeDraftOffline(page: Page, draft: string) {
  await page.context().setOffline(true);
  await expect(page.getByText('You’re offline').first()).toBeVisible();
  await getField(page, 'Chapter draft').fill(draft);
  await waitUntilSaved(page);
}

test('an edit made in airplane mode appears on a second device after reconnecting', async ({
  pages: [pageA, pageB],
}) => {
  await writeDraftOffline(pageA, 'We left. Nobody waved.');

  await pageA.context().setOffline(false);

  await expect(getField(pageB, 'Chapter draft')).toHaveValue('We left. Nobody waved.', POLL_OPTIONS);
});

test('a draft conflict keeps both versions until one is picked', async ({ pages: [pageA, pageB] }) => {
  await writeDraftOffline(pageA, 'We left. Nobody waved.');
  const pushReply = pageB.waitForResponse(response => response.request().method() === 'POST');
  await getField(pageB, 'Chapter draft').fill('We left. It snowed.');
  await pushReply;
  await pageA.context().setOffline(false);

  await tapButton(pageA, 'Compare versions');
  await expect(pageA.getByRole('radio', { name: /^Your other device/ })).toContainText('It snowed');
  await selectOption(pageA, /^This device/);
  await tapButton(pageA, 'Keep this version');

  await expect(getField(pageB, 'Chapter draft')).toHaveValue('We left. Nobody waved.', POLL_OPTIONS);
  await tapButton(pageA, 'Options for this chapter');
  await tapButton(pageA, /^History/);
  await tapButton(pageA, /Set aside when two versions met/);
  await expect(pageA.getByText('It snowed').filter({ visible: true }).last()).toBeVisible();
});
