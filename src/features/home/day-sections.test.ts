import { expect, test } from 'vitest';

import { createFormatter } from '@/application/localization/formatter';
import { addScriptedSession } from '@dev/sample-data/add-scripted-session';
import { openTestApplication } from '@test/support/open-test-application';

import { groupSessionsByDay } from './day-sections';

test('groups by the day at the site, also when time zones interleave the days', async () => {
  const { application, clock } = await openTestApplication();
  clock.setEpochMs(Date.parse('2027-01-10T12:00:00Z'));
  const scripts = [
    { name: 'London', startedAt: '2027-01-10T02:00:00.000Z', utcOffsetMin: 0 },
    { name: 'São Paulo', startedAt: '2027-01-10T01:00:00.000Z', utcOffsetMin: -180 },
    { name: 'Seoul', startedAt: '2027-01-09T23:00:00.000Z', utcOffsetMin: 540 },
  ];
  const sessions = [];
  for (const script of scripts) sessions.push(await addScriptedSession(application, script));

  const sections = groupSessionsByDay(sessions, clock, createFormatter('en'));

  expect(sections.map(({ title, data }) => [title, data.map(({ name }) => name)])).toEqual([
    ['Today', ['London', 'Seoul']],
    ['Yesterday', ['São Paulo']],
  ]);
});
