import { createDatedName } from '@/application/export/file-name';
import type { SessionFilter } from '@/application/ports/storage';
import type { Session } from '@/domain/session/session';
import { useApplication } from '@/features/common/application-context';

import { loadRegisterCsv } from './register-csv';
import { loadEventsCsv, loadSamplesCsv } from './session-csv';
import { useExport } from './use-export';

/** The three CSV exports, each with the progress and failure dialogs of `useExport`. */
export function useCsvExport() {
  const { library, services } = useApplication();
  const runExport = useExport();

  function runCsvExport(name: string, qualifier: string, loadCsv: () => Promise<string>) {
    return runExport((exporter) => exporter.exportCsv(name, qualifier, loadCsv));
  }

  function exportRegister(filter: SessionFilter) {
    const name = createDatedName(services.clock);
    return runCsvExport(name, 'register', () => loadRegisterCsv(library, filter));
  }

  return {
    exportEvents: (session: Session) =>
      runCsvExport(session.name, 'events', () => loadEventsCsv(library, session)),
    exportSamples: (session: Session) =>
      runCsvExport(session.name, 'samples', () => loadSamplesCsv(library, session)),
    exportRegister,
  };
}
