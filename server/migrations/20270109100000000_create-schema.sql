-- Up Migration

-- One row. Replacing the epoch invalidates every sync cursor.
CREATE TABLE sync_epoch (
  is_singleton boolean PRIMARY KEY DEFAULT true CHECK (is_singleton),
  epoch uuid NOT NULL DEFAULT gen_random_uuid()
);
INSERT INTO sync_epoch DEFAULT VALUES;

CREATE TABLE owners (
  id uuid PRIMARY KEY,
  -- The highest version assigned to any record of this owner.
  version bigint NOT NULL DEFAULT 0,
  recovery_code_hash bytea UNIQUE,
  created_at timestamptz NOT NULL DEFAULT now()
);

CREATE TABLE sessions (
  token_hash bytea PRIMARY KEY,
  owner_id uuid REFERENCES owners ON DELETE CASCADE,
  created_at timestamptz NOT NULL DEFAULT now(),
  -- A session outlives its deleted account, so that an offline device learns of the deletion.
  account_deleted_at timestamptz,
  CONSTRAINT sessions_owner_check CHECK ((owner_id IS NULL) = (account_deleted_at IS NOT NULL))
);
CREATE INDEX sessions_owner_id_index ON sessions (owner_id);

CREATE TABLE identities (
  provider text NOT NULL CHECK (provider IN ('apple', 'google')),
  subject text NOT NULL,
  owner_id uuid NOT NULL REFERENCES owners ON DELETE CASCADE,
  -- Apple only: kept so that account deletion can revoke it.
  refresh_token text,
  created_at timestamptz NOT NULL DEFAULT now(),
  PRIMARY KEY (provider, subject),
  UNIQUE (owner_id, provider)
);

CREATE TABLE exhibits (
  owner_id uuid NOT NULL REFERENCES owners ON DELETE CASCADE,
  id uuid NOT NULL,
  version bigint NOT NULL,
  number integer NOT NULL CHECK (number > 0),
  name text CHECK (char_length(name) <= 80),
  kind text CHECK (kind IN ('object', 'photo', 'file')),
  category text CHECK (category IN (
    'clothing', 'shoes', 'electronics', 'books', 'kitchen', 'furniture',
    'toys', 'beauty', 'stationery', 'decor', 'digital', 'other'
  )),
  is_category_edited boolean,
  title text CHECK (char_length(title) <= 240),
  is_title_edited boolean,
  reason_code text CHECK (reason_code IN (
    'never_used', 'broken', 'outgrown', 'duplicate', 'no_space', 'changed_taste', 'other'
  )),
  reason_text text CHECK (char_length(reason_text) <= 140),
  disposal_method text CHECK (disposal_method IN (
    'donated', 'sold', 'given_away', 'recycled', 'thrown_away', 'deleted'
  )),
  price_minor bigint CHECK (price_minor BETWEEN 0 AND 9999999999),
  price_currency text CHECK (price_currency ~ '^[A-Z]{3}$'),
  bought_at date,
  last_used_at date,
  let_go_at date,
  -- No foreign key to media: a record syncs before its photo is uploaded.
  photo_remote_id uuid,
  cutout_remote_id uuid,
  created_at timestamptz NOT NULL,
  updated_at timestamptz,
  deleted_at timestamptz,
  -- One logical clock per field group, in epoch milliseconds.
  name_edited_at bigint,
  title_edited_at bigint,
  kind_edited_at bigint,
  category_edited_at bigint,
  reason_edited_at bigint,
  disposal_method_edited_at bigint,
  price_edited_at bigint,
  dates_edited_at bigint,
  photo_edited_at bigint,
  PRIMARY KEY (owner_id, id),
  -- Deferred, because one batch can move a number from one exhibit to another.
  UNIQUE (owner_id, number) DEFERRABLE INITIALLY DEFERRED,
  CONSTRAINT exhibits_price_check CHECK (price_minor IS NULL OR price_currency IS NOT NULL),
  CONSTRAINT exhibits_lifecycle_check CHECK (
    bought_at <= last_used_at AND last_used_at <= let_go_at AND bought_at <= let_go_at
  ),
  CONSTRAINT exhibits_cutout_check CHECK (cutout_remote_id IS NULL OR photo_remote_id IS NOT NULL),
  CONSTRAINT exhibits_live_check CHECK (
    deleted_at IS NOT NULL OR num_nulls(
      name, kind, category, is_category_edited, title, is_title_edited, reason_code, let_go_at,
      updated_at, name_edited_at, title_edited_at, kind_edited_at, category_edited_at,
      reason_edited_at, disposal_method_edited_at, price_edited_at, dates_edited_at,
      photo_edited_at
    ) = 0
  ),
  CONSTRAINT exhibits_tombstone_check CHECK (
    deleted_at IS NULL OR num_nonnulls(
      name, kind, category, title, reason_code, reason_text, disposal_method, price_minor,
      price_currency, bought_at, last_used_at, let_go_at, photo_remote_id
    ) = 0
  )
);
CREATE INDEX exhibits_version_index ON exhibits (owner_id, version);
CREATE INDEX exhibits_photo_index ON exhibits (owner_id, photo_remote_id)
  WHERE photo_remote_id IS NOT NULL;
