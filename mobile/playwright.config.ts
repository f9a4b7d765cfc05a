import { existsSync } from 'node:fs';

import { defineConfig } from '@playwright/test';

import { CHROMIUM_LAUNCH_OPTIONS } from './dev/chromium';

if (existsSync('../.env')) {
  process.loadEnvFile('../.env');
}

const basePort = Number(process.env.E2E_BASE_PORT ?? 8095);
const previewUrl = `http://localhost:${basePort}`;
const apiUrl = `http://localhost:${basePort + 1}`;
const pdfUrl = `http://127.0.0.1:${basePort + 2}`;
const databaseUrl = process.env.DATABASE_URL || 'postgres://postgres@localhost';
const redisUrl = process.env.REDIS_URL || 'redis://localhost:6379';

/** The tests use databases of their own on the developer's PostgreSQL and Redis servers. */
function replaceUrlPath(url: string, pathname: string): string {
  return Object.assign(new URL(url), { pathname }).href;
}

export default defineConfig({
  testDir: 'e2e',
  testMatch: '*.spec.ts',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  // Touch gestures depend on timing. The report lists a retried test as flaky.
  retries: process.env.CI ? 1 : 0,
  workers: 2,
  timeout: 90_000,
  expect: { timeout: 10_000 },
  reporter: 'list',
  use: {
    baseURL: previewUrl,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    locale: 'en-GB',
    timezoneId: 'Europe/Lisbon',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: CHROMIUM_LAUNCH_OPTIONS,
    storageState: {
      cookies: [],
      origins: [
        {
          origin: previewUrl,
          localStorage: [
            { name: 'preview:apiUrl', value: apiUrl },
            { name: 'preview:pdfUrl', value: pdfUrl },
          ],
        },
      ],
    },
  },
  webServer: [
    {
      command: `npm run preview:build && npx expo serve dev/dist --port ${basePort}`,
      url: previewUrl,
      reuseExistingServer: !process.env.CI,
      timeout: 300_000,
    },
    {
      command: 'poetry run python -m dev.serve',
      cwd: '../backend',
      env: {
        PORT: String(basePort + 1),
        DATABASE_URL: replaceUrlPath(databaseUrl, `daystack_e2e_${basePort}`),
        REDIS_URL: replaceUrlPath(redisUrl, process.env.E2E_REDIS_DATABASE ?? '1'),
      },
      url: `${apiUrl}/health`,
      reuseExistingServer: !process.env.CI,
      stderr: 'ignore',
      gracefulShutdown: { signal: 'SIGTERM', timeout: 10_000 },
      timeout: 120_000,
    },
    {
      command: 'npm run preview:pdf',
      env: { PDF_PORT: String(basePort + 2) },
      port: basePort + 2,
      reuseExistingServer: !process.env.CI,
    },
  ],
});
