import { buildSelectList } from '../../database/columns.js';
import type { Database } from '../../database/pool.js';
import { getSingleRow } from '../../database/rows.js';
import type { OwnerTransaction } from '../account/ownerLock.js';
import {
  convertFromRow,
  convertToRow,
  EXHIBIT_COLUMN_TYPES,
  type ExhibitRow,
} from './exhibitRow.js';
import type { Exhibit, ExhibitRecord } from './recordSchemas.js';
import { type SaveMode, saveVersionedRows, type VersionRange } from './versionRepository.js';

const SELECT_EXHIBITS = `SELECT ${buildSelectList(EXHIBIT_COLUMN_TYPES)} FROM exhibits`;

async function queryExhibits(
  database: Database,
  sql: string,
  values: unknown[],
): Promise<ExhibitRecord[]> {
  const { rows } = await database.query<ExhibitRow>(sql, values);
  return rows.map(convertFromRow);
}

export function listExhibits(
  database: Database,
  ownerId: string,
  range: VersionRange,
): Promise<ExhibitRecord[]> {
  return queryExhibits(
    database,
    `${SELECT_EXHIBITS} WHERE owner_id = $1 AND version > $2 AND version <= $3 ORDER BY version`,
    [ownerId, range.after, range.through],
  );
}

export function findExhibitsByIds(
  database: Database,
  ownerId: string,
  ids: string[],
): Promise<ExhibitRecord[]> {
  const sql = `${SELECT_EXHIBITS} WHERE owner_id = $1 AND id = ANY($2)`;
  return queryExhibits(database, sql, [ownerId, ids]);
}

export function findExhibitsByNumbers(
  { client, ownerId }: OwnerTransaction,
  numbers: number[],
): Promise<ExhibitRecord[]> {
  const sql = `${SELECT_EXHIBITS} WHERE owner_id = $1 AND number = ANY($2)`;
  return queryExhibits(client, sql, [ownerId, numbers]);
}

export async function findLiveExhibit(
  database: Database,
  ownerId: string,
  id: string,
): Promise<Exhibit | undefined> {
  const [exhibit] = await findExhibitsByIds(database, ownerId, [id]);
  return exhibit?.deletedAt === null ? exhibit : undefined;
}

export async function findDeletedExhibitIds(
  { client, ownerId }: OwnerTransaction,
  ids: string[],
): Promise<Set<string>> {
  const { rows } = await client.query<{ id: string }>(
    'SELECT id FROM exhibits WHERE owner_id = $1 AND id = ANY($2) AND deleted_at IS NOT NULL',
    [ownerId, ids],
  );
  return new Set(rows.map((row) => row.id));
}

/** Includes tombstones, so that a number is never reused. */
export async function getMaxExhibitNumber({ client, ownerId }: OwnerTransaction): Promise<number> {
  const result = await client.query<{ number: number }>(
    'SELECT coalesce(max(number), 0) AS number FROM exhibits WHERE owner_id = $1',
    [ownerId],
  );
  return getSingleRow(result).number;
}

export async function isPhotoReferenced(
  database: Database,
  ownerId: string,
  mediaId: string,
): Promise<boolean> {
  const { rowCount } = await database.query(
    'SELECT FROM exhibits WHERE owner_id = $1 AND photo_remote_id = $2 LIMIT 1',
    [ownerId, mediaId],
  );
  return rowCount === 1;
}

export function saveExhibits(
  transaction: OwnerTransaction,
  exhibits: ExhibitRecord[],
  mode: SaveMode,
): Promise<void> {
  return saveVersionedRows(
    transaction,
    'exhibits',
    EXHIBIT_COLUMN_TYPES,
    exhibits.map(convertToRow),
    mode,
  );
}
