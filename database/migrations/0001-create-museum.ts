export const CREATE_MUSEUM_STATEMENTS: readonly string[] = [
  // `number` is not unique here: two exhibits can share one until the server resolves the conflict.
  `CREATE TABLE exhibits (
    id TEXT NOT NULL PRIMARY KEY,
    number INTEGER NOT NULL,
    name TEXT NOT NULL,
    title TEXT NOT NULL,
    is_title_edited INTEGER NOT NULL,
    kind TEXT NOT NULL,
    category TEXT NOT NULL,
    is_category_edited INTEGER NOT NULL,
    reason_code TEXT NOT NULL,
    reason_text TEXT,
    disposal_method TEXT,
    price_minor INTEGER,
    price_currency TEXT,
    bought_at TEXT,
    last_used_at TEXT,
    let_go_at TEXT NOT NULL,
    photo_remote_id TEXT,
    cutout_remote_id TEXT,
    created_at TEXT NOT NULL,
    updated_at TEXT NOT NULL,
    edited_at TEXT NOT NULL,
    photo_file_name TEXT,
    photo_thumbnail_file_name TEXT,
    cutout_file_name TEXT,
    cutout_thumbnail_file_name TEXT,
    normalized_name TEXT NOT NULL,
    normalized_text TEXT NOT NULL
  ) STRICT`,
  `CREATE INDEX exhibits_by_number ON exhibits (number)`,
  // With the text in the index, a search reads table rows only for its matches.
  `CREATE INDEX exhibits_by_let_go_date ON exhibits (let_go_at, number, normalized_text)`,
  // Patterns, Year in review and Before you buy read these covering indexes instead of the table.
  `CREATE INDEX exhibits_by_reason ON exhibits
    (reason_code, let_go_at, number, price_minor, price_currency, disposal_method)`,
  `CREATE INDEX exhibits_by_category ON exhibits
    (category, let_go_at, number, id, bought_at, last_used_at, reason_code, normalized_name)`,

  `CREATE TABLE tombstones (
    id TEXT NOT NULL PRIMARY KEY,
    number INTEGER NOT NULL,
    created_at TEXT NOT NULL,
    deleted_at TEXT NOT NULL
  ) STRICT`,
  `CREATE INDEX tombstones_by_number ON tombstones (number)`,

  // No foreign key: a pull can deliver a review pages before its exhibit.
  `CREATE TABLE reviews (
    id TEXT NOT NULL PRIMARY KEY,
    due_at TEXT NOT NULL,
    outcome TEXT,
    answer TEXT,
    answered_at TEXT,
    updated_at TEXT NOT NULL,
    edited_at TEXT NOT NULL
  ) STRICT`,
  // Entries with the same due date are in rowid order, which is the order of the review queue.
  `CREATE INDEX open_reviews_by_due_date ON reviews (due_at) WHERE outcome IS NULL`,

  `CREATE TABLE open_review_counts (due_at TEXT NOT NULL PRIMARY KEY, review_count INTEGER NOT NULL) STRICT`,
  `CREATE TRIGGER count_open_review_after_insert AFTER INSERT ON reviews WHEN new.outcome IS NULL BEGIN
    INSERT INTO open_review_counts VALUES (new.due_at, 1)
      ON CONFLICT (due_at) DO UPDATE SET review_count = review_count + 1;
  END`,
  `CREATE TRIGGER count_open_review_after_update AFTER UPDATE OF due_at, outcome ON reviews
  WHEN old.due_at <> new.due_at OR old.outcome IS NOT new.outcome BEGIN
    INSERT INTO open_review_counts SELECT new.due_at, 1 WHERE new.outcome IS NULL
      ON CONFLICT (due_at) DO UPDATE SET review_count = review_count + 1;
    UPDATE open_review_counts SET review_count = review_count - 1
      WHERE due_at = old.due_at AND old.outcome IS NULL;
  END`,
  `CREATE TRIGGER count_open_review_after_delete AFTER DELETE ON reviews WHEN old.outcome IS NULL BEGIN
    UPDATE open_review_counts SET review_count = review_count - 1 WHERE due_at = old.due_at;
  END`,

  `CREATE TABLE settings (
    id TEXT NOT NULL PRIMARY KEY CHECK (id = 'settings'),
    display_currency TEXT NOT NULL,
    notifications_on INTEGER NOT NULL,
    edited_at TEXT NOT NULL
  ) STRICT`,

  `CREATE TABLE outbox (
    record_type TEXT NOT NULL,
    record_id TEXT NOT NULL,
    revision INTEGER NOT NULL,
    error_code TEXT,
    PRIMARY KEY (record_type, record_id)
  ) STRICT`,

  `CREATE INDEX refused_outbox_entries ON outbox (record_id) WHERE error_code IS NOT NULL`,

  `CREATE TABLE photo_uploads (
    exhibit_id TEXT NOT NULL PRIMARY KEY REFERENCES exhibits (id) ON DELETE CASCADE,
    photo_id TEXT NOT NULL,
    revision INTEGER NOT NULL,
    error_code TEXT
  ) STRICT`,
  `CREATE INDEX refused_photo_uploads ON photo_uploads (exhibit_id) WHERE error_code IS NOT NULL`,
  // A pulled photo arrives without its file, so only a photo from this device is queued.
  `CREATE TRIGGER queue_photo_after_insert AFTER INSERT ON exhibits
  WHEN new.photo_file_name IS NOT NULL AND new.photo_remote_id IS NOT NULL BEGIN
    INSERT INTO photo_uploads VALUES (new.id, new.photo_remote_id, 0, NULL);
  END`,
  `CREATE TRIGGER queue_photo_after_update AFTER UPDATE OF photo_remote_id ON exhibits
  WHEN old.photo_remote_id IS NOT new.photo_remote_id BEGIN
    DELETE FROM photo_uploads WHERE exhibit_id = new.id;
    INSERT INTO photo_uploads SELECT new.id, new.photo_remote_id, 0, NULL
      WHERE new.photo_file_name IS NOT NULL;
  END`,

  `CREATE INDEX exhibits_missing_thumbnail ON exhibits (let_go_at, number)
  WHERE (photo_remote_id IS NOT NULL AND photo_thumbnail_file_name IS NULL)
    OR (cutout_remote_id IS NOT NULL AND cutout_thumbnail_file_name IS NULL)`,
  `CREATE INDEX exhibits_missing_cutout ON exhibits (let_go_at, number)
  WHERE cutout_remote_id IS NOT NULL AND cutout_file_name IS NULL`,

  `CREATE TABLE local_state (key TEXT NOT NULL PRIMARY KEY, value TEXT NOT NULL) STRICT`,

  `CREATE TABLE pedestal_requests (
    exhibit_id TEXT NOT NULL PRIMARY KEY REFERENCES exhibits (id) ON DELETE CASCADE,
    action TEXT NOT NULL,
    region TEXT,
    error_code TEXT
  ) STRICT`,
  `CREATE TRIGGER delete_pedestal_request_after_photo_change AFTER UPDATE OF photo_remote_id ON exhibits
  WHEN old.photo_remote_id IS NOT new.photo_remote_id BEGIN
    DELETE FROM pedestal_requests WHERE exhibit_id = new.id;
  END`,

  `CREATE TABLE year_counts (year INTEGER NOT NULL PRIMARY KEY, exhibit_count INTEGER NOT NULL) STRICT`,
  `CREATE TRIGGER count_year_after_insert AFTER INSERT ON exhibits BEGIN
    INSERT INTO year_counts VALUES (substr(new.let_go_at, 1, 4), 1)
      ON CONFLICT (year) DO UPDATE SET exhibit_count = exhibit_count + 1;
  END`,
  `CREATE TRIGGER count_year_after_update AFTER UPDATE OF let_go_at ON exhibits
  WHEN old.let_go_at <> new.let_go_at BEGIN
    INSERT INTO year_counts VALUES (substr(new.let_go_at, 1, 4), 1)
      ON CONFLICT (year) DO UPDATE SET exhibit_count = exhibit_count + 1;
    UPDATE year_counts SET exhibit_count = exhibit_count - 1 WHERE year = substr(old.let_go_at, 1, 4);
  END`,
  `CREATE TRIGGER count_year_after_delete AFTER DELETE ON exhibits BEGIN
    UPDATE year_counts SET exhibit_count = exhibit_count - 1 WHERE year = substr(old.let_go_at, 1, 4);
  END`,
  `CREATE TRIGGER delete_empty_year AFTER UPDATE ON year_counts WHEN new.exhibit_count = 0 BEGIN
    DELETE FROM year_counts WHERE year = new.year;
  END`,

  `CREATE TABLE obsolete_files (file_name TEXT NOT NULL PRIMARY KEY) STRICT`,
  ...[
    'photo_file_name',
    'photo_thumbnail_file_name',
    'cutout_file_name',
    'cutout_thumbnail_file_name',
  ].flatMap((column) => [
    `CREATE TRIGGER discard_${column}_after_update AFTER UPDATE OF ${column} ON exhibits
    WHEN old.${column} IS NOT NULL AND old.${column} IS NOT new.${column} BEGIN
      INSERT INTO obsolete_files VALUES (old.${column}) ON CONFLICT DO NOTHING;
    END`,
    `CREATE TRIGGER discard_${column}_after_delete AFTER DELETE ON exhibits
    WHEN old.${column} IS NOT NULL BEGIN
      INSERT INTO obsolete_files VALUES (old.${column}) ON CONFLICT DO NOTHING;
    END`,
  ]),
];
