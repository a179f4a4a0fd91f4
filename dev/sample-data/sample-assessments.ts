import type { Application } from '@/application/application';
import { getCurrentIsoTime } from '@/application/current-time';
import type { Assessment, TaskSource } from '@/domain/assessment/assessment';
import type { StandardId } from '@/domain/exposure/standard';

/** `source` is the id of a sample session, or a typed level in dB(A). */
type TaskScript = { name: string; durationMin: number; source: string | number };

type AssessmentScript = { id: string; name: string; standardId: StandardId; tasks: TaskScript[] };

const SAMPLE_SCRIPTS: AssessmentScript[] = [
  {
    id: 'welder',
    name: 'Welder, day shift',
    standardId: 'osha',
    tasks: [
      { name: 'Dressing welds', durationMin: 210, source: 'grinder' },
      { name: 'Welding', durationMin: 180, source: 87 },
      { name: 'Compressor checks', durationMin: 45, source: 'compressor' },
      { name: 'Breaks and paperwork', durationMin: 45, source: 65 },
    ],
  },
  {
    id: 'technician',
    name: 'Plant technician',
    standardId: 'eu',
    tasks: [
      { name: 'Compressor rounds', durationMin: 120, source: 'compressor' },
      { name: 'Office work', durationMin: 360, source: 'office' },
    ],
  },
  {
    id: 'carpenter',
    name: 'Formwork carpenter',
    standardId: 'nr15',
    tasks: [
      { name: 'Hammering', durationMin: 20, source: 'overload' },
      { name: 'Unloading', durationMin: 60, source: 'short' },
    ],
  },
];

async function loadSource(application: Application, source: string | number): Promise<TaskSource> {
  if (typeof source === 'number') return { type: 'typed', levelDb: source };
  const session = await application.library.findSession(source);
  if (session === null) throw new Error(`No session has the id ${source}`);
  return application.assessments.loadRecordedSource(session);
}

/** Saves an assessment with a fixed id. Its tasks have the ids `<id>-0`, `<id>-1` and so on. */
export async function addScriptedAssessment(
  application: Application,
  script: AssessmentScript,
): Promise<Assessment> {
  const { clock } = application.services;
  const tasks = await Promise.all(
    script.tasks.map(async ({ name, durationMin, source }, index) => ({
      id: `${script.id}-${index}`,
      name,
      durationSec: durationMin * 60,
      source: await loadSource(application, source),
    })),
  );
  const createdAt = getCurrentIsoTime(clock);
  const assessment = { ...script, tasks, createdAt, utcOffsetMin: clock.getUtcOffsetMin() };
  await application.storage.assessments.saveAssessment(assessment);
  application.dataVersion.increment();
  return assessment;
}

/** Requires the sample sessions. An assessment that exists is skipped. */
export async function loadSampleAssessments(application: Application): Promise<void> {
  for (const script of SAMPLE_SCRIPTS) {
    const storedAssessment = await application.assessments.findAssessment(script.id);
    if (storedAssessment === null) await addScriptedAssessment(application, script);
  }
}
