import { screen } from '@testing-library/react-native';

import { addScriptedSession, expandSegments } from '@dev/sample-data/add-scripted-session';
import { addScriptedAssessment } from '@dev/sample-data/sample-assessments';
import { fill, press, runAction } from '@test/support/interactions';
import { renderApp } from '@test/support/render-app';

const ROW_LABEL = /^Hearing protector check/;

function renderSession() {
  const levels = expandSegments([{ levelDb: 98, durationSec: 20 }]);
  return renderApp({
    url: '/session/press',
    seed: (application) => addScriptedSession(application, { id: 'press', levels }),
  });
}

async function enterProtector() {
  const app = await renderSession();
  await press(ROW_LABEL);
  await fill('NRR of the protector', ' 25,0 ');
  await fill('Make and model', 'Yellow <b>foam</b>');
  return app;
}

test('shows the levels under a protector as its rating is typed', async () => {
  await enterProtector();

  expect(screen.getByLabelText('Under the protector 89.0 dB(A)')).toBeOnTheScreen();
  expect(screen.getByLabelText('By Appendix B 80.0 dB(A)')).toBeOnTheScreen();
  expect(screen.getByLabelText('Lowest sufficient rating NRR 33')).toBeOnTheScreen();
  expect(screen.getByText(/meets OSHA's basic requirement of 90/)).toBeOnTheScreen();
});

test('summarizes a saved check without changing the verdict', async () => {
  await enterProtector();
  await press('Save');

  expect(screen.getByLabelText(/NRR 25 · Insufficient$/)).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: 'Limit exceeded' })).toBeOnTheScreen();
});

test('prints a saved check after a restart', async () => {
  const app = await enterProtector();
  await press('Save');

  await app.restartApp({ url: '/session/press/report' });
  expect(screen.getByLabelText('Report pages')).toHaveTextContent(
    /Insufficient.*89\.0.*Yellow &lt;b&gt;foam/,
  );
});

test('rejects a rating beyond the scale', async () => {
  await renderSession();
  await press(ROW_LABEL);
  await fill('NRR of the protector', '250');
  await press('Save');
  expect(screen.getByText('Enter a value between 0 and 33.')).toBeOnTheScreen();
});

test('removes a saved check', async () => {
  await renderSession();
  await press(ROW_LABEL);
  await fill('NRR of the protector', '33');
  await press('Save');
  await press(/NRR 33 · Adequate$/);
  await press('Remove check');
  await press('Delete');
  expect(screen.getByLabelText('Hearing protector check, Not checked')).toBeOnTheScreen();
});

const TYPED_TASK = { name: 'Sawing', durationMin: 60, source: 95 };
const ASSESSMENT_SCRIPT = { id: 'joiner', name: 'Joiner', standardId: 'eu' as const };

async function enterProtectorForTypedTask() {
  const app = await renderApp({
    url: '/assessment/joiner',
    seed: (application) =>
      addScriptedAssessment(application, { ...ASSESSMENT_SCRIPT, tasks: [TYPED_TASK] }),
  });
  await press(ROW_LABEL);
  await fill('SNR of the protector', '28');
  await fill('Highest LCeq of the typed tasks', '97');
  return app;
}

test('uses the typed LCeq of a typed task on screen and in the PDF', async () => {
  await enterProtectorForTypedTask();
  expect(screen.getByLabelText('Under the protector 73.0 dB(A)')).toBeOnTheScreen();

  await press('Save');
  await press('Export PDF');
  expect(screen.getByLabelText('Report pages')).toHaveTextContent(/Adequate.*73\.0.*SNR 28/);
});

test('asks for the LCeq again after the level of a typed task changes', async () => {
  const app = await enterProtectorForTypedTask();
  await press('Save');

  await runAction(() =>
    addScriptedAssessment(app.application, {
      ...ASSESSMENT_SCRIPT,
      tasks: [{ ...TYPED_TASK, source: 104 }],
    }),
  );
  expect(screen.getByLabelText(/^Hearing protector check, Enter the LCeq/)).toBeOnTheScreen();
});
