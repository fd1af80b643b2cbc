import path from 'node:path';

import { chromium } from '@playwright/test';

import { darkColors, lightColors } from '@/theme/colors';

import { getChromiumLaunchOptions } from '../chromium';
import { drawArtwork, type Artwork } from './artwork';

const OUTPUT_DIRECTORY = 'assets/images';

/** Android's launcher masks keep a central circle of 66 dp in a 108 dp layer. */
const ADAPTIVE_MARK_SCALE = 0.62;

interface ImageSpec extends Artwork {
  fileName: string;
  sizePx: number;
}

const IMAGE_SPECS: ImageSpec[] = [
  {
    fileName: 'icon.png',
    sizePx: 1024,
    markColor: lightColors.onPrimary,
    markScale: 1,
    tile: { color: lightColors.primary, cornerRatio: 0 },
  },
  {
    fileName: 'favicon.png',
    sizePx: 96,
    markColor: lightColors.onPrimary,
    markScale: 1.1,
    tile: { color: lightColors.primary, cornerRatio: 0.22 },
  },
  // One colour on transparency, so it is both the foreground layer and the monochrome layer.
  {
    fileName: 'adaptiveIcon.png',
    sizePx: 1024,
    markColor: lightColors.onPrimary,
    markScale: ADAPTIVE_MARK_SCALE,
  },
  { fileName: 'splashLight.png', sizePx: 1024, markColor: lightColors.primary, markScale: 1 },
  { fileName: 'splashDark.png', sizePx: 1024, markColor: darkColors.primary, markScale: 1 },
];

async function generateIcons(): Promise<void> {
  const browser = await chromium.launch(getChromiumLaunchOptions());
  try {
    const page = await browser.newPage();
    for (const { fileName, sizePx, ...artwork } of IMAGE_SPECS) {
      const outputPath = path.join(OUTPUT_DIRECTORY, fileName);
      await page.setViewportSize({ width: sizePx, height: sizePx });
      await page.goto(`data:image/svg+xml,${encodeURIComponent(drawArtwork(artwork))}`);
      const image = await page.screenshot({ path: outputPath, omitBackground: true });
      console.log(`${outputPath}: ${sizePx} px, ${image.length} bytes`);
    }
  } finally {
    await browser.close();
  }
}

void generateIcons();
