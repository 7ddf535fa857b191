/**
 * Migration `n` (from 1) takes `PRAGMA user_version` from `n - 1` to `n`. Append only: a released
 * entry has already run on users' devices.
 *
 * Columns carry the names of the domain fields. `otherFields` is a JSON object of the fields that
 * have no column. Foreign keys inside a project are deferred, so rows can be written in any order.
 */
export const migrations: readonly string[] = [
  `
  CREATE TABLE projects (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    client TEXT,
    siteText TEXT,
    cityId TEXT,
    indoorHeatF REAL NOT NULL,
    indoorCoolF REAL NOT NULL,
    mode TEXT NOT NULL,
    people INTEGER,
    bedrooms INTEGER NOT NULL,
    applianceBtuh REAL,
    ventCfm REAL NOT NULL,
    infiltrationAch REAL,
    ductLossPct REAL,
    createdAt TEXT NOT NULL,
    updatedAt TEXT NOT NULL,
    otherFields TEXT NOT NULL,
    revision INTEGER NOT NULL,
    roomCount INTEGER NOT NULL,
    sortName TEXT NOT NULL,
    searchText TEXT NOT NULL
  ) STRICT;
  CREATE INDEX projectsByUpdatedAt ON projects (updatedAt DESC, id);
  CREATE INDEX projectsBySortName ON projects (sortName, id);

  CREATE TABLE projectTotals (
    projectId TEXT PRIMARY KEY REFERENCES projects ON DELETE CASCADE,
    revision INTEGER NOT NULL,
    methodVersion INTEGER NOT NULL,
    totals TEXT NOT NULL
  ) STRICT;

  CREATE TABLE envelopeTypes (
    projectId TEXT NOT NULL REFERENCES projects ON DELETE CASCADE DEFERRABLE INITIALLY DEFERRED,
    id TEXT NOT NULL,
    sortOrder INTEGER NOT NULL,
    name TEXT NOT NULL,
    category TEXT NOT NULL,
    constructionNo TEXT,
    uFactor REAL NOT NULL,
    otherFields TEXT NOT NULL,
    PRIMARY KEY (projectId, id)
  ) STRICT, WITHOUT ROWID;

  CREATE TABLE glazingTypes (
    projectId TEXT NOT NULL REFERENCES projects ON DELETE CASCADE DEFERRABLE INITIALLY DEFERRED,
    id TEXT NOT NULL,
    sortOrder INTEGER NOT NULL,
    kind TEXT NOT NULL,
    name TEXT NOT NULL,
    constructionNo TEXT,
    uFactor REAL NOT NULL,
    shgc REAL NOT NULL,
    intShade TEXT NOT NULL,
    extShade TEXT NOT NULL,
    overhangDepthFt REAL,
    overhangHeightFt REAL,
    otherFields TEXT NOT NULL,
    PRIMARY KEY (projectId, id)
  ) STRICT, WITHOUT ROWID;

  CREATE TABLE rooms (
    projectId TEXT NOT NULL REFERENCES projects ON DELETE CASCADE DEFERRABLE INITIALLY DEFERRED,
    id TEXT NOT NULL,
    sortOrder INTEGER NOT NULL,
    name TEXT NOT NULL,
    floorAreaFt2 REAL NOT NULL,
    ceilingHeightFt REAL NOT NULL,
    otherFields TEXT NOT NULL,
    PRIMARY KEY (projectId, id)
  ) STRICT, WITHOUT ROWID;

  CREATE TABLE surfaces (
    projectId TEXT NOT NULL,
    id TEXT NOT NULL,
    roomId TEXT NOT NULL,
    sortOrder INTEGER NOT NULL,
    envelopeTypeId TEXT NOT NULL,
    orientation TEXT NOT NULL,
    grossAreaFt2 REAL NOT NULL,
    otherFields TEXT NOT NULL,
    PRIMARY KEY (projectId, id),
    FOREIGN KEY (projectId, roomId) REFERENCES rooms
      ON DELETE CASCADE DEFERRABLE INITIALLY DEFERRED,
    FOREIGN KEY (projectId, envelopeTypeId) REFERENCES envelopeTypes DEFERRABLE INITIALLY DEFERRED
  ) STRICT, WITHOUT ROWID;
  CREATE INDEX surfacesByRoom ON surfaces (projectId, roomId);
  CREATE INDEX surfacesByEnvelopeType ON surfaces (projectId, envelopeTypeId);

  -- typeId has no foreign key, because it names a glazing type or an envelope type.
  CREATE TABLE openings (
    projectId TEXT NOT NULL,
    id TEXT NOT NULL,
    surfaceId TEXT NOT NULL,
    sortOrder INTEGER NOT NULL,
    typeId TEXT NOT NULL,
    areaFt2 REAL NOT NULL,
    count INTEGER NOT NULL,
    otherFields TEXT NOT NULL,
    PRIMARY KEY (projectId, id),
    FOREIGN KEY (projectId, surfaceId) REFERENCES surfaces
      ON DELETE CASCADE DEFERRABLE INITIALLY DEFERRED
  ) STRICT, WITHOUT ROWID;
  CREATE INDEX openingsBySurface ON openings (projectId, surfaceId);

  CREATE TABLE equipment (
    id TEXT PRIMARY KEY,
    projectId TEXT REFERENCES projects ON DELETE SET NULL,
    type TEXT NOT NULL,
    make TEXT NOT NULL,
    model TEXT NOT NULL,
    serial TEXT NOT NULL,
    capacity TEXT NOT NULL,
    refrigerant TEXT,
    installDate TEXT,
    site TEXT,
    location TEXT NOT NULL,
    createdAt TEXT NOT NULL,
    updatedAt TEXT NOT NULL,
    otherFields TEXT NOT NULL,
    lastServiceDate TEXT,
    nextDue TEXT,
    serialKey TEXT NOT NULL,
    searchText TEXT NOT NULL
  ) STRICT;
  CREATE INDEX equipmentByUpdatedAt ON equipment (updatedAt DESC, id);
  CREATE INDEX equipmentByProject ON equipment (projectId);
  CREATE INDEX equipmentBySite ON equipment (site);
  CREATE INDEX equipmentByNextDue ON equipment (nextDue, id);
  CREATE INDEX equipmentBySerialKey ON equipment (serialKey);

  CREATE TABLE equipmentPhotos (
    equipmentId TEXT NOT NULL REFERENCES equipment ON DELETE CASCADE,
    sortOrder INTEGER NOT NULL,
    fileName TEXT NOT NULL,
    PRIMARY KEY (equipmentId, sortOrder)
  ) STRICT, WITHOUT ROWID;
  CREATE INDEX equipmentPhotosByFileName ON equipmentPhotos (fileName);

  CREATE TABLE maintenanceEntries (
    equipmentId TEXT NOT NULL REFERENCES equipment ON DELETE CASCADE,
    id TEXT NOT NULL,
    sortOrder INTEGER NOT NULL,
    date TEXT NOT NULL,
    technician TEXT NOT NULL,
    work TEXT NOT NULL,
    parts TEXT,
    nextDue TEXT,
    otherFields TEXT NOT NULL,
    PRIMARY KEY (equipmentId, id)
  ) STRICT;
  CREATE INDEX maintenanceEntriesByDate ON maintenanceEntries (date);

  -- Holds one row from the commit of an import until its files and preferences are applied.
  CREATE TABLE pendingImport (preferences TEXT NOT NULL) STRICT;
  `,
];
