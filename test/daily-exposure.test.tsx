import { screen } from '@testing-library/react-native';

import type { Application } from '@/application/application';
import { addScriptedSession, expandSegments } from '@dev/sample-data/add-scripted-session';
import { addScriptedAssessment } from '@dev/sample-data/sample-assessments';
import { fill, navigate, press } from '@test/support/interactions';
import { renderApp } from '@test/support/render-app';

async function addSessions(application: Application): Promise<void> {
  const levels = expandSegments([{ levelDb: 100, durationSec: 60 }]);
  await addScriptedSession(application, { id: 'grinder', name: 'Grinding bay', levels });
  await addScriptedSession(application, { name: 'Canteen' });
}

async function addWelder(application: Application): Promise<void> {
  await addSessions(application);
  await addScriptedAssessment(application, {
    id: 'welder',
    name: 'Welder',
    standardId: 'osha',
    tasks: [{ name: 'Grinding', durationMin: 120, source: 'grinder' }],
  });
}

test('builds a day from a recording and a typed level, shortens it and exports it', async () => {
  const app = await renderApp({ url: '/assessments', seed: addSessions });
  await press('New assessment');
  await fill('Job or person', 'Welder');
  await press('Create');
  expect(screen.queryByText('No action')).toBeNull();

  await press('Add task');
  await press('Choose an inspection');
  await fill('Search inspections', 'grind');
  expect(screen.queryByText('Canteen')).toBeNull();
  await press(/^Grinding bay/);
  await fill('Hours a day', '1:15');
  await press('Save');

  await press('Add task');
  await press('Typed level');
  await fill('Average level (Leq)', '90,0');
  await fill('Task name', 'Welding');
  await fill('Hours a day', '3,5');
  await fill('Minutes a day', '30');
  await press('Save');

  expect(screen.getByText('Limit exceeded')).toBeOnTheScreen();
  expect(screen.getByLabelText('Daily dose 113 %')).toBeOnTheScreen();
  expect(screen.getByText('Fix first: Grinding bay')).toBeOnTheScreen();
  expect(screen.getByText(/with up to 1 h of this task/)).toBeOnTheScreen();

  await press('Shorten Grinding bay');
  expect(screen.getByText('Action level reached')).toBeOnTheScreen();
  expect(screen.getAllByLabelText('50% of dose')).toHaveLength(2);

  await press('Export PDF');
  await press('Share PDF');
  expect(app.services.exportState.sharedFiles.map((file) => file.fileName)).toEqual(['Welder.pdf']);
  expect(app.services.exportState.printedDocuments[0]?.html).toContain('Action level reached');

  await app.restartApp({ url: '/assessments' });
  expect(screen.getByLabelText(/^Welder, Action, OSHA, 2 tasks, 5 h/)).toBeOnTheScreen();
});

test('refuses a day over 16 h and keeps the input', async () => {
  const app = await renderApp({ url: '/assessment/welder/task', seed: addWelder });
  await press('Typed level');
  await fill('Average level (Leq)', '80');
  await fill('Task name', 'Welding');
  await fill('Hours a day', '90');
  await press('Save');

  expect(screen.getByText(/That leaves 14 h for this one/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Welding')).toBeOnTheScreen();
  expect((await app.application.assessments.findAssessment('welder'))?.tasks).toHaveLength(1);
});

test('edits a task in place', async () => {
  await renderApp({ url: '/assessment/welder', seed: addWelder });
  await press(/^Grinding, /);
  await fill('Hours a day', '1');
  await press('Save');
  expect(screen.getByLabelText('Daily dose 50 %')).toBeOnTheScreen();
});

test('deletes a task', async () => {
  await renderApp({ url: '/assessment/welder', seed: addWelder });

  await press(/^Grinding, /);
  await press('Delete task');
  await press('Delete');
  expect(screen.getByText('No tasks yet')).toBeOnTheScreen();
});

test('renames an assessment', async () => {
  await renderApp({ url: '/assessments', seed: addWelder });
  await navigate('/assessment/welder');
  await press('More actions');
  await press('Rename');
  await fill('Job or person', 'Fitter');
  await press('Save');
  expect(screen.getByRole('heading', { name: 'Fitter' })).toBeOnTheScreen();
});

test('deletes an assessment', async () => {
  await renderApp({ url: '/assessments', seed: addWelder });
  await navigate('/assessment/welder');

  await press('More actions');
  await press('Delete');
  await press('Delete');
  expect(screen.getByText('No assessments yet')).toBeOnTheScreen();
});
