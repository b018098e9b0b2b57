import type { Database } from '../../database/pool.js';
import { getSingleRow } from '../../database/rows.js';
import type { OwnerTransaction } from '../account/ownerLock.js';
import { reserveVersions } from '../account/repository.js';

/** The versions greater than `after` and not greater than `through`. */
export interface VersionRange {
  after: number;
  through: number;
}

export const ALL_VERSIONS: VersionRange = { after: 0, through: Number.MAX_SAFE_INTEGER };

export async function rotateEpoch(database: Database): Promise<void> {
  await database.query('UPDATE sync_epoch SET epoch = gen_random_uuid()');
}

/** Shortens `range` so that it contains at most `maxRecordCount` records. */
export async function limitVersionRange(
  database: Database,
  ownerId: string,
  range: VersionRange,
  maxRecordCount: number,
): Promise<VersionRange> {
  if (range.through - range.after <= maxRecordCount) return range;
  const { rows } = await database.query<{ version: number }>(
    `SELECT version FROM (
       SELECT owner_id, version FROM exhibits
       UNION ALL SELECT owner_id, version FROM reviews
       UNION ALL SELECT owner_id, version FROM settings
     ) AS records
     WHERE owner_id = $1 AND version > $2 AND version <= $3
     ORDER BY version OFFSET $4 LIMIT 1`,
    [ownerId, range.after, range.through, maxRecordCount],
  );
  const [firstExcluded] = rows;
  return firstExcluded ? { after: range.after, through: firstExcluded.version - 1 } : range;
}

/**
 * Upserts the `columns` of `rows` in one statement, giving each row the owner's next version.
 * A column that a row omits becomes NULL.
 */
export async function saveVersionedRows(
  transaction: OwnerTransaction,
  table: 'exhibits' | 'reviews' | 'settings',
  columns: string[],
  rows: object[],
): Promise<void> {
  if (rows.length === 0) return;
  const firstVersion = await reserveVersions(transaction, rows.length);
  const assignments = columns.map((column) => `${column} = excluded.${column}`);
  await transaction.client.query(
    `INSERT INTO ${table} (owner_id, version, ${columns.join()})
     SELECT $1, $2 + ordinality - 1, ${columns.join()}
     FROM jsonb_populate_recordset(NULL::${table}, $3) WITH ORDINALITY
     ON CONFLICT ON CONSTRAINT ${table}_pkey
     DO UPDATE SET version = excluded.version, ${assignments.join()}`,
    [transaction.ownerId, firstVersion, JSON.stringify(rows)],
  );
}

/** Counts exhibits, tombstones and reviews. */
export async function countRecords({ client, ownerId }: OwnerTransaction): Promise<number> {
  const result = await client.query<{ count: number }>(
    `SELECT (SELECT count(*) FROM exhibits WHERE owner_id = $1)
       + (SELECT count(*) FROM reviews WHERE owner_id = $1) AS count`,
    [ownerId],
  );
  return getSingleRow(result).count;
}
