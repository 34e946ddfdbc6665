/** A record table stores the API's JSON in `data`. Each lookup key is an indexed virtual column. */
function defineRecordTable(table: string, ...indexes: string[][]): string {
  const columns = [...new Set(indexes.flat())].map((key) => `, ${key} AS (data ->> '${key}')`);
  return [
    `CREATE TABLE ${table} (id TEXT PRIMARY KEY, data TEXT NOT NULL${columns.join('')});`,
    ...indexes.map(
      (keys) => `CREATE INDEX ${table}_${keys.join('_')} ON ${table} (${keys.join(', ')});`,
    ),
  ].join('\n');
}

export const initialSchema = `
${defineRecordTable('organizations')}
${defineRecordTable('users')}
${defineRecordTable('labs')}
${defineRecordTable('analyses')}
${defineRecordTable('projects')}
${defineRecordTable('locations', ['projectId'])}
${defineRecordTable('samplingEvents', ['projectId', 'date'], ['status'])}
${defineRecordTable('plannedSamples', ['eventId', 'locationId'])}
${defineRecordTable('locationVisits', ['eventId', 'locationId'])}
${defineRecordTable('sampleSets', ['eventId', 'locationId'])}
${defineRecordTable('samples', ['eventId'], ['sampleSetId', 'voidReason'], ['plannedSampleId', 'voidReason'], ['code'])}
${defineRecordTable('labelPrints', ['code'])}
${defineRecordTable('readings', ['eventId', 'locationId'], ['locationId', 'takenAt'])}
${defineRecordTable('photos', ['eventId', 'locationId'])}
${defineRecordTable('coolers', ['status', 'receivedAt'], ['projectId'], ['sealCode'])}
${defineRecordTable('transferOffers', ['coolerId'])}
${defineRecordTable('custodyEvents', ['subjectId'])}
${defineRecordTable('reviewItems', ['resolvedAt', 'createdAt'])}

CREATE INDEX custodyEvents_coolerId ON custodyEvents (data ->> '$.details.coolerId')
  WHERE data ->> '$.details.coolerId' IS NOT NULL;
CREATE INDEX custodyEvents_sealCode ON custodyEvents (data ->> '$.details.sealCode')
  WHERE data ->> '$.details.sealCode' IS NOT NULL;
CREATE INDEX coolers_codeOnlyCount ON coolers (json_array_length(data, '$.codeOnlyBottles'));

CREATE TABLE outbox (
  sequence INTEGER PRIMARY KEY AUTOINCREMENT,
  id TEXT NOT NULL UNIQUE,
  tableName TEXT NOT NULL,
  payload TEXT NOT NULL,
  summary TEXT NOT NULL,
  createdAt TEXT NOT NULL,
  state TEXT NOT NULL DEFAULT 'pending' CHECK (state IN ('pending', 'failed', 'synced')),
  attempts INTEGER NOT NULL DEFAULT 0,
  lastError TEXT,
  syncedAt TEXT
);
CREATE INDEX outbox_state ON outbox (state, syncedAt);

-- The server's version of each record that an unsettled item wrote. data is NULL until a pull
-- delivers one.
CREATE TABLE serverVersions (
  tableName TEXT NOT NULL,
  id TEXT NOT NULL,
  data TEXT,
  lastItemId TEXT NOT NULL,
  PRIMARY KEY (tableName, id)
);
CREATE INDEX serverVersions_lastItemId ON serverVersions (lastItemId);

-- The numbers from nextSequence to lastSequence are unused.
CREATE TABLE codeBlocks (
  projectId TEXT NOT NULL,
  firstSequence INTEGER NOT NULL,
  nextSequence INTEGER NOT NULL,
  lastSequence INTEGER NOT NULL,
  endSequence INTEGER NOT NULL,
  overflowCount INTEGER NOT NULL DEFAULT 0,
  PRIMARY KEY (projectId, firstSequence)
);

-- One row for each photo file that this phone holds. epoch is the server's epoch at upload.
CREATE TABLE photoUploads (
  id TEXT PRIMARY KEY,
  summary TEXT NOT NULL,
  createdAt TEXT NOT NULL,
  state TEXT NOT NULL DEFAULT 'pending' CHECK (state IN ('pending', 'failed', 'uploaded')),
  refusalCount INTEGER NOT NULL DEFAULT 0,
  errorCode TEXT,
  uploadedAt TEXT,
  epoch TEXT
);
CREATE INDEX photoUploads_state ON photoUploads (state, uploadedAt);

CREATE TABLE settings (key TEXT PRIMARY KEY, value TEXT NOT NULL);
`;
