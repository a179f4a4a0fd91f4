import { mkdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { pathToFileURL } from 'node:url';

import type {
  FileStore,
  FileType,
  PdfPrinter,
  PrintDocument,
  ShareSheet,
} from '@/application/ports/export';
import { StorageError } from '@/application/ports/storage-error';

type ExportFault = 'storageFull' | 'writeError' | 'printHang' | 'shareError';

type SharedFile = { fileName: string; path: string; fileType: FileType; content: Buffer };

/** Real files in `exportDirectory`, a printer that writes the HTML as it is, and a recording sheet. */
export function createNodeExportServices(exportDirectory: string) {
  const exportState = {
    exportDirectory,
    fault: null as ExportFault | null,
    printedDocuments: [] as PrintDocument[],
    sharedFiles: [] as SharedFile[],
  };

  const fileStore: FileStore = {
    async allocateFile(fileName) {
      const filePath = path.join(exportDirectory, crypto.randomUUID(), fileName);
      mkdirSync(path.dirname(filePath), { recursive: true });
      return { uri: pathToFileURL(filePath).href, path: filePath };
    },
    // A faulty write leaves a file behind, as a real one can.
    async writeText(file, text) {
      writeFileSync(file.path, text);
      if (exportState.fault === 'storageFull') throw new StorageError('storageFull', 'ENOSPC');
      if (exportState.fault === 'writeError') throw new StorageError('unavailable', 'EIO');
    },
    deleteFile: async (file) => rmSync(path.dirname(file.path), { recursive: true }),
    deleteAllFiles: async () => rmSync(exportDirectory, { recursive: true, force: true }),
  };

  const pdfPrinter: PdfPrinter = {
    printToFile(printDocument, file) {
      if (exportState.fault === 'printHang') return new Promise(() => undefined);
      exportState.printedDocuments.push(printDocument);
      return fileStore.writeText(file, printDocument.html);
    },
  };

  const shareSheet: ShareSheet = {
    async shareFile(file, fileType) {
      if (exportState.fault === 'shareError') throw new Error('the share sheet is unavailable');
      exportState.sharedFiles.push({
        fileName: path.basename(file.path),
        path: file.path,
        fileType,
        content: readFileSync(file.path),
      });
    },
  };

  return { fileStore, pdfPrinter, shareSheet, exportState };
}
