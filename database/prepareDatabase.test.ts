import { sql } from 'drizzle-orm';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { readCaptureSession } from '@/repositories/captureSessionRepository';
import { findExhibit, listYearCounts } from '@/repositories/exhibitRepository';
import { listPendingEntries } from '@/repositories/outboxRepository';
import { findPedestalRequest } from '@/repositories/pedestalRepository';
import { findReview } from '@/repositories/reviewRepository';
import { getSettings } from '@/repositories/settingsRepository';
import { accountState } from '@/repositories/syncStateRepository';
import { createTestDatabase, openMemoryDatabase } from '@/test/support/database';
import { addTestExhibit } from '@/test/support/factories';

import { prepareDatabase } from './prepareDatabase';

const CAMERA_ID = '00000000-0000-4000-8000-000000000001';
const DELETED_ID = '00000000-0000-4000-8000-000000000003';

function listSchemaStatements(database) {
  return database
    .values(sql`SELECT sql FROM sqlite_schema WHERE sql IS NOT NULL ORDER BY name`)
    .map(([statement]) => statement.replace(/\s+/g, ' '));
}

it('refuses a database from a newer release', async () => {
  const database = await createTestDatabase();
  database.run(sql`PRAGMA user_version = 999`);

  expect(() => prepareDatabase(database)).toThrow('Unsupported database schema version 999');
});

describe('a database of schema version 1', () => {
  let database;

  beforeEach(async () => {
    database = await openMemoryDatabase(
      readFileSync(path.join(__dirname, '../test/fixtures/museum-v1.sqlite')),
    );
    prepareDatabase(database);
  });

  it('gets the schema of a new database', async () => {
    expect(listSchemaStatements(database)).toEqual(
      listSchemaStatements(await createTestDatabase()),
    );
  });

  it('keeps the fields of an exhibit', () => {
    expect(findExhibit(database, CAMERA_ID)).toMatchObject({
      number: 1,
      title: 'Film camera, from another chapter',
      category: 'electronics',
      reasonText: 'Bought in Lisbon',
      disposalMethod: 'sold',
      priceMinor: 18_000,
      priceCurrency: 'EUR',
      boughtAt: '2023-01-01',
      lastUsedAt: '2023-02-01',
      letGoAt: '2024-01-01',
      photoFileName: '00000000-0000-4000-8000-000000000009.full.jpg',
    });
  });

  it('keeps every exhibit', () => {
    expect(listYearCounts(database)).toEqual([
      { year: 2026, exhibitCount: 1 },
      { year: 2024, exhibitCount: 1 },
    ]);
  });

  it('keeps the number of a deleted exhibit used', () => {
    expect(addTestExhibit(database).number).toBe(4);
  });

  it('keeps a review answer', () => {
    expect(findReview(database, CAMERA_ID).answer).toBe('no_regret');
  });

  it('keeps the display currency', () => {
    expect(getSettings(database).displayCurrency).toBe('KRW');
  });

  it('keeps a change that is not backed up', () => {
    expect(listPendingEntries(database)).toMatchObject([
      { recordType: 'exhibit', recordId: DELETED_ID, revision: 1 },
    ]);
  });

  it('keeps a pending pedestal', () => {
    expect(findPedestalRequest(database, CAMERA_ID).region).toEqual({
      x: 0.1,
      y: 0.2,
      width: 0.5,
      height: 0.6,
    });
  });

  it('keeps the sign-in', () => {
    expect(accountState.read(database).linkedProviders).toEqual(['google']);
  });

  it('keeps a draft', () => {
    expect(readCaptureSession(database).current.draft.name).toBe('청바지');
  });
});
