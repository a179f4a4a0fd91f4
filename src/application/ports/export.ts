/** In PostScript points, 72 to the inch. */
export type Paper = { widthPt: number; heightPt: number; marginPt: number };

/** Self-contained HTML whose `@page` rule agrees with `paper`. */
export type PrintDocument = { html: string; paper: Paper };

export type ExportFile = {
  uri: string;
  /** The same location without percent-encoding, for a writer such as SQLite. */
  path: string;
};

export type FileType = {
  extension: string;
  mimeType: string;
  /** Apple's Uniform Type Identifier. */
  uti: string;
};

/** Temporary files for sharing. A write to full storage rejects with a `storageFull` StorageError. */
export type FileStore = {
  /** Creates a new directory and returns a location in it. The file itself does not exist yet. */
  allocateFile: (fileName: string) => Promise<ExportFile>;
  /** Encodes `text` as UTF-8. */
  writeText: (file: ExportFile, text: string) => Promise<void>;
  /** Removes the directory of `file`, with any journal or partial file in it. */
  deleteFile: (file: ExportFile) => Promise<void>;
  deleteAllFiles: () => Promise<void>;
};

export type PdfPrinter = {
  /** Rejects as `FileStore.writeText` does. May never settle. */
  printToFile: (printDocument: PrintDocument, file: ExportFile) => Promise<void>;
};

export type ShareSheet = {
  /** Resolves when the sheet closes, whether the user shared the file or cancelled. */
  shareFile: (file: ExportFile, fileType: FileType) => Promise<void>;
};

/** Props of the component that shows a report as a zoomable page, without scripts or navigation. */
export type ReportViewerProps = { printDocument: PrintDocument; accessibilityLabel: string };
