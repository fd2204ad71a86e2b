/** Entry n takes a diary from format n to n + 1. A released entry never changes: add the next. */
export const MIGRATIONS: readonly string[] = [
  `
  CREATE TABLE outing (
    id TEXT PRIMARY KEY,
    kind TEXT NOT NULL,
    state TEXT NOT NULL,
    startedAt INTEGER,
    endedAt INTEGER,
    utcOffsetMin INTEGER NOT NULL,
    distanceM REAL,
    durationS REAL,
    elevationRangeM REAL,
    note TEXT NOT NULL,
    createdAt INTEGER NOT NULL,
    updatedAt INTEGER NOT NULL,
    route TEXT NOT NULL
  );
  CREATE INDEX outingByDate ON outing (state, coalesce(startedAt, createdAt), createdAt, id);
  CREATE UNIQUE INDEX oneRecording ON outing (state) WHERE state = 'recording';

  CREATE TABLE trackPoint (
    id INTEGER PRIMARY KEY,
    outingId TEXT NOT NULL REFERENCES outing ON DELETE CASCADE,
    t INTEGER NOT NULL,
    lat REAL NOT NULL,
    lon REAL NOT NULL,
    altitudeM REAL,
    accuracyM REAL NOT NULL,
    UNIQUE (outingId, t)
  );

  CREATE TABLE outingPhoto (
    id TEXT PRIMARY KEY,
    outingId TEXT NOT NULL REFERENCES outing ON DELETE CASCADE,
    assetId TEXT NOT NULL,
    fileName TEXT NOT NULL,
    width INTEGER NOT NULL,
    height INTEGER NOT NULL,
    libraryTime INTEGER,
    captureAt INTEGER,
    subSecond REAL NOT NULL,
    utcOffsetMin INTEGER NOT NULL,
    offsetSource TEXT NOT NULL,
    timeAnchor TEXT NOT NULL,
    lat REAL,
    lon REAL,
    altitudeM REAL,
    locationSource TEXT NOT NULL,
    placeName TEXT,
    city TEXT,
    placeNameEdited INTEGER NOT NULL,
    crop TEXT NOT NULL,
    onCard INTEGER NOT NULL,
    sortIndex INTEGER NOT NULL
  );
  CREATE INDEX photoByOuting ON outingPhoto (outingId);

  CREATE TABLE card (
    id TEXT PRIMARY KEY,
    outingId TEXT NOT NULL UNIQUE REFERENCES outing ON DELETE CASCADE,
    style TEXT NOT NULL,
    material TEXT NOT NULL,
    look TEXT NOT NULL,
    layout TEXT NOT NULL,
    mainPhotoId TEXT REFERENCES outingPhoto ON DELETE SET NULL,
    cells TEXT NOT NULL,
    title TEXT,
    imagePath TEXT,
    previousImagePath TEXT,
    renderState TEXT NOT NULL,
    drawnKey TEXT
  );
  CREATE INDEX cardByMainPhoto ON card (mainPhotoId);
  CREATE INDEX unfinishedCard ON card (renderState) WHERE renderState = 'rendering';

  CREATE TABLE entitlement (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    proUnlocked INTEGER NOT NULL,
    productId TEXT NOT NULL,
    lastVerifiedAt INTEGER NOT NULL
  );

  CREATE TABLE homeCover (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    assetId TEXT,
    imagePath TEXT,
    title TEXT NOT NULL
  );

  CREATE TABLE placeCache (
    id TEXT PRIMARY KEY,
    placeName TEXT,
    city TEXT
  )`,
];
