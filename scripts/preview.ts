import { execSync } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';

import { chromium, type BrowserContextOptions } from '@playwright/test';
import serveFiles from 'serve-handler';

import { AppDriver } from './appDriver';
import { getChromiumLaunchOptions, PHONE_CONTEXT_OPTIONS } from './chromium';
import { EXPO_ENVIRONMENT } from './expoEnvironment';

/** Returns a driver for a new browser context, which has empty storage and caches. */
export type DriverFactory = (options?: BrowserContextOptions) => Promise<AppDriver>;

/** Builds the development entry in production mode and serves it on loopback during `task`. */
export async function runWithPreview(
  task: (createDriver: DriverFactory) => Promise<void>,
): Promise<void> {
  execSync('npm run build:preview', { env: { ...process.env, ...EXPO_ENVIRONMENT } });
  const server = createServer((request, response) =>
    serveFiles(request, response, { public: 'dist/preview' }),
  );
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const baseURL = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
  const browser = await chromium.launch(getChromiumLaunchOptions());
  try {
    await task(
      async (options) =>
        new AppDriver(await browser.newPage({ ...PHONE_CONTEXT_OPTIONS, baseURL, ...options })),
    );
  } finally {
    await browser.close();
    server.close();
  }
}
