import { defineConfig } from '@playwright/test';

import { LAUNCH_OPTIONS, PHONE_OPTIONS } from '../../e2e/support/browser';
import { PREVIEW_PORT, PREVIEW_URL } from '../../e2e/support/ports';

export default defineConfig({
  testMatch: '*.scenes.ts',
  outputDir: '../../build/screenshot-runs',
  reporter: 'list',
  timeout: 240_000,
  fullyParallel: true,
  use: {
    ...PHONE_OPTIONS,
    baseURL: PREVIEW_URL,
    actionTimeout: 15_000,
    deviceScaleFactor: 2,
    launchOptions: LAUNCH_OPTIONS,
  },
  webServer: {
    command: `vite build --mode fake-api && vite preview --mode fake-api --port ${PREVIEW_PORT}`,
    cwd: '../..',
    url: PREVIEW_URL,
    timeout: 300_000,
  },
});
