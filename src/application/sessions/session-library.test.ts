import fc from 'fast-check';
import { beforeEach, describe, expect, test } from 'vitest';

import { type Page, type SessionFilter } from '@/application/ports/storage';
import { EVENT_TYPES } from '@/domain/session/session-event';
import {
  addScriptedSession,
  expandSegments,
  type SessionScript,
} from '@dev/sample-data/add-scripted-session';
import { openTestApplication, type TestApplication } from '@test/support/open-test-application';

let app: TestApplication;

beforeEach(async () => {
  app = await openTestApplication();
});

const addSession = (script: SessionScript) => addScriptedSession(app.application, script);
const createLevels = (levelDb: number, durationSec: number) =>
  expandSegments([{ levelDb, durationSec }]);

async function listNames(filter: SessionFilter, page?: Page) {
  return (await app.library.listSessions(filter, page)).map((session) => session.name);
}

describe('list', () => {
  test('pages from the newest session', async () => {
    for (const day of ['02', '03', '01'])
      await addSession({ name: day, startedAt: `2027-01-${day}T08:00:00.000Z` });

    expect(await listNames({}, { offset: 1, limit: 2 })).toEqual(['02', '01']);
  });

  test.each(['name', 'site', 'client', 'machine', 'room'])(
    'searches the %s without case or accents',
    async (field) => {
      await addSession({ name: 'Other' });
      const { name } = await addSession({ [field]: 'São Paulo' });

      expect(await listNames({ search: ' PAULO sao' })).toEqual([name]);
    },
  );

  test.each(['%', '_', "'"])('treats %s in a search as text', async (character) => {
    await addSession({ name: 'Fan' });
    await addSession({ name: `Fan 50${character}` });

    expect(await listNames({ search: character })).toEqual([`Fan 50${character}`]);
  });

  test('accepts a pasted page of text as a search', async () => {
    await addSession({ name: 'Fan' });

    expect(await listNames({ search: 'pump '.repeat(2000) })).toEqual([]);
  });

  test('does not count an inconclusive session as OK', async () => {
    await addSession({ name: 'Quiet' });
    await addSession({ name: 'Short', levels: createLevels(70, 5) });

    expect(await listNames({ status: 'ok' })).toEqual(['Quiet']);
  });

  test('suggests each recent site once, latest first', async () => {
    for (const site of ['North', 'South', null, 'North']) {
      app.clock.advanceBy(60_000);
      await addSession({ site });
    }

    expect(await app.library.listRecentValues('site', 5)).toEqual(['North', 'South']);
  });
});

test('new shift hours recalculate the TWA and verdict', async () => {
  const session = await addSession({ levels: createLevels(83, 600) });
  await app.library.updateMetadata(session, { ...session, shiftHours: 12 });

  expect(await app.library.findSession(session.id)).toMatchObject({
    twaDb: 85.9,
    verdict: 'action',
  });
});

test('editing a session keeps its samples', async () => {
  const session = await addSession({ levels: createLevels(83, 20) });
  await app.library.updateMetadata(session, { ...session, name: 'Renamed' });

  expect(await app.library.listSamples(session.id)).toHaveLength(20);
});

test('deleting a session removes its samples and events', async () => {
  const { id } = await addSession({ levels: createLevels(95, 20) });
  await app.library.deleteSession(id);

  expect([
    await app.library.listSamples(id),
    await app.library.listEvents(id, EVENT_TYPES),
  ]).toEqual([[], []]);
});

test('a timeline keeps a one-second spike at any resolution', async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.nat(400),
      fc.nat(400),
      fc.integer({ min: 1, max: 120 }),
      async (beforeSec, afterSec, maxPointCount) => {
        const session = await addSession({
          levels: [...createLevels(70, beforeSec), { levelDb: 105 }, ...createLevels(70, afterSec)],
        });

        const timeline = await app.library.getTimeline(session, maxPointCount);

        expect(timeline.length).toBeLessThanOrEqual(maxPointCount);
        expect(
          timeline.find((point) => point.startT <= beforeSec && beforeSec < point.endT)?.maxDb,
        ).toBe(105);
      },
    ),
    { numRuns: 30 },
  );
});
