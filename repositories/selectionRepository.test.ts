import { sql } from 'drizzle-orm';

import { createTestDatabase } from '@/test/support/database';
import { buildEditContext, buildExhibit } from '@/test/support/factories';

import { storeExhibits } from './exhibitRepository';
import { countGalleryExhibits } from './galleryRepository';
import { listPendingEntries } from './outboxRepository';
import { changeSelection } from './selectionRepository';

const SELL_ACTION = { type: 'update', changes: { disposalMethod: 'sold' } };

async function createSelection(exhibitOverrides = Array(450).fill({})) {
  const database = await createTestDatabase();
  const exhibits = exhibitOverrides.map((overrides, index) =>
    buildExhibit({ id: `exhibit-${index}`, number: index + 1, ...overrides }),
  );
  storeExhibits(database, exhibits);
  const exhibitIds = exhibits.map(({ id }) => id);
  const completedCounts = [];
  const applyAction = (action) =>
    changeSelection(database, { exhibitIds, action }, buildEditContext(), (completedCount) =>
      completedCounts.push(completedCount),
    );
  return { database, applyAction, completedCounts };
}

function failSecondBatch(database) {
  database.run(sql`
    CREATE TRIGGER fail_update BEFORE UPDATE ON exhibits WHEN new.number = 300
    BEGIN SELECT RAISE(ABORT, 'disk full'); END
  `);
}

it('updates the exhibits of every batch', async () => {
  const { database, applyAction } = await createSelection();

  await applyAction(SELL_ACTION);

  expect(countGalleryExhibits(database, { disposalMethod: 'sold' })).toBe(450);
});

it('deletes the exhibits of every batch', async () => {
  const { database, applyAction } = await createSelection();

  await applyAction({ type: 'delete' });

  expect(countGalleryExhibits(database, {})).toBe(0);
});

it('reports progress between batches', async () => {
  const { applyAction, completedCounts } = await createSelection();

  await applyAction(SELL_ACTION);

  expect(completedCounts).toEqual([200, 400]);
});

it('reports no progress for one batch', async () => {
  const { applyAction, completedCounts } = await createSelection([{}, {}]);

  await applyAction(SELL_ACTION);

  expect(completedCounts).toEqual([]);
});

it('queues the batches before a failure for sync', async () => {
  const { database, applyAction } = await createSelection();
  failSecondBatch(database);

  await expect(applyAction(SELL_ACTION)).rejects.toThrow();

  const entries = listPendingEntries(database);
  expect(entries.filter(({ recordType }) => recordType === 'exhibit')).toHaveLength(200);
});

it('requests pedestals only for exhibits with a photo and no cut-out', async () => {
  const { applyAction } = await createSelection([
    { photoRemoteId: 'photo-1' },
    { photoRemoteId: 'photo-2', cutoutRemoteId: 'cutout' },
    { photoRemoteId: null },
  ]);

  expect(await applyAction({ type: 'requestPedestals' })).toBe(1);
});
