import type { ProtectorOwner } from '@/domain/protector/protector-check';

import type { DataVersion } from './data-version';
import type { ProtectorCheckRepository } from './ports/storage';
import { StorageError } from './ports/storage-error';
import type { SessionWriter } from './sessions/session-writer';
import type { UnsavedSessions } from './sessions/unsaved-sessions';

type ProtectorCheckDependencies = {
  repository: ProtectorCheckRepository;
  writer: SessionWriter;
  unsavedSessions: UnsavedSessions;
  dataVersion: DataVersion;
};

export function createProtectorCheckService({
  repository,
  writer,
  unsavedSessions,
  dataVersion,
}: ProtectorCheckDependencies): ProtectorCheckRepository {
  const isUnsaved = ({ id }: ProtectorOwner) => unsavedSessions.store.getState().storages.has(id);

  return {
    // The database may reject reads too, which must not prevent the export of an unsaved session.
    findCheck: (owner) =>
      repository.findCheck(owner).catch((error: unknown) => {
        if (isUnsaved(owner)) return null;
        throw error;
      }),
    async saveCheck(owner, check) {
      // The check references its session's row, which may still be queued.
      await writer.flush();
      const { failure } = writer.store.getState();
      if (failure !== null && isUnsaved(owner)) {
        throw new StorageError(failure, `session ${owner.id} is not saved`);
      }
      await repository.saveCheck(owner, check);
      dataVersion.increment();
    },
    deleteCheck: (owner) => repository.deleteCheck(owner).then(dataVersion.increment),
  };
}
