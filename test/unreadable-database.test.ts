import { expect, test } from 'vitest';

import { createFormatter } from '@/application/localization/formatter';
import { loadSessionReport } from '@/features/report/load-session-report';
import { A4_PAPER } from '@/features/report/paper';
import { renderSessionReport } from '@/features/report/session-report';
import { createTemporaryDirectory, openTestApplication } from '@test/support/open-test-application';
import { requireValue } from '@test/support/require-value';

/** The loud first minute is stored; then the database rejects every read and write. */
async function recordIntoUnreadableDatabase() {
  const app = await openTestApplication(createTemporaryDirectory());
  await app.startRecording({ standardId: 'osha' });
  app.feedLevel(100, 60);
  await app.writer.flush();
  await app.storage.close();
  app.feedLevel(70, 10);
  return { app, session: await app.stopRecording() };
}

test('the session can be exported, without the figures that need its lost samples', async () => {
  const { app, session } = await recordIntoUnreadableDatabase();
  const report = requireValue(await loadSessionReport(app.application, session.id));
  const context = { formatter: createFormatter('en'), paper: A4_PAPER };

  expect(renderSessionReport(report, context).html).toContain('Limit exceeded');
  expect(report).toMatchObject({ pelDosePct: null, histogram: null });
});

test('the remaining samples cannot become a task with too low a dose', async () => {
  const { app, session } = await recordIntoUnreadableDatabase();

  await expect(app.assessments.loadRecordedSource(session)).rejects.toThrow('must have 70 samples');
});
