import { buildSelectList, type ColumnTypes } from '../../database/columns.js';
import type { Database } from '../../database/pool.js';
import type { OwnerTransaction } from '../account/ownerLock.js';
import type { Review } from './recordSchemas.js';
import { type SaveMode, saveVersionedRows, type VersionRange } from './versionRepository.js';

interface ReviewRow {
  id: string;
  due_at: string;
  outcome: Review['outcome'];
  answer: Review['answer'];
  answered_at: string | null;
  updated_at: string;
  schedule_edited_at: number;
  outcome_edited_at: number;
}

const REVIEW_COLUMN_TYPES: ColumnTypes<ReviewRow> = {
  id: 'uuid',
  due_at: 'date',
  outcome: 'text',
  answer: 'text',
  answered_at: 'timestamptz',
  updated_at: 'timestamptz',
  schedule_edited_at: 'bigint',
  outcome_edited_at: 'bigint',
};

const SELECT_REVIEWS = `SELECT ${buildSelectList(REVIEW_COLUMN_TYPES)} FROM reviews`;

function convertToRow(review: Review): ReviewRow {
  return {
    id: review.id,
    due_at: review.dueAt,
    outcome: review.outcome,
    answer: review.answer,
    answered_at: review.answeredAt,
    updated_at: review.updatedAt,
    schedule_edited_at: review.editedAt.schedule,
    outcome_edited_at: review.editedAt.outcome,
  };
}

function convertFromRow(row: ReviewRow): Review {
  return {
    id: row.id,
    dueAt: row.due_at,
    outcome: row.outcome,
    answer: row.answer,
    answeredAt: row.answered_at,
    updatedAt: row.updated_at,
    editedAt: { schedule: row.schedule_edited_at, outcome: row.outcome_edited_at },
  };
}

export async function listReviews(
  database: Database,
  ownerId: string,
  range: VersionRange,
): Promise<Review[]> {
  const { rows } = await database.query<ReviewRow>(
    `${SELECT_REVIEWS} WHERE owner_id = $1 AND version > $2 AND version <= $3 ORDER BY version`,
    [ownerId, range.after, range.through],
  );
  return rows.map(convertFromRow);
}

export async function findReviewsByIds(
  { client, ownerId }: OwnerTransaction,
  ids: string[],
): Promise<Review[]> {
  const { rows } = await client.query<ReviewRow>(
    `${SELECT_REVIEWS} WHERE owner_id = $1 AND id = ANY($2)`,
    [ownerId, ids],
  );
  return rows.map(convertFromRow);
}

export function saveReviews(
  transaction: OwnerTransaction,
  reviews: Review[],
  mode: SaveMode,
): Promise<void> {
  return saveVersionedRows(
    transaction,
    'reviews',
    REVIEW_COLUMN_TYPES,
    reviews.map(convertToRow),
    mode,
  );
}

export async function deleteReviews(
  { client, ownerId }: OwnerTransaction,
  ids: string[],
): Promise<void> {
  if (ids.length === 0) return;
  await client.query('DELETE FROM reviews WHERE owner_id = $1 AND id = ANY($2)', [ownerId, ids]);
}
