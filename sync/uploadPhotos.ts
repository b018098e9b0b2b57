import { getPhotoFileName } from '@/domain/exhibits/exhibitFiles';
import {
  completePhotoUpload,
  listReadyPhotoUploads,
  type PhotoUpload,
  refusePhotoUpload,
} from '@/repositories/photoUploadRepository';
import type { FileStore } from '@/services/fileStore';

import { sendPhoto } from './api';
import { hasErrorCode, type RequestErrorCode } from './requestError';
import { runConcurrently } from './runConcurrently';
import type { Session } from './syncContext';

const UPLOAD_CONCURRENCY = 3;

const REFUSAL_CODES: readonly RequestErrorCode[] = [
  'invalid_request',
  'payload_too_large',
  'image_too_large',
  'quota_exceeded',
  'unsupported_media_type',
  'invalid_image',
];

/** Returns null when the file is missing or unreadable. */
function readUploadBody(fileStore: FileStore, photoId: string): FormData | null {
  try {
    return fileStore.createUploadBody(getPhotoFileName(photoId, 'full'));
  } catch {
    return null;
  }
}

async function uploadPhoto(session: Session, upload: PhotoUpload): Promise<void> {
  const { database, fileStore } = session;
  const body = readUploadBody(fileStore, upload.photoId);
  if (body === null) return refusePhotoUpload(database, upload, 'photo_unreadable');

  try {
    await sendPhoto(session, upload.photoId, body);
  } catch (error) {
    if (hasErrorCode(error, REFUSAL_CODES)) return refusePhotoUpload(database, upload, error.code);
    // Another device has replaced the photo or deleted its exhibit.
    if (!hasErrorCode(error, ['media_not_referenced'])) throw error;
  }
  completePhotoUpload(database, upload);
}

/** Reads the queue again after every few photos, so that a new photo precedes a backlog. */
export async function uploadPhotos(session: Session): Promise<void> {
  let uploads = listReadyPhotoUploads(session.database, UPLOAD_CONCURRENCY);
  while (uploads.length > 0) {
    await runConcurrently(uploads, UPLOAD_CONCURRENCY, (upload) => uploadPhoto(session, upload));
    session.onOutboxChange();
    uploads = listReadyPhotoUploads(session.database, UPLOAD_CONCURRENCY);
  }
}
