import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { openApplication } from '@/application/application';
import { roundDb } from '@/domain/acoustics/decibels';
import { createPcmAnalyzer } from '@/domain/acoustics/pcm-analyzer';
import { DEFAULT_DEVICE_REFERENCE_DB } from '@/domain/calibration/calibration';
import { createNodeServices } from '@dev/fakes/node-services';
import type { ScriptedLevelSource } from '@dev/fakes/scripted-level-source';
import { createSessionSetup } from '@dev/fakes/session-setup';

import { readSegments } from './read-segments';
import { readWav } from './read-wav';
import type { ReplayOptions } from './replay-options';

type Playback = (levelSource: ScriptedLevelSource) => void;

async function loadPlayback(options: ReplayOptions): Promise<Playback> {
  const bytes = await readFile(options.filePath);
  const hasOctaveBands = options['octave-bands'];

  if (path.extname(options.filePath).toLowerCase() === '.json') {
    if (hasOctaveBands) throw new Error('--octave-bands requires a WAV file');
    const segments = readSegments(bytes);
    return (levelSource) => segments.forEach(levelSource.emitSegment);
  }

  const { sampleRateHz, samples } = readWav(bytes);
  const inputGainDb = options['full-scale-db'] - DEFAULT_DEVICE_REFERENCE_DB;
  return ({ emitReading: onReading }) =>
    createPcmAnalyzer({ sampleRateHz, inputGainDb, hasOctaveBands, onReading }).process(samples);
}

/** Records the file with the production recorder, and reads the session back from the database. */
export async function replayFile(options: ReplayOptions) {
  const playInput = await loadPlayback(options);
  const services = createNodeServices();
  services.clock.setEpochMs(Date.now());
  const application = await openApplication(services);
  const { recorder } = application;

  await application.settings.updateSettings({ doseThreshold: options['dose-threshold'] });
  const offsetDb = roundDb(options['offset-db']);
  if (offsetDb !== 0) {
    await application.calibration.saveCalibration({
      offsetDb,
      referenceDb: null,
      referenceMeter: null,
    });
  }

  await recorder.start(
    createSessionSetup({
      name: options.name,
      notes: options.notes,
      standardId: options.standard,
      shiftHours: options['shift-hours'],
      hasOctaveBands: options['octave-bands'],
    }),
  );
  try {
    playInput(services.levelSource);
  } finally {
    await recorder.stop();
    await application.writer.flush();
  }

  const [session] = await application.library.listSessions({});
  if (session === undefined) throw new Error('the input must last at least 1 s');
  return { application, session };
}
