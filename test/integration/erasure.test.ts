import { randomUUID } from 'node:crypto';

import { blockResponses } from './support/interceptors';
import { setUpTestServer } from './support/setUpTestServer';
import { createLinkedDevices, createTestDevice, syncInOrder } from './support/testDevice';
import { waitUntil } from './support/waitUntil';

const server = setUpTestServer();

async function createSharedMuseum() {
  const { first, second, subject } = await createLinkedDevices(server);
  const { id } = first.addExhibit({ name: 'Lamp', photoRemoteId: await first.storePhoto() });
  await syncInOrder(first, second);
  return { first, second, subject, id, ownerId: first.getOwnerId() };
}

it('deletes an exhibit and its files from every device and the server', async () => {
  const { first, second, id, ownerId } = await createSharedMuseum();
  await second.engine.downloadFullSizeMedia(id, 'photo');

  first.deleteExhibit(id);
  await syncInOrder(first, second);
  await waitUntil(() => server.listMediaFiles(ownerId).length === 0);

  expect([second.findExhibit(id), second.findReview(id)]).toEqual([null, null]);
  expect(second.fileStore.listMediaFileNames()).toEqual([]);
});

describe('Delete all data', () => {
  it('removes the records and files from the device and the server', async () => {
    const { first, id, ownerId } = await createSharedMuseum();

    await first.completeAction(first.engine.deleteAllData());
    await waitUntil(() => server.listMediaFiles(ownerId).length === 0);

    expect([first.listLabels(), first.fileStore.listMediaFileNames()]).toEqual([[], []]);
    expect(await server.query('SELECT FROM exhibits WHERE id = $1', [id])).toEqual([]);
  });

  it('makes another device erase its copy after a 410, and say why', async () => {
    const { first, second } = await createSharedMuseum();
    await first.completeAction(first.engine.deleteAllData());

    await second.sync();

    expect([second.listLabels(), second.fileStore.listMediaFileNames()]).toEqual([[], []]);
    expect(second.engine.getStatus()).toMatchObject({
      hasDeletionNotice: true,
      linkedProviders: [],
    });
  });

  it('is not undone by the changes of a device that was offline', async () => {
    const { first, second, id } = await createSharedMuseum();
    second.editExhibit(id, { name: 'Desk lamp' });
    await first.completeAction(first.engine.deleteAllData());

    await second.signIn(randomUUID());

    expect(await server.query('SELECT FROM exhibits WHERE id = $1', [id])).toEqual([]);
  });

  it('succeeds without a notice when another device has already deleted the account', async () => {
    const { first, second } = await createSharedMuseum();
    await first.completeAction(first.engine.deleteAllData());

    const result = await second.completeAction(second.engine.deleteAllData());

    expect(result).toEqual({ status: 'erased' });
    expect(second.engine.getStatus().hasDeletionNotice).toBe(false);
  });

  it('interrupts a download and leaves no file', async () => {
    const { subject } = await createSharedMuseum();
    const device = await createTestDevice(server);
    const barrier = blockResponses(/^GET \/media/);
    const signingIn = device.signIn(subject);
    await waitUntil(barrier.isBlocking);

    await device.engine.deleteAllData();
    await signingIn;

    expect(device.fileStore.listMediaFileNames()).toEqual([]);
  });

  it('deletes nothing while a device with a session is offline', async () => {
    const { first } = await createSharedMuseum();
    first.network.setOnline(false);

    expect(await first.engine.deleteAllData()).toEqual({ status: 'failed', reason: 'offline' });
    expect(first.listLabels()).toEqual(['1 Lamp']);
  });

  it('asks for sign-in after a 401', async () => {
    const { first } = await createSharedMuseum();
    await first.revokeSession();

    const result = await first.completeAction(first.engine.deleteAllData());

    expect(result).toEqual({ status: 'failed', reason: 'sign_in_needed' });
  });
});

describe('signing out', () => {
  it('erases the local copy only', async () => {
    const { first, second } = await createSharedMuseum();

    await first.completeAction(first.engine.signOut({ isDataLossConfirmed: false }));

    expect(first.listLabels()).toEqual([]);
    expect(await second.listServerLabels()).toEqual(['1 Lamp']);
  });

  it('keeps an exhibit that is saved during its request', async () => {
    const { first } = await createSharedMuseum();
    const barrier = blockResponses(/^DELETE \/auth\/session/);
    const signingOut = first.completeAction(first.engine.signOut({ isDataLossConfirmed: false }));
    await waitUntil(barrier.isBlocking);

    first.addExhibit({ name: 'Mug' });
    barrier.release();
    await signingOut;

    expect(first.listLabels()).toEqual(['1 Mug']);
  });

  it('ends the session on the server', async () => {
    const { first, ownerId } = await createSharedMuseum();

    await first.completeAction(first.engine.signOut({ isDataLossConfirmed: false }));

    const sessions = await server.query('SELECT FROM sessions WHERE owner_id = $1', [ownerId]);
    expect(sessions).toHaveLength(1);
  });

  it.each([
    [false, 'confirmation_needed', 2],
    [true, 'erased', 0],
  ])(
    'with an unsynced change and isDataLossConfirmed %s returns %s',
    async (isDataLossConfirmed, status, expectedExhibitCount) => {
      const { first } = await createSharedMuseum();
      first.network.setOnline(false);
      first.addExhibit();

      expect(await first.engine.signOut({ isDataLossConfirmed })).toEqual({ status });
      expect(first.listExhibits()).toHaveLength(expectedExhibitCount);
    },
  );
});
