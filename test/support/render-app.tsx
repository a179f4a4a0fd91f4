import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { renderRouter } from 'expo-router/testing-library';

import { type Application, openApplication } from '@/application/application';
import { READINGS_PER_SECOND } from '@/domain/acoustics/reading';
import type { SessionSetup } from '@/domain/session/session';
import type { Settings } from '@/domain/settings';
import { AppShell } from '@/features/shell/app-shell';
import { createLauncher } from '@/features/shell/launcher';
import { FakeReportViewer } from '@dev/fakes/fake-report-viewer';
import { createNodeServices, type NodeServices } from '@dev/fakes/node-services';
import {
  READING_INTERVAL_MS,
  type ScriptedLevel,
  type Segment,
} from '@dev/fakes/scripted-level-source';
import { createSessionSetup } from '@dev/fakes/session-setup';
import { getOpenApplication } from '@dev/simulator/get-open-application';

import { advanceTimers, runAction } from './interactions';

const VIEWS = { ReportViewer: FakeReportViewer };

type LaunchOptions = {
  url?: string;
  /** Configures the fakes, or the files in `directory`, before the app opens its database. */
  beforeLaunch?: (services: NodeServices, directory: string) => void;
};

type RenderAppOptions = LaunchOptions & {
  /** `disclaimerAccepted` defaults to true. */
  settings?: Partial<Settings>;
  /** Fills the database in an earlier run of the application, as with `addScriptedSession`. */
  seed?: (application: Application) => Promise<unknown>;
};

const cleanups: (() => unknown)[] = [];

afterEach(async () => {
  for (const cleanup of cleanups.splice(0).reverse()) await cleanup();
});

function emitSegment({ clock, levelSource }: NodeServices, segment: Segment): void {
  for (let index = 0; index < segment.durationSec * READINGS_PER_SECOND; index += 1) {
    clock.advanceBy(READING_INTERVAL_MS);
    jest.advanceTimersByTime(READING_INTERVAL_MS);
    levelSource.emitLevel(segment);
  }
}

async function launchApp(directory: string, previous: NodeServices, options: LaunchOptions) {
  const { url = '/', beforeLaunch } = options;
  const services = createNodeServices(directory);
  services.clock.setEpochMs(previous.clock.getEpochMs());
  beforeLaunch?.(services, directory);

  const launcher = createLauncher(services);
  const view = renderRouter('src/app', {
    initialUrl: url,
    wrapper: ({ children }) => (
      <AppShell launcher={launcher} views={VIEWS}>
        {children}
      </AppShell>
    ),
  });
  // The routes mount after the first pass and load their queries in the second.
  await advanceTimers();
  await advanceTimers();

  let isRunning = true;
  async function terminate(): Promise<void> {
    if (!isRunning) return;
    isRunning = false;
    view.unmount();
    jest.clearAllTimers();
    const state = launcher.store.getState();
    if (state.status === 'open') await state.application.storage.close();
  }
  cleanups.push(terminate);

  const getApplication = () => getOpenApplication(launcher);

  return {
    services,
    directory,
    get application() {
      return getApplication();
    },
    getPathname: view.getPathname,
    /** Emits `durationSec` of readings; the fake clock and the timers advance with them. */
    feed: (level: number | ScriptedLevel, durationSec: number) =>
      runAction(() =>
        emitSegment(services, {
          ...(typeof level === 'number' ? { levelDb: level } : level),
          durationSec,
        }),
      ),
    /** Starts the recorder without the New Session screen. Resolves to the failure, or null. */
    startSession: (setup?: Partial<SessionSetup>) =>
      runAction(() => getApplication().recorder.start(createSessionSetup(setup))),
    /** Ends the app as a crash would, and launches it with new fakes on the same database file. */
    async restartApp(restartOptions: LaunchOptions = {}) {
      await terminate();
      return launchApp(directory, services, restartOptions);
    },
  };
}

export type RenderedApp = Awaited<ReturnType<typeof renderApp>>;

/** Renders the real routes under fake timers, with fake devices and a real SQLite file. */
export async function renderApp({ settings, seed, ...launchOptions }: RenderAppOptions = {}) {
  jest.useFakeTimers();
  const directory = mkdtempSync(path.join(tmpdir(), 'decimark-'));
  cleanups.push(() => rmSync(directory, { recursive: true, force: true }));

  const services = createNodeServices(directory);
  const application = await openApplication(services);
  await application.settings.updateSettings({ disclaimerAccepted: true, ...settings });
  await seed?.(application);
  await application.storage.close();
  jest.clearAllTimers();

  return launchApp(directory, services, launchOptions);
}
