import { defineConfig } from '@playwright/test';

import { LAUNCH_OPTIONS, PHONE_OPTIONS } from './e2e/support/browser';
import { API_PORT, API_URL, PREVIEW_PORT, PREVIEW_URL } from './e2e/support/ports';

const databaseUrl = new URL(process.env.DATABASE_URL ?? 'postgres://postgres:postgres@localhost:5432/quillstep');
databaseUrl.pathname += `_e2e_${API_PORT}`;

export default defineConfig({
  testDir: 'e2e',
  outputDir: 'build/e2e',
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  // The fake model's outcome is shared by every test.
  workers: 1,
  forbidOnly: Boolean(process.env.CI),
  use: {
    ...PHONE_OPTIONS,
    baseURL: PREVIEW_URL,
    actionTimeout: 20_000,
    launchOptions: LAUNCH_OPTIONS,
    screenshot: 'only-on-failure',
  },
  webServer: [
    {
      command: 'npm --prefix server run dev',
      env: { PORT: String(API_PORT), DATABASE_URL: databaseUrl.href },
      url: `${API_URL}/health`,
    },
    {
      command: `vite build && vite preview --port ${PREVIEW_PORT}`,
      env: { VITE_API_URL: API_URL },
      url: PREVIEW_URL,
      timeout: 300_000,
    },
  ],
});
