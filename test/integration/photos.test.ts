import { getPendingBackup, retryRefusedRecords } from '@/repositories/backupRepository';

import {
  dropRequest,
  blockResponses,
  interceptRequests,
  recordRoutes,
  respondWithError,
  restoreRequests,
} from './support/interceptors';
import { setUpTestServer } from './support/setUpTestServer';
import { createLinkedDevices, syncInOrder } from './support/testDevice';
import { waitUntil } from './support/waitUntil';

const TRUNCATED_JPEG = Uint8Array.of(0xff, 0xd8, 0xff, 0xe0);

const server = setUpTestServer();

/** The first device has an exhibit with a photo, and has not synced it. */
async function createUnsyncedPhoto(bytes?: Uint8Array) {
  const { first, second } = await createLinkedDevices(server);
  const photoId = await first.storePhoto(bytes);
  const { id } = first.addExhibit({ name: 'Lamp', photoRemoteId: photoId });
  return { first, second, id, photoId };
}

describe('another device', () => {
  it('downloads only the thumbnail by itself', async () => {
    const { first, second, photoId } = await createUnsyncedPhoto();

    await syncInOrder(first, second);

    expect(second.fileStore.listMediaFileNames()).toEqual([`${photoId}.thumbnail.jpg`]);
  });

  it('downloads the full-size photo once, when it is first opened', async () => {
    const { first, second, id, photoId } = await createUnsyncedPhoto();
    await syncInOrder(first, second);
    const routes = recordRoutes();

    await second.engine.downloadFullSizeMedia(id, 'photo');
    const fileName = await second.engine.downloadFullSizeMedia(id, 'photo');

    expect(fileName).toBe(`${photoId}.full.jpg`);
    expect(routes).toEqual([`GET /media/${photoId}`]);
  });

  it('downloads a thumbnail that was uploaded after its exhibit arrived', async () => {
    const { first, second, id, photoId } = await createUnsyncedPhoto();
    interceptRequests(/^POST \/media/, dropRequest);
    await syncInOrder(first, second);
    restoreRequests();

    await syncInOrder(first, second);

    expect(second.findExhibit(id)?.photoThumbnailFileName).toBe(`${photoId}.thumbnail.jpg`);
  });

  it('discards a download whose exhibit was deleted meanwhile', async () => {
    const { first, second, id } = await createUnsyncedPhoto();
    await first.sync();
    const barrier = blockResponses(/^GET \/media/);
    await second.engine.syncNow();
    await waitUntil(barrier.isBlocking);

    second.deleteExhibit(id);
    barrier.release();
    await second.waitUntilIdle();

    expect(second.fileStore.listMediaFileNames()).toEqual([]);
  });
});

describe('a pulled edit', () => {
  it('keeps the files of an unchanged photo', async () => {
    const { first, second, id, photoId } = await createUnsyncedPhoto();
    await syncInOrder(first, second);

    second.editExhibit(id, { name: 'Mug' });
    await syncInOrder(second, first);

    expect(first.findExhibit(id)).toMatchObject({
      name: 'Mug',
      photoFileName: `${photoId}.full.jpg`,
    });
  });

  it('replaces the files of a changed photo', async () => {
    const { first, second, id } = await createUnsyncedPhoto();
    await syncInOrder(first, second);
    const newPhotoId = await second.storePhoto();

    second.editExhibit(id, { photoRemoteId: newPhotoId });
    await syncInOrder(second, first);

    expect(first.fileStore.listMediaFileNames()).toEqual([`${newPhotoId}.thumbnail.jpg`]);
  });
});

it.each([
  ['an upload', /^POST \/media/],
  ['a download', /^GET \/media/],
])('backs up a new save while %s is stalled', async (_transfer, routePattern) => {
  const { first, second } = await createUnsyncedPhoto();
  second.addExhibit({ name: 'Book', photoRemoteId: await second.storePhoto() });
  await second.sync();
  const barrier = blockResponses(routePattern);
  await first.engine.syncNow();
  await waitUntil(barrier.isBlocking);

  first.addExhibit({ name: 'Mug' });
  await first.engine.syncNow();

  expect(await first.listServerLabels()).toEqual(['1 Book', '2 Lamp', '3 Mug']);
});

it('counts a photo as waiting until its upload succeeds', async () => {
  const { first } = await createUnsyncedPhoto();
  interceptRequests(/^POST \/media/, dropRequest);

  await first.sync();

  expect(first.engine.getStatus().phase).toBe('unreachable');
  expect(getPendingBackup(first.database)).toMatchObject({ changeCount: 0, photoCount: 1 });
});

describe('a refused photo', () => {
  it('stays on the device and is listed with its code', async () => {
    const { first } = await createUnsyncedPhoto(TRUNCATED_JPEG);

    await first.sync();

    expect(first.fileStore.listMediaFileNames()).toHaveLength(2);
    expect(getPendingBackup(first.database).refusedRecords).toMatchObject([
      { subject: 'photo', errorCode: 'unsupported_media_type', exhibit: { number: 1 } },
    ]);
  });

  it("does not block another device's edit to its exhibit", async () => {
    const { first, second, id } = await createUnsyncedPhoto(TRUNCATED_JPEG);
    await syncInOrder(first, second);

    second.editExhibit(id, { name: 'Desk lamp' });
    await syncInOrder(second, first);

    expect(first.listLabels()).toEqual(['1 Desk lamp']);
  });

  it('is forgotten when the user replaces it', async () => {
    const { first, id } = await createUnsyncedPhoto(TRUNCATED_JPEG);
    await first.sync();

    first.editExhibit(id, { photoRemoteId: await first.storePhoto() });
    await first.sync();

    expect(first.engine.getStatus().phase).toBe('backed_up');
  });

  it.each(['an edit', 'a manual retry'])('is uploaded again after %s', async (trigger) => {
    const { first, id } = await createUnsyncedPhoto();
    interceptRequests(/^POST \/media/, respondWithError(413, 'quota_exceeded'));
    await first.sync();
    restoreRequests();

    if (trigger === 'an edit') first.editExhibit(id, { name: 'Desk lamp' });
    else retryRefusedRecords(first.database);
    await first.sync();

    expect(server.listMediaFiles(first.getOwnerId())).toHaveLength(2);
  });

  it('is reported as unreadable when its file is missing', async () => {
    const { first, photoId } = await createUnsyncedPhoto();
    first.fileStore.deleteMedia(`${photoId}.full.jpg`);

    await first.sync();

    expect(getPendingBackup(first.database).refusedRecords).toMatchObject([
      { errorCode: 'photo_unreadable' },
    ]);
  });
});
