import { defineConfig } from '@playwright/test';

import { getChromiumLaunchOptions, PHONE_CONTEXT_OPTIONS } from './scripts/chromium';
import { EXPO_ENVIRONMENT } from './scripts/expoEnvironment';

const PORT = 8097;

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  forbidOnly: true,
  reporter: 'list',
  // The first page load waits for Metro to build the bundle.
  timeout: 180_000,
  expect: { timeout: 15_000 },
  use: {
    ...PHONE_CONTEXT_OPTIONS,
    baseURL: `http://localhost:${PORT}`,
    actionTimeout: 30_000,
    launchOptions: getChromiumLaunchOptions(),
  },
  // The development server, because only its bundle reports React's warnings to the console.
  webServer: {
    command: `npx expo start --offline --port ${PORT} dev`,
    // CI turns off Metro's file watcher, so that an edit does not reload a running test.
    env: { ...EXPO_ENVIRONMENT, CI: '1' },
    port: PORT,
    timeout: 180_000,
  },
});
