import type { AssessmentRepository } from '@/application/ports/storage';
import { type Assessment, assessmentSchema } from '@/domain/assessment/assessment';

import type { Database } from './database';
import type { SqlConnection, SqlValue } from './sql-driver';
import {
  fromJsonColumn,
  getPageParameters,
  type SqlRow,
  toJsonColumn,
  upsertRows,
} from './sql-helpers';

/** `clause` follows `SELECT … FROM assessments`. */
async function selectAssessments(
  connection: SqlConnection,
  clause: string,
  parameters: SqlValue[],
): Promise<Assessment[]> {
  const rows = await connection.query<SqlRow>(`SELECT * FROM assessments ${clause}`, parameters);
  const taskRows = await connection.query<SqlRow>(
    `SELECT * FROM assessmentTasks WHERE assessmentId IN (SELECT id FROM assessments ${clause})
     ORDER BY position`,
    parameters,
  );
  return rows.map((row) => {
    const tasks = taskRows
      .filter((taskRow) => taskRow.assessmentId === row.id)
      .map((taskRow) => ({ ...taskRow, source: fromJsonColumn(taskRow.source) }));
    return assessmentSchema.parse({ ...row, tasks });
  });
}

export async function selectAssessment(connection: SqlConnection, assessmentId: string) {
  const [assessment] = await selectAssessments(connection, 'WHERE id = ?', [assessmentId]);
  return assessment ?? null;
}

async function writeAssessment(connection: SqlConnection, { tasks, ...row }: Assessment) {
  const taskRows = tasks.map((task, position) => ({
    ...task,
    assessmentId: row.id,
    position,
    sessionId: task.source.type === 'recorded' ? task.source.sessionId : null,
    source: toJsonColumn(task.source),
  }));
  await upsertRows(connection, 'assessments', [row]);
  await connection.query('DELETE FROM assessmentTasks WHERE assessmentId = ?', [row.id]);
  await upsertRows(connection, 'assessmentTasks', taskRows);
}

export function createAssessmentRepository(database: Database): AssessmentRepository {
  return {
    findAssessment: (assessmentId) =>
      database.runTask((connection) => selectAssessment(connection, assessmentId)),

    listAssessments: (page) =>
      database.runTask((connection) =>
        selectAssessments(
          connection,
          'ORDER BY createdAt DESC, id DESC LIMIT ? OFFSET ?',
          getPageParameters(page),
        ),
      ),

    listAssessmentsUsingSession: (sessionId) =>
      database.query(
        `SELECT id, name FROM assessments
         WHERE id IN (SELECT assessmentId FROM assessmentTasks WHERE sessionId = ?)
         ORDER BY createdAt DESC`,
        [sessionId],
      ),

    saveAssessment: (assessment) =>
      database.runTransaction((connection) => writeAssessment(connection, assessment)),

    updateAssessment: (assessmentId, getChanges) =>
      database.runTransaction(async (connection) => {
        const assessment = await selectAssessment(connection, assessmentId);
        if (assessment === null) throw new Error(`No assessment has the id ${assessmentId}`);
        await writeAssessment(connection, { ...assessment, ...getChanges(assessment) });
      }),

    deleteAssessment: (assessmentId) =>
      database.runTransaction(async (connection) => {
        await connection.query('DELETE FROM assessments WHERE id = ?', [assessmentId]);
      }),
  };
}
