import type { FileReader, FileStore, FileWriter } from '@/services/fileStore';

const MEDIA_DIRECTORY_URI = 'memory:///media/';
const TEMPORARY_DIRECTORY_URI = 'memory:///temporary/';

export class MemoryFileStore implements FileStore {
  isDiskFull = false;
  readonly bytesByUri = new Map<string, Uint8Array>();

  getMediaUri(fileName: string): string {
    return MEDIA_DIRECTORY_URI + fileName;
  }

  async moveToMedia(temporaryUri: string, fileName: string): Promise<void> {
    await this.writeMedia(fileName, this.getBytes(temporaryUri));
    this.deleteTemporaryFile(temporaryUri);
  }

  async writeMedia(fileName: string, bytes: Uint8Array): Promise<void> {
    this.setBytes(this.getMediaUri(fileName), bytes);
  }

  deleteMedia(fileName: string): void {
    this.bytesByUri.delete(this.getMediaUri(fileName));
  }

  createUploadBody(fileName: string): FormData {
    const bytes = this.getBytes(this.getMediaUri(fileName)).slice();
    const body = new FormData();
    body.append('file', new Blob([bytes], { type: 'image/jpeg' }), fileName);
    return body;
  }

  async readBytes(uri: string): Promise<Uint8Array> {
    return this.getBytes(uri);
  }

  async readBase64(uri: string): Promise<string> {
    return Buffer.from(this.getBytes(uri)).toString('base64');
  }

  async readAssetBase64(assetId: number): Promise<string> {
    return btoa(`asset ${assetId}`);
  }

  async openReader(uri: string): Promise<FileReader> {
    const bytes = this.getBytes(uri);
    return {
      byteCount: bytes.length,
      readBytes: async (offset, length) => bytes.slice(offset, offset + length),
      close: () => undefined,
    };
  }

  createTemporaryFile(fileName: string): FileWriter {
    const chunks: Uint8Array[] = [];
    return {
      appendBytes: (bytes) => void chunks.push(bytes.slice()),
      close: () => this.addTemporaryFile(fileName, new Uint8Array(Buffer.concat(chunks))),
    };
  }

  deleteTemporaryFile(uri: string): void {
    this.bytesByUri.delete(uri);
  }

  async deleteAllFiles(): Promise<void> {
    this.bytesByUri.clear();
  }

  /** Returns the URI of the new file. */
  addTemporaryFile(fileName: string, bytes: Uint8Array): string {
    const uri = TEMPORARY_DIRECTORY_URI + fileName;
    this.setBytes(uri, bytes);
    return uri;
  }

  listMediaFileNames(): string[] {
    return [...this.bytesByUri.keys()]
      .filter((uri) => uri.startsWith(MEDIA_DIRECTORY_URI))
      .map((uri) => uri.slice(MEDIA_DIRECTORY_URI.length));
  }

  private getBytes(uri: string): Uint8Array {
    const bytes = this.bytesByUri.get(uri);
    if (!bytes) throw new Error(`ENOENT: no file at uri ${uri}`);
    return bytes;
  }

  private setBytes(uri: string, bytes: Uint8Array): void {
    if (this.isDiskFull) throw new Error(`ENOSPC: no space left on device, writing uri ${uri}`);
    this.bytesByUri.set(uri, bytes);
  }
}
