import path from 'node:path';

import type { Browser, CDPSession, Page } from 'playwright-core';

import type { Language } from '@/domain/language';
import { createAppDriver } from '@dev/browser/app-driver';

import type { NamedScene } from './scene';

/** The safe areas are those of an iPhone 14 and of a small Android phone. */
export const PHONES = [
  { width: 390, height: 844, insets: { top: 47, bottom: 34 } },
  { width: 320, height: 640, insets: { top: 24, bottom: 0 } },
];
type Phone = (typeof PHONES)[number];

const CONTROL_ROLES = [
  'button',
  'checkbox',
  'link',
  'menuitem',
  'radio',
  'searchbox',
  'slider',
  'switch',
  'tab',
  'textbox',
];
const MAX_FULL_HEIGHT_PX = 6000;
const LOADING_TIMEOUT_MS = 5000;
/** Lets measured layouts and transitions finish after a resize. */
const LAYOUT_DELAY_MS = 400;

type CaptureOptions = {
  browser: Browser;
  origin: string;
  language: Language;
  fontScale: number;
  phones: Phone[];
  outputDirectory: string;
};

async function emulatePhone(page: Page, cdpSession: CDPSession, phone: Phone): Promise<void> {
  await cdpSession.send('Emulation.setSafeAreaInsetsOverride', { insets: phone.insets });
  await page.setViewportSize({ width: phone.width, height: phone.height });
}

/** Gives up after LOADING_TIMEOUT_MS, because a scene may show a loading state on purpose. */
async function waitUntilLoaded(page: Page): Promise<void> {
  await page
    .locator('[aria-busy="true"]:visible')
    .first()
    .waitFor({ state: 'hidden', timeout: LOADING_TIMEOUT_MS })
    .catch(() => undefined);
}

/** Returns the height that the scroll views of the focused screen hide. */
function measureOverflow(page: Page): Promise<number> {
  return page.evaluate(() =>
    [...document.querySelectorAll('div')]
      .filter((element) => ['auto', 'scroll'].includes(getComputedStyle(element).overflowY))
      .filter((element) => element.closest('[aria-hidden="true"]') === null)
      .reduce((max, element) => Math.max(max, element.scrollHeight - element.clientHeight), 0),
  );
}

async function expandToFullHeight(page: Page, { width, height }: Phone): Promise<void> {
  const overflow = await measureOverflow(page);
  await page.setViewportSize({ width, height: Math.min(height + overflow, MAX_FULL_HEIGHT_PX) });
  await page.waitForTimeout(LAYOUT_DELAY_MS);
}

/** Uses the names that Chromium computes for assistive technology. */
async function assertControlsAreNamed(cdpSession: CDPSession): Promise<void> {
  const { nodes } = await cdpSession.send('Accessibility.getFullAXTree');
  const unnamedRoles = nodes
    .filter(({ ignored, name }) => !ignored && !name?.value)
    .map(({ role }) => String(role?.value))
    .filter((role) => CONTROL_ROLES.includes(role));
  if (unnamedRoles.length > 0) {
    throw new Error(`Controls without an accessible name: ${unnamedRoles.join(', ')}.`);
  }
}

/**
 * Prepares the scene once and captures it at each size. Rejects if the page logged an error or a
 * control has no accessible name.
 */
export async function captureScene(scene: NamedScene, options: CaptureOptions): Promise<void> {
  const { browser, origin, language, fontScale, phones, outputDirectory } = options;
  await using context = await browser.newContext({
    deviceScaleFactor: 2,
    locale: language,
    reducedMotion: 'reduce',
  });
  const page = await context.newPage();
  const cdpSession = await context.newCDPSession(page);
  const app = createAppDriver(page, language);
  const saveScreenshot = async (suffix: string | number) => {
    const filePath = path.join(outputDirectory, `${scene.name}-${suffix}.png`);
    await page.screenshot({ path: filePath });
    console.log(path.relative(process.cwd(), filePath));
  };

  try {
    for (const phone of phones) {
      await emulatePhone(page, cdpSession, phone);
      if (phone === phones[0]) {
        await app.open(`${origin}/?fontScale=${fontScale}`);
        if (!scene.isFirstLaunch) await app.skipOnboarding();
        await scene.prepare?.(app);
        await waitUntilLoaded(page);
        // Removes the hover state that the last click left behind.
        await page.mouse.move(0, 0);
      }
      await page.waitForTimeout(LAYOUT_DELAY_MS);
      if (scene.isFullHeight) await expandToFullHeight(page, phone);
      await saveScreenshot(phone.width);
      await assertControlsAreNamed(cdpSession);
    }
  } catch (error) {
    await saveScreenshot('failure');
    throw new Error([String(error), ...app.consoleErrors].join('\n'), { cause: error });
  }
  if (app.consoleErrors.length > 0) throw new Error(app.consoleErrors.join('\n'));
}
