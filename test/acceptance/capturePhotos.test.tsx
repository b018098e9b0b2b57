import { act, screen } from '@testing-library/react-native';

import { doubleTapButton, pressControl } from '@/test/support/controls';
import {
  emitDeviceEvent,
  createTestServices,
  flushUpdates,
  renderApp,
} from '@/test/support/renderApp';

import {
  buildSharedPhoto,
  choosePhotoSource,
  fillForm,
  listSavedExhibits,
  openCapture,
  shareFiles,
  takePhoto,
} from '../support/exhibitForm';
import { buildPullResponse, mockApi } from '../support/mockApi';
import { addPickedPhoto } from '../support/photos';

let services;
beforeEach(async () => {
  services = await createTestServices();
});

const createPhotoUris = (length) =>
  Array.from({ length }, () => addPickedPhoto(services.fileStore));

async function pickPhotos(uris) {
  services.photoPicker.libraryUris = uris;
  const app = await openCapture(services);
  await choosePhotoSource(/Choose from library/);
  return app;
}

async function saveAsBroken(buttonName = 'Save') {
  await pressControl('Broken', 'radio');
  await pressControl(buttonName);
}

/** Blocks the encoding of `blockedUri` until the returned function is called. */
function blockEncoding(blockedUri) {
  let unblockEncoding;
  const unblocked = new Promise((resolve) => (unblockEncoding = resolve));
  const encodeJpeg = services.imageEncoder.encodeJpeg.bind(services.imageEncoder);
  services.imageEncoder.encodeJpeg = async (uri) => {
    if (uri === blockedUri) await unblocked;
    return encodeJpeg(uri);
  };
  return unblockEncoding;
}

describe('photos and files', () => {
  it('clears "Add a photo or a name" once a photo is taken', async () => {
    await openCapture(services);
    await pressControl('Save');

    await takePhoto(services);

    expect(screen.queryByText('Add a photo or a name')).toBeNull();
    expect(screen.getByText('Untitled piece')).toBeOnTheScreen();
  });

  it('links to Settings when the camera is denied', async () => {
    services.photoPicker.cameraResult = { status: 'denied' };
    await openCapture(services);

    await choosePhotoSource('Take a photo');
    await pressControl('Open Settings');

    expect(services.systemSettings.openAppSettings).toHaveBeenCalledTimes(1);
  });

  it('keeps only the name of a file that is not an image', async () => {
    const uri = services.fileStore.addTemporaryFile('copy', new Uint8Array([1]));
    services.documentPicker.pickFile.mockResolvedValue({ uri, name: 'Thesis.pdf', mimeType: null });
    await openCapture(services);

    await choosePhotoSource('Choose a file');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Thesis.pdf');
    expect(screen.getByRole('button', { name: 'Category: Digital' })).toBeOnTheScreen();
    expect(services.fileStore.bytesByUri.size).toBe(0);
  });

  it('stores a photo on retry after the disk was full', async () => {
    services.photoPicker.libraryUris = [addPickedPhoto(services.fileStore)];
    services.fileStore.isDiskFull = true;
    await openCapture(services);
    await choosePhotoSource(/Choose from library/);
    expect(screen.getByText(/^The photo couldn’t be stored/)).toBeOnTheScreen();

    services.fileStore.isDiskFull = false;
    await pressControl('Try again');

    expect(screen.getByRole('button', { name: 'Replace the photo' })).toBeOnTheScreen();
  });
});

describe('many photos', () => {
  it('turns 60 photos into 60 exhibits in two taps', async () => {
    await pickPhotos(createPhotoUris(60));

    await saveAsBroken('Use this reason for the rest');

    expect(screen.getByText('60 exhibits added')).toBeOnTheScreen();
    expect(listSavedExhibits(services)).toHaveLength(60);
    expect(services.fileStore.bytesByUri.size).toBe(120);
  });

  it('resumes at the same position after a save, a skip and a kill', async () => {
    const { killApp } = await pickPhotos(createPhotoUris(4));
    await saveAsBroken();
    await pressControl('Skip');
    killApp();

    await renderApp(services);

    expect(screen.getByText('3 of 4')).toBeOnTheScreen();
  });

  it('skips one photo for a double tap', async () => {
    await pickPhotos(createPhotoUris(3));

    await doubleTapButton('Skip');

    expect(screen.getByText('2 of 3')).toBeOnTheScreen();
  });

  it('saves the first photo while the others are being prepared', async () => {
    const uris = createPhotoUris(3);
    blockEncoding(uris[1]);
    await pickPhotos(uris);

    await saveAsBroken();

    expect(screen.getByText('1 added')).toBeOnTheScreen();
  });

  it('shows progress until the rest are prepared', async () => {
    const uris = createPhotoUris(3);
    const unblockEncoding = blockEncoding(uris[2]);
    await pickPhotos(uris);

    await saveAsBroken('Use this reason for the rest');
    expect(screen.getByRole('progressbar', { name: 'Saving 2 of 3…' })).toBeOnTheScreen();
    await act(async () => unblockEncoding());
    await flushUpdates();

    expect(listSavedExhibits(services)).toHaveLength(3);
  });

  it('reports an unreadable photo and keeps the rest', async () => {
    const unreadableUri = services.fileStore.addTemporaryFile('broken.jpg', new Uint8Array([0]));
    const [firstUri, lastUri] = createPhotoUris(2);

    await pickPhotos([firstUri, unreadableUri, lastUri]);

    expect(screen.getByText('1 photo couldn’t be read and was left out.')).toBeOnTheScreen();
    expect(screen.getByText('1 of 2')).toBeOnTheScreen();
  });
});

describe('Undo', () => {
  it('steps back to the entry that was just saved', async () => {
    await pickPhotos(createPhotoUris(2));
    await fillForm('Mug');
    await pressControl('Save');

    await pressControl('Undo');

    expect(screen.getByText('1 of 2')).toBeOnTheScreen();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Mug');
  });

  it('reopens Capture with a whole batch from the Gallery', async () => {
    await pickPhotos(createPhotoUris(3));
    await saveAsBroken('Use this reason for the rest');

    await pressControl('Undo');

    expect(screen.getByText('1 of 3')).toBeOnTheScreen();
    expect(listSavedExhibits(services)).toEqual([]);
  });
});

describe('shares', () => {
  it('opens Capture with the images that launched the app', async () => {
    services.incomingShares.emit([buildSharedPhoto(services), buildSharedPhoto(services)]);

    await renderApp(services);

    expect(screen.getByText('1 of 2')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Replace the photo' })).toBeOnTheScreen();
  });

  it('queues a share behind a form in progress', async () => {
    await renderApp(services);
    await pressControl('Capture');
    await fillForm('Mug');

    await shareFiles(services, [buildSharedPhoto(services)]);
    await pressControl('Save');

    expect(listSavedExhibits(services)).toMatchObject([{ name: 'Mug', photoRemoteId: null }]);
    expect(screen.getByText('2 of 2')).toBeOnTheScreen();
  });
});

it('drops a shared photo when the museum is deleted on another device', async () => {
  await services.tokenStore.writeToken('token');
  await renderApp(services);
  await shareFiles(services, [buildSharedPhoto(services)]);
  mockApi({
    'GET /sync': jest
      .fn(() => ({ status: 200, data: buildPullResponse() }))
      .mockReturnValueOnce({ status: 410, data: { code: 'account_deleted', message: 'Deleted' } }),
  });

  await emitDeviceEvent(() => services.network.setOnline(true));

  expect(screen.queryByLabelText('Remove the photo', { includeHiddenElements: true })).toBeNull();
});
