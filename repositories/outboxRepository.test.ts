import { createTestDatabase } from '@/test/support/database';

import { completeEntries, enqueueRecords, listPendingEntries } from './outboxRepository';

function listPendingKeys(database) {
  return listPendingEntries(database).map((entry) => `${entry.recordType} ${entry.recordId}`);
}

it('lists exhibits first, and the latest entry of each type at its head', async () => {
  const database = await createTestDatabase();
  enqueueRecords(database, 'review', ['b', 'a']);
  enqueueRecords(database, 'exhibit', ['b', 'c', 'a']);

  expect(listPendingKeys(database)).toEqual([
    'exhibit a',
    'exhibit c',
    'exhibit b',
    'review a',
    'review b',
    'settings settings',
  ]);
});

it('completes entries of different types and revisions', async () => {
  const database = await createTestDatabase();
  enqueueRecords(database, 'exhibit', ['a', 'b']);
  enqueueRecords(database, 'exhibit', ['b']);
  enqueueRecords(database, 'review', ['b']);

  completeEntries(database, listPendingEntries(database));

  expect(listPendingKeys(database)).toEqual([]);
});

it('keeps an entry that has reached the revision of another completed entry', async () => {
  const database = await createTestDatabase();
  enqueueRecords(database, 'exhibit', ['a', 'b']);
  enqueueRecords(database, 'exhibit', ['b']);
  const pushedEntries = listPendingEntries(database);
  enqueueRecords(database, 'exhibit', ['a']);

  completeEntries(database, pushedEntries);

  expect(listPendingKeys(database)).toEqual(['exhibit a']);
});
