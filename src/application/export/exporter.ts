import { createStore } from 'zustand/vanilla';

import type { ExportFile, FileType, PrintDocument } from '@/application/ports/export';
import type { Services } from '@/application/ports/services';
import { getStorageFailure } from '@/application/ports/storage-error';

import { createFileName } from './file-name';

export const PRINT_TIMEOUT_MS = 60_000;

const PDF: FileType = { extension: 'pdf', mimeType: 'application/pdf', uti: 'com.adobe.pdf' };
const CSV: FileType = {
  extension: 'csv',
  mimeType: 'text/csv',
  uti: 'public.comma-separated-values-text',
};

type ExportFailure = 'storageFull' | 'corrupt' | 'timeout' | 'writeFailed' | 'shareFailed';

/** `completed` includes a cancelled share, which no platform reports. `busy` changed nothing. */
export type ExportResult = 'completed' | 'busy' | ExportFailure;

type ExportRequest = {
  /** Any text. It becomes the file name. */
  name: string;
  /** A fixed word that tells apart several files with one `name`. */
  qualifier?: string;
  fileType: FileType;
  write: (file: ExportFile) => Promise<void>;
};

export type Exporter = ReturnType<typeof createExporter>;

class TimeoutError extends Error {}

function rejectAfterTimeout(task: Promise<void>, timeoutMs: number): Promise<void> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new TimeoutError(`not finished within timeoutMs ${timeoutMs}`)),
      timeoutMs,
    );
    task.finally(() => clearTimeout(timer)).then(resolve, reject);
  });
}

function classifyWriteFailure(error: unknown): ExportFailure {
  if (error instanceof TimeoutError) return 'timeout';
  const failure = getStorageFailure(error);
  return failure === 'storageFull' || failure === 'corrupt' ? failure : 'writeFailed';
}

/** Runs one export at a time: concurrent prints can hang, and a second share sheet is rejected. */
export function createExporter({ fileStore, pdfPrinter, shareSheet }: Services) {
  const store = createStore<{ status: 'idle' | 'writing' | 'sharing' }>(() => ({ status: 'idle' }));

  /**
   * Never rejects. A shared file stays until the next launch, because on Android the sheet closes
   * before the receiving app has read it.
   */
  async function exportFile(request: ExportRequest): Promise<ExportResult> {
    if (store.getState().status !== 'idle') return 'busy';
    const { name, qualifier, fileType, write } = request;
    const suffix = `${qualifier ? ` - ${qualifier}` : ''}.${fileType.extension}`;
    let file: ExportFile | undefined;
    store.setState({ status: 'writing' });
    try {
      file = await fileStore.allocateFile(createFileName(name, suffix));
      await write(file);
      store.setState({ status: 'sharing' });
      await shareSheet.shareFile(file, fileType);
      return 'completed';
    } catch (error) {
      // A file that cannot be deleted now is deleted at the next launch.
      if (file) await fileStore.deleteFile(file).catch(() => undefined);
      return store.getState().status === 'sharing' ? 'shareFailed' : classifyWriteFailure(error);
    } finally {
      store.setState({ status: 'idle' });
    }
  }

  function exportPdf(name: string, printDocument: PrintDocument): Promise<ExportResult> {
    return exportFile({
      name,
      fileType: PDF,
      write: (file) =>
        rejectAfterTimeout(pdfPrinter.printToFile(printDocument, file), PRINT_TIMEOUT_MS),
    });
  }

  function exportCsv(name: string, qualifier: string, loadCsv: () => Promise<string>) {
    return exportFile({
      name,
      qualifier,
      fileType: CSV,
      write: async (file) => fileStore.writeText(file, await loadCsv()),
    });
  }

  return { store, exportFile, exportPdf, exportCsv };
}
