import { screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { press, runAction } from '@test/support/interactions';
import { renderSession, SESSION_ID } from '@test/support/render-session';
import { requireValue } from '@test/support/require-value';

async function requestDeletion(): Promise<void> {
  await press('More actions');
  await press('Delete');
}

test('deletes after confirmation and returns to Home', async () => {
  const app = await renderSession();

  await requestDeletion();
  await press('Delete');

  expect(app.getPathname()).toBe('/');
  expect(await app.application.library.findSession(SESSION_ID)).toBeNull();
});

test('keeps the result on screen while the screen closes', async () => {
  await renderSession();
  const backSpy = jest.spyOn(router, 'back').mockImplementation(() => undefined);

  await requestDeletion();
  await press('Delete');

  expect(backSpy).toHaveBeenCalledTimes(1);
  backSpy.mockRestore();
  expect(screen.getByRole('heading', { name: 'No action' })).toBeOnTheScreen();
});

test('deletes nothing on Cancel', async () => {
  const app = await renderSession();

  await requestDeletion();
  await press('Cancel');

  expect(app.getPathname()).toBe(`/session/${SESSION_ID}`);
  expect(await app.application.library.findSession(SESSION_ID)).not.toBeNull();
});

test('retries a failed delete without asking for confirmation again', async () => {
  const app = await renderSession();
  app.services.sqlDriver.setWritesFailing(true);
  await requestDeletion();
  await press('Delete');
  expect(await app.application.library.findSession(SESSION_ID)).not.toBeNull();

  app.services.sqlDriver.setWritesFailing(false);
  await press('Try again');

  expect(await app.application.library.findSession(SESSION_ID)).toBeNull();
});

test('names the assessment that uses the session before deleting it', async () => {
  const { assessments, library } = (await renderSession()).application;
  await runAction(async () => {
    await assessments.createAssessment({ name: 'Driver', standardId: 'osha' });
    const { id } = await assessments.createAssessment({ name: 'Welder', standardId: 'osha' });
    const source = await assessments.loadRecordedSource(
      requireValue(await library.findSession(SESSION_ID)),
    );
    await assessments.saveTask(id, { id: 'task', name: 'Pressing', durationSec: 3600, source });
  });

  await requestDeletion();

  expect(
    screen.getByText(/assessment “Welder” uses it and will keep its result/),
  ).toBeOnTheScreen();
});
