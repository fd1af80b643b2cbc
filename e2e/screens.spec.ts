import { AxeBuilder } from '@axe-core/playwright';

import { typography } from '../src/theme/typography';
import { expect, test } from './support/fixtures';
import { emulateLargeText, findLayoutFaults } from './support/layoutAudit';
import { JOURNEYS } from './support/screenStates';

const WIDTHS = [430, 390, 320];
const WCAG_AA_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];
const SETTLE_FRAME_COUNT = 8;

const LAYOUT_VARIANTS = [
  { locale: 'en-GB', use24h: 'true', hasLargeText: false },
  { locale: 'en-GB', use24h: 'true', hasLargeText: true },
  { locale: 'en-US', use24h: 'false', hasLargeText: true },
];

test.use({ contextOptions: { reducedMotion: 'reduce' }, timezoneId: 'Asia/Ho_Chi_Minh' });

/** A measured label needs a few frames to select its layout. */
async function waitForLayout(page) {
  await page.getByRole('heading').first().waitFor();
  await page.evaluate(async (frameCount) => {
    for (let index = 0; index < frameCount; index++) await new Promise(requestAnimationFrame);
  }, SETTLE_FRAME_COUNT);
}

for (const [journeyName, runJourney] of Object.entries(JOURNEYS)) {
  for (const { locale, use24h, hasLargeText } of LAYOUT_VARIANTS) {
    test.describe(`${locale}, use24h=${use24h}, hasLargeText=${hasLargeText}`, () => {
      test.use({ locale });

      test(`has no layout fault: ${journeyName}`, async ({ app, page }) => {
        if (hasLargeText) await page.addInitScript(emulateLargeText, Object.values(typography));
        async function checkLayout(stateName) {
          for (const width of WIDTHS) {
            await page.setViewportSize({ width, height: width * 2 });
            await waitForLayout(page);
            expect
              .soft(await page.evaluate(findLayoutFaults), `${stateName} at ${width} px`)
              .toEqual([]);
          }
        }
        await runJourney(app, checkLayout, { use24h });
      });
    });
  }

  test(`has no WCAG AA violation: ${journeyName}`, async ({ app, page }) => {
    async function checkAccessibility(stateName) {
      for (const colorScheme of ['light', 'dark']) {
        await page.emulateMedia({ colorScheme });
        await waitForLayout(page);
        const { violations } = await new AxeBuilder({ page }).withTags(WCAG_AA_TAGS).analyze();
        const summaries = violations.map(
          ({ id, nodes }) => `${id}: ${nodes[0].failureSummary} ${nodes[0].html}`,
        );
        expect.soft(summaries, `${stateName}, ${colorScheme}`).toEqual([]);
      }
    }
    await runJourney(app, checkAccessibility, {});
  });
}
