import { MEMORY_FILE_NAME, type SqlDriver } from '@/infrastructure/database/sql-driver';

type FaultySqlDriver = SqlDriver & {
  /** While true, every transaction on a file fails at COMMIT, as it does on a full disk. */
  setWritesFailing: (isFailing: boolean) => void;
};

export function createFaultySqlDriver(driver: SqlDriver): FaultySqlDriver {
  let areWritesFailing = false;

  return {
    ...driver,
    setWritesFailing(isFailing) {
      areWritesFailing = isFailing;
    },
    async openConnection(fileName) {
      const connection = await driver.openConnection(fileName);
      if (fileName === MEMORY_FILE_NAME) return connection;
      return {
        ...connection,
        async execute(sql) {
          if (areWritesFailing && sql === 'COMMIT') throw new Error('database or disk is full');
          return connection.execute(sql);
        },
      };
    },
  };
}
