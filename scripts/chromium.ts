import { execFileSync } from 'node:child_process';

import type { BrowserContextOptions, LaunchOptions } from '@playwright/test';

/** Launch options for the Chromium at `CHROMIUM_PATH`, or else the one on `PATH`. */
export function getChromiumLaunchOptions(): LaunchOptions {
  return {
    executablePath:
      process.env.CHROMIUM_PATH ?? execFileSync('which', ['chromium'], { encoding: 'utf8' }).trim(),
  };
}

export const PHONE_CONTEXT_OPTIONS = {
  viewport: { width: 390, height: 844 },
  locale: 'en-GB',
  timezoneId: 'UTC',
} satisfies BrowserContextOptions;
