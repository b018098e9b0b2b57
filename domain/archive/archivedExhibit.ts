import type { Exhibit } from '@/domain/exhibits/exhibit';
import { getNewPhotoState } from '@/domain/exhibits/exhibitFiles';
import { padExhibitNumber } from '@/domain/exhibits/exhibitNumber';

import type { ArchivedExhibit } from './manifest';

type ArchiveDetails = Pick<ArchivedExhibit, 'review' | 'isOnPedestal' | 'photoPath' | 'cutoutPath'>;

/** Two exhibits can share a number until they sync, so the name also has part of the id. */
export function getImageBaseName({ id, number }: Pick<Exhibit, 'id' | 'number'>): string {
  return `${padExhibitNumber(number)}-${id.slice(0, 8)}`;
}

export function toArchivedExhibit(exhibit: Exhibit, details: ArchiveDetails): ArchivedExhibit {
  const {
    cutoutRemoteId,
    photoFileName,
    photoThumbnailFileName,
    cutoutFileName,
    cutoutThumbnailFileName,
    ...record
  } = exhibit;
  return { ...record, ...details };
}

/** `storedPhotoIds` are the photos whose files the file store holds. */
export function toExhibit(
  archivedExhibit: ArchivedExhibit,
  storedPhotoIds: ReadonlySet<string>,
): Exhibit {
  const { review, isOnPedestal, photoPath, cutoutPath, ...record } = archivedExhibit;
  if (record.photoRemoteId === null || storedPhotoIds.has(record.photoRemoteId)) {
    return { ...record, ...getNewPhotoState(record.photoRemoteId) };
  }
  // At editedAt 0, the absence loses a merge with an account that still has the photo.
  const editedAt = { ...record.editedAt, photo: 0 };
  return { ...record, ...getNewPhotoState(null), photoRemoteId: null, editedAt };
}
