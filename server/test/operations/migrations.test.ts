import fs from 'node:fs/promises';
import { pino } from 'pino';
import { describe, expect, it, onTestFinished } from 'vitest';

import { createDatabaseIfMissing, dropDatabase } from '../../dev/database.js';
import { withConnection } from '../../src/database/connection.js';
import { migrateDatabase } from '../../src/database/migrate.js';
import { createClient } from '../support/client.js';
import { generateDatabaseUrl } from '../support/database.js';
import { setUpTestServer } from '../support/testServer.js';

it('lets two instances migrate an empty database at once', async () => {
  const databaseUrl = generateDatabaseUrl();
  await createDatabaseIfMissing(databaseUrl);
  onTestFinished(() => dropDatabase(databaseUrl));
  const logger = pino({ level: 'silent' });

  const results = await Promise.allSettled([1, 2].map(() => migrateDatabase(databaseUrl, logger)));

  expect(results).toMatchObject([{ status: 'fulfilled' }, { status: 'fulfilled' }]);
});

describe('a migrated database of release 1.0', () => {
  const server = setUpTestServer({
    async prepareDatabase(databaseUrl) {
      const dump = await fs.readFile(
        new URL('../fixtures/release-1.0.sql', import.meta.url),
        'utf8',
      );
      await withConnection(databaseUrl, (client) => client.query(dump));
    },
  });

  it('serves its museum to its existing session', async () => {
    const headers = { authorization: 'Bearer fixture-token' };

    const response = await server.app.inject({ url: '/sync', headers });

    expect(response.json()).toMatchObject({
      exhibits: [
        { number: 1, name: 'Wool sweater', priceMinor: 8900, boughtAt: '2023-01-01' },
        { number: 2, name: '믹서기', title: 'ミキサー 🥤', priceMinor: 9_999_999_999 },
        { number: 3, deletedAt: '2026-03-02T10:00:00.000Z' },
      ],
      reviews: [{ answer: 'no_regret' }, { answer: null, dueAt: '2026-03-31' }],
      settings: { displayCurrency: 'KRW' },
    });
  });

  it('accepts its recovery code', async () => {
    const client = await createClient(server);

    const response = await client.redeemRecoveryCode('AAAA-BBBB-CCCC-DDDD-EEEE-FFFF');

    expect(response.json()).toMatchObject({ isMerged: true, linkedProviders: ['google'] });
  });

  it('accepts its own records from a device that signs in, and has their photos', async () => {
    const client = await createClient(server);
    await client.signIn('google', 'fixture-subject');
    const { exhibits, reviews } = await client.pull();

    const response = await client.push({ exhibits, reviews });

    expect(exhibits).toHaveLength(3);
    expect(response).toEqual({ rejectedRecords: [], missingMediaIds: [] });
  });
});
