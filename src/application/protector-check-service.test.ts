import { expect, test } from 'vitest';

import { createProtectorCheck } from '@dev/fakes/protector-check';
import { addScriptedSession } from '@dev/sample-data/add-scripted-session';
import { createTemporaryDirectory, openTestApplication } from '@test/support/open-test-application';

const CHECK = createProtectorCheck({ protectorName: 'Yellow earmuffs' });

async function openWithOwners() {
  const { application } = await openTestApplication();
  const session = await addScriptedSession(application);
  const assessment = await application.assessments.createAssessment({
    name: 'Welder',
    standardId: 'eu',
  });
  const sessionOwner = { type: 'session', id: session.id } as const;
  const assessmentOwner = { type: 'assessment', id: assessment.id } as const;
  await application.protectorChecks.saveCheck(sessionOwner, CHECK);
  await application.protectorChecks.saveCheck(assessmentOwner, CHECK);
  const findRatingsDb = () =>
    Promise.all(
      [sessionOwner, assessmentOwner].map(
        async (owner) => (await application.protectorChecks.findCheck(owner))?.ratingDb,
      ),
    );
  return { ...application, session, sessionOwner, assessmentOwner, findRatingsDb };
}

test('replaces the check of one owner and leaves the other', async () => {
  const { protectorChecks, assessmentOwner, findRatingsDb } = await openWithOwners();
  await protectorChecks.saveCheck(assessmentOwner, { ...CHECK, ratingDb: 30 });
  expect(await findRatingsDb()).toEqual([25, 30]);
});

test('keeps a check when its owner is edited', async () => {
  const { library, assessments, session, assessmentOwner, findRatingsDb } = await openWithOwners();
  await library.updateMetadata(session, { ...session, shiftHours: 12 });
  await assessments.updateSetup(assessmentOwner.id, { name: 'Fitter' });
  expect(await findRatingsDb()).toEqual([25, 25]);
});

test('deletes a check with its owner', async () => {
  const { library, assessments, session, assessmentOwner, findRatingsDb } = await openWithOwners();
  await library.deleteSession(session.id);
  expect(await findRatingsDb()).toEqual([undefined, 25]);
  await assessments.deleteAssessment(assessmentOwner.id);
  expect(await findRatingsDb()).toEqual([undefined, undefined]);
});

test('saves the check of an unsaved session once storage has space again', async () => {
  const app = await openTestApplication(createTemporaryDirectory());
  app.sqlDriver.setWritesFailing(true);
  const { id } = await app.recordSession([{ levelDb: 95, durationSec: 12 }]);
  await expect(app.protectorChecks.saveCheck({ type: 'session', id }, CHECK)).rejects.toMatchObject(
    { failure: 'storageFull' },
  );

  app.sqlDriver.setWritesFailing(false);
  await app.protectorChecks.saveCheck({ type: 'session', id }, CHECK);
  expect(await app.protectorChecks.findCheck({ type: 'session', id })).toEqual(CHECK);
});
