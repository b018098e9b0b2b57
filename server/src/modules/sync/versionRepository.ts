import { toArrayParameter } from '../../database/columns.js';
import type { Database } from '../../database/pool.js';
import { getSingleRow } from '../../database/rows.js';
import type { OwnerTransaction } from '../account/ownerLock.js';

const VERSIONED_TABLES = ['exhibits', 'reviews', 'settings'] as const;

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
  // Without its own LIMIT, each table is read to the end of the range for every page.
  const tableQueries = VERSIONED_TABLES.map(
    (table) => `(
      SELECT version FROM ${table} WHERE owner_id = $1 AND version > $2 AND version <= $3
      ORDER BY version LIMIT $4 + 1
    )`,
  );
  const { rows } = await database.query<{ version: number }>(
    `${tableQueries.join(' UNION ALL ')} ORDER BY version OFFSET $4 LIMIT 1`,
    [ownerId, range.after, range.through, maxRecordCount],
  );
  const [firstExcluded] = rows;
  return firstExcluded ? { after: range.after, through: firstExcluded.version - 1 } : range;
}

/** `insert` is faster, and requires that none of the rows is stored yet. */
export type SaveMode = 'insert' | 'upsert';

/**
 * Saves `rows` in one statement, giving each the owner's next version. A column that a row omits
 * becomes NULL.
 */
export async function saveVersionedRows<Column extends string>(
  transaction: OwnerTransaction,
  table: (typeof VERSIONED_TABLES)[number],
  columnTypes: Record<Column, string>,
  rows: Partial<Record<NoInfer<Column>, unknown>>[],
  mode: SaveMode,
): Promise<void> {
  if (rows.length === 0) return;
  const columns = Object.keys(columnTypes) as Column[];
  const parameters = columns.map((column, index) => `$${index + 3}::${columnTypes[column]}[]`);
  const assignments = columns.map((column) => `${column} = excluded.${column}`);
  const conflictClause = `ON CONFLICT ON CONSTRAINT ${table}_pkey
    DO UPDATE SET version = excluded.version, ${assignments.join()}`;
  const arrays = columns.map((column) =>
    toArrayParameter(
      columnTypes[column],
      rows.map((row) => row[column]),
    ),
  );
  await transaction.client.query(
    `WITH owner AS (
       UPDATE owners SET version = version + $2 WHERE id = $1 RETURNING version - $2 AS old_version
     )
     INSERT INTO ${table} (owner_id, version, ${columns.join()})
     SELECT $1, (SELECT old_version FROM owner) + ordinality, ${columns.join()}
     FROM unnest(${parameters.join()}) WITH ORDINALITY AS input (${columns.join()}, ordinality)
     ${mode === 'upsert' ? conflictClause : ''}`,
    [transaction.ownerId, rows.length, ...arrays],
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
