import { z } from 'zod';

import type { Exhibit } from '@/domain/exhibits/exhibit';
import { getPhotoFileName } from '@/domain/exhibits/exhibitFiles';
import { type ExhibitInput, toExhibitInput } from '@/domain/exhibits/exhibitInput';
import { formatPriceInput } from '@/domain/prices/formatPrice';

import { areDraftsEqual, type Draft, type DraftField, draftSchema } from './draft';

export const editSessionSchema = z.object({
  exhibitId: z.string(),
  initialDraft: draftSchema,
  draft: draftSchema,
  /** A new photo that only the session refers to. Null removes the photo; undefined keeps it. */
  photoId: z.string().nullish(),
});

/** An edit in progress, with the values that it started from. */
export type EditSession = z.infer<typeof editSessionSchema>;

export function createEditSession(exhibit: Exhibit, localeTag: string): EditSession {
  const { editedTitle, reasonText, priceMinor, photoRemoteId, ...values } = toExhibitInput(exhibit);
  const draft: Draft = {
    ...values,
    title: editedTitle ?? '',
    reasonText: reasonText ?? '',
    priceText:
      priceMinor === null || values.priceCurrency === null
        ? ''
        : formatPriceInput(priceMinor, values.priceCurrency, localeTag),
  };
  return { exhibitId: exhibit.id, initialDraft: draft, draft };
}

export function hasUnsavedChanges({ draft, initialDraft, photoId }: EditSession): boolean {
  return photoId !== undefined || !areDraftsEqual(draft, initialDraft);
}

export function selectVisiblePhoto(
  { photoId }: EditSession,
  exhibit: Exhibit,
): { photoId: string | null; thumbnailFileName: string | null } {
  return photoId === undefined
    ? { photoId: exhibit.photoRemoteId, thumbnailFileName: exhibit.photoThumbnailFileName }
    : { photoId, thumbnailFileName: photoId && getPhotoFileName(photoId, 'thumbnail') };
}

/**
 * Returns the field groups of `input` that the user changed, each one whole. Leaving out the
 * others keeps what sync brought in since the session began.
 */
export function selectChanges(session: EditSession, input: ExhibitInput): Partial<ExhibitInput> {
  const isChanged = (...fields: DraftField[]): boolean =>
    !areDraftsEqual(session.draft, session.initialDraft, fields);
  const { reasonCode, reasonText, priceMinor, priceCurrency, boughtAt, lastUsedAt, letGoAt } =
    input;
  return {
    ...(isChanged('name') && { name: input.name }),
    ...(isChanged('title') && { editedTitle: input.editedTitle }),
    ...(isChanged('kind') && { kind: input.kind }),
    ...(isChanged('editedCategory') && { editedCategory: input.editedCategory }),
    ...(isChanged('reasonCode', 'reasonText') && { reasonCode, reasonText }),
    ...(isChanged('disposalMethod') && { disposalMethod: input.disposalMethod }),
    ...(isChanged('priceText', 'priceCurrency') && { priceMinor, priceCurrency }),
    ...(isChanged('boughtAt', 'lastUsedAt', 'letGoAt') && { boughtAt, lastUsedAt, letGoAt }),
    ...(session.photoId !== undefined && { photoRemoteId: session.photoId }),
  };
}
