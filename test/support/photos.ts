import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import type { MemoryFileStore } from '@/dev/fakes/MemoryFileStore';

export function getSamplePhotoPath(photoName: string): string {
  return path.join(__dirname, '../../dev/sample-museum/photos', `${photoName}.jpg`);
}

/** Puts a real JPEG where a picker would, and returns its URI. */
export function addPickedPhoto(fileStore: MemoryFileStore, photoName = 'camera'): string {
  const bytes = new Uint8Array(readFileSync(getSamplePhotoPath(photoName)));
  return fileStore.addTemporaryFile(`${randomUUID()}.jpg`, bytes);
}
