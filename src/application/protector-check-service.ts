import type { DataVersion } from './data-version';
import type { ProtectorCheckRepository } from './ports/storage';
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
  return {
    // The database may reject reads too, which must not prevent the export of an unsaved session.
    findCheck: (owner) =>
      repository.findCheck(owner).catch((error: unknown) => {
        if (unsavedSessions.store.getState().storages.has(owner.id)) return null;
        throw error;
      }),
    async saveCheck(owner, check) {
      // The check references its session's row, which may still be queued.
      await writer.flush();
      await repository.saveCheck(owner, check);
      dataVersion.increment();
    },
    deleteCheck: (owner) => repository.deleteCheck(owner).then(dataVersion.increment),
  };
}
