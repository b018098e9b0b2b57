import { buildEditContext } from '@/test/support/factories';

import { createReview, respondToReview } from './review';

const OPEN_REVIEW = createReview({ id: 'a', letGoAt: '2026-05-16' }, buildEditContext());
const ANSWERED_REVIEW = respondToReview(OPEN_REVIEW, 'no_regret', 5000);

describe('createReview', () => {
  it.each([
    ['2026-06-15', '2026-07-15'],
    ['2026-05-17', '2026-06-16'],
    ['2026-05-16', '2026-06-15'],
    ['2020-01-01', '2026-06-15'],
  ])('makes an exhibit let go on %s due on %s', (letGoAt, expected) => {
    expect(createReview({ id: 'a', letGoAt }, buildEditContext()).dueAt).toBe(expected);
  });
});

describe('respondToReview', () => {
  it('records an answer with its time', () => {
    expect(ANSWERED_REVIEW).toMatchObject({
      outcome: 'answered',
      answer: 'no_regret',
      answeredAt: '1970-01-01T00:00:05.000Z',
    });
  });

  it('stamps only the outcome group', () => {
    expect(ANSWERED_REVIEW.editedAt).toEqual({ schedule: 1781524800000, outcome: 5000 });
  });

  it('records a skip without an answer', () => {
    expect(respondToReview(OPEN_REVIEW, 'skip', 5000)).toMatchObject({
      outcome: 'skipped',
      answer: null,
      answeredAt: null,
    });
  });

  it('replaces a skip with an answer', () => {
    const skippedReview = respondToReview(OPEN_REVIEW, 'skip', 5000);

    expect(respondToReview(skippedReview, 'some_regret', 6000).answer).toBe('some_regret');
  });

  it('stamps a changed answer later than the previous one when the clock is behind', () => {
    expect(respondToReview(ANSWERED_REVIEW, 'some_regret', 1000).editedAt.outcome).toBe(5001);
  });

  it.each(['skip', 'no_regret'] as const)('ignores %s after the answer no_regret', (response) => {
    expect(respondToReview(ANSWERED_REVIEW, response, 6000)).toBe(ANSWERED_REVIEW);
  });
});
