import { Asset } from 'expo-asset';
import { clear, createStore, del, entries, set } from 'idb-keyval';

import { reportError } from '@/lib/reportError';
import type { FileReader as StoreReader, FileStore, FileWriter } from '@/services/fileStore';

/** Files are object URLs. Media files are also kept in IndexedDB, to survive a reload. */
export class BrowserFileStore implements FileStore {
  private readonly store = createStore('vitrine-media', 'files');
  private readonly filesByUri = new Map<string, File>();
  private readonly mediaUrisByName = new Map<string, string>();

  async loadMedia(): Promise<void> {
    for (const [fileName, file] of await entries<string, File>(this.store)) {
      this.mediaUrisByName.set(fileName, this.addFile(file));
    }
  }

  /** Returns the URI of `file`. */
  addFile(file: File): string {
    const uri = URL.createObjectURL(file);
    this.filesByUri.set(uri, file);
    return uri;
  }

  getFile(uri: string): File {
    const file = this.filesByUri.get(uri);
    if (!file) throw new Error(`No file at uri ${uri}`);
    return file;
  }

  getMediaUri(fileName: string): string {
    return this.mediaUrisByName.get(fileName) ?? '';
  }

  async moveToMedia(temporaryUri: string, fileName: string): Promise<void> {
    await set(fileName, this.getFile(temporaryUri), this.store);
    this.mediaUrisByName.set(fileName, temporaryUri);
  }

  async writeMedia(fileName: string, bytes: Uint8Array): Promise<void> {
    await this.moveToMedia(this.addFile(new File([bytes.slice()], fileName)), fileName);
  }

  deleteMedia(fileName: string): void {
    // The object URL stays valid, because a screen that is closing may still show it.
    this.mediaUrisByName.delete(fileName);
    del(fileName, this.store).catch(reportError);
  }

  createUploadBody(fileName: string): FormData {
    const body = new FormData();
    body.append('file', this.getFile(this.getMediaUri(fileName)));
    return body;
  }

  async readBytes(uri: string): Promise<Uint8Array> {
    const response = await fetch(uri);
    return new Uint8Array(await response.arrayBuffer());
  }

  async readBase64(uri: string): Promise<string> {
    return btoa(
      Array.from(await this.readBytes(uri), (byte) => String.fromCharCode(byte)).join(''),
    );
  }

  readAssetBase64(assetId: number): Promise<string> {
    return this.readBase64(Asset.fromModule(assetId).uri);
  }

  async openReader(uri: string): Promise<StoreReader> {
    const file = this.getFile(uri);
    return {
      byteCount: file.size,
      readBytes: async (offset, length) =>
        new Uint8Array(await file.slice(offset, offset + length).arrayBuffer()),
      close: () => undefined,
    };
  }

  createTemporaryFile(fileName: string): FileWriter {
    const chunks: Blob[] = [];
    return {
      appendBytes: (bytes) => void chunks.push(new Blob([bytes.slice()])),
      close: () => this.addFile(new File(chunks, fileName)),
    };
  }

  deleteTemporaryFile(uri: string): void {
    this.filesByUri.delete(uri);
    URL.revokeObjectURL(uri);
  }

  async deleteAllFiles(): Promise<void> {
    this.filesByUri.clear();
    this.mediaUrisByName.clear();
    await clear(this.store);
  }
}
