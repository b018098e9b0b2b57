import { describe, expect, it } from 'vitest';

import { mergeExhibit, mergeReview, mergeSettings } from '../../src/modules/sync/merge.js';
import type { Review } from '../../src/modules/sync/recordSchemas.js';
import {
  answerReview,
  buildExhibit,
  buildReview,
  buildSettings,
  buildTombstone,
  editExhibit,
} from '../support/factories.js';

function mergeInBothOrders<T>(merge: (stored: T, incoming: T) => T, first: T, second: T) {
  return [merge(first, second), merge(second, first)];
}

describe('mergeExhibit', () => {
  const exhibit = buildExhibit({ photoRemoteId: 'photo-1' });

  it.each([
    ['name', { name: 'Cardigan' }],
    ['title', { title: 'The blue one', isTitleEdited: true }],
    ['kind', { kind: 'photo' }],
    ['category', { category: 'decor', isCategoryEdited: true }],
    ['reason', { reasonCode: 'other', reasonText: 'Itchy' }],
    ['disposalMethod', { disposalMethod: 'sold' }],
    ['price', { priceMinor: 4500, priceCurrency: 'EUR' }],
    ['dates', { boughtAt: '2020-01-01', lastUsedAt: '2021-01-01', letGoAt: '2022-01-01' }],
    ['photo', { photoRemoteId: 'photo-2' }],
  ] as const)('takes every field of the later %s edit', (group, changes) => {
    const edited = editExhibit(exhibit, group, changes);

    expect(mergeInBothOrders(mergeExhibit, exhibit, edited)).toEqual([edited, edited]);
  });

  it('keeps concurrent edits to different groups', () => {
    const renamed = editExhibit(exhibit, 'name', { name: 'Cardigan' });
    const sold = editExhibit(exhibit, 'disposalMethod', { disposalMethod: 'sold' }, 500);

    expect(mergeExhibit(sold, renamed)).toMatchObject({ name: 'Cardigan', disposalMethod: 'sold' });
  });

  it('never combines the dates of two edits', () => {
    const earlier = editExhibit(exhibit, 'dates', { boughtAt: '2026-02-01' }, 1);
    const later = editExhibit(exhibit, 'dates', { letGoAt: '2025-01-01' }, 2);

    expect(mergeExhibit(earlier, later)).toMatchObject({ boughtAt: null, letGoAt: '2025-01-01' });
  });

  it('gives a tie to the greater serialized value', () => {
    const apron = editExhibit(exhibit, 'name', { name: 'Apron' });
    const vest = editExhibit(exhibit, 'name', { name: 'Vest' });

    expect(mergeInBothOrders(mergeExhibit, apron, vest)).toEqual([vest, vest]);
  });

  it('lets a deletion beat a later edit', () => {
    const tombstone = buildTombstone(exhibit);
    const edited = editExhibit(exhibit, 'name', { name: 'Cardigan' }, 1e12);

    expect(mergeInBothOrders(mergeExhibit, tombstone, edited)).toEqual([tombstone, tombstone]);
  });

  it('keeps the earlier of two deletions', () => {
    const earlier = { ...buildTombstone(exhibit), deletedAt: '2026-04-01T00:00:00.000Z' };
    const later = { ...earlier, deletedAt: '2026-05-01T00:00:00.000Z' };

    expect(mergeInBothOrders(mergeExhibit, earlier, later)).toEqual([earlier, earlier]);
  });

  it('keeps the cut-out while the photo is unchanged', () => {
    const stored = { ...exhibit, cutoutRemoteId: 'cutout-1' };

    expect(mergeExhibit(stored, exhibit)).toMatchObject({ cutoutRemoteId: 'cutout-1' });
  });

  it('clears the cut-out when the photo changes', () => {
    const stored = { ...exhibit, cutoutRemoteId: 'cutout-1' };
    const incoming = editExhibit(exhibit, 'photo', { photoRemoteId: 'photo-2' });

    expect(mergeExhibit(stored, incoming)).toMatchObject({ cutoutRemoteId: null });
  });
});

describe('mergeReview', () => {
  const review = buildReview({ editedAt: { schedule: 1, outcome: 0 } });
  const answered = answerReview(review, 'no_regret', 100);

  it.each(['skipped', null] as const)('lets an answer beat a later outcome of %s', (outcome) => {
    const later: Review = { ...review, outcome, editedAt: { schedule: 1, outcome: 200 } };

    expect(mergeInBothOrders(mergeReview, answered, later)).toEqual([answered, answered]);
  });

  it('takes the later of two answers', () => {
    const changed = answerReview(review, 'some_regret', 200);

    expect(mergeInBothOrders(mergeReview, answered, changed)).toEqual([changed, changed]);
  });

  it('keeps an answer and a concurrent reschedule', () => {
    const rescheduled = { ...review, dueAt: '2026-05-01', editedAt: { schedule: 300, outcome: 0 } };

    expect(mergeReview(answered, rescheduled)).toMatchObject({
      answer: 'no_regret',
      dueAt: '2026-05-01',
    });
  });
});

describe('mergeSettings', () => {
  it('keeps the stored default when neither side was edited', () => {
    const stored = buildSettings({ displayCurrency: 'EUR' });
    const incoming = buildSettings({ displayCurrency: 'USD' });

    expect(mergeSettings(stored, incoming).displayCurrency).toBe('EUR');
  });

  it('merges the currency and the notification switch independently', () => {
    const stored = buildSettings({
      displayCurrency: 'KRW',
      editedAt: { displayCurrency: 5, notificationsOn: 0 },
    });
    const incoming = buildSettings({
      notificationsOn: false,
      editedAt: { displayCurrency: 0, notificationsOn: 9 },
    });

    expect(mergeSettings(stored, incoming)).toEqual({
      displayCurrency: 'KRW',
      notificationsOn: false,
      editedAt: { displayCurrency: 5, notificationsOn: 9 },
    });
  });
});
