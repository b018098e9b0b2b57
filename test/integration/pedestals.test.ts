import { AxiosError } from 'axios';
import { readFileSync } from 'node:fs';

import { getPedestalState, type PhotoRegion } from '@/domain/pedestals/pedestal';
import {
  findPedestalRequest,
  removePedestal,
  requestPedestals,
} from '@/repositories/pedestalRepository';
import { getSamplePhotoPath } from '@/test/support/photos';

import {
  dropRequest,
  blockResponses,
  type Interceptor,
  interceptRequests,
  recordRoutes,
  respondWithError,
  restoreRequests,
} from './support/interceptors';
import { setUpTestServer } from './support/setUpTestServer';
import { createLinkedDevices, syncInOrder } from './support/testDevice';
import { waitUntil } from './support/waitUntil';

const CAMERA_PHOTO = readFileSync(getSamplePhotoPath('camera'));
const REGION = { x: 0.05, y: 0.05, width: 0.9, height: 0.9 };
const CREATE_ROUTE = /^POST .*\/pedestal/;

const server = setUpTestServer();

async function createPhotoExhibit({ isBlank = false } = {}) {
  const { first: device, second: otherDevice } = await createLinkedDevices(server);
  const photoId = await device.storePhoto(isBlank ? undefined : CAMERA_PHOTO);
  const { id } = device.addExhibit({ photoRemoteId: photoId });
  const findRequest = () => findPedestalRequest(device.database, id);
  return {
    device,
    otherDevice,
    id,
    photoId,
    findRequest,
    requestPedestal: (region?: PhotoRegion) =>
      device.saveChange(requestPedestals, { exhibitIds: [id], region }),
    getState: () => getPedestalState(device.findExhibit(id)!, findRequest()),
    listCutoutFiles: ({ fileStore } = device) =>
      fileStore.listMediaFileNames().filter((fileName) => fileName.endsWith('.webp')),
  };
}

async function createReadyPedestal() {
  const pedestal = await createPhotoExhibit();
  pedestal.requestPedestal();
  await syncInOrder(pedestal.device, pedestal.otherDevice);
  return pedestal;
}

describe('acceptance check 8: Put on pedestal', () => {
  let pedestal: Awaited<ReturnType<typeof createPhotoExhibit>>;
  let stopEngine: () => void;

  beforeEach(async () => {
    pedestal = await createPhotoExhibit();
    stopEngine = pedestal.device.engine.start();
    await pedestal.device.waitUntilIdle();
  });
  afterEach(() => stopEngine());

  it('becomes ready online, with the cut-out on the device', async () => {
    const { device, id, requestPedestal, getState, listCutoutFiles } = pedestal;

    requestPedestal();
    await device.waitUntilIdle();

    const { cutoutFileName, cutoutThumbnailFileName } = device.findExhibit(id)!;
    expect(getState()).toBe('ready');
    expect(listCutoutFiles()).toEqual([cutoutFileName, cutoutThumbnailFileName]);
  });

  it('stays pending offline, with the plain photo', async () => {
    const { device, id, photoId, requestPedestal, getState } = pedestal;
    device.network.setOnline(false);

    requestPedestal();
    await device.waitUntilIdle();

    expect(getState()).toBe('pending');
    expect(device.findExhibit(id)?.photoFileName).toBe(`${photoId}.full.jpg`);
  });

  it('completes after the connection is lost during the request', async () => {
    const { device, requestPedestal, getState } = pedestal;
    const barrier = blockResponses(CREATE_ROUTE);
    requestPedestal();
    await waitUntil(barrier.isBlocking);

    device.network.setOnline(false);
    restoreRequests();
    device.network.setOnline(true);
    await device.waitUntilIdle();

    expect(getState()).toBe('ready');
  });

  it('completes on reconnect', async () => {
    const { device, requestPedestal, getState } = pedestal;
    device.network.setOnline(false);
    requestPedestal();
    await device.waitUntilIdle();

    device.network.setOnline(true);
    await device.waitUntilIdle();

    expect(getState()).toBe('ready');
  });
});

it('gives another device both files of the cut-out', async () => {
  const { otherDevice, listCutoutFiles } = await createReadyPedestal();

  expect(listCutoutFiles(otherDevice)).toHaveLength(2);
});

