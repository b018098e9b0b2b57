import { UnreadableImageError } from '@/services/imageEncoder';
import { addTestExhibit, buildEditContext } from '@/test/support/factories';
import { createFakeServices } from '@/test/support/fakeServices';
import { addPickedPhoto } from '@/test/support/photos';

import { deleteExhibits, updateExhibits } from './exhibitWriteRepository';
import { deleteObsoleteFiles, storePhoto } from './mediaFileRepository';

let services;

beforeEach(async () => {
  services = await createFakeServices();
});

function storeSamplePhoto() {
  return storePhoto(services, addPickedPhoto(services.fileStore));
}

function listFilesAfterCleanup() {
  deleteObsoleteFiles(services.database, services.fileStore);
  return services.fileStore.listMediaFileNames();
}

it('refuses a file that is not an image', async () => {
  const uri = services.fileStore.addTemporaryFile('notes.jpg', new Uint8Array([1, 2, 3]));

  await expect(storePhoto(services, uri)).rejects.toThrow(UnreadableImageError);
});

it('leaves no photo behind when its thumbnail fails', async () => {
  const encodedUri = addPickedPhoto(services.fileStore);
  jest
    .spyOn(services.imageEncoder, 'encodeJpeg')
    .mockResolvedValueOnce(encodedUri)
    .mockRejectedValueOnce(new Error('ENOSPC'));

  await expect(storeSamplePhoto()).rejects.toThrow('ENOSPC');
  expect(services.fileStore.listMediaFileNames()).toEqual([]);
});

it('deletes the files of a deleted exhibit', async () => {
  const exhibit = addTestExhibit(services.database, { photoRemoteId: await storeSamplePhoto() });

  deleteExhibits(services.database, [exhibit.id], buildEditContext());

  expect(listFilesAfterCleanup()).toEqual([]);
});

it('keeps only the new files when a photo is replaced', async () => {
  const exhibit = addTestExhibit(services.database, { photoRemoteId: await storeSamplePhoto() });
  const photoRemoteId = await storeSamplePhoto();

  updateExhibits(
    services.database,
    { exhibitIds: [exhibit.id], changes: { photoRemoteId } },
    buildEditContext(),
  );

  expect(listFilesAfterCleanup()).toEqual([
    `${photoRemoteId}.full.jpg`,
    `${photoRemoteId}.thumbnail.jpg`,
  ]);
});
