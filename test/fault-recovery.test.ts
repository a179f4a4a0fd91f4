import fc from 'fast-check';
import { expect, test } from 'vitest';

import { openApplication } from '@/application/application';
import { STANDARD_IDS } from '@/domain/exposure/standard';
import { EVENT_TYPES } from '@/domain/session/session-event';
import { MEMORY_FILE_NAME } from '@/infrastructure/database/sql-driver';
import { createStorageProvider } from '@/infrastructure/database/storage-provider';
import { createNodeServices } from '@dev/fakes/node-services';
import { createNodeSqlDriver } from '@dev/fakes/node-sql-driver';
import { createSessionSetup } from '@dev/fakes/session-setup';

const RUN_COUNT = 500;

/**
 * One SQLite database that outlives the applications that use it. Any statement of a write can be
 * made to fail, and a crash can be set to happen before any statement.
 */
async function createFaultyDisk() {
  const nodeDriver = createNodeSqlDriver();
  const connection = await nodeDriver.openConnection(MEMORY_FILE_NAME);
  let generation = 0;
  let fault = null;
  let statementIndex = 0;
  let isInWrite = false;
  let statementsUntilCrash = Infinity;

  async function runStatement(ownGeneration, sql, run) {
    if (ownGeneration === generation && statementsUntilCrash-- <= 0) generation += 1;
    if (ownGeneration !== generation) return new Promise(() => undefined);
    if (sql.startsWith('BEGIN')) [isInWrite, statementIndex] = [true, 0];
    if (sql === 'ROLLBACK') isInWrite = false;
    if (fault && isInWrite && (statementIndex++ === fault.statementIndex || sql === 'COMMIT')) {
      isInWrite = false;
      // SQLite rolls back by itself after some errors, and may report one after a durable commit.
      if (fault.outcome === 'rolledBack') await connection.execute('ROLLBACK').catch(() => null);
      if (fault.outcome === 'applied' && sql === 'COMMIT') await run();
      throw new Error('disk I/O error');
    }
    if (sql === 'COMMIT') isInWrite = false;
    return run();
  }

  async function openConnection(fileName) {
    if (fileName === MEMORY_FILE_NAME) return nodeDriver.openConnection(fileName);
    const ownGeneration = generation;
    return {
      execute: (sql) => runStatement(ownGeneration, sql, () => connection.execute(sql)),
      query: (sql, values) => runStatement(ownGeneration, sql, () => connection.query(sql, values)),
      close: async () => undefined,
    };
  }

  return {
    connection,
    storageProvider: createStorageProvider({ ...nodeDriver, openConnection }),
    setFault: (newFault) => (fault = newFault),
    /** Lets `statementCount` more statements run, then abandons the open transaction. */
    async crash(statementCount) {
      statementsUntilCrash = statementCount;
      await waitForIdle();
      generation += 1;
      statementsUntilCrash = Infinity;
      isInWrite = false;
      await connection.execute('ROLLBACK').catch(() => null);
    },
  };
}

/** The driver is synchronous, so all pending database work ends before the next macrotask. */
function waitForIdle() {
  return new Promise((resolve) => setImmediate(resolve));
}

const createAction = (type, fields = {}) => fc.record({ type: fc.constant(type), ...fields });

const faultArbitrary = fc.record({
  statementIndex: fc.nat(4),
  outcome: fc.constantFrom('open', 'rolledBack', 'applied'),
});

const actionArbitrary = fc.oneof(
  {
    weight: 6,
    arbitrary: createAction('readings', {
      count: fc.integer({ min: 1, max: 70 }),
      levelDb: fc.integer({ min: 70, max: 118 }),
      lcPeakDb: fc.constantFrom(110, 120, 142),
      isOverloaded: fc.boolean(),
    }),
  },
  { weight: 3, arbitrary: createAction('idle') },
  {
    weight: 2,
    arbitrary: createAction('fault', { fault: fc.option(faultArbitrary, { freq: 3 }) }),
  },
  { weight: 1, arbitrary: createAction('mark', { note: fc.option(fc.string()) }) },
  { weight: 1, arbitrary: createAction('pause', { pauseSec: fc.nat(600) }) },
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

async function launchApplication(storageProvider) {
  const services = { ...createNodeServices(), storageProvider };
  const application = await openApplication(services);
  await application.settings.updateSettings({ sustainedMinSec: 4 });
  return application;
}

/** Plays `actions` until `maxDurationSec` is measured, and returns the session's id. */
async function recordScenario(application, scenario, { disk, maxDurationSec = Infinity }) {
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
      await recorder.saveMarkNote(recorder.addMark(), action.note);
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
  return recorder.store.getState().session.id;
}

/** Null when the session was not kept. Events from `userEventEndT` on that a user made are omitted. */
async function readResult({ library }, sessionId, userEventEndT) {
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

async function recordWithoutFaults(scenario, maxDurationSec) {
  const application = await launchApplication(createNodeServices().storageProvider);
  const sessionId = await recordScenario(application, scenario, { maxDurationSec });
  await application.recorder.stop();
  const result = await readResult(application, sessionId, maxDurationSec);
  await application.storage.close();
  return result;
}

async function checkStop(scenario, disk, application, sessionId) {
  const expected = await recordWithoutFaults(scenario, Infinity);
  await application.recorder.stop();
  expect(await readResult(application, sessionId, Infinity)).toEqual(expected);

  disk.setFault(null);
  expect(await application.writer.flush()).toBe(true);
  const relaunched = await launchApplication(disk.storageProvider);
  expect(await readResult(relaunched, sessionId, Infinity)).toEqual(expected);
}

async function checkCrash(scenario, disk, application, sessionId) {
  if (scenario.crash.isDuringStop) void application.recorder.stop();
  await disk.crash(scenario.crash.statementCount);
  application.recorder.pause('user');
  disk.setFault(null);
  const [{ committedCount }] = await disk.connection.query(
    'SELECT count(*) AS committedCount FROM samples',
  );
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
      await (scenario.crash ? checkCrash : checkStop)(scenario, disk, application, sessionId);
      await disk.connection.close();
    }),
    { numRuns: RUN_COUNT },
  );
});