it('fails with no_subject for a photo of a blank wall', async () => {
  const { device, requestPedestal, findRequest } = await createPhotoExhibit({ isBlank: true });
  requestPedestal();

  await device.sync();

  expect(findRequest()?.errorCode).toBe('no_subject');
});

it.each<[string, string, Interceptor]>([
  ['failed', 'a server timeout', respondWithError(504, 'cutout_timeout')],
  ['failed', 'a client timeout', () => Promise.reject(new AxiosError('', AxiosError.ETIMEDOUT))],
  ['pending', 'a full queue', respondWithError(503, 'cutout_queue_full')],
  ['pending', 'a rate limit', respondWithError(429, 'rate_limited')],
  ['pending', 'a dropped request', dropRequest],
])('is %s after %s', async (expectedState, _cause, interceptor) => {
  const { device, requestPedestal, getState } = await createPhotoExhibit({ isBlank: true });
  interceptRequests(CREATE_ROUTE, interceptor);
  requestPedestal();

  await device.sync();

  expect(getState()).toBe(expectedState);
});

it("fails with the code of its photo's refusal", async () => {
  const { device, requestPedestal, findRequest } = await createPhotoExhibit();
  interceptRequests(/^POST \/media/, respondWithError(413, 'quota_exceeded'));
  requestPedestal();

  await device.sync();

  expect(findRequest()?.errorCode).toBe('quota_exceeded');
});

describe('a cut-out that is in progress', () => {
  async function startPedestal() {
    const pedestal = await createPhotoExhibit();
    const barrier = blockResponses(CREATE_ROUTE);
    pedestal.requestPedestal();
    await pedestal.device.engine.syncNow();
    await waitUntil(barrier.isBlocking);
    return { ...pedestal, barrier };
  }

  it('is discarded when the photo is replaced', async () => {
    const { device, id, barrier, getState, listCutoutFiles } = await startPedestal();

    device.editExhibit(id, { photoRemoteId: await device.storePhoto() });
    barrier.release();
    await device.waitUntilIdle();

    expect([getState(), listCutoutFiles()]).toEqual(['none', []]);
  });

  it('is made again when the user frames a region', async () => {
    const { device, barrier, requestPedestal, getState } = await startPedestal();
    const requestBodies: unknown[] = [];
    interceptRequests(CREATE_ROUTE, ({ config, send }) => {
      requestBodies.push(JSON.parse(config.data));
      return send();
    });

    requestPedestal(REGION);
    barrier.release();
    await device.waitUntilIdle();

    expect([getState(), requestBodies]).toEqual(['ready', [{ region: REGION }]]);
  });
});

describe('Use original photo', () => {
  it('removes the cut-out from another device', async () => {
    const { device, otherDevice, id, listCutoutFiles } = await createReadyPedestal();

    device.saveChange(removePedestal, id);
    await syncInOrder(device, otherDevice);

    expect(otherDevice.findExhibit(id)?.cutoutRemoteId).toBeNull();
    expect(listCutoutFiles(otherDevice)).toEqual([]);
  });

  it('is not undone by a pull while the removal is queued', async () => {
    const { device, otherDevice, id } = await createReadyPedestal();
    interceptRequests(/^DELETE/, dropRequest);
    device.saveChange(removePedestal, id);

    otherDevice.editExhibit(id, { name: 'Camera' });
    await syncInOrder(otherDevice, device);

    expect(device.findExhibit(id)).toMatchObject({ name: 'Camera', cutoutRemoteId: null });
  });
});

describe('a full sync', () => {
  it('makes the cut-out again for a new backup', async () => {
    const { device, getState } = await createReadyPedestal();
    await device.revokeSession();
    await device.sync();

    await device.completeAction(device.engine.startNewBackup());

    expect(getState()).toBe('ready');
  });

  it('keeps a cut-out that the server still has', async () => {
    const { device, getState } = await createReadyPedestal();
    await server.query('UPDATE sync_epoch SET epoch = gen_random_uuid()');
    const routes = recordRoutes(CREATE_ROUTE);

    await device.sync();

    expect([getState(), routes]).toEqual(['ready', []]);
  });
});
