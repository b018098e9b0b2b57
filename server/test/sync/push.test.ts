import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';

import { createClient, formatError } from '../support/client.js';
import {
  answerReview,
  buildExhibit,
  buildExhibits,
  buildReview,
  buildSettings,
  buildTombstone,
  editExhibit,
} from '../support/factories.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();

describe('POST /sync', () => {
  it.each([
    ['an empty name', { name: '' }],
    ['80 astral code points', { name: '🧥'.repeat(80) }],
    ['quotes and backslashes', { reasonText: `O'Neill's "best"; \\u0000 $1 --\n` }],
    ['text in array syntax', { name: 'NULL', title: '{a,b}', reasonText: ' , ' }],
    ['Japanese and Korean text', { name: 'セーター', title: '스웨터' }],
    ['a price of 0', { priceMinor: 0, priceCurrency: 'JPY' }],
    ['a ten-digit price', { priceMinor: 9_999_999_999, priceCurrency: 'KRW' }],
    ['three dates', { boughtAt: '1899-12-31', lastUsedAt: '2024-02-29', letGoAt: '2999-01-01' }],
    [
      'the extreme timestamps',
      { createdAt: '0001-01-01T00:00:00.001Z', updatedAt: '9999-12-31T23:59:59.990Z' },
    ],
    ['a disposal method', { disposalMethod: 'given_away' }],
  ] as const)('stores an exhibit with %s unchanged', async (_description, fields) => {
    const client = await createClient(server);
    const exhibit = buildExhibit(fields);

    await client.push({ exhibits: [exhibit] });

    expect((await client.pull()).exhibits).toEqual([exhibit]);
  });

  it('stores a repeated batch once', async () => {
    const client = await createClient(server);
    const batch = {
      exhibits: buildExhibits(3),
      reviews: [buildReview()],
      settings: buildSettings(),
    };

    await Promise.all([client.push(batch), client.push(batch)]);

    expect(await client.pull()).toMatchObject(batch);
  });

  it('versions stored exhibits in the order of their batch', async () => {
    const client = await createClient(server);
    const [first, second, third] = buildExhibits(3);
    await client.push({ exhibits: [first, second, third] });

    await client.push({ exhibits: [third, first, second] });

    expect((await client.pull()).exhibits.map(({ number }) => number)).toEqual([3, 1, 2]);
  });

  it('merges two copies of an exhibit within one batch', async () => {
    const client = await createClient(server);
    const exhibit = buildExhibit();

    await client.push({ exhibits: [editExhibit(exhibit, 'name', { name: 'Vest' }), exhibit] });

    expect((await client.pull()).exhibits).toMatchObject([{ name: 'Vest' }]);
  });

  it('returns the merged records to a sender whose copies were stale', async () => {
    const client = await createClient(server);
    const [exhibit, review] = [buildExhibit(), buildReview()];
    const editedAt = { displayCurrency: 1, notificationsOn: 0 };
    const current = {
      exhibits: [editExhibit(exhibit, 'name', { name: 'Vest' })],
      reviews: [answerReview(review, 'no_regret')],
      settings: buildSettings({ displayCurrency: 'KRW', editedAt }),
    };
    await client.push(current);
    const { cursor } = await client.pull();

    await client.push({ exhibits: [exhibit], reviews: [review], settings: buildSettings() });

    expect(await client.pull(cursor)).toMatchObject(current);
  });

  it('ignores a cutoutRemoteId sent by the client', async () => {
    const client = await createClient(server);
    const exhibit = buildExhibit({ photoRemoteId: randomUUID(), cutoutRemoteId: randomUUID() });

    await client.push({ exhibits: [exhibit] });

    expect((await client.pull()).exhibits).toMatchObject([{ cutoutRemoteId: null }]);
  });

  it('keeps a review that arrives before its exhibit', async () => {
    const client = await createClient(server);
    const exhibit = buildExhibit();

    await client.push({ reviews: [buildReview({ id: exhibit.id })] });
    await client.push({ exhibits: [exhibit] });

    expect((await client.pull()).reviews).toMatchObject([{ id: exhibit.id }]);
  });

  it('lists only the photos that are not uploaded yet', async () => {
    const client = await createClient(server);
    const uploaded = await client.addExhibitWithPhoto();
    const pending = buildExhibit({ number: 2, photoRemoteId: randomUUID() });

    const { missingMediaIds } = await client.push({ exhibits: [uploaded, pending] });

    expect(missingMediaIds).toEqual([pending.photoRemoteId]);
  });

  it('does not ask for a photo that lost the merge', async () => {
    const client = await createClient(server);
    const exhibit = await client.addExhibitWithPhoto();
    const stale = editExhibit(exhibit, 'photo', { photoRemoteId: randomUUID() }, -1);

    expect((await client.push({ exhibits: [stale] })).missingMediaIds).toEqual([]);
  });
});

describe('deleting an exhibit', () => {
  async function pushAndDeleteExhibit() {
    const client = await createClient(server);
    const exhibit = buildExhibit();
    const review = buildReview({ id: exhibit.id });
    await client.push({ exhibits: [exhibit], reviews: [review] });
    await client.push({ exhibits: [buildTombstone(exhibit)] });
    return { client, exhibit, review };
  }

  it('erases its text from the database', async () => {
    const { exhibit } = await pushAndDeleteExhibit();

    const sql = 'SELECT name, title FROM exhibits WHERE id = $1';
    expect((await server.pool.query(sql, [exhibit.id])).rows).toEqual([
      { name: null, title: null },
    ]);
  });

  it('deletes its review', async () => {
    const { client } = await pushAndDeleteExhibit();

    expect((await client.pull()).reviews).toEqual([]);
  });

  it('is not undone by a later edit', async () => {
    const { client, exhibit } = await pushAndDeleteExhibit();

    await client.push({ exhibits: [editExhibit(exhibit, 'name', { name: 'Vest' }, 1e12)] });

    expect((await client.pull()).exhibits).toEqual([buildTombstone(exhibit)]);
  });

  it('discards a late review without rejecting it', async () => {
    const { client, review } = await pushAndDeleteExhibit();

    const { rejectedRecords } = await client.push({ reviews: [answerReview(review, 'no_regret')] });

    expect(rejectedRecords).toEqual([]);
    expect((await client.pull()).reviews).toEqual([]);
  });
});

describe('PUT routes', () => {
  const exhibit = buildExhibit();
  const review = answerReview(buildReview(), 'some_regret');
  const settings = buildSettings();

  it.each([
    ['an exhibit', `/exhibits/${exhibit.id}`, exhibit, { exhibits: [exhibit] }],
    ['a review', `/reviews/${review.id}`, review, { reviews: [review] }],
    ['the settings', '/settings', settings, { settings }],
  ])('store %s', async (_description, url, body, expected) => {
    const client = await createClient(server);

    await client.request({ method: 'PUT', url, body });

    expect(await client.pull()).toMatchObject(expected);
  });

  it.each([
    ['an exhibit with another id', `/exhibits/${review.id}`, exhibit],
    ['a review with another id', `/reviews/${exhibit.id}`, review],
    ['an invalid record', '/settings', { ...settings, displayCurrency: '$' }],
  ])('refuse %s', async (_description, url, body) => {
    const client = await createClient(server);

    const response = await client.request({ method: 'PUT', url, body });

    expect(formatError(response)).toBe('400 invalid_request');
  });
});
