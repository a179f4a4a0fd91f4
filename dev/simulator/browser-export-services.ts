import { BACKUP_FILE_TYPE } from '@/application/backup/create-backup';
import type { ExportFile, FileStore, PdfPrinter, ShareSheet } from '@/application/ports/export';
import { StorageError } from '@/application/ports/storage-error';

import { takeSnapshotContent } from './browser-sql-driver';

const OBJECT_URL_LIFETIME_MS = 60_000;

function downloadFile(fileName: string, content: Blob): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(content);
  link.download = fileName;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), OBJECT_URL_LIFETIME_MS);
}

function openPrintDialog(html: string): Promise<void> {
  const frame = document.createElement('iframe');
  frame.sandbox.add('allow-modals', 'allow-same-origin');
  frame.style.cssText = 'position: fixed; visibility: hidden';
  frame.srcdoc = html;
  return new Promise((resolve) => {
    frame.onload = () => {
      frame.contentWindow?.addEventListener('afterprint', () => frame.remove());
      frame.contentWindow?.print();
      resolve();
    };
    document.body.append(frame);
  });
}

/**
 * Keeps files in memory and shares them as downloads. A web page cannot print to a file, so a
 * "PDF" holds its HTML, and sharing it opens the print dialog, which offers "Save as PDF".
 */
export function createBrowserExportServices(isStorageFull: () => boolean) {
  const contents = new Map<string, Blob>();

  async function writeContent(file: ExportFile, content: BlobPart): Promise<void> {
    if (isStorageFull()) throw new StorageError('storageFull', 'simulated full storage');
    contents.set(file.uri, new Blob([content]));
  }

  const fileStore: FileStore = {
    allocateFile: async (fileName) => ({ uri: `memory:${crypto.randomUUID()}`, path: fileName }),
    writeText: writeContent,
    deleteFile: async (file) => void contents.delete(file.uri),
    deleteAllFiles: async () => contents.clear(),
  };

  const pdfPrinter: PdfPrinter = { printToFile: ({ html }, file) => writeContent(file, html) };

  const shareSheet: ShareSheet = {
    async shareFile(file, { extension }) {
      const isBackup = extension === BACKUP_FILE_TYPE.extension;
      const content = isBackup ? await takeSnapshotContent(file.path) : contents.get(file.uri);
      if (content === undefined) throw new Error(`nothing was written to ${file.uri}`);
      if (extension === 'pdf') await openPrintDialog(await content.text());
      else downloadFile(file.path, content);
    },
  };

  return { fileStore, pdfPrinter, shareSheet };
}
