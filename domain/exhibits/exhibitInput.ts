import type { Category } from '@/domain/categories/category';
import { inferCategory } from '@/domain/categories/inferCategory';

import type { ExhibitFields } from './exhibit';
import { generateTitle, type TitlePhrases } from './title';

type GeneratedField = 'title' | 'isTitleEdited' | 'category' | 'isCategoryEdited';

/** What the user states about an exhibit, already validated. */
export interface ExhibitInput extends Omit<ExhibitFields, GeneratedField> {
  /** Null lets the title follow the name and the reason. */
  editedTitle: string | null;
  /** Null lets the category follow the name and the kind. */
  editedCategory: Category | null;
}

export function resolveCategory(
  input: Pick<ExhibitInput, 'name' | 'kind' | 'editedCategory'>,
): Category {
  return input.editedCategory ?? (input.kind === 'file' ? 'digital' : inferCategory(input.name));
}

export function toExhibitFields(
  input: ExhibitInput,
  phrases: TitlePhrases,
  category = resolveCategory(input),
): ExhibitFields {
  const { editedTitle, editedCategory, ...statedFields } = input;
  return {
    category,
    isCategoryEdited: editedCategory !== null,
    title: editedTitle ?? generateTitle({ category, ...statedFields }, phrases),
    isTitleEdited: editedTitle !== null,
    ...statedFields,
  };
}

export function toExhibitInput(fields: ExhibitFields): ExhibitInput {
  return {
    name: fields.name,
    editedTitle: fields.isTitleEdited ? fields.title : null,
    kind: fields.kind,
    editedCategory: fields.isCategoryEdited ? fields.category : null,
    reasonCode: fields.reasonCode,
    reasonText: fields.reasonText,
    disposalMethod: fields.disposalMethod,
    priceMinor: fields.priceMinor,
    priceCurrency: fields.priceCurrency,
    boughtAt: fields.boughtAt,
    lastUsedAt: fields.lastUsedAt,
    letGoAt: fields.letGoAt,
    photoRemoteId: fields.photoRemoteId,
  };
}
