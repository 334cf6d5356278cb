import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';

import { tapButton } from './steps';

/** Taps Share on the Export screen and returns the text of the downloaded backup. */
export async function downloadBackup(page: Page) {
  const download = page.waitForEvent('download', file => file.suggestedFilename().endsWith('.json'));
  await tapButton(page, /^Share \d+ files?$/);
  return readFile(await (await download).path(), 'utf8');
}

/** Picks a file that holds `text` on the Restore screen. */
export async function pickBackup(page: Page, text: string) {
  const fileChooser = page.waitForEvent('filechooser');
  await tapButton(page, /^Choose (a backup|another file)$/);
  await (await fileChooser).setFiles({ name: 'backup.json', mimeType: 'application/json', buffer: Buffer.from(text) });
}
