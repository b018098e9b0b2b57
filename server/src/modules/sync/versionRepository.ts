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

export async function getEpoch(database: Database): Promise<string> {
  const result = await database.query<{ epoch: string }>('SELECT epoch FROM sync_epoch');
  return getSingleRow(result).epoch;
}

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
 * Upserts `rows` in one statement, giving each the owner's next version. An existing row has its
 * `updatedColumns` overwritten; a column that the new row omits becomes NULL.
 */
export async function saveVersionedRows(
  transaction: OwnerTransaction,
  table: 'exhibits' | 'reviews' | 'settings',
  updatedColumns: string[],
  rows: object[],
): Promise<void> {
  if (rows.length === 0) return;
  const firstVersion = await reserveVersions(transaction, rows.length);
  const versionedRows = rows.map((row, index) => ({
    owner_id: transaction.ownerId,
    version: firstVersion + index,
    ...row,
  }));
  const assignments = updatedColumns.map((column) => `${column} = excluded.${column}`);
  await transaction.client.query(
    `INSERT INTO ${table} SELECT * FROM json_populate_recordset(NULL::${table}, $1)
     ON CONFLICT ON CONSTRAINT ${table}_pkey
     DO UPDATE SET version = excluded.version, ${assignments.join(', ')}`,
    [JSON.stringify(versionedRows)],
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
