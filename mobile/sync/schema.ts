/**
 * What totals and searches need of a stop or a claim, as a JSON array. It is kept in an index, so a question about the
 * whole history opens no record. This is part of format 2.
 */
const DIGEST = `CASE
  WHEN type NOT IN ('stop', 'claim') OR NOT json_valid(data) THEN NULL
  WHEN type = 'stop' THEN json_extract(data, '$.facilityId', '$.brokerId', '$.state', '$.loadNo', '$.rateConNo')
  WHEN json_type(data, '$.payments') = 'array' THEN json_extract(
    data, '$.id', '$.createdAt', '$.status', '$.amountCents', '$.billableMin', '$.billedAt', '$.paidCents',
    '$.payments', '$.invoiceNo', '$.loadNo', '$.brokerName', '$.facilityName'
  )
END`;

/**
 * One entry per format version, applied in order. A released entry is never changed.
 *
 * `records` holds only what the server has confirmed and `outbox` only what it has not, so a pull
 * can't overwrite unsent work, and discarding an entry uncovers the server's copy. Screens read
 * `latest`, which lays the second over the first.
 */
export const MIGRATIONS = [
  `
  CREATE TABLE records (
    owner TEXT NOT NULL, type TEXT NOT NULL, id TEXT NOT NULL,
    parent_id TEXT NOT NULL, sort_key TEXT, active INTEGER, data TEXT NOT NULL,
    PRIMARY KEY (id, type, owner)
  );
  CREATE INDEX records_by_parent ON records (parent_id);
  CREATE INDEX records_in_order ON records (owner, type, sort_key) WHERE sort_key IS NOT NULL;
  CREATE INDEX records_active ON records (owner) WHERE active = 1;

  CREATE TABLE outbox (
    seq INTEGER PRIMARY KEY AUTOINCREMENT,
    owner TEXT NOT NULL, type TEXT NOT NULL, id TEXT NOT NULL,
    parent_id TEXT NOT NULL, sort_key TEXT, active INTEGER, data TEXT NOT NULL,
    removes INTEGER NOT NULL, request TEXT, failure TEXT
  );
  CREATE INDEX outbox_by_record ON outbox (id);

  CREATE VIEW latest AS
    SELECT owner, type, id, parent_id, sort_key, active, data, 0 AS seq FROM records r
    WHERE NOT EXISTS (SELECT 1 FROM outbox o WHERE o.id = r.id AND o.type = r.type AND o.owner = r.owner)
    UNION ALL
    SELECT owner, type, id, parent_id, sort_key, active, data, seq FROM outbox o
    WHERE NOT removes AND NOT EXISTS (
      SELECT 1 FROM outbox n WHERE n.id = o.id AND n.type = o.type AND n.owner = o.owner AND n.seq > o.seq
    );

  CREATE TABLE deleted_stops (owner TEXT NOT NULL, id TEXT NOT NULL, PRIMARY KEY (owner, id));

  CREATE TABLE settings (owner TEXT NOT NULL, key TEXT NOT NULL, value TEXT NOT NULL, PRIMARY KEY (owner, key));
  `,
  `
  ALTER TABLE records ADD COLUMN doubt INTEGER;
  CREATE INDEX records_in_doubt ON records (owner, doubt) WHERE doubt IS NOT NULL;

  ALTER TABLE outbox ADD COLUMN tried INTEGER NOT NULL DEFAULT 0;
  CREATE INDEX outbox_by_parent ON outbox (parent_id);
  CREATE INDEX outbox_in_order ON outbox (owner, type, sort_key) WHERE sort_key IS NOT NULL;

  CREATE TABLE tombstones (
    owner TEXT NOT NULL, type TEXT NOT NULL, id TEXT NOT NULL, seen TEXT, doubt INTEGER,
    PRIMARY KEY (id, type, owner)
  );
  CREATE INDEX tombstones_in_doubt ON tombstones (owner, doubt) WHERE doubt IS NOT NULL;

  DELETE FROM settings WHERE key = 'syncCursor';

  ALTER TABLE records ADD COLUMN digest TEXT AS (${DIGEST});
  DROP INDEX records_in_order;
  CREATE INDEX records_in_order ON records (owner, type, sort_key, id, digest) WHERE sort_key IS NOT NULL;

  -- The casts give both halves the same types. Only then does SQLite page through them by index, with no sort.
  DROP VIEW latest;
  CREATE VIEW latest AS
    SELECT owner, type, id, parent_id, sort_key, active, data, digest, CAST(0 AS INTEGER) AS seq FROM records r
    WHERE NOT EXISTS (SELECT 1 FROM outbox o WHERE o.id = r.id AND o.type = r.type AND o.owner = r.owner)
    UNION ALL
    SELECT owner, type, id, parent_id, sort_key, active, data, CAST(${DIGEST} AS TEXT), seq FROM outbox o
    WHERE NOT removes AND NOT EXISTS (
      SELECT 1 FROM outbox n WHERE n.id = o.id AND n.type = o.type AND n.owner = o.owner AND n.seq > o.seq
    );

  -- Format 1 left signed-out and deleted accounts readable in its free pages.
  INSERT INTO settings SELECT '', 'mustOverwrite', 'true' FROM settings LIMIT 1;
  `,
];
