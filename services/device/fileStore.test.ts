import { contentsByUri, resetFiles } from '@/test/support/fakeExpoFileSystem';

import { createDeviceFileStore } from './fileStore';

jest.mock('expo-file-system', () => jest.requireActual('@/test/support/fakeExpoFileSystem'));
jest.mock('expo-asset', () => ({}));
jest.mock('expo-image', () => ({
  Image: { clearDiskCache: jest.fn(), clearMemoryCache: jest.fn() },
}));

const fileStore = createDeviceFileStore();

describe('device file store', () => {
  it('deletes a temporary file in the cache', () => {
    resetFiles({ 'file:///app/cache/ImagePicker/a.jpg': 'photo' });

    fileStore.deleteTemporaryFile('file:///app/cache/ImagePicker/a.jpg');

    expect(contentsByUri.size).toBe(0);
  });

  it.each([
    ['file:///storage/DCIM/a.jpg', 'file:///storage/DCIM/a.jpg'],
    ['content://media/external/images/1', 'content://media/external/images/1'],
    ['file:///app/cache-backup/a.jpg', 'file:///app/cache-backup/a.jpg'],
    ['file:///app/cache/../documents/a.jpg', 'file:///app/documents/a.jpg'],
  ])('keeps the original at %s', (uri, storedUri) => {
    resetFiles({ [storedUri]: 'original' });

    fileStore.deleteTemporaryFile(uri);

    expect(contentsByUri.get(storedUri)).toBe('original');
  });

  it('ignores a media file that is already deleted', () => {
    resetFiles();

    expect(() => fileStore.deleteMedia('a.jpg')).not.toThrow();
  });

  it('overwrites a media file and leaves no temporary copy', async () => {
    resetFiles({ 'file:///app/documents/media/a.jpg': 'old' });

    await fileStore.writeMedia('a.jpg', Buffer.from('new'));

    expect([...contentsByUri]).toEqual([['file:///app/documents/media/a.jpg', 'new']]);
  });

  it('deletes media, temporary and shared files, and keeps the database', async () => {
    resetFiles({
      'file:///app/documents/media/a.jpg': '',
      'file:///app/cache/ImagePicker/b.jpg': '',
      'file:///app/cache/Temporary/museum.zip': '',
      'file:///group/widget-image': '',
      'file:///group/.metadata.plist': '',
      'file:///app/documents/SQLite/museum.db': '',
    });

    await fileStore.deleteAllFiles();

    expect([...contentsByUri.keys()]).toEqual([
      'file:///group/.metadata.plist',
      'file:///app/documents/SQLite/museum.db',
    ]);
  });
});
