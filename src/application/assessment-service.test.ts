import { expect, test } from 'vitest';

import { assessDailyExposure } from '@/domain/assessment/daily-exposure';
import { addScriptedSession, expandSegments } from '@dev/sample-data/add-scripted-session';
import { addScriptedAssessment } from '@dev/sample-data/sample-assessments';
import { createTypedTask } from '@test/support/create-task';
import { openTestApplication } from '@test/support/open-test-application';

/** 4 h a day of a recording at 84 dB, which its own session counts as no dose. */
async function openWithAssessment() {
  const { application } = await openTestApplication();
  await addScriptedSession(application, {
    id: 'press',
    standardId: 'niosh',
    doseThreshold: 'actionLevel',
    levels: expandSegments([{ levelDb: 84, durationSec: 60 }]),
  });
  const assessment = await addScriptedAssessment(application, {
    id: 'operator',
    name: 'Press operator',
    standardId: 'niosh',
    tasks: [{ name: 'Pressing', durationMin: 240, source: 'press' }],
  });
  const loadAssessment = () => application.assessments.findAssessment('operator');
  async function loadDosePct() {
    const stored = await loadAssessment();
    return stored && assessDailyExposure(stored)?.dosePct;
  }
  return { ...application, assessment, loadAssessment, loadDosePct };
}

test('applies the published threshold, whatever the session used', async () => {
  const { loadDosePct } = await openWithAssessment();
  expect(await loadDosePct()).toBeCloseTo(39.7, 1);
});

test('keeps an assessment unchanged when its session is deleted', async () => {
  const { library, assessment, loadAssessment } = await openWithAssessment();
  await library.deleteSession('press');
  expect(await loadAssessment()).toEqual(assessment);
});

test('recalculates under another standard after the session is deleted', async () => {
  const { library, assessments, loadDosePct } = await openWithAssessment();
  await library.deleteSession('press');
  await assessments.updateSetup('operator', { standardId: 'osha' });
  expect(await loadDosePct()).toBeCloseTo(21.8, 1);
});

test('lists an assessment as using a session only while it has a task from it', async () => {
  const { assessments } = await openWithAssessment();
  expect(await assessments.listAssessmentsUsingSession('press')).toEqual([
    { id: 'operator', name: 'Press operator' },
  ]);
  await assessments.removeTask('operator', 'operator-0');
  expect(await assessments.listAssessmentsUsingSession('press')).toEqual([]);
});

test('counts each of several concurrent steps', async () => {
  const { assessments, loadAssessment } = await openWithAssessment();
  const increaseDuration = () => assessments.stepTaskDuration('operator', 'operator-0', 'increase');
  await Promise.all([increaseDuration(), increaseDuration()]);
  expect((await loadAssessment())?.tasks[0]?.durationSec).toBe(270 * 60);
});

test('accepts tasks that total 16 h and rejects one minute more', async () => {
  const { assessments, loadAssessment } = await openWithAssessment();
  await assessments.saveTask('operator', createTypedTask(70, 720));
  await expect(assessments.saveTask('operator', createTypedTask(70, 721))).rejects.toThrow(
    'durationSec',
  );
  const durationsSec = (await loadAssessment())?.tasks.map((task) => task.durationSec);
  expect(durationsSec).toEqual([240 * 60, 720 * 60]);
});

test('deletes assessments with all data', async () => {
  const { assessments, deleteAllData } = await openWithAssessment();
  await deleteAllData();
  expect(await assessments.listAssessments()).toEqual([]);
});
