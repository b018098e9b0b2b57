import { z } from 'zod';

import { CATEGORIES } from '@/domain/categories/category';
import { DISPOSAL_METHODS, EXHIBIT_KINDS, REASON_CODES } from '@/domain/exhibits/exhibit';

export const draftSchema = z.object({
  name: z.string(),
  /** Empty lets the title follow the name and the reason. */
  title: z.string(),
  kind: z.enum(EXHIBIT_KINDS),
  editedCategory: z.enum(CATEGORIES).nullable(),
  reasonCode: z.enum(REASON_CODES).nullable(),
  reasonText: z.string(),
  disposalMethod: z.enum(DISPOSAL_METHODS).nullable(),
  priceText: z.string(),
  /** Null is the display currency. */
  priceCurrency: z.string().nullable(),
  boughtAt: z.string().nullable(),
  lastUsedAt: z.string().nullable(),
  /** Null is the day of saving. */
  letGoAt: z.string().nullable(),
});

/** The form's values as typed, valid or not. The photo is kept beside them. */
export type Draft = z.infer<typeof draftSchema>;
export type DraftField = keyof Draft;

/** In the order of the form. */
export const DRAFT_FIELDS: readonly DraftField[] = draftSchema.keyof().options;

export const EMPTY_DRAFT: Draft = {
  name: '',
  title: '',
  kind: 'object',
  editedCategory: null,
  reasonCode: null,
  reasonText: '',
  disposalMethod: null,
  priceText: '',
  priceCurrency: null,
  boughtAt: null,
  lastUsedAt: null,
  letGoAt: null,
};

export function areDraftsEqual(first: Draft, second: Draft, fields = DRAFT_FIELDS): boolean {
  return fields.every((field) => first[field] === second[field]);
}
