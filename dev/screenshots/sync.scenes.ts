import { expect, type Page, test } from '@playwright/test';

import { requestCode, signIn } from '../../e2e/support/signIn';
import { getField, launchSeededLibrary, openChapter, openStory, selectTab, tapButton } from '../../e2e/support/steps';
import { buildKey } from '../../src/store/persistence/keys';
import { buildChapter, buildContent, TIMESTAMP } from '../../test/builders';
import { captureScreen } from './captureScreen';

const EMAIL = 'writer@example.com';
const OPENING =
  'The room was over a chemist’s, up two flights of stairs that smelled of camphor. Frank carried the mattress up on his back. I followed with the kettle';

function goOffline(page: Page): Promise<void> {
  return page.evaluate(() => window.devControls.connectivity.setConnected(false));
}

async function syncSampleStory(page: Page): Promise<void> {
  await launchSeededLibrary(page);
  await signIn(page, EMAIL);
  await page.getByRole('switch', { name: /^The House/ }).click();
  await expect(page.getByRole('switch', { name: /Saved to your account/ })).toBeVisible({ timeout: 15_000 });
}

test('sign in', async ({ page }) => {
  await launchSeededLibrary(page);
  await selectTab(page, 'Account');
  await captureScreen(page, 'sign-in-card');
  await tapButton(page, 'Sign in');
  await captureScreen(page, 'sign-in-email');
  await requestCode(page, EMAIL);
  await getField(page, '6-digit code').fill('481');
  await captureScreen(page, 'sign-in-code');
  await getField(page, '6-digit code').fill('481000');
  await captureScreen(page, 'sign-in-wrong-code');
});

test('account', async ({ page }) => {
  await syncSampleStory(page);
  await captureScreen(page, 'account-sync');
  await page.getByRole('switch', { name: /^The House/ }).click();
  await captureScreen(page, 'sync-disable');
  await tapButton(page, 'Cancel');
  await tapButton(page, `Sign out, ${EMAIL}`);
  await captureScreen(page, 'sign-out');
  await tapButton(page, 'Cancel');
  await tapButton(page, 'Delete account');
  await goOffline(page);
  await tapButton(page, 'Delete my account');
  await captureScreen(page, 'delete-account-offline');
});

test('sync limit and expired session', async ({ page }) => {
  await syncSampleStory(page);
  await selectTab(page, 'Library');
  await captureScreen(page, 'library-synced');
  await openStory(page, 'The House');
  await openChapter(page, 'The Shop');
  await getField(page, 'Chapter draft').fill(`${OPENING}. `.repeat(1_400));
  await captureScreen(page, 'sync-limit');
  // The fake API forgets its sessions on reload.
  await page.reload();
  await expect(page.getByText('Please sign in again')).toBeVisible();
  await captureScreen(page, 'sign-in-expired');
});

test('conflict', async ({ page }) => {
  const draft = `${OPENING} and my mother’s sewing machine, and that was all we owned.`;
  const entity = buildChapter({ title: 'A Room of Our Own', draft });
  const text = `${OPENING}, and that was all we owned. It rained the whole of that week.`;
  const record = {
    entityType: 'chapter',
    entity,
    version: 1,
    dirty: true,
    conflictingDraft: { text, updatedAt: TIMESTAMP },
  };
  await launchSeededLibrary(page, { stories: [buildContent({ chapters: [entity] })] });
  await openStory(page, 'Alder Lane');
  await openChapter(page, entity.title);
  await expect(getField(page, 'Chapter draft')).toBeVisible();
  await page.evaluate(entries => window.devControls.keyValueStorage.setMany(entries), {
    [buildKey('chapter', entity.id)]: JSON.stringify(record),
  });
  await page.reload();
  await openStory(page, 'Alder Lane');
  await captureScreen(page, 'conflict-notice');
  await tapButton(page, 'Compare versions');
  await goOffline(page);
  await captureScreen(page, 'conflict');
});
