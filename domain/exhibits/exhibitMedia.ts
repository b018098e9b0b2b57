import type { Exhibit, ExhibitFiles } from './exhibit';
import type { MediaVariant } from './exhibitFiles';

/** The properties that decide an exhibit's picture. An unsaved exhibit has them too. */
export type ExhibitImageSource = Pick<Exhibit, 'number' | 'category'> &
  Partial<ExhibitFiles & Pick<Exhibit, 'photoRemoteId'>>;

export interface ExhibitMedia {
  type: 'cutout' | 'photo';
  fileName: string;
}

function selectFileName(
  fileNames: Record<MediaVariant, string | null | undefined>,
  variant: MediaVariant,
): string | null {
  return fileNames[variant] ?? fileNames.thumbnail ?? fileNames.full ?? null;
}

/** Falls back to the other variant while this device lacks `variant`. */
export function selectPhotoFileName(
  files: Partial<ExhibitFiles>,
  variant: MediaVariant,
): string | null {
  return selectFileName(
    { full: files.photoFileName, thumbnail: files.photoThumbnailFileName },
    variant,
  );
}

/** Returns the cut-out if this device holds one, otherwise the photo, otherwise null. */
export function selectExhibitMedia(
  files: Partial<ExhibitFiles>,
  variant: MediaVariant,
): ExhibitMedia | null {
  const cutoutFileName = selectFileName(
    { full: files.cutoutFileName, thumbnail: files.cutoutThumbnailFileName },
    variant,
  );
  if (cutoutFileName !== null) return { type: 'cutout', fileName: cutoutFileName };

  const photoFileName = selectPhotoFileName(files, variant);
  return photoFileName === null ? null : { type: 'photo', fileName: photoFileName };
}
