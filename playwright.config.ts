import { defineConfig } from '@playwright/test';

import { findProgram } from './dev/prerequisites';

export default defineConfig({
  testDir: 'test/acceptance',
  globalSetup: './test/acceptance/support/global-setup.ts',
  // The tests check real-time deadlines while they encode video, so they run one at a time.
  workers: 1,
  // A busy computer can miss such a deadline. A test that passes on its retry is listed as flaky.
  retries: 1,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  forbidOnly: true,
  reporter: 'list',
  reportSlowTests: null,
  use: {
    actionTimeout: 30_000,
    viewport: { width: 1366, height: 900 },
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findProgram('chromium'),
      // With the webcam refused, the camera shows the test scene on every computer.
      args: ['--deny-permission-prompts', '--disable-gpu'],
    },
  },
});
