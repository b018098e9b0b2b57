import { ImageManipulator } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import { PixelRatio, Platform } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import { resetFiles } from '@/test/support/fakeExpoFileSystem';

import { UnreadableImageError } from '../imageEncoder';
import { createDeviceImageEncoder } from './imageEncoder';
import { createDevicePhotoPicker } from './photoPicker';
import { createDeviceViewCapture } from './viewCapture';

jest.mock('expo-file-system', () => jest.requireActual('@/test/support/fakeExpoFileSystem'));
jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }));
jest.mock('expo-image-manipulator', () => ({
  SaveFormat: { JPEG: 'jpeg' },
  ImageManipulator: { manipulate: jest.fn() },
}));
jest.mock('expo-image-picker', () => ({
  requestCameraPermissionsAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  getPendingResultAsync: jest.fn(),
}));

function mockSourceImage(size) {
  ImageManipulator.manipulate.mockReturnValue({
    resize: (newSize) => (size = newSize),
    release: jest.fn(),
    renderAsync: async () => ({
      ...size,
      release: jest.fn(),
      saveAsync: async ({ format }) => ({ uri: `${size.width}x${size.height}.${format}` }),
    }),
  });
}

describe('device image encoder', () => {
  it.each([
    [4032, 3024, '2048x1536.jpeg'],
    [3024, 4032, '1536x2048.jpeg'],
    [800, 600, '800x600.jpeg'],
    [10000, 1, '2048x1.jpeg'],
  ])('encodes %d by %d pixels as %s', async (width, height, expectedUri) => {
    mockSourceImage({ width, height });

    expect(await createDeviceImageEncoder().encodeJpeg('file:///a.heic', 2048)).toBe(expectedUri);
  });

  it('rejects with UnreadableImageError when decoding fails', async () => {
    ImageManipulator.manipulate.mockReturnValue({
      release: jest.fn(),
      renderAsync: () => Promise.reject(new Error('Could not load the image')),
    });

    await expect(createDeviceImageEncoder().encodeJpeg('file:///a.txt', 2048)).rejects.toThrow(
      UnreadableImageError,
    );
  });
});

describe('device photo picker', () => {
  it.each([
    [false, null, { status: 'denied' }],
    [true, null, { status: 'cancelled' }],
    [true, [{ uri: 'file:///a.jpg' }], { status: 'taken', uri: 'file:///a.jpg' }],
  ])('maps granted %s and assets %j to %j', async (granted, assets, expectedResult) => {
    ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted });
    ImagePicker.launchCameraAsync.mockResolvedValue({ assets });

    expect(await createDevicePhotoPicker().takePhoto()).toEqual(expectedResult);
  });

  it('reports refused storage access as a denied camera', async () => {
    ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
    ImagePicker.launchCameraAsync.mockRejectedValue({ code: 'ERR_USER_REJECTED_PERMISSIONS' });

    expect(await createDevicePhotoPicker().takePhoto()).toEqual({ status: 'denied' });
  });

  it.each([
    [null, []],
    [{ code: 'ERR_FAILED', message: 'Failed' }, []],
    [{ canceled: false, assets: [{ uri: 'file:///a.jpg' }] }, ['file:///a.jpg']],
  ])('recovers the pending result %j as %j', async (result, expectedUris) => {
    ImagePicker.getPendingResultAsync.mockResolvedValue(result);

    expect(await createDevicePhotoPicker().recoverPendingPhotos()).toEqual(expectedUris);
  });
});

describe('device view capture', () => {
  it.each([
    ['ios', '/tmp/shot.png', { width: 360, height: 640 }],
    ['android', 'file:///tmp/shot.png', { width: 1080, height: 1920 }],
  ])('captures 1080 by 1920 pixels on %s', async (platform, location, expectedSize) => {
    jest.replaceProperty(Platform, 'OS', platform);
    jest.spyOn(PixelRatio, 'get').mockReturnValue(3);
    resetFiles({ 'file:///tmp/shot.png': 'image' });
    captureRef.mockResolvedValue(location);

    const uri = await createDeviceViewCapture().capturePng({}, { width: 1080, height: 1920 });

    expect(captureRef).toHaveBeenLastCalledWith({}, { format: 'png', ...expectedSize });
    expect(uri).toBe('file:///app/cache/Temporary/Vitrine.png');
  });
});
