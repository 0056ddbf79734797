import { defineConfig } from '@playwright/test';
import which from 'which';

import { API_URL, PREVIEW_URL } from './e2e/support/addresses';

const STARTUP_TIMEOUT_MS = 600_000;

const apiServer = {
  command: `exec server/.venv/bin/python -m dev.server --temporary --port ${new URL(API_URL).port}`,
  url: `${API_URL}/health`,
  timeout: STARTUP_TIMEOUT_MS,
  // Lets the server drop its database.
  gracefulShutdown: { signal: 'SIGTERM', timeout: 10_000 } as const,
};

const previewServer = {
  command: `expo export --platform web && sirv dist --single --quiet --host 127.0.0.1 --port ${new URL(PREVIEW_URL).port}`,
  cwd: 'dev',
  url: PREVIEW_URL,
  timeout: STARTUP_TIMEOUT_MS,
};

export default defineConfig({
  fullyParallel: true,
  workers: 2,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 15_000 },
  use: {
    actionTimeout: 20_000,
    launchOptions: { executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium') },
  },
  projects: [
    { name: 'acceptance', testDir: 'e2e', testIgnore: 'screenshots/**' },
    { name: 'screenshots', testDir: 'e2e/screenshots', testMatch: '*.capture.ts' },
  ],
  webServer: [
    ...(process.env.E2E_API_URL ? [] : [apiServer]),
    ...(process.env.E2E_PREVIEW_URL ? [] : [previewServer]),
  ],
});
