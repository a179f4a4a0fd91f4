import { Socket } from 'node:net';

import { screen } from '@testing-library/react-native';

import { EVENT_TYPES } from '@/domain/session/session-event';
import { fill, press } from '@test/support/interactions';
import { stopRecording } from '@test/support/meter-actions';
import { parseCsv } from '@test/support/parse-csv';
import { renderApp, type RenderedApp } from '@test/support/render-app';
import { requireValue } from '@test/support/require-value';

const NETWORK_GLOBALS = ['fetch', 'XMLHttpRequest', 'WebSocket', 'EventSource'];

const networkUses: string[] = [];

/** Records each use as well as throwing, because the app could catch the error. */
function createNetworkTrap(name: string) {
  return function useNetwork(): never {
    networkUses.push(name);
    throw new Error(`${name} was used offline`);
  };
}

beforeAll(() => {
  for (const name of NETWORK_GLOBALS) {
    Object.defineProperty(globalThis, name, { value: createNetworkTrap(name), configurable: true });
  }
  jest.spyOn(Socket.prototype, 'connect').mockImplementation(createNetworkTrap('Socket.connect'));
});

afterAll(() => jest.mocked(Socket.prototype.connect).mockRestore());

async function recordSession(app: RenderedApp): Promise<void> {
  await press('Start inspection');
  await fill('Site', 'Plant B');
  await press('Start');
  await app.feed(95, 12);
  await app.feed(70, 5);
  await stopRecording();
}

test('check 10: the CSV has the automatic name, a header row and one row per event', async () => {
  const app = await renderApp({ settings: { businessMode: 'hvac' } });
  await recordSession(app);
  await press('Export CSV');
  await press(/^Events.*One row per event/);

  const { library } = app.application;
  const session = requireValue((await library.listSessions({}))[0]);
  const events = await library.listEvents(session.id, EVENT_TYPES);
  const file = requireValue(app.services.exportState.sharedFiles[0]);
  expect(session.name).toMatch(/^HVAC – Plant B/);
  expect(file.fileName).toMatch(/^HVAC – Plant B.*\.csv$/);
  expect(events.map(({ type }) => type)).toEqual(['breachStart', 'peak', 'breachEnd']);
  expect(parseCsv(file.content.toString())).toMatchObject(
    events.map(({ type }) => ({ type, site: 'Plant B' })),
  );
});

test('check 11: an inspection and its PDF export use no network', async () => {
  const app = await renderApp();
  await recordSession(app);
  await press('Export PDF');
  await press('Share PDF');

  const file = requireValue(app.services.exportState.sharedFiles[0]);
  expect(file.fileName).toMatch(/Plant B.*\.pdf$/);
  expect(file.content.toString()).toContain('Limit exceeded');
  expect(file.content.toString()).toContain('Readings are indicative only.');
  expect(screen.queryByText(/Export failed/)).toBeNull();
  expect(networkUses).toEqual([]);
});
