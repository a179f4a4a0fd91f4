export const MAX_BACKUP_SIZE_BYTES = 1e9;

/** Why a file cannot be restored. `damaged` includes a truncated file. */
export type BackupDefect = 'tooLarge' | 'foreign' | 'newerVersion' | 'damaged';

export class BackupError extends Error {
  readonly defect: BackupDefect;

  constructor(defect: BackupDefect, message: string, options?: ErrorOptions) {
    super(message, options);
    this.name = 'BackupError';
    this.defect = defect;
  }
}

/** `sizeBytes` is null when an Android document provider does not report it. */
export type PickedFile = { uri: string; name: string; sizeBytes: number | null };

export type FilePicker = {
  /** Resolves to null when the user cancels. */
  pickFile: () => Promise<PickedFile | null>;
};

/** The kinds of record that a restore adds, each identified by its id. */
export const RECORD_TYPES = ['sessions', 'assessments'] as const;
export type RecordType = (typeof RECORD_TYPES)[number];

export type RecordCounts = Record<RecordType, number>;

export type BackupContents = {
  recordCounts: RecordCounts;
  /** The start of the latest session, or null without one. */
  latestSession: { startedAt: string; utcOffsetMin: number } | null;
};

/** Receives the completed fraction, from 0 to 1. */
export type ProgressListener = (fraction: number) => void;
