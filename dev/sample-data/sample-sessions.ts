import type { Application } from '@/application/application';
import { type Scenario, SCENARIOS } from '@dev/fakes/scenarios';

import { addScriptedSession, type SessionScript } from './add-scripted-session';

const MS_PER_HOUR = 3_600_000;

function playScenario(scenario: Scenario, durationSec: number) {
  return Array.from({ length: durationSec }, (_, timeSec) => scenario(timeSec));
}

function listSampleScripts(nowEpochMs: number): SessionScript[] {
  const getTimeBefore = (hours: number) => new Date(nowEpochMs - hours * MS_PER_HOUR).toISOString();
  const plantB = {
    site: 'Plant B',
    client: 'Example Manufacturing',
    calibratedAt: getTimeBefore(120),
    calibrationOffsetDb: 0.5,
    referenceMeter: 'Class 2 meter',
  };
  const offices = {
    site: 'Riverside offices',
    standardId: 'eu',
    businessMode: 'hvac',
    hasOctaveBands: true,
  } as const;

  return [
    {
      ...plantB,
      id: 'grinder',
      name: 'Grinding bay',
      machine: 'Angle grinder',
      notes: 'Measured beside the operator while dressing welds.',
      startedAt: getTimeBefore(1),
      levels: playScenario(SCENARIOS.grinder, 360),
      marks: [
        { startT: 95, note: 'Disc changed' },
        { startT: 250, note: 'Second grinder started' },
      ],
      pauses: [{ startT: 180, pauseSec: 75 }],
    },
    {
      ...plantB,
      id: 'compressor-enclosed',
      name: 'Compressor with enclosure',
      startedAt: getTimeBefore(2),
      levels: playScenario(SCENARIOS.enclosedCompressor, 300),
    },
    {
      ...plantB,
      id: 'compressor',
      name: 'Compressor room',
      startedAt: getTimeBefore(3),
      levels: playScenario(SCENARIOS.compressorRoom, 300),
    },
    {
      ...offices,
      id: 'office',
      name: 'Open office, plant on',
      room: 'Second floor',
      roomTarget: { scale: 'NC', value: 35 },
      startedAt: getTimeBefore(48),
      levels: playScenario(SCENARIOS.office, 120),
    },
    {
      ...offices,
      id: 'office-plant-off',
      name: 'Open office, plant off',
      room: 'Second floor',
      roomTarget: { scale: 'NC', value: 35 },
      startedAt: getTimeBefore(49),
      levels: playScenario(
        () => ({ levelDb: 35, bandLevelsDb: [52, 43, 36, 31, 28, 25, 22, 21] }),
        120,
      ),
    },
    {
      id: 'overload',
      name: 'Formwork hammering',
      site: 'São Paulo depot',
      standardId: 'nr15',
      startedAt: getTimeBefore(72),
      levels: playScenario(SCENARIOS.hammering, 200),
    },
    {
      id: 'short',
      name: 'Loading dock',
      standardId: 'niosh',
      startedAt: getTimeBefore(73),
      levels: playScenario(SCENARIOS.enclosedCompressor, 7),
    },
  ];
}

/** The ids are fixed, so screenshots can link to them. A session that exists is skipped. */
export async function loadSampleSessions(application: Application): Promise<void> {
  for (const script of listSampleScripts(application.services.clock.getEpochMs())) {
    const storedSession = await application.library.findSession(script.id ?? '');
    if (storedSession === null) await addScriptedSession(application, script);
  }
}
