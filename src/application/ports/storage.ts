import type { Assessment } from '@/domain/assessment/assessment';
import type { Calibration } from '@/domain/calibration/calibration';
import type { ExposurePeriod } from '@/domain/exposure/dose';
import type { ResultStatus } from '@/domain/exposure/verdict';
import type { ProtectorCheck, ProtectorOwner } from '@/domain/protector/protector-check';
import type { Sample, TimelinePoint } from '@/domain/session/sample';
import type { OpenSession, Session } from '@/domain/session/session';
import type { EventType, SessionEvent } from '@/domain/session/session-event';
import type { Settings } from '@/domain/settings';

import type { BackupContents, PickedFile, ProgressListener, RecordCounts } from './backup';

export type Page = { offset: number; limit: number };

export type SessionFilter = {
  /** Matches name, site, client, machine and room, ignoring case and accents. */
  search?: string;
  status?: ResultStatus;
};

/** Written in one transaction. The session and events replace stored rows with the same id. */
export type SessionChanges = {
  sessionId: string;
  session?: OpenSession | Session;
  samples?: readonly Sample[];
  events?: readonly SessionEvent[];
};

export type SessionRepository = {
  saveChanges: (changes: SessionChanges) => Promise<void>;
  /** Removes the session with its samples and events in one transaction. */
  deleteSession: (sessionId: string) => Promise<void>;
  /** Null unless the session exists and is completed. */
  findSession: (sessionId: string) => Promise<Session | null>;
  /** Completed sessions, newest first. */
  listSessions: (filter: SessionFilter, page?: Page) => Promise<Session[]>;
  listOpenSessions: () => Promise<OpenSession[]>;
  /** Distinct values from the latest sessions, most recently used first. */
  listRecentValues: (field: 'site' | 'client', limit: number) => Promise<string[]>;
};

export type SampleRepository = {
  /** In order of `t`. */
  listSamples: (sessionId: string, page?: Page) => Promise<Sample[]>;
  /** The samples reduced to at most `maxPointCount` points. */
  getTimeline: (
    session: Pick<Session, 'id' | 'durationSec'>,
    maxPointCount: number,
  ) => Promise<TimelinePoint[]>;
  /** Total time at each distinct LAeq, from which any standard's dose follows. */
  getLevelHistogram: (sessionId: string) => Promise<ExposurePeriod[]>;
};

export type EventRepository = {
  /** In order of `startT`. */
  listEvents: (
    sessionId: string,
    types: readonly EventType[],
    page?: Page,
  ) => Promise<SessionEvent[]>;
  /** The `limit` events with the highest levels, the longest first among equals. */
  listSevereEvents: (
    sessionId: string,
    types: readonly EventType[],
    limit: number,
  ) => Promise<SessionEvent[]>;
  countEvents: (sessionId: string) => Promise<Partial<Record<EventType, number>>>;
};

export type SettingsRepository = {
  loadSettings: () => Promise<Settings>;
  saveSettings: (changes: Partial<Settings>) => Promise<void>;
};

export type CalibrationRepository = {
  findActiveCalibration: () => Promise<Calibration | null>;
  /** Deactivates the current calibration, which stays stored. Null leaves none active. */
  setActiveCalibration: (calibration: Calibration | null) => Promise<void>;
};

export type AssessmentRepository = {
  findAssessment: (assessmentId: string) => Promise<Assessment | null>;
  /** Newest first. */
  listAssessments: (page?: Page) => Promise<Assessment[]>;
  /** The assessments that have a task recorded in the session, newest first. */
  listAssessmentsUsingSession: (sessionId: string) => Promise<Pick<Assessment, 'id' | 'name'>[]>;
  saveAssessment: (assessment: Assessment) => Promise<void>;
  /** Reads, changes and writes the assessment in one transaction. Rejects if it does not exist. */
  updateAssessment: (
    assessmentId: string,
    getChanges: (assessment: Assessment) => Partial<Assessment>,
  ) => Promise<void>;
  deleteAssessment: (assessmentId: string) => Promise<void>;
};

export type ProtectorCheckRepository = {
  findCheck: (owner: ProtectorOwner) => Promise<ProtectorCheck | null>;
  /** Replaces the owner's check. Deleting the owner deletes it. */
  saveCheck: (owner: ProtectorOwner, check: ProtectorCheck) => Promise<void>;
  deleteCheck: (owner: ProtectorOwner) => Promise<void>;
};

export type Storage = {
  sessions: SessionRepository;
  samples: SampleRepository;
  events: EventRepository;
  settings: SettingsRepository;
  calibrations: CalibrationRepository;
  assessments: AssessmentRepository;
  protectorChecks: ProtectorCheckRepository;
  /** Writes a consistent copy of the database to `path`, which must not exist. */
  writeSnapshot: (path: string) => Promise<void>;
  /** Adds the imported backup's missing records in one transaction, and resolves to their counts. */
  mergeImportedBackup: (onProgress: ProgressListener) => Promise<RecordCounts>;
  /** Also deletes every database that was set aside. */
  deleteAllData: () => Promise<void>;
  close: () => Promise<void>;
};

export type StorageProvider = {
  /** Opens and migrates the database. Rejects with a StorageError and leaves the file unchanged. */
  openStorage: () => Promise<Storage>;
  /** An empty database that needs no disk space and is discarded when it is closed. */
  openMemoryStorage: () => Promise<Storage>;
  /** Copies, validates and migrates `file`. Rejects with a BackupError if the file is at fault. */
  importBackup: (file: PickedFile, onProgress: ProgressListener) => Promise<BackupContents>;
  discardImportedBackup: () => Promise<void>;
  /** Builds a database from the imported backup, for `replaceDatabase` to put in place. */
  buildReplacement: (onProgress: ProgressListener) => Promise<RecordCounts>;
  /** Sets the closed database aside. The next one is empty, or the one from `buildReplacement`. */
  replaceDatabase: (source: 'empty' | 'backup') => Promise<void>;
};
