-- Up Migration

-- Every push of reviews looks for their deleted exhibits.
CREATE INDEX exhibits_tombstone_index ON exhibits (owner_id, id) WHERE deleted_at IS NOT NULL;

-- Down Migration

DROP INDEX exhibits_tombstone_index;
