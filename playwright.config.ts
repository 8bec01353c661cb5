import { availableParallelism } from 'node:os';

import { defineConfig } from '@playwright/test';

import { getLaunchOptions, PHONE } from './scripts/browser';

const PORT = process.env.PORT ?? '4173';
const SERVER_SCRIPT = process.env.SERVER_SCRIPT ?? 'preview';
const baseURL = `http://127.0.0.1:${PORT}`;

export default defineConfig({
  fullyParallel: true,
  workers: availableParallelism(),
  retries: 0,
  timeout: 60_000,
  expect: { timeout: 10_000 },
  reporter: 'list',
  // Without a GPU, endless animations are costly. Tests of gestures and motion turn them back on.
  use: { ...PHONE, baseURL, reducedMotion: 'reduce', launchOptions: getLaunchOptions() },
  projects: [
    { name: 'e2e', testDir: 'test/e2e' },
    { name: 'contract', testDir: 'test/contract', testMatch: '*.spec.ts' },
  ],
  webServer: {
    command: `npm run ${SERVER_SCRIPT}`,
    env: { PORT },
    url: baseURL,
    reuseExistingServer: !process.env.CI,
    timeout: 300_000,
  },
});
