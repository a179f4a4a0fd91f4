// Renders the app icons and the splash image from assets/icon/logo.svg.
import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { launchChromium } from '@dev/browser/launch-chromium';

import appConfig from '../app.json';

type IconVariant = { fileName: string; scale: number; isOpaque?: boolean; isMonochrome?: boolean };

const ICON_DIRECTORY = path.join(__dirname, '../assets/icon');
const SIZE_PX = 1024;

/** An Android launcher shows only the central 72 dp of an adaptive icon's 108 dp. */
const ADAPTIVE_SCALE = 0.62;

const VARIANTS: IconVariant[] = [
  // The App Store rejects an icon with transparency.
  { fileName: 'icon.png', scale: 1, isOpaque: true },
  { fileName: 'adaptive-foreground.png', scale: ADAPTIVE_SCALE },
  { fileName: 'adaptive-monochrome.png', scale: ADAPTIVE_SCALE, isMonochrome: true },
  { fileName: 'splash.png', scale: 1 },
];

function createPageHtml(logoSvg: string, { scale, isOpaque, isMonochrome }: IconVariant): string {
  const background = isOpaque ? appConfig.expo.android.adaptiveIcon.backgroundColor : 'none';
  const filter = isMonochrome ? 'brightness(0) invert(1)' : 'none';
  return `<style>
    body { margin: 0; background: ${background} }
    svg { display: block; scale: ${scale}; filter: ${filter} }
  </style>${logoSvg}`;
}

async function renderIcons() {
  const logoSvg = await readFile(path.join(ICON_DIRECTORY, 'logo.svg'), 'utf8');
  const browser = await launchChromium();
  try {
    const page = await browser.newPage({ viewport: { width: SIZE_PX, height: SIZE_PX } });
    for (const variant of VARIANTS) {
      await page.setContent(createPageHtml(logoSvg, variant));
      await page.screenshot({
        path: path.join(ICON_DIRECTORY, variant.fileName),
        omitBackground: !variant.isOpaque,
      });
    }
  } finally {
    await browser.close();
  }
}

void renderIcons();
