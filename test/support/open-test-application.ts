import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { onTestFinished } from 'vitest';

import { openApplication } from '@/application/application';
import { type SessionSetup } from '@/domain/session/session';
import { createNodeServices } from '@dev/fakes/node-services';
import { type Segment } from '@dev/fakes/scripted-level-source';
import { createSessionSetup } from '@dev/fakes/session-setup';

import { requireValue } from './require-value';

export function createTemporaryDirectory() {
  const directory = mkdtempSync(path.join(tmpdir(), 'decimark-'));
  onTestFinished(() => rmSync(directory, { recursive: true, force: true }));
  return directory;
}

export type TestApplication = Awaited<ReturnType<typeof openTestApplication>>;

/** Opens the application on real SQLite: on files in `directory`, or in memory without one. */
export async function openTestApplication(directory?: string) {
  const services = createNodeServices(directory);
  const application = await openApplication(services);
  onTestFinished(() => application.recorder.pause('user'));

  const feedLevel = (levelDb: number, durationSec: number) =>
    services.levelSource.emitSegment({ levelDb, durationSec });
  const startRecording = (setup?: Partial<SessionSetup>) =>
    application.recorder.start(createSessionSetup(setup));

  const stopRecording = async () => requireValue(await application.recorder.stop());

  /** Records `segments` and returns the session as the database holds it. */
  async function recordSession(segments: Segment[], setup?: Partial<SessionSetup>) {
    await startRecording(setup);
    segments.forEach(services.levelSource.emitSegment);
    const { id } = await stopRecording();
    return requireValue(await application.library.findSession(id));
  }

  return {
    ...application,
    ...services,
    application,
    feedLevel,
    startRecording,
    stopRecording,
    recordSession,
  };
}
