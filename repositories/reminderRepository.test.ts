import { addDays } from '@/domain/dates/calendarDate';
import { toTimestamp } from '@/domain/dates/timestamp';
import { createReview, respondToReview } from '@/domain/reviews/review';
import { addTestExhibit, buildEditContext, TEST_TODAY } from '@/test/support/factories';
import { createFakeServices } from '@/test/support/fakeServices';

import { deleteExhibits, updateExhibits } from './exhibitWriteRepository';
import { reconcileReminders } from './reminderRepository';
import { storeReviews } from './reviewRepository';
import { updateSettings } from './settingsRepository';

const context = buildEditContext();

let database;
let clock;
let notifier;

beforeEach(async () => {
  ({ database, clock, notifier } = await createFakeServices());
});

/** Returns the pending notifications in chronological order, with their times in UTC. */
async function runReconciliation() {
  await reconcileReminders(database, {
    clock,
    notifier,
    formatTitle: ({ exhibitTitle, reviewCount }) => `${exhibitTitle} (${reviewCount})`,
  });
  return notifier.scheduled
    .map(({ atMs, title }) => `${toTimestamp(atMs).slice(0, 16)} ${title}`)
    .sort();
}

function addExhibit(editedTitle, letGoAt = TEST_TODAY) {
  return addTestExhibit(database, { editedTitle, letGoAt }, { today: letGoAt });
}

describe('planning', () => {
  it('schedules the due notification and the retry together', async () => {
    addExhibit('Lamp');

    expect(await runReconciliation()).toEqual([
      '2026-07-15T10:00 Lamp (1)',
      '2026-07-16T10:00 Lamp (1)',
    ]);
  });

  it('schedules one notification and one retry for 60 exhibits of one day', async () => {
    for (let number = 1; number <= 60; number += 1) addExhibit(`Book ${number}`);

    expect(await runReconciliation()).toEqual([
      '2026-07-15T10:00 Book 1 (60)',
      '2026-07-16T10:00 Book 1 (60)',
    ]);
  });

  it('combines the retries and the new reviews of one day', async () => {
    addExhibit('Lamp', '2026-06-14');
    addExhibit('Mug');
    addExhibit('Vase');

    expect(await runReconciliation()).toEqual([
      '2026-07-14T10:00 Lamp (1)',
      '2026-07-15T10:00 Lamp (3)',
      '2026-07-16T10:00 Mug (2)',
    ]);
  });

  it('keeps only the earliest 32 notifications pending', async () => {
    for (let index = 0; index < 40; index += 1) addExhibit('Book', addDays('2026-05-17', index));

    const pending = await runReconciliation();

    expect(pending).toHaveLength(32);
    expect(pending.at(-1)).toBe('2026-07-17T10:00 Book (2)');
  });

  it('schedules only the retry of an exhibit that is back-dated after 10:00', async () => {
    addTestExhibit(database, { editedTitle: 'Lamp', letGoAt: '2020-01-01' });

    expect(await runReconciliation()).toEqual(['2026-06-16T10:00 Lamp (1)']);
  });

  it('schedules nothing for an expired review', async () => {
    addExhibit('Lamp', '2020-01-01');

    expect(await runReconciliation()).toEqual([]);
  });

  it('schedules nothing for a review that was pulled before its exhibit', async () => {
    storeReviews(database, [createReview({ id: 'orphan', letGoAt: TEST_TODAY }, context)]);

    expect(await runReconciliation()).toEqual([]);
  });

  it('keeps 10:00 local time across a daylight-saving transition', async () => {
    clock.setTimeZone('Europe/Madrid');
    addExhibit('Lamp', '2026-09-24');

    expect(await runReconciliation()).toEqual([
      '2026-10-24T08:00 Lamp (1)',
      '2026-10-25T09:00 Lamp (1)',
    ]);
  });
});

describe('after a change', () => {
  let lamp;

  beforeEach(async () => {
    lamp = addExhibit('Lamp');
    await runReconciliation();
    notifier.calls = [];
  });

  it('neither schedules nor cancels when nothing changed', async () => {
    await runReconciliation();

    expect(notifier.calls).toEqual([]);
  });

  it('leaves the notifications of other days untouched', async () => {
    const mug = addExhibit('Mug', '2026-06-01');

    await runReconciliation();

    expect(notifier.calls).toEqual([
      { method: 'schedule', reviewId: mug.id },
      { method: 'schedule', reviewId: mug.id },
    ]);
  });

  it('keeps the retry on the morning of the retry day', async () => {
    clock.setNow('2026-07-16T09:59:00Z');

    expect(await runReconciliation()).toEqual(['2026-07-16T10:00 Lamp (1)']);
  });

  it.each([
    [
      { editedTitle: 'Desk lamp' },
      ['2026-07-15T10:00 Desk lamp (1)', '2026-07-16T10:00 Desk lamp (1)'],
    ],
    [{ letGoAt: '2026-06-14' }, ['2026-07-14T10:00 Lamp (1)', '2026-07-15T10:00 Lamp (1)']],
  ])('follows the edit %j', async (changes, expected) => {
    updateExhibits(database, { exhibitIds: [lamp.id], changes }, context);

    expect(await runReconciliation()).toEqual(expected);
  });

  it('moves the notifications to the next review of the day when the first is deleted', async () => {
    addExhibit('Mug');
    deleteExhibits(database, [lamp.id], context);

    expect(await runReconciliation()).toEqual([
      '2026-07-15T10:00 Mug (1)',
      '2026-07-16T10:00 Mug (1)',
    ]);
  });

  it('cancels a review that another device answered', async () => {
    storeReviews(database, [
      respondToReview(createReview(lamp, context), 'no_regret', context.nowMs),
    ]);

    expect(await runReconciliation()).toEqual([]);
  });

  it('cancels everything when notifications are switched off', async () => {
    updateSettings(database, { notificationsOn: false }, context);

    expect(await runReconciliation()).toEqual([]);
  });

  it('cancels everything when the permission is revoked', async () => {
    notifier.currentPermission = 'denied';

    expect(await runReconciliation()).toEqual([]);
  });

  it('does not notify twice on one date after westward travel', async () => {
    clock.setNow('2026-07-15T11:00:00Z');
    clock.setTimeZone('America/Los_Angeles');

    expect(await runReconciliation()).toEqual(['2026-07-16T17:00 Lamp (1)']);
  });

  it('completes on the next run after the notifier fails', async () => {
    addExhibit('Mug');
    jest.spyOn(notifier, 'schedule').mockRejectedValueOnce(new Error('Scheduling failed'));
    await expect(runReconciliation()).rejects.toThrow('Scheduling failed');

    expect(await runReconciliation()).toEqual([
      '2026-07-15T10:00 Lamp (2)',
      '2026-07-16T10:00 Lamp (2)',
    ]);
  });
});
