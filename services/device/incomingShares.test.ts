import { getLinkingURL } from 'expo-linking';
import { ShareIntentModule } from 'expo-share-intent';
import { Platform } from 'react-native';

import { contentsByUri, resetFiles } from '@/test/support/fakeExpoFileSystem';

import { createDeviceIncomingShares } from './incomingShares';

jest.mock('expo-file-system', () => jest.requireActual('@/test/support/fakeExpoFileSystem'));
jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));
jest.mock('expo-linking', () => ({ addEventListener: jest.fn(), getLinkingURL: jest.fn() }));
jest.mock('expo-share-intent', () => ({
  getShareExtensionKey: () => 'vitrineShareKey',
  ShareIntentModule: {
    addListener: jest.fn(),
    getShareIntent: jest.fn(),
    clearShareIntent: jest.fn(),
  },
}));

function launchWithShare(platform, value) {
  jest.replaceProperty(Platform, 'OS', platform);
  const listeners = {};
  getLinkingURL.mockReturnValue('vitrine://dataUrl=vitrineShareKey#media');
  ShareIntentModule.addListener.mockImplementation(
    (name, listener) => (listeners[name] = listener),
  );
  ShareIntentModule.getShareIntent.mockImplementation(() => listeners.onChange({ value }));
  return new Promise((resolve) => createDeviceIncomingShares().subscribe(resolve));
}

function buildAndroidFile(contentUri, filePath) {
  return { contentUri, filePath, fileName: 'lamp.jpg', mimeType: 'image/jpeg' };
}

const IOS_SHARE = JSON.stringify({
  files: [{ path: 'file:///group/1.heic', fileName: 'IMG_1.heic', mimeType: 'image/heic' }],
});

beforeEach(() => jest.clearAllMocks());

describe('device incoming shares', () => {
  it('moves an iOS share out of the App Group', async () => {
    resetFiles({ 'file:///group/1.heic': 'photo' });

    expect(await launchWithShare('ios', IOS_SHARE)).toEqual([
      {
        uri: expect.stringContaining('file:///app/cache/Temporary/'),
        name: 'IMG_1.heic',
        mimeType: 'image/heic',
      },
    ]);
  });

  it('clears a delivered share', async () => {
    resetFiles({ 'file:///group/1.heic': 'photo' });

    await launchWithShare('ios', IOS_SHARE);

    expect(ShareIntentModule.clearShareIntent).toHaveBeenCalledWith('vitrineShareKey');
  });

  it('delivers an Android copy whose name has URI delimiters', async () => {
    resetFiles({ 'file:///app/cache/lamp%20%232.jpg': 'photo' });
    const file = buildAndroidFile('content://media/1', '/app/cache/lamp #2.jpg');

    const files = await launchWithShare('android', { files: [file, ['type', 'file']] });

    expect(files.map(({ uri }) => contentsByUri.get(uri))).toEqual(['photo']);
  });

  it.each(['/storage/emulated/0/lamp.jpg', '/document/42', null])(
    'uses the content URI when the Android filePath is %s',
    async (filePath) => {
      const files = await launchWithShare('android', {
        files: [buildAndroidFile('content://media/1', filePath)],
      });

      expect(files).toEqual([
        { uri: 'content://media/1', name: 'lamp.jpg', mimeType: 'image/jpeg' },
      ]);
    },
  );

  it('keeps two Android files of the same name apart', async () => {
    resetFiles({ 'file:///app/cache/lamp.jpg': 'second photo' });

    const [firstFile, secondFile] = await launchWithShare('android', {
      files: [
        buildAndroidFile('content://media/1', '/app/cache/lamp.jpg'),
        buildAndroidFile('content://media/2', '/app/cache/lamp.jpg'),
      ],
    });

    expect([firstFile.uri, contentsByUri.get(secondFile.uri)]).toEqual([
      'content://media/1',
      'second photo',
    ]);
  });
});
