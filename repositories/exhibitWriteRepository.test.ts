import { sql } from 'drizzle-orm';

import { outbox } from '@/database/schema';
import { createTestDatabase } from '@/test/support/database';
import { addTestExhibit, buildEditContext } from '@/test/support/factories';

import { findExhibit, listYearCounts } from './exhibitRepository';
import { deleteExhibits, updateExhibits } from './exhibitWriteRepository';
import { findReview, saveReviews } from './reviewRepository';

const context = buildEditContext();
let database;

beforeEach(async () => {
  database = await createTestDatabase();
  database.delete(outbox).run();
});

function listOutbox() {
  return database
    .select({ recordType: outbox.recordType, revision: outbox.revision })
    .from(outbox)
    .all();
}

function updateExhibit(exhibit, changes) {
  updateExhibits(database, { exhibitIds: [exhibit.id], changes }, context);
}

describe('addExhibits', () => {
  it.each(["Robert'); DROP TABLE exhibits;--", '{"a": 1}', '007', '👩‍👩‍👧 "バッグ" \\ 가방'])(
    'stores the name %p as text',
    (name) => {
      const exhibit = addTestExhibit(database, { name });

      expect(findExhibit(database, exhibit.id).name).toBe(name);
    },
  );

  it('reads back every field', () => {
    const exhibit = addTestExhibit(database, {
      priceMinor: 9_999_999_999,
      priceCurrency: 'KRW',
      editedTitle: 'Mine',
      photoRemoteId: 'photo',
    });

    expect(findExhibit(database, exhibit.id)).toEqual(exhibit);
  });

  it('never reuses the number of a deleted exhibit', () => {
    deleteExhibits(database, [addTestExhibit(database).id], context);

    expect(addTestExhibit(database).number).toBe(2);
  });

  it.each([
    ['2026-06-15', '2026-07-15'],
    ['2024-01-01', '2026-06-15'],
  ])('schedules the review of an exhibit let go on %s for %s', (letGoAt, expected) => {
    const exhibit = addTestExhibit(database, { letGoAt });

    expect(findReview(database, exhibit.id).dueAt).toBe(expected);
  });

  it('queues the exhibit and its review for sync', () => {
    addTestExhibit(database);

    expect(listOutbox()).toEqual([
      { recordType: 'exhibit', revision: 1 },
      { recordType: 'review', revision: 1 },
    ]);
  });

  it('writes nothing when a step fails', () => {
    database.run(sql`DROP TABLE reviews`);

    expect(() => addTestExhibit(database)).toThrow();
    expect(listYearCounts(database)).toEqual([]);
  });
});

describe('updateExhibits', () => {
  it('increases the outbox revision', () => {
    updateExhibit(addTestExhibit(database), { name: 'Scarf' });

    expect(listOutbox()).toContainEqual({ recordType: 'exhibit', revision: 2 });
  });

  it('moves an exhibit between year counts', () => {
    addTestExhibit(database, { letGoAt: '2025-03-01' });
    updateExhibit(addTestExhibit(database), { letGoAt: '2025-12-31' });

    expect(listYearCounts(database)).toEqual([{ year: 2025, exhibitCount: 2 }]);
  });

  it('reschedules an open review with the let-go date', () => {
    const exhibit = addTestExhibit(database);
    updateExhibit(exhibit, { letGoAt: '2026-06-01' });

    expect(findReview(database, exhibit.id).dueAt).toBe('2026-07-01');
  });

  it('keeps the schedule of a review that has an outcome', () => {
    const exhibit = addTestExhibit(database);
    saveReviews(database, [{ ...findReview(database, exhibit.id), outcome: 'skipped' }]);
    updateExhibit(exhibit, { letGoAt: '2026-06-01' });

    expect(findReview(database, exhibit.id).dueAt).toBe('2026-07-15');
  });

  it('does not bring back a deleted exhibit', () => {
    const exhibit = addTestExhibit(database);
    deleteExhibits(database, [exhibit.id], context);
    updateExhibit(exhibit, { name: 'Scarf' });

    expect(findExhibit(database, exhibit.id)).toBeNull();
  });
});

describe('deleteExhibits', () => {
  it('deletes the review', () => {
    const exhibit = addTestExhibit(database);
    deleteExhibits(database, [exhibit.id], context);

    expect(findReview(database, exhibit.id)).toBeNull();
  });

  it('queues only the tombstone', () => {
    deleteExhibits(database, [addTestExhibit(database).id], context);

    expect(listOutbox()).toEqual([{ recordType: 'exhibit', revision: 2 }]);
  });
});
