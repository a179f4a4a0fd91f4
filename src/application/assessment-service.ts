import { getCurrentIsoTime } from '@/application/current-time';
import {
  type Assessment,
  createRecordedSource,
  type RecordedSource,
  type Task,
  upsertTask,
} from '@/domain/assessment/assessment';
import { type StepDirection, stepDurationSec } from '@/domain/assessment/duration-step';
import type { Session } from '@/domain/session/session';

import type { DataVersion } from './data-version';
import type { Services } from './ports/services';
import type { AssessmentRepository } from './ports/storage';
import type { SessionLibrary } from './sessions/session-library';

type AssessmentDependencies = {
  repository: AssessmentRepository;
  library: SessionLibrary;
  dataVersion: DataVersion;
  services: Services;
};

type AssessmentSetup = Pick<Assessment, 'name' | 'standardId'>;

/** Reads and changes daily exposure assessments. A failed write rejects and changes nothing. */
export function createAssessmentService({
  repository,
  library,
  dataVersion,
  services: { clock, device },
}: AssessmentDependencies) {
  async function applyChanges(
    assessmentId: string,
    getChanges: (assessment: Assessment) => Partial<Assessment>,
  ): Promise<void> {
    await repository.updateAssessment(assessmentId, getChanges);
    dataVersion.increment();
  }

  async function createAssessment(setup: AssessmentSetup): Promise<Assessment> {
    const assessment = {
      ...setup,
      id: device.generateUuid(),
      createdAt: getCurrentIsoTime(clock),
      utcOffsetMin: clock.getUtcOffsetMin(),
      tasks: [],
    };
    await repository.saveAssessment(assessment);
    dataVersion.increment();
    return assessment;
  }

  async function deleteAssessment(assessmentId: string): Promise<void> {
    await repository.deleteAssessment(assessmentId);
    dataVersion.increment();
  }

  async function loadRecordedSource(session: Session): Promise<RecordedSource> {
    return createRecordedSource(session, await library.getLevelHistogram(session));
  }

  /** Steps from the stored duration, so that every one of several quick calls counts. */
  function stepTaskDuration(assessmentId: string, taskId: string, direction: StepDirection) {
    return applyChanges(assessmentId, ({ tasks }) => ({
      tasks: tasks.map((task) =>
        task.id === taskId
          ? { ...task, durationSec: stepDurationSec(task, tasks, direction) }
          : task,
      ),
    }));
  }

  return {
    findAssessment: repository.findAssessment,
    listAssessments: repository.listAssessments,
    listAssessmentsUsingSession: repository.listAssessmentsUsingSession,
    createAssessment,
    updateSetup: (assessmentId: string, changes: Partial<AssessmentSetup>) =>
      applyChanges(assessmentId, () => changes),
    deleteAssessment,
    loadRecordedSource,
    saveTask: (assessmentId: string, task: Task) =>
      applyChanges(assessmentId, ({ tasks }) => ({ tasks: upsertTask(tasks, task) })),
    stepTaskDuration,
    removeTask: (assessmentId: string, taskId: string) =>
      applyChanges(assessmentId, ({ tasks }) => ({
        tasks: tasks.filter((task) => task.id !== taskId),
      })),
  };
}
