import { createReview } from '@/domain/reviews/review';
import { createTestDatabase } from '@/test/support/database';
import { addTestExhibit, buildEditContext, TEST_TODAY } from '@/test/support/factories';

import { findExhibit } from './exhibitRepository';
import { deleteExhibits } from './exhibitWriteRepository';
import { dequeueRecords, findQueuedIds } from './outboxRepository';
import {
  findReviewQueueStep,
  findReviewQueueSummary,
  listQueuedReviewIds,
} from './reviewQueueRepository';
import { respondToReviews, storeReviews } from './reviewRepository';

const AFTERNOON = { today: TEST_TODAY, isDueHourReached: true };

let database;
let queuedIds;

beforeEach(async () => {
  database = await createTestDatabase();
  for (const [name, letGoAt] of [
    ['Scheduled', '2026-05-17'],
    ['Due', '2026-05-16'],
    ['Retried', '2026-05-15'],
    ['Expired', '2026-05-14'],
  ]) {
    addTestExhibit(database, { name, letGoAt }, { today: letGoAt });
  }
  addTestExhibit(database, { name: 'Back-dated', letGoAt: '2026-05-15' });
  queuedIds = listQueuedReviewIds(database, AFTERNOON);
});

function saveResponse(reviewIds, response) {
  respondToReviews(database, { reviewIds, response }, buildEditContext());
}

describe.each([
  ['before 10:00', false, ['Retried', 'Back-dated'], 2],
  ['from 10:00', true, ['Retried', 'Due', 'Back-dated'], 3],
])('%s', (_period, isDueHourReached, expectedNames, reviewCount) => {
  const time = { today: TEST_TODAY, isDueHourReached };

  it('queues retries first, then due reviews in capture order', () => {
    const names = listQueuedReviewIds(database, time).map((id) => findExhibit(database, id)?.name);

    expect(names).toEqual(expectedNames);
  });

  it('summarizes the queue as its first exhibit and its length', () => {
    expect(findReviewQueueSummary(database, time)).toMatchObject({
      exhibit: { name: 'Retried' },
      reviewCount,
    });
  });
});

it('returns no summary when every due review has an outcome', () => {
  saveResponse(queuedIds, 'skip');

  expect(findReviewQueueSummary(database, AFTERNOON)).toBeNull();
});

it('subtracts a review once when its outcome changes twice', () => {
  saveResponse([queuedIds[1]], 'skip');
  saveResponse([queuedIds[1]], 'no_regret');

  expect(findReviewQueueSummary(database, AFTERNOON)?.reviewCount).toBe(2);
});

it('does not queue a review that was pulled before its exhibit', () => {
  storeReviews(database, [
    createReview({ id: 'orphan', letGoAt: '2026-05-16' }, buildEditContext()),
  ]);

  expect(listQueuedReviewIds(database, AFTERNOON)).not.toContain('orphan');
});

it('adds an answered review to the outbox', () => {
  dequeueRecords(database, 'review', queuedIds);

  saveResponse([queuedIds[0]], 'no_regret');

  expect(findQueuedIds(database, 'review', queuedIds)).toEqual([queuedIds[0]]);
});

describe('findReviewQueueStep', () => {
  it('advances past answered and deleted reviews', () => {
    saveResponse([queuedIds[0]], 'no_regret');
    deleteExhibits(database, [queuedIds[1]], buildEditContext());

    expect(findReviewQueueStep(database, queuedIds)).toMatchObject({
      exhibit: { name: 'Back-dated' },
      index: 2,
    });
  });

  it('omits a later review that already has an answer from the open ids', () => {
    saveResponse([queuedIds[1]], 'some_regret');

    expect(findReviewQueueStep(database, queuedIds)?.openReviewIds).toEqual([
      queuedIds[0],
      queuedIds[2],
    ]);
  });

  it('returns null after the last outcome', () => {
    saveResponse(queuedIds, 'no_regret');

    expect(findReviewQueueStep(database, queuedIds)).toBeNull();
  });
});
