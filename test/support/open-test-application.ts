import { createNodeServices } from '@dev/fakes/node-services';
import { createSessionSetup } from '@dev/fakes/session-setup';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { onTestFinished } from 'vitest';

import { openApplication } from '@/application/application';

export function createTemporaryDirectory() {
  const directory = mkdtempSync(path.join(tmpdir(), 'decimark-'));
  onTestFinished(() => rmSync(directory, { recursive: true, force: true }));
  return directory;
}

/** Opens the application on real SQLite: on files in `directory`, or in memory without one. */
export async function openTestApplication(directory?: string) {
  const services = createNodeServices(directory);
  const application = await openApplication(services);
  onTestFinished(() => application.recorder.pause('user'));

  const feedLevel = (levelDb, durationSec, extraLevels = {}) =>
    services.levelSource.emitSegment({ levelDb, durationSec, ...extraLevels });
  const startRecording = (setup = {}) => application.recorder.start(createSessionSetup(setup));

  /** Records `segments` and returns the session as the database holds it. */
  async function recordSession(segments, setup = {}) {
    await startRecording(setup);
    segments.forEach(services.levelSource.emitSegment);
    const session = await application.recorder.stop();
    return application.library.findSession(session.id);
  }

  return { ...application, ...services, application, feedLevel, startRecording, recordSession };
}
