import { Asset } from 'expo-asset';
import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { Image } from 'expo-image';

import type { FileReader, FileStore, FileWriter } from '../fileStore';
import {
  deleteIfExists,
  deleteTemporaryFiles,
  getTemporaryFile,
  isCacheUri,
} from './temporaryFiles';

declare global {
  interface FormData {
    /** React Native streams the file at `uri` from disk. */
    append(name: string, file: { uri: string; name: string; type: string }): void;
  }
}

async function openReader(uri: string): Promise<FileReader> {
  const file = new File(uri);
  const handle = file.open(FileMode.ReadOnly);
  return {
    byteCount: file.size,
    async readBytes(offset, length) {
      handle.offset = offset;
      return handle.readBytes(length);
    },
    close: () => handle.close(),
  };
}

/** In an Android release a font is a raw resource, which `downloadAsync` copies to the cache. */
async function readAssetBase64(assetId: number): Promise<string> {
  const { localUri } = await Asset.fromModule(assetId).downloadAsync();
  if (!localUri) throw new Error(`Cannot read assetId ${assetId}: localUri is null`);
  return new File(localUri).base64();
}

function createTemporaryFile(fileName: string): FileWriter {
  const file = getTemporaryFile(fileName);
  file.create({ overwrite: true });
  const handle = file.open(FileMode.WriteOnly);
  return {
    appendBytes: (bytes) => handle.writeBytes(bytes),
    close() {
      handle.close();
      return file.uri;
    },
  };
}

export function createDeviceFileStore(): FileStore {
  const mediaDirectoryUri = Paths.join(Paths.document, 'media');
  const getMediaUri = (fileName: string): string => Paths.join(mediaDirectoryUri, fileName);

  async function moveToMedia(temporaryUri: string, fileName: string): Promise<void> {
    new Directory(mediaDirectoryUri).create({ idempotent: true });
    await new File(temporaryUri).move(new File(getMediaUri(fileName)), { overwrite: true });
  }

  return {
    getMediaUri,
    moveToMedia,
    async writeMedia(fileName, bytes) {
      // An interrupted write must not leave a partial file under the final name.
      const temporaryFile = getTemporaryFile(fileName);
      temporaryFile.write(bytes);
      await moveToMedia(temporaryFile.uri, fileName);
    },
    deleteMedia: (fileName) => deleteIfExists(new File(getMediaUri(fileName))),
    createUploadBody(fileName) {
      const uri = getMediaUri(fileName);
      // React Native reports a missing file as a network error, which would be retried forever.
      if (!new File(uri).exists) throw new Error(`ENOENT: no file at uri ${uri}`);
      const body = new FormData();
      body.append('file', { uri, name: fileName, type: 'image/jpeg' });
      return body;
    },

    readBytes: async (uri) => new File(uri).bytes(),
    readBase64: async (uri) => new File(uri).base64(),
    readAssetBase64,
    openReader,

    createTemporaryFile,
    deleteTemporaryFile(uri) {
      if (isCacheUri(uri)) deleteIfExists(new File(uri));
    },

    async deleteAllFiles() {
      deleteIfExists(new Directory(mediaDirectoryUri));
      deleteTemporaryFiles();
      await Promise.all([Image.clearDiskCache(), Image.clearMemoryCache()]);
    },
  };
}
