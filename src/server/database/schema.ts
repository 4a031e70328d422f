import { OPERATIONS_ENTITIES } from '../../rules/records/readers';

export const FOR_OPERATIONS = `entity IN (${OPERATIONS_ENTITIES.map((entity) => `'${entity}'`).join(', ')})`;
export const FOR_BOOKERS = `entity <> 'EventSchedule'`;
/** In the words of `records_by_file`, which then need not look at the other kind. */
export const HISTORY = `(entity = 'HistoryEntry') = 1`;
export const NOT_HISTORY = `(entity = 'HistoryEntry') = 0`;

/** Covers the records that were written before there were epochs. */
const FIRST_EPOCH = '0';

/** A database's `user_version` counts the migrations that it has had. Add to the end; never edit a released one. */
export const MIGRATIONS = [
  `
  CREATE TABLE settings (name TEXT PRIMARY KEY, value TEXT NOT NULL) STRICT;

  -- A record takes a new seq whenever it changes, so a cursor is simply the last seq that a device has seen.
  CREATE TABLE records (
    seq INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    property_id TEXT NOT NULL,
    entity TEXT NOT NULL,
    version INTEGER NOT NULL,
    event_id TEXT NOT NULL, -- empty for the property, its users and its catalogues
    fields TEXT NOT NULL
  ) STRICT;
  CREATE INDEX records_by_property ON records (property_id, seq);
  CREATE INDEX records_for_operations ON records (property_id, seq)
    WHERE entity IN ('Property', 'User', 'EventOrder', 'Acknowledgement');
  CREATE INDEX records_by_event ON records (event_id) WHERE entity <> 'HistoryEntry';
  CREATE INDEX records_by_file ON records (property_id, event_id, seq);
  CREATE INDEX blocks_by_venue ON records (fields ->> 'venueId', fields ->> 'start') WHERE entity = 'VenueBlock';
  CREATE INDEX users_by_email ON records (fields ->> 'email') WHERE entity = 'User';

  CREATE TRIGGER history_is_final BEFORE UPDATE ON records WHEN old.entity = 'HistoryEntry'
    BEGIN SELECT RAISE(ABORT, 'History cannot be edited.'); END;
  CREATE TRIGGER records_are_kept BEFORE DELETE ON records
    BEGIN SELECT RAISE(ABORT, 'Records cannot be deleted.'); END;

  CREATE TABLE outcomes (
    user_id TEXT NOT NULL,
    save_id TEXT NOT NULL,
    outcome TEXT NOT NULL,
    UNIQUE (user_id, save_id)
  ) STRICT;

  CREATE TABLE order_counters (
    property_id TEXT NOT NULL,
    year INTEGER NOT NULL,
    last INTEGER NOT NULL,
    PRIMARY KEY (property_id, year)
  ) STRICT;

  -- cursor_key is redrawn when the user's role or department changes, which retires that user's cursors.
  CREATE TABLE accounts (user_id TEXT PRIMARY KEY, password_hash TEXT NOT NULL, cursor_key TEXT NOT NULL) STRICT;

  CREATE TABLE sessions (
    id TEXT PRIMARY KEY,
    user_id TEXT NOT NULL,
    refresh_hash TEXT NOT NULL UNIQUE,
    expires_at TEXT NOT NULL
  ) STRICT;
  `,
  `
  CREATE TABLE epochs (first_seq INTEGER PRIMARY KEY, id TEXT NOT NULL UNIQUE) STRICT;
  INSERT INTO epochs VALUES (0, '${FIRST_EPOCH}');

  -- The order counters as the last restore left them.
  CREATE TABLE retired_numbers (
    property_id TEXT NOT NULL,
    year INTEGER NOT NULL,
    last INTEGER NOT NULL,
    PRIMARY KEY (property_id, year)
  ) STRICT;

  DELETE FROM sessions WHERE user_id IN (SELECT id FROM records WHERE entity = 'User' AND NOT fields ->> 'active');
  `,
  `
  CREATE INDEX whole_venues ON records (property_id) WHERE entity = 'Venue' AND fields ->> 'partIds' <> '[]';

  -- Setup now gets a copy of every dispatched order, so its devices download afresh.
  UPDATE accounts SET cursor_key = hex(randomblob(16))
    WHERE user_id IN (SELECT id FROM records WHERE entity = 'User' AND fields ->> 'department' = 'setup');

  CREATE TABLE dismissals (
    user_id TEXT NOT NULL,
    key TEXT NOT NULL,
    at INTEGER NOT NULL,
    PRIMARY KEY (user_id, key)
  ) STRICT;
  CREATE INDEX dismissals_by_time ON dismissals (user_id, at);

  -- A subscription ends with its sign-in. seq, date and cursor_key say how far its notices have been looked for.
  CREATE TABLE subscriptions (
    session_id TEXT PRIMARY KEY REFERENCES sessions ON DELETE CASCADE,
    endpoint TEXT NOT NULL UNIQUE,
    target TEXT NOT NULL,
    seq INTEGER NOT NULL DEFAULT 0,
    date TEXT NOT NULL DEFAULT '',
    cursor_key TEXT NOT NULL DEFAULT ''
  ) STRICT;

  CREATE TABLE pushes (
    session_id TEXT NOT NULL REFERENCES subscriptions ON DELETE CASCADE,
    key TEXT NOT NULL,
    event_id TEXT NOT NULL,
    state TEXT NOT NULL,
    attempts INTEGER NOT NULL DEFAULT 0,
    due_at INTEGER NOT NULL DEFAULT 0,
    PRIMARY KEY (session_id, key)
  ) STRICT;
  CREATE INDEX queued_pushes ON pushes (session_id, due_at) WHERE state = 'queued';
  `,
  `
  -- Operations now get more kinds of record, so their devices download afresh.
  DROP INDEX records_for_operations;
  CREATE INDEX records_for_operations ON records (property_id, seq)
    WHERE entity IN ('Property', 'User', 'MenuItem', 'EventOrder', 'Acknowledgement', 'EventSchedule');
  UPDATE accounts SET cursor_key = hex(randomblob(16))
    WHERE user_id IN (SELECT id FROM records WHERE entity = 'User' AND fields ->> 'role' = 'operations');

  -- The fields that records have frozen, as JSON, so that a record can be read and changed without them.
  CREATE TABLE frozen (
    record_id TEXT NOT NULL,
    field TEXT NOT NULL,
    length INTEGER NOT NULL,
    value TEXT NOT NULL,
    PRIMARY KEY (record_id, field)
  ) STRICT;

  -- A catalogue entry's name, whatever its case and spacing. The upgrade of the records fills it in.
  ALTER TABLE records ADD COLUMN name_key TEXT;
  CREATE INDEX entries_by_name ON records (property_id, entity, name_key) WHERE event_id = '';

  -- Each record as an epoch left it, once a later one has changed it. A history that was lost parted at such a point.
  CREATE TABLE former_records (
    id TEXT NOT NULL,
    seq INTEGER NOT NULL,
    version INTEGER NOT NULL,
    fields TEXT NOT NULL,
    PRIMARY KEY (id, seq)
  ) STRICT;
  CREATE TRIGGER epochs_leave_records AFTER UPDATE OF seq ON records
    WHEN old.entity <> 'EventSchedule' AND old.seq < (SELECT max(first_seq) FROM epochs)
    BEGIN INSERT INTO former_records VALUES (old.id, old.seq, old.version, old.fields); END;

  -- The version of a record in a lost history that a device has answered for, and the fields that it sent.
  CREATE TABLE given_back (
    id TEXT NOT NULL,
    property_id TEXT NOT NULL,
    lineage TEXT NOT NULL,
    version INTEGER NOT NULL,
    fields TEXT NOT NULL
  ) STRICT;
  CREATE INDEX given_back_by_record ON given_back (id);

  CREATE TABLE recoveries (property_id TEXT PRIMARY KEY, begun_at TEXT, ended_seq INTEGER NOT NULL) STRICT;

  CREATE TABLE calendar_links (
    user_id TEXT PRIMARY KEY,
    secret_hash TEXT NOT NULL UNIQUE,
    scope TEXT NOT NULL,
    language TEXT NOT NULL
  ) STRICT;

  CREATE INDEX follow_ups ON records (property_id, fields ->> 'followUpDate') WHERE entity = 'Event';
  CREATE INDEX open_payments ON records (property_id, fields ->> 'dueDate')
    WHERE entity = 'Payment' AND fields ->> 'receivedDate' IS NULL;
  `,
  `
  -- With the event's id, each page of a download finds the upcoming events without reading their blocks.
  DROP INDEX blocks_by_venue;
  CREATE INDEX blocks_by_venue ON records (fields ->> 'venueId', fields ->> 'start', event_id) WHERE entity = 'VenueBlock';
  `,
  `
  -- One index finds an event's records and its history, since each index by event costs a save pages of its own.
  DROP INDEX records_by_event;
  DROP INDEX records_by_file;
  CREATE INDEX records_by_file ON records (property_id, event_id, entity = 'HistoryEntry');
  `,
];
