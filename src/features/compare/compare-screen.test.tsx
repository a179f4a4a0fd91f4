import { screen } from '@testing-library/react-native';

import { addScriptedSession, expandSegments } from '@dev/sample-data/add-scripted-session';
import { press } from '@test/support/interactions';
import { renderApp } from '@test/support/render-app';

function createLevels(levelDb: number) {
  return expandSegments([{ levelDb, durationSec: 20 }]);
}

test('compares two inspections selected on Home and shares the PDF', async () => {
  const app = await renderApp({
    async seed(application) {
      await addScriptedSession(application, {
        name: 'Bare press',
        startedAt: '2026-03-02T09:00:00.000Z',
        levels: createLevels(95),
      });
      await addScriptedSession(application, {
        name: 'Enclosed press',
        startedAt: '2026-03-09T09:00:00.000Z',
        levels: createLevels(88.8),
      });
    },
  });

  await press('Compare');
  await press(/^Enclosed press/);
  await press(/^Bare press/);
  await press('Compare (2)');

  expect(screen.getByRole('heading', { name: '6.2 dB quieter' })).toBeOnTheScreen();
  expect(screen.getByLabelText('A · Allowed time 4 h')).toBeOnTheScreen();
  expect(screen.getByLabelText('B · Allowed time 9 h 26 min')).toBeOnTheScreen();

  await press('Export PDF');
  await press('Share PDF');

  const [sharedFile] = app.services.exportState.sharedFiles;
  expect(sharedFile?.content.toString()).toContain('6.2 dB quieter');
});
