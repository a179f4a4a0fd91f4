import type { Locator, Page } from 'playwright-core';

import { createFormatter } from '@/application/localization/formatter';
import type { Language } from '@/domain/language';
import type { SessionSetup } from '@/domain/session/session';
import type { Settings } from '@/domain/settings';
import { createSessionSetup } from '@dev/fakes/session-setup';
import type { SimulatedFault, SimulatedInput } from '@dev/simulator/simulator';

const ACTION_TIMEOUT_MS = 20_000;
/** Longer than the double-tap guard of the app's controls. */
const PRESS_DELAY_MS = 550;

export type AppDriver = ReturnType<typeof createAppDriver>;

/** Operates the development web build in `page`, whose locale must be `language`. */
export function createAppDriver(page: Page, language: Language = 'en') {
  const consoleErrors: string[] = [];
  page.setDefaultTimeout(ACTION_TIMEOUT_MS);
  page.on('pageerror', (error) => consoleErrors.push(error.stack ?? error.message));
  page.on('console', (message) => {
    if (message.type() === 'error') consoleErrors.push(message.text());
  });

  /** Matches an accessibility label, ignoring screens and overlays that are covered. */
  function getControl(label: string | RegExp): Locator {
    return page
      .getByLabel(label, { exact: true })
      .and(page.locator(':not([aria-hidden="true"] *, #dev-panel *)'))
      .filter({ visible: true })
      .first();
  }

  /** Loads the app with the development panel hidden, and waits for its first screen. */
  async function open(url: string): Promise<void> {
    await page.goto(url);
    await page.addStyleTag({ content: '#dev-panel { display: none }' });
    await page.getByRole('heading').or(page.getByRole('button')).first().waitFor();
  }

  function updateSettings(changes: Partial<Settings>): Promise<void> {
    return page.evaluate(
      (changes) => window.decimark.getApplication().settings.updateSettings(changes),
      changes,
    );
  }

  /** The input keeps playing in real time afterwards. */
  function setInput(input: SimulatedInput): Promise<void> {
    return page.evaluate((input) => window.decimark.simulator.setInput(input), input);
  }

  return {
    page,
    t: createFormatter(language).t,
    consoleErrors,
    getControl,
    open,
    updateSettings,
    setInput,
    async skipOnboarding(): Promise<void> {
      await updateSettings({ disclaimerAccepted: true });
      await page.getByRole('tablist').first().waitFor();
    },
    async press(label: string | RegExp): Promise<void> {
      await getControl(label).click();
      await page.waitForTimeout(PRESS_DELAY_MS);
    },
    fill: (label: string | RegExp, text: string) => getControl(label).fill(text),
    navigate: (url: string) => page.evaluate((url) => window.decimark.router.navigate(url), url),
    loadSampleData: () => page.evaluate(() => window.decimark.loadSampleData()),
    setFault: (fault: SimulatedFault, isActive = true) =>
      page.evaluate(({ fault, isActive }) => window.decimark.simulator.setFault(fault, isActive), {
        fault,
        isActive,
      }),
    /** Plays `durationSec` of `input` at once. */
    async feed(input: Exclude<SimulatedInput, 'microphone'>, durationSec: number): Promise<void> {
      await setInput(input);
      await page.evaluate((seconds) => window.decimark.simulator.fastForward(seconds), durationSec);
    },
    /** Starts the recorder without the New Session screen. Resolves to the failure, or null. */
    startSession: (overrides?: Partial<SessionSetup>) =>
      page.evaluate(
        (setup) => window.decimark.getApplication().recorder.start(setup),
        createSessionSetup(overrides),
      ),
    /** Resolves to the completed session, or null if it had no sample. */
    stopSession: () => page.evaluate(() => window.decimark.getApplication().recorder.stop()),
  };
}
