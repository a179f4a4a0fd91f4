/**
 * Entry N upgrades the schema from version N to N + 1. Append only: a released entry never changes.
 * Column names equal the domain's property names.
 */
export const MIGRATIONS: readonly string[] = [
  `
  CREATE TABLE sessions (
    id TEXT PRIMARY KEY,
    status TEXT NOT NULL,
    name TEXT NOT NULL,
    site TEXT,
    machine TEXT,
    room TEXT,
    client TEXT,
    notes TEXT,
    searchText TEXT NOT NULL,
    standardId TEXT NOT NULL,
    shiftHours REAL NOT NULL,
    businessMode TEXT NOT NULL,
    doseThreshold TEXT NOT NULL,
    sustainedAboveDb TEXT NOT NULL,
    sustainedMinSec INTEGER NOT NULL,
    deviceReferenceDb REAL NOT NULL,
    calibrationOffsetDb REAL NOT NULL,
    calibratedAt TEXT,
    referenceMeter TEXT,
    inspectorName TEXT,
    companyName TEXT,
    deviceModel TEXT NOT NULL,
    osVersion TEXT NOT NULL,
    appVersion TEXT NOT NULL,
    startedAt TEXT NOT NULL,
    utcOffsetMin INTEGER NOT NULL,
    -- The remaining columns are NULL until the status is 'completed'.
    endedAt TEXT,
    wasRecovered INTEGER,
    durationSec INTEGER,
    leqDb REAL,
    lceqDb REAL,
    maxDb REAL,
    minDb REAL,
    peakDb REAL,
    lcPeakDb REAL,
    dosePct REAL,
    twaDb REAL,
    breachCount INTEGER,
    overloadSec INTEGER,
    verdict TEXT,
    isInconclusive INTEGER
  ) STRICT;
  CREATE INDEX sessionsByStart ON sessions (status, startedAt, id);

  CREATE TABLE samples (
    sessionId TEXT NOT NULL REFERENCES sessions (id) ON DELETE CASCADE,
    t INTEGER NOT NULL,
    laeq1s REAL NOT NULL,
    lceq1s REAL NOT NULL,
    peak REAL NOT NULL,
    lcPeak REAL NOT NULL,
    isOverloaded INTEGER NOT NULL,
    PRIMARY KEY (sessionId, t)
  ) STRICT, WITHOUT ROWID;

  CREATE TABLE events (
    id TEXT PRIMARY KEY,
    sessionId TEXT NOT NULL REFERENCES sessions (id) ON DELETE CASCADE,
    type TEXT NOT NULL,
    startT INTEGER NOT NULL,
    endT INTEGER,
    levelDb REAL,
    note TEXT,
    pauseSec INTEGER
  ) STRICT;
  CREATE INDEX eventsByTime ON events (sessionId, startT, type);

  CREATE TABLE calibrations (
    id TEXT PRIMARY KEY,
    offsetDb REAL NOT NULL,
    referenceDb REAL,
    referenceMeter TEXT,
    createdAt TEXT NOT NULL,
    active INTEGER NOT NULL
  ) STRICT;

  CREATE TABLE settings (
    name TEXT PRIMARY KEY,
    value TEXT NOT NULL -- JSON
  ) STRICT;
  `,
  `
  ALTER TABLE sessions ADD COLUMN hasOctaveBands INTEGER NOT NULL DEFAULT 0;
  ALTER TABLE sessions ADD COLUMN roomTarget TEXT;
  ALTER TABLE sessions ADD COLUMN octaveBandLevelsDb TEXT;
  ALTER TABLE samples ADD COLUMN bandLevelsDb TEXT;
  `,
  `
  CREATE TABLE assessments (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    standardId TEXT NOT NULL,
    createdAt TEXT NOT NULL,
    utcOffsetMin INTEGER NOT NULL
  ) STRICT;

  CREATE TABLE assessmentTasks (
    id TEXT PRIMARY KEY,
    assessmentId TEXT NOT NULL REFERENCES assessments (id) ON DELETE CASCADE,
    position INTEGER NOT NULL,
    name TEXT NOT NULL,
    durationSec INTEGER NOT NULL,
    sessionId TEXT, -- Not a foreign key: the snapshot in source outlives the session.
    source TEXT NOT NULL -- JSON
  ) STRICT;
  CREATE INDEX tasksByAssessment ON assessmentTasks (assessmentId);
  CREATE INDEX tasksBySession ON assessmentTasks (sessionId);
  `,
  `
  CREATE TABLE protectorChecks (
    sessionId TEXT UNIQUE REFERENCES sessions (id) ON DELETE CASCADE,
    assessmentId TEXT UNIQUE REFERENCES assessments (id) ON DELETE CASCADE,
    protectorName TEXT,
    method TEXT NOT NULL,
    ratingDb REAL NOT NULL,
    protectorType TEXT NOT NULL,
    typedLceqDb REAL,
    typedLeqDb REAL,
    CHECK ((sessionId IS NULL) <> (assessmentId IS NULL))
  ) STRICT;
  `,
];
