import type { Exhibit } from '@/domain/exhibits/exhibit';
import { getNewPhotoState } from '@/domain/exhibits/exhibitFiles';
import { padExhibitNumber } from '@/domain/exhibits/exhibitNumber';

import type { ArchivedExhibit } from './manifest';

type ArchiveDetails = Pick<ArchivedExhibit, 'review' | 'isOnPedestal' | 'photoPath' | 'cutoutPath'>;
type CommonFields = Omit<ArchivedExhibit, keyof ArchiveDetails>;

/** Two exhibits can share a number until they sync, so the name also has part of the id. */
export function getImageBaseName({ id, number }: Pick<Exhibit, 'id' | 'number'>): string {
  return `${padExhibitNumber(number)}-${id.slice(0, 8)}`;
}

/** Naming the fields to keep is several times faster than omitting the others with rest syntax. */
function copyCommonFields(source: CommonFields): CommonFields {
  return {
    id: source.id,
    number: source.number,
    name: source.name,
    title: source.title,
    isTitleEdited: source.isTitleEdited,
    kind: source.kind,
    category: source.category,
    isCategoryEdited: source.isCategoryEdited,
    reasonCode: source.reasonCode,
    reasonText: source.reasonText,
    disposalMethod: source.disposalMethod,
    priceMinor: source.priceMinor,
    priceCurrency: source.priceCurrency,
    boughtAt: source.boughtAt,
    lastUsedAt: source.lastUsedAt,
    letGoAt: source.letGoAt,
    photoRemoteId: source.photoRemoteId,
    createdAt: source.createdAt,
    updatedAt: source.updatedAt,
    editedAt: source.editedAt,
  };
}

export function toArchivedExhibit(exhibit: Exhibit, details: ArchiveDetails): ArchivedExhibit {
  return Object.assign(copyCommonFields(exhibit), details);
}

/** `storedPhotoIds` are the photos whose files the file store holds. */
export function toExhibit(
  archivedExhibit: ArchivedExhibit,
  storedPhotoIds: ReadonlySet<string>,
): Exhibit {
  const fields = copyCommonFields(archivedExhibit);
  if (fields.photoRemoteId !== null && !storedPhotoIds.has(fields.photoRemoteId)) {
    fields.photoRemoteId = null;
    // At editedAt 0, the absence loses a merge with an account that still has the photo.
    fields.editedAt = { ...fields.editedAt, photo: 0 };
  }
  return Object.assign(fields, getNewPhotoState(fields.photoRemoteId));
}
