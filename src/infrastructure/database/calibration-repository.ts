import type { CalibrationRepository } from '@/application/ports/storage';
import { calibrationSchema } from '@/domain/calibration/calibration';

import type { Database } from './database';
import { upsertRows } from './sql-helpers';

export function createCalibrationRepository(database: Database): CalibrationRepository {
  return {
    async findActiveCalibration() {
      const [calibration] = await database.queryParsed(
        'SELECT * FROM calibrations WHERE active',
        [],
        (row) => calibrationSchema.parse(row),
      );
      return calibration ?? null;
    },

    setActiveCalibration: (calibration) =>
      database.runTransaction(async (connection) => {
        await connection.query('UPDATE calibrations SET active = 0 WHERE active');
        if (calibration)
          await upsertRows(connection, 'calibrations', [{ ...calibration, active: 1 }]);
      }),
  };
}
