import { fireEvent, screen } from '@testing-library/react-native';

import { addScriptedSession } from '@dev/sample-data/add-scripted-session';
import { press, runAction } from '@test/support/interactions';
import { renderApp } from '@test/support/render-app';

test('check 12: removes a deleted session from the list, and its samples for good', async () => {
  const app = await renderApp({
    async seed(application) {
      await addScriptedSession(application, { id: 'press', name: 'Press line' });
      await addScriptedSession(application, { id: 'lathe', name: 'Lathe' });
    },
  });

  await runAction(() => fireEvent(screen.getByLabelText(/^Press line/), 'longPress'));
  await press('Delete');
  expect(screen.getByText('Delete this inspection?')).toBeOnTheScreen();
  await press('Delete');
  expect(screen.queryByText('Press line')).toBeNull();

  const { application } = await app.restartApp();
  expect(screen.queryByText('Press line')).toBeNull();
  expect(await application.library.listSamples('press')).toEqual([]);
  expect(await application.library.listSamples('lathe')).toHaveLength(60);
});
