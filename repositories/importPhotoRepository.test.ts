import { createFakeServices } from '@/test/support/fakeServices';
import { addPickedPhoto } from '@/test/support/photos';
import { addPhotoExhibit } from '@/test/support/transfer';

import { deleteUnusedImportPhotos, importPhotoIdsState } from './importPhotoRepository';
import { storePhoto } from './mediaFileRepository';

describe('deleteUnusedImportPhotos', () => {
  it('keeps only the photos that an exhibit references', async () => {
    const services = await createFakeServices();
    const exhibit = await addPhotoExhibit(services);
    const unusedPhotoId = await storePhoto(services, addPickedPhoto(services.fileStore));
    importPhotoIdsState.write(services.database, [exhibit.photoRemoteId, unusedPhotoId]);

    deleteUnusedImportPhotos(services.database, services.fileStore);

    expect(services.fileStore.listMediaFileNames()).toEqual([
      exhibit.photoFileName,
      exhibit.photoThumbnailFileName,
    ]);
  });
});
