import type { Exhibit, ExhibitFiles } from './exhibit';

export type MediaVariant = 'full' | 'thumbnail';

export function getPhotoFileName(photoId: string, variant: MediaVariant): string {
  return `${photoId}.${variant}.jpg`;
}

export function getCutoutFileName(cutoutId: string, variant: MediaVariant): string {
  return `${cutoutId}.${variant}.webp`;
}

/** Returns an exhibit's media after this device gave it a new photo, or none. */
export function getNewPhotoState(
  photoId: string | null,
): ExhibitFiles & Pick<Exhibit, 'cutoutRemoteId'> {
  return {
    photoFileName: photoId && getPhotoFileName(photoId, 'full'),
    photoThumbnailFileName: photoId && getPhotoFileName(photoId, 'thumbnail'),
    cutoutRemoteId: null,
    cutoutFileName: null,
    cutoutThumbnailFileName: null,
  };
}
