import { createTestDatabase } from '@/test/support/database';
import { addTestExhibit, buildEditContext } from '@/test/support/factories';

import { getPendingBackup, hasUnsyncedChanges } from './backupRepository';
import { updateExhibits } from './exhibitWriteRepository';
import { completeEntries, listPendingEntries, refuseEntry } from './outboxRepository';
import { dequeuePhotoUploads } from './photoUploadRepository';
import { updateSettings } from './settingsRepository';

it('does not count the default settings as a change', async () => {
  const database = await createTestDatabase();

  expect([hasUnsyncedChanges(database), getPendingBackup(database).changeCount]).toEqual([
    false,
    0,
  ]);
});

it('counts a chosen setting as a change', async () => {
  const database = await createTestDatabase();

  updateSettings(database, { notificationsOn: false }, buildEditContext());

  expect([hasUnsyncedChanges(database), getPendingBackup(database).changeCount]).toEqual([true, 1]);
});

it('counts an exhibit with its review as one change, and its photo separately', async () => {
  const database = await createTestDatabase();

  addTestExhibit(database, { photoRemoteId: 'photo' });
  addTestExhibit(database);

  expect(getPendingBackup(database)).toMatchObject({ changeCount: 2, photoCount: 1 });
});

it('does not count an uploaded photo when its exhibit is edited', async () => {
  const database = await createTestDatabase();
  const { id } = addTestExhibit(database, { photoRemoteId: 'photo' });
  completeEntries(database, listPendingEntries(database));
  dequeuePhotoUploads(database, [id]);

  updateExhibits(database, { exhibitIds: [id], changes: { name: 'Lamp' } }, buildEditContext());

  expect(getPendingBackup(database)).toMatchObject({ changeCount: 1, photoCount: 0 });
});

it('lists refused settings without an exhibit', async () => {
  const database = await createTestDatabase();

  for (const entry of listPendingEntries(database)) refuseEntry(database, entry, 'invalid_record');

  expect(getPendingBackup(database).refusedRecords).toEqual([
    { subject: 'settings', errorCode: 'invalid_record', exhibit: null },
  ]);
});

it('counts each refused exhibit once and lists the first 20', async () => {
  const database = await createTestDatabase();
  completeEntries(database, listPendingEntries(database));
  Array.from({ length: 25 }, () => addTestExhibit(database));

  for (const entry of listPendingEntries(database)) refuseEntry(database, entry, 'quota_exceeded');

  const { changeCount, refusedCount, refusedRecords } = getPendingBackup(database);
  expect([changeCount, refusedCount, refusedRecords.length]).toEqual([0, 25, 20]);
});
