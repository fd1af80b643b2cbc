import { test as baseTest, expect } from '@playwright/test';

import { AppDriver } from '../../scripts/appDriver';

export { expect };

/** Adds the `app` fixture, which fails a test that logs a console error or throws in the page. */
export const test = baseTest.extend({
  app: async ({ page }, runTest) => {
    const errors = [];
    page.on('console', (message) => message.type() === 'error' && errors.push(message.text()));
    page.on('pageerror', (error) => errors.push(error.message));
    await runTest(new AppDriver(page));
    expect(errors).toEqual([]);
  },
});

/** Asserts that `locator` shows `parts` consecutively, whatever white space separates them. */
export async function expectText(locator, ...parts) {
  await expect(locator).toContainText(parts.join(' '), { useInnerText: true, ignoreCase: true });
}
