import { readFileSync } from 'node:fs';

import { getSamplePhotoPath } from '@/test/support/photos';
import { exportArchive } from '@/test/support/transfer';

import { dropRequest, interceptRequests } from './support/interceptors';
import { setUpTestServer } from './support/setUpTestServer';
import { createLinkedDevices, syncInOrder } from './support/testDevice';

const server = setUpTestServer();

describe('an export on a device that has only thumbnails', () => {
  let device;

  const exportDevice = () =>
    exportArchive(device, { downloadMedia: device.engine.downloadFullSizeMedia });

  beforeEach(async () => {
    const { first, second } = await createLinkedDevices(server);
    for (const name of ['camera', 'lamp']) {
      const photoRemoteId = await first.storePhoto(readFileSync(getSamplePhotoPath(name)));
      first.addExhibit({ name, photoRemoteId });
    }
    await syncInOrder(first, second);
    device = second;
  });

  it('packs the full-size photos that the server sends', async () => {
    const responseBodies = [];
    interceptRequests(/^GET \/media/, async ({ send }) => {
      const response = await send();
      responseBodies.push(new Uint8Array(response.data));
      return response;
    });

    const { entries, result } = await exportDevice();

    const photoPaths = Object.keys(entries).filter((path) => path.startsWith('photos/'));
    expect(result).toMatchObject({ photoCount: 2, missingPhotoCount: 0 });
    expect(photoPaths.map((path) => entries[path])).toEqual(responseBodies);
  });

  it('counts a photo whose download fails as missing, and packs the next', async () => {
    interceptRequests(new RegExp(device.listExhibits()[0].photoRemoteId), dropRequest);

    const { result } = await exportDevice();

    expect(result).toMatchObject({ exhibitCount: 2, photoCount: 1, missingPhotoCount: 1 });
  });

  it('counts every photo as missing while offline', async () => {
    device.network.setOnline(false);

    const { result } = await exportDevice();

    expect(result).toMatchObject({ exhibitCount: 2, photoCount: 0, missingPhotoCount: 2 });
  });
});
