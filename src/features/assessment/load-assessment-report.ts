import type { Application } from '@/application/application';
import type { Assessment } from '@/domain/assessment/assessment';
import type { ProtectorCheck } from '@/domain/protector/protector-check';
import type { Settings } from '@/domain/settings';

export type AssessmentReport = Pick<Settings, 'inspectorName' | 'companyName'> & {
  assessment: Assessment;
  protectorCheck: ProtectorCheck | null;
};

/** Null when the assessment does not exist. */
export async function loadAssessmentReport(
  { assessments, protectorChecks, settings }: Application,
  assessmentId: string,
): Promise<AssessmentReport | null> {
  const assessment = await assessments.findAssessment(assessmentId);
  if (assessment === null) return null;
  const protectorCheck = await protectorChecks.findCheck({ type: 'assessment', id: assessmentId });
  const { inspectorName, companyName } = settings.store.getState();
  return { assessment, protectorCheck, inspectorName, companyName };
}
