import type { ExhibitFiles } from '@/domain/exhibits/exhibit';
import {
  getCutoutFileName,
  getPhotoFileName,
  type MediaVariant,
} from '@/domain/exhibits/exhibitFiles';

export type MediaKind = 'photo' | 'cutout';

/** One file of an exhibit's photo or cut-out. */
export interface MediaFile {
  exhibitId: string;
  kind: MediaKind;
  mediaId: string;
  variant: MediaVariant;
}

/** The fields of an exhibit that hold each kind's media id and file names. */
export const MEDIA_FIELDS = {
  photo: { id: 'photoRemoteId', full: 'photoFileName', thumbnail: 'photoThumbnailFileName' },
  cutout: { id: 'cutoutRemoteId', full: 'cutoutFileName', thumbnail: 'cutoutThumbnailFileName' },
} as const;

export function getMediaFileName({ kind, mediaId, variant }: MediaFile): string {
  return (kind === 'photo' ? getPhotoFileName : getCutoutFileName)(mediaId, variant);
}

interface MediaIds {
  photoRemoteId: string | null;
  cutoutRemoteId: string | null;
}

export type LocalMediaState = MediaIds & ExhibitFiles;

/** Returns the files of `local` that are still those of `pulled`. */
export function getRetainedFiles(
  local: LocalMediaState | undefined,
  pulled: MediaIds,
): ExhibitFiles {
  const photo = local?.photoRemoteId === pulled.photoRemoteId ? local : undefined;
  const cutout = local?.cutoutRemoteId === pulled.cutoutRemoteId ? local : undefined;
  return {
    photoFileName: photo?.photoFileName ?? null,
    photoThumbnailFileName: photo?.photoThumbnailFileName ?? null,
    cutoutFileName: cutout?.cutoutFileName ?? null,
    cutoutThumbnailFileName: cutout?.cutoutThumbnailFileName ?? null,
  };
}

/**
 * Resolves with the name of the full-size file, downloading it unless this device holds it, or
 * with null when the server has no such file. Rejects when the server cannot be reached.
 */
export type DownloadFullSizeMedia = (exhibitId: string, kind: MediaKind) => Promise<string | null>;
