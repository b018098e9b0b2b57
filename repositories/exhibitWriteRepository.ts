import type { Database } from '@/database/database';
import { toTimestamp } from '@/domain/dates/timestamp';
import type { EditContext } from '@/domain/edits/editContext';
import { createExhibit } from '@/domain/exhibits/createExhibit';
import { editExhibit } from '@/domain/exhibits/editExhibit';
import type { Exhibit } from '@/domain/exhibits/exhibit';
import type { ExhibitInput } from '@/domain/exhibits/exhibitInput';
import { createReview, rescheduleReview } from '@/domain/reviews/review';

import {
  findExhibits,
  getHighestExhibitNumber,
  storeExhibits,
  storeTombstones,
} from './exhibitRepository';
import { enqueueRecords } from './outboxRepository';
import { findReview, saveReviews } from './reviewRepository';

// The user's changes to exhibits. Each writes its records and their outbox entries atomically.

export function saveExhibits(database: Database, exhibits: readonly Exhibit[]): void {
  database.transaction((transaction) => {
    storeExhibits(transaction, exhibits);
    enqueueRecords(
      transaction,
      'exhibit',
      exhibits.map((exhibit) => exhibit.id),
    );
  });
}

export interface NewExhibit {
  id: string;
  input: ExhibitInput;
}

/** Numbers the exhibits in the order given and schedules their reviews. */
export function addExhibits(
  database: Database,
  newExhibits: readonly NewExhibit[],
  context: EditContext,
): Exhibit[] {
  return database.transaction((transaction) => {
    const firstNumber = getHighestExhibitNumber(transaction) + 1;
    const exhibits = newExhibits.map(({ id, input }, index) =>
      createExhibit({ id, number: firstNumber + index }, input, context),
    );
    saveExhibits(transaction, exhibits);
    saveReviews(
      transaction,
      exhibits.map((exhibit) => createReview(exhibit, context)),
    );
    return exhibits;
  });
}

export interface ExhibitUpdate {
  exhibitIds: readonly string[];
  changes: Partial<ExhibitInput>;
}

function rescheduleOpenReview(database: Database, exhibit: Exhibit, context: EditContext): void {
  const review = findReview(database, exhibit.id);
  if (review?.outcome === null) {
    saveReviews(database, [rescheduleReview(review, exhibit.letGoAt, context)]);
  }
}

/** Ignores the ids of deleted exhibits. */
export function updateExhibits(
  database: Database,
  { exhibitIds, changes }: ExhibitUpdate,
  context: EditContext,
): void {
  database.transaction((transaction) => {
    const changedExhibits: Exhibit[] = [];
    for (const exhibit of findExhibits(transaction, exhibitIds)) {
      const editedExhibit = editExhibit(exhibit, changes, context);
      if (editedExhibit !== exhibit) changedExhibits.push(editedExhibit);
      if (editedExhibit.letGoAt !== exhibit.letGoAt) {
        rescheduleOpenReview(transaction, editedExhibit, context);
      }
    }
    saveExhibits(transaction, changedExhibits);
  });
}

export function deleteExhibits(
  database: Database,
  exhibitIds: readonly string[],
  { nowMs }: EditContext,
): void {
  database.transaction((transaction) => {
    const tombstones = findExhibits(transaction, exhibitIds).map(({ id, number, createdAt }) => ({
      id,
      number,
      createdAt,
      deletedAt: toTimestamp(nowMs),
    }));
    storeTombstones(transaction, tombstones);
    enqueueRecords(
      transaction,
      'exhibit',
      tombstones.map((tombstone) => tombstone.id),
    );
  });
}
