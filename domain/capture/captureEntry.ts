import { z } from 'zod';

import { MAX_NAME_LENGTH } from '@/domain/exhibits/exhibit';
import { cleanText } from '@/domain/text/cleanText';

import { areDraftsEqual, draftSchema, EMPTY_DRAFT } from './draft';

export const captureEntrySchema = z.object({
  draft: draftSchema,
  photoId: z.string().nullable(),
  /** A temporary image that replaces the photo once it is stored. */
  pendingUri: z.string().nullable(),
});

/** One exhibit that is not saved yet. */
export type CaptureEntry = z.infer<typeof captureEntrySchema>;

export const EMPTY_ENTRY: CaptureEntry = { draft: EMPTY_DRAFT, photoId: null, pendingUri: null };

/** What a picker or another app hands to the form. `uri` is that of a temporary file. */
export type Attachment =
  { type: 'image'; uri: string } | { type: 'file'; uri: string; name: string };

const IMAGE_MIME_TYPE_PATTERN = /^image\/(?!svg|vnd\.)/;
const IMAGE_EXTENSION_PATTERN = /\.(jpe?g|png|webp|heic|heif)$/i;

export function toImageAttachment(uri: string): Attachment {
  return { type: 'image', uri };
}

/** Some apps share a photo without a MIME type, so its extension counts too. */
export function toAttachment(file: {
  uri: string;
  name: string | null;
  mimeType: string | null;
}): Attachment {
  const name = file.name ?? '';
  const isImage =
    IMAGE_MIME_TYPE_PATTERN.test(file.mimeType ?? '') || IMAGE_EXTENSION_PATTERN.test(name);
  return isImage ? toImageAttachment(file.uri) : { type: 'file', uri: file.uri, name };
}

/** A file gives its name only to an entry that has none. */
export function applyAttachment(entry: CaptureEntry, attachment: Attachment): CaptureEntry {
  if (attachment.type === 'image') return { ...entry, pendingUri: attachment.uri };

  const fileName = [...cleanText(attachment.name)].slice(0, MAX_NAME_LENGTH).join('');
  const name = entry.draft.name.trim() || fileName;
  return { ...entry, draft: { ...entry.draft, name, kind: 'file' } };
}

export function hasEmptyDraft(entry: CaptureEntry): boolean {
  return areDraftsEqual(entry.draft, EMPTY_DRAFT);
}

export function isEmptyEntry(entry: CaptureEntry): boolean {
  return entry.photoId === null && entry.pendingUri === null && hasEmptyDraft(entry);
}
