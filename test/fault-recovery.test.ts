import fc from 'fast-check';
import { expect, test } from 'vitest';

import { openApplication } from '@/application/application';
import { type StorageProvider } from '@/application/ports/storage';
import { STANDARD_IDS } from '@/domain/exposure/standard';
import { EVENT_TYPES } from '@/domain/session/session-event';
import { createNodeServices } from '@dev/fakes/node-services';
import { createSessionSetup } from '@dev/fakes/session-setup';
import { createFaultyDisk, type FaultyDisk, waitForIdle } from '@test/support/faulty-disk';
import { requireValue } from '@test/support/require-value';

const RUN_COUNT = 500;

const faultArbitrary = fc.record({
  statementIndex: fc.nat(4),
  outcome: fc.constantFrom('open', 'rolledBack', 'applied'),
});

const actionArbitrary = fc.oneof(
  {
    weight: 6,
    arbitrary: fc.record({
      type: fc.constant('readings'),
      count: fc.integer({ min: 1, max: 70 }),
      levelDb: fc.integer({ min: 70, max: 118 }),
      lcPeakDb: fc.constantFrom(110, 120, 142),
      isOverloaded: fc.boolean(),
    }),
  },
  { weight: 3, arbitrary: fc.record({ type: fc.constant('idle') }) },
  {
    weight: 2,
    arbitrary: fc.record({
      type: fc.constant('fault'),
      fault: fc.option(faultArbitrary, { freq: 3 }),
    }),
  },
  { weight: 1, arbitrary: fc.record({ type: fc.constant('mark'), note: fc.option(fc.string()) }) },
  { weight: 1, arbitrary: fc.record({ type: fc.constant('pause'), pauseSec: fc.nat(600) }) },
);

const scenarioArbitrary = fc.record({
  standardId: fc.constantFrom(...STANDARD_IDS),
  hasOctaveBands: fc.boolean(),
  initialFault: fc.option(faultArbitrary, { freq: 2 }),
  actions: fc.array(actionArbitrary, { minLength: 1, maxLength: 30, size: 'max' }),
  /** Null for a normal stop; otherwise the statements that still run before the crash. */
  crash: fc.option(fc.record({ statementCount: fc.nat(12), isDuringStop: fc.boolean() }), {
    freq: 3,
  }),
  /** Statements of the first recovery before it crashes too. */
  recoveryCrash: fc.option(fc.nat(14), { freq: 2 }),
});

type Scenario = typeof scenarioArbitrary extends fc.Arbitrary<infer Value> ? Value : never;
type LaunchedApplication = Awaited<ReturnType<typeof launchApplication>>;

async function launchApplication(storageProvider: StorageProvider) {
  const services = { ...createNodeServices(), storageProvider };
  const application = await openApplication(services);
  await application.settings.updateSettings({ sustainedMinSec: 4 });
  return { ...application, services };
}

/** Plays `actions` until `maxDurationSec` is measured, and returns the session's id. */
async function recordScenario(
  application: LaunchedApplication,
  scenario: Scenario,
  { disk, maxDurationSec = Infinity }: { disk?: FaultyDisk; maxDurationSec?: number },
) {
  const { recorder, services } = application;
  const { standardId, hasOctaveBands, initialFault, actions } = scenario;
  const getDurationSec = () => recorder.liveStore.getState().summary?.durationSec ?? 0;
  disk?.setFault(initialFault);
  await recorder.start(createSessionSetup({ standardId, hasOctaveBands }));

  for (const action of actions) {
    if (action.type === 'readings') {
      for (let index = 0; index < action.count; index += 1) {
        if (getDurationSec() === maxDurationSec) break;
        services.levelSource.emitLevel(action);
      }
    } else if (action.type === 'mark') {
      await recorder.saveMarkNote(requireValue(recorder.addMark()), action.note);
    } else if (action.type === 'pause') {
      recorder.pause('user');
      services.clock.advanceBy(action.pauseSec * 1000);
      await recorder.resume();
    } else if (action.type === 'fault') {
      disk?.setFault(action.fault);
    } else {
      await waitForIdle();
    }
  }
  return requireValue(recorder.store.getState().session).id;
}

/** Null when the session was not kept. Events from `userEventEndT` on that a user made are omitted. */
async function readResult(
  { library }: LaunchedApplication,
  sessionId: string,
  userEventEndT: number,
) {
  const session = await library.findSession(sessionId);
  if (session === null) return null;
  const events = await library.listEvents(sessionId, EVENT_TYPES);
  return {
    session: { ...session, id: null, wasRecovered: null },
    samples: await library.listSamples(sessionId),
    events: events
      .filter(({ type, startT }) => !['mark', 'pause'].includes(type) || startT < userEventEndT)
      .map((event) => ({ ...event, id: null, sessionId: null })),
  };
}

async function recordWithoutFaults(scenario: Scenario, maxDurationSec: number) {
  const application = await launchApplication(createNodeServices().storageProvider);
  const sessionId = await recordScenario(application, scenario, { maxDurationSec });
  await application.recorder.stop();
  const result = await readResult(application, sessionId, maxDurationSec);
  await application.storage.close();
  return result;
}

async function expectResultAfterStop(
  scenario: Scenario,
  disk: FaultyDisk,
  application: LaunchedApplication,
  sessionId: string,
) {
  const expected = await recordWithoutFaults(scenario, Infinity);
  await application.recorder.stop();
  expect(await readResult(application, sessionId, Infinity)).toEqual(expected);

  disk.setFault(null);
  expect(await application.writer.flush()).toBe(true);
  const relaunched = await launchApplication(disk.storageProvider);
  expect(await readResult(relaunched, sessionId, Infinity)).toEqual(expected);
}

async function expectResultAfterCrash(
  scenario: Scenario,
  disk: FaultyDisk,
  application: LaunchedApplication,
  sessionId: string,
) {
  const { isDuringStop, statementCount } = requireValue(scenario.crash);
  if (isDuringStop) void application.recorder.stop();
  await disk.crash(statementCount);
  application.recorder.pause('user');
  disk.setFault(null);
  const { length: committedCount } = await disk.connection.query('SELECT t FROM samples');
  if (scenario.recoveryCrash !== null) {
    void launchApplication(disk.storageProvider);
    await disk.crash(scenario.recoveryCrash);
  }

  const relaunched = await launchApplication(disk.storageProvider);

  // A mark or pause after the last committed sample may or may not have been committed.
  const result = await readResult(relaunched, sessionId, committedCount);
  expect(result?.samples.length ?? 0).toBe(committedCount);
  expect(result).toEqual(await recordWithoutFaults(scenario, committedCount));
  expect(await relaunched.storage.sessions.listOpenSessions()).toEqual([]);
}

test('failed writes and crashes leave the result of the same samples recorded without faults', async () => {
  await fc.assert(
    fc.asyncProperty(scenarioArbitrary, async (scenario) => {
      const disk = await createFaultyDisk();
      const application = await launchApplication(disk.storageProvider);
      const sessionId = await recordScenario(application, scenario, { disk });
      if (scenario.crash) await expectResultAfterCrash(scenario, disk, application, sessionId);
      else await expectResultAfterStop(scenario, disk, application, sessionId);
      await disk.connection.close();
    }),
    { numRuns: RUN_COUNT },
  );
});
