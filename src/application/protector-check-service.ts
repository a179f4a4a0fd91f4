import type { DataVersion } from './data-version';
import type { ProtectorCheckRepository } from './ports/storage';

export function createProtectorCheckService(
  repository: ProtectorCheckRepository,
  dataVersion: DataVersion,
): ProtectorCheckRepository {
  return {
    findCheck: repository.findCheck,
    saveCheck: (owner, check) => repository.saveCheck(owner, check).then(dataVersion.increment),
    deleteCheck: (owner) => repository.deleteCheck(owner).then(dataVersion.increment),
  };
}
