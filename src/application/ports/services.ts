import type { FilePicker } from './backup';
import type { Clock, Device } from './device';
import type { FileStore, PdfPrinter, ShareSheet } from './export';
import type { LevelSource } from './level-source';
import type { StorageProvider } from './storage';

/** Everything that the app needs from outside. An entry point supplies the implementations. */
export type Services = {
  clock: Clock;
  device: Device;
  fileStore: FileStore;
  filePicker: FilePicker;
  levelSource: LevelSource;
  pdfPrinter: PdfPrinter;
  shareSheet: ShareSheet;
  storageProvider: StorageProvider;
};
