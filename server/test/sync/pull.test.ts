import { describe, expect, it } from 'vitest';

import { withTransaction } from '../../src/database/transaction.js';
import { pullChanges } from '../../src/modules/sync/pullService.js';
import { createClient } from '../support/client.js';
import { buildExhibit, buildExhibits, buildReview, buildSettings } from '../support/factories.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();

describe('GET /sync', () => {
  it('returns an empty museum for a new owner', async () => {
    const client = await createClient(server);

    expect(await client.pull()).toEqual({
      exhibits: [],
      reviews: [],
      settings: null,
      cursor: expect.any(String),
      hasMore: false,
      remainingCount: 0,
      requiresFullSync: false,
      ownerId: client.ownerId,
      linkedProviders: [],
      hasRecoveryCode: false,
    });
  });

  it('returns only the records changed since the cursor', async () => {
    const client = await createClient(server);
    await client.push({ exhibits: buildExhibits(2), settings: buildSettings() });
    const { cursor } = await client.pull();
    const added = buildExhibit({ number: 3 });

    await client.push({ exhibits: [added] });

    expect(await client.pull(cursor)).toMatchObject({ exhibits: [added], settings: null });
  });

  it('answers a poll with no change in under 400 bytes', async () => {
    const client = await createClient(server);
    await client.push({ exhibits: buildExhibits(20) });
    const { cursor } = await client.pull();

    const response = await client.request({ url: '/sync', query: { since: cursor } });

    expect(response.rawPayload.length).toBeLessThan(400);
  });

  it('splits 601 records of three types into pages of 500 and 101', async () => {
    const client = await createClient(server);
    const exhibits = buildExhibits(300);
    const reviews = exhibits.map(({ id }) => buildReview({ id }));
    const settings = buildSettings();
    await client.push({ exhibits });
    await client.push({ reviews, settings });

    const firstPage = await client.pull();
    const secondPage = await client.pull(firstPage.cursor);

    expect([firstPage, secondPage]).toMatchObject([
      { exhibits, reviews: reviews.slice(0, 200), hasMore: true, remainingCount: 101 },
      { exhibits: [], reviews: reviews.slice(200), settings, hasMore: false },
    ]);
  });

  it('has no second page for exactly 500 records with gaps in their versions', async () => {
    const client = await createClient(server);
    const exhibits = buildExhibits(500);
    await client.push({ exhibits });
    await client.push({ exhibits: exhibits.slice(0, 10) });

    const page = await client.pull();

    expect([page.exhibits.length, page.hasMore]).toEqual([500, false]);
  });

  it('returns UTC timestamps from a database in another time zone', async () => {
    const client = await createClient(server);
    await client.push({ exhibits: [buildExhibit({ createdAt: '2026-01-01T20:30:00.050Z' })] });

    const page = await withTransaction(server.pool, async (connection) => {
      await connection.query("SET LOCAL TIME ZONE 'Asia/Kathmandu'");
      return pullChanges(connection, client.ownerId, undefined);
    });

    expect(page.exhibits[0].createdAt).toBe('2026-01-01T20:30:00.050Z');
  });

  it('misses no record that commits during polling', async () => {
    const client = await createClient(server);
    const pulledIds = new Set<string>();
    let cursor: string | undefined;
    async function pullPage() {
      const page = await client.pull(cursor);
      for (const { id } of page.exhibits) pulledIds.add(id);
      cursor = page.cursor;
    }

    for (let round = 0; round < 20; round += 1) {
      const pushes = buildExhibits(3).map((exhibit) => client.push({ exhibits: [exhibit] }));
      await Promise.race(pushes).then(pullPage);
      await Promise.all(pushes);
    }
    await pullPage();

    expect(pulledIds.size).toBe(60);
  });

  it('compresses a page for a client that accepts gzip', async () => {
    const client = await createClient(server);
    await client.push({ exhibits: buildExhibits(20) });

    const response = await client.request({ url: '/sync', headers: { 'accept-encoding': 'gzip' } });

    expect(response.headers['content-encoding']).toBe('gzip');
  });
});

describe('requiresFullSync', () => {
  const exhibit = buildExhibit();
  const fullSyncPage = { requiresFullSync: true, exhibits: [exhibit] };

  async function createClientWithExhibit() {
    const client = await createClient(server);
    await client.push({ exhibits: [exhibit] });
    return client;
  }

  it('is set for the cursor of another owner', async () => {
    const client = await createClientWithExhibit();
    const { cursor } = await (await createClientWithExhibit()).pull();

    expect(await client.pull(cursor)).toMatchObject(fullSyncPage);
  });

  it('is set for a malformed cursor', async () => {
    const client = await createClientWithExhibit();

    expect(await client.pull('2026-01-01T00:00:00.000Z')).toMatchObject(fullSyncPage);
  });

  it('is set for a cursor that is ahead of the server', async () => {
    const client = await createClientWithExhibit();
    await client.push({ settings: buildSettings() });
    const { cursor } = await client.pull();

    await server.pool.query('UPDATE owners SET version = 1 WHERE id = $1', [client.ownerId]);

    expect(await client.pull(cursor)).toMatchObject(fullSyncPage);
  });

  it('is cleared by the cursor of the response that set it', async () => {
    const client = await createClientWithExhibit();
    const { cursor } = await client.pull('malformed');

    expect((await client.pull(cursor)).requiresFullSync).toBe(false);
  });
});
