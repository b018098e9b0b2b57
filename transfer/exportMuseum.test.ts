import { strToU8 } from 'fflate';

import { storeExhibits } from '@/repositories/exhibitRepository';
import { buildExhibit } from '@/test/support/factories';
import { createFakeServices } from '@/test/support/fakeServices';
import { addPhotoExhibit, createTestTask, exportArchive } from '@/test/support/transfer';

const EXHIBIT_ID = 'abcdef12-0000-4000-8000-000000000000';
const MEDIA_ID = '00000000-0000-4000-8000-000000000001';

let services;

beforeEach(async () => {
  services = await createFakeServices();
});

describe('exportMuseum', () => {
  it('downloads the photo and cut-out that the device lacks', async () => {
    storeExhibits(services.database, [
      buildExhibit({
        id: EXHIBIT_ID,
        number: 42,
        photoRemoteId: MEDIA_ID,
        cutoutRemoteId: MEDIA_ID,
      }),
    ]);
    async function downloadMedia(_exhibitId, kind) {
      await services.fileStore.writeMedia(kind, strToU8(kind));
      return kind;
    }

    const { entries } = await exportArchive(services, { downloadMedia });

    expect(Object.keys(entries)).toEqual([
      'photos/042-abcdef12.jpg',
      'cutouts/042-abcdef12.webp',
      'museum.json',
      'exhibits.csv',
    ]);
  });

  it.each([
    ['the server lacks', { photoRemoteId: MEDIA_ID }],
    ['has lost its file', { photoRemoteId: MEDIA_ID, photoFileName: 'deleted.jpg' }],
  ])('counts a photo that %s as missing', async (_cause, overrides) => {
    await addPhotoExhibit(services);
    storeExhibits(services.database, [buildExhibit(overrides)]);

    const { result } = await exportArchive(services);

    expect(result).toMatchObject({ exhibitCount: 2, photoCount: 1, missingPhotoCount: 1 });
  });

  it('stops downloading after three consecutive failures', async () => {
    storeExhibits(
      services.database,
      Array.from({ length: 10 }, () => buildExhibit({ photoRemoteId: MEDIA_ID })),
    );
    const downloadMedia = jest.fn().mockRejectedValue(new Error('Network Error'));

    await exportArchive(services, { downloadMedia });

    expect(downloadMedia).toHaveBeenCalledTimes(3);
  });

  it('writes valid JSON across several batches', async () => {
    storeExhibits(
      services.database,
      Array.from({ length: 501 }, () => buildExhibit()),
    );

    const { entries } = await exportArchive(services);

    expect(JSON.parse(Buffer.from(entries['museum.json']).toString()).exhibits).toHaveLength(501);
  });

  it('leaves no file when cancelled', async () => {
    storeExhibits(services.database, [buildExhibit()]);
    const task = createTestTask(({ phase }) => phase === 'packingRows');

    await expect(exportArchive(services, { task })).rejects.toMatchObject({ code: 'cancelled' });

    expect(services.fileStore.bytesByUri.size).toBe(0);
  });

  it.each([1, 2, 3, 4, 5])(
    'fails when write %i finds the disk full',
    async (failingWriteNumber) => {
      await addPhotoExhibit(services);
      let writeCount = 0;
      jest.spyOn(services.fileStore, 'createTemporaryFile').mockReturnValue({
        appendBytes() {
          writeCount += 1;
          if (writeCount === failingWriteNumber) throw new Error('ENOSPC');
        },
        close: () => 'memory:///temporary/partial.zip',
      });

      await expect(exportArchive(services)).rejects.toThrow('ENOSPC');
    },
  );

  it('stops at once when it is cancelled during a stalled download', async () => {
    storeExhibits(services.database, [
      buildExhibit({ photoRemoteId: services.crypto.createUuid() }),
    ]);
    const controller = new AbortController();
    const task = { ...createTestTask(), signal: controller.signal };
    const downloadMedia = () => new Promise(() => setTimeout(() => controller.abort()));

    await expect(exportArchive(services, { downloadMedia, task })).rejects.toMatchObject({
      code: 'cancelled',
    });
  });
});
