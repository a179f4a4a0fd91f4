import { screen } from '@testing-library/react-native';

import { expandSegments } from '@dev/sample-data/add-scripted-session';
import { fill, press } from '@test/support/interactions';
import { renderSession, SESSION_ID } from '@test/support/render-session';

async function openEditScreen(script = {}) {
  const app = await renderSession({
    levels: expandSegments([{ levelDb: 88, durationSec: 30 }]),
    ...script,
  });
  await press('Edit');
  return app;
}

test('recalculates TWA and verdict for new shift hours', async () => {
  await openEditScreen();

  await fill('Shift length', '16');
  expect(screen.getByText(/^New result: Limit exceeded/)).toBeOnTheScreen();
  await press('Save');

  expect(screen.getByRole('heading', { name: 'Limit exceeded' })).toBeOnTheScreen();
  expect(screen.getByLabelText('TWA, 8 h 93.0 dB(A)')).toBeOnTheScreen();
});

test('saves nothing while a field is invalid', async () => {
  const app = await openEditScreen();

  await fill('Name', '  ');
  await press('Save');

  expect(screen.getByText('Fill in this field.')).toBeOnTheScreen();
  expect((await app.application.library.findSession(SESSION_ID))?.name).toBe('Press line');
});

test('keeps the input after a failed save', async () => {
  const app = await openEditScreen();
  app.services.sqlDriver.setWritesFailing(true);

  await fill('Site', 'Plant C');
  await press('Save');
  expect(screen.getByText('Not saved')).toBeOnTheScreen();
  await press('Cancel');

  expect(screen.getByLabelText('Site')).toHaveDisplayValue('Plant C');
});

test('asks before it discards typed text', async () => {
  const app = await openEditScreen();

  await fill('Site', 'Plant C');
  await press('Close');
  expect(app.getPathname()).toBe(`/session/${SESSION_ID}/edit`);
  await press('Discard');

  expect(app.getPathname()).toBe(`/session/${SESSION_ID}`);
  expect(screen.queryByText('Plant C')).toBeNull();
});

test('keeps the room target when other fields change', async () => {
  const roomTarget = { scale: 'NR', value: 40 };
  const app = await openEditScreen({ hasOctaveBands: true, roomTarget });

  await fill('Room', 'Lobby');
  await press('Save');

  expect(await app.application.library.findSession(SESSION_ID)).toMatchObject({
    room: 'Lobby',
    roomTarget,
  });
});