CREATE INDEX exhibits_cutout_index ON exhibits (owner_id, cutout_remote_id)
  WHERE cutout_remote_id IS NOT NULL;
-- Every push of reviews looks for their deleted exhibits.
CREATE INDEX exhibits_tombstone_index ON exhibits (owner_id, id) WHERE deleted_at IS NOT NULL;

CREATE TABLE reviews (
  owner_id uuid NOT NULL REFERENCES owners ON DELETE CASCADE,
  -- The exhibit's id. No foreign key: a review can be pushed one batch before its exhibit.
  id uuid NOT NULL,
  version bigint NOT NULL,
  due_at date NOT NULL,
  outcome text CHECK (outcome IN ('answered', 'skipped')),
  answer text CHECK (answer IN ('no_regret', 'some_regret')),
  answered_at timestamptz,
  updated_at timestamptz NOT NULL,
  schedule_edited_at bigint NOT NULL,
  outcome_edited_at bigint NOT NULL,
  PRIMARY KEY (owner_id, id),
  CONSTRAINT reviews_answered_check CHECK (
    (outcome IS NOT DISTINCT FROM 'answered') = (answer IS NOT NULL)
  )
);
CREATE INDEX reviews_version_index ON reviews (owner_id, version);

CREATE TABLE settings (
  owner_id uuid PRIMARY KEY REFERENCES owners ON DELETE CASCADE,
  version bigint NOT NULL,
  display_currency text NOT NULL CHECK (display_currency ~ '^[A-Z]{3}$'),
  notifications_on boolean NOT NULL,
  display_currency_edited_at bigint NOT NULL,
  notifications_on_edited_at bigint NOT NULL
);

CREATE TABLE media (
  owner_id uuid NOT NULL REFERENCES owners ON DELETE CASCADE,
  id uuid NOT NULL,
  storage_key text NOT NULL UNIQUE,
  content_type text NOT NULL CHECK (content_type IN ('image/jpeg', 'image/webp')),
  -- The full-size file and its thumbnail together.
  byte_count integer NOT NULL CHECK (byte_count > 0),
  created_at timestamptz NOT NULL DEFAULT now(),
  PRIMARY KEY (owner_id, id)
);

-- Columns as rate-limiter-flexible requires them. Unlogged, so counting a request never waits for
-- a WAL flush; a crash only resets the counters.
CREATE UNLOGGED TABLE rate_limits (
  key varchar(255) PRIMARY KEY,
  points integer NOT NULL DEFAULT 0,
  expire bigint
);

-- Down Migration

DROP TABLE rate_limits, media, settings, reviews, exhibits, identities, sessions, owners, sync_epoch;
