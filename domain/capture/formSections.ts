import type { Draft, DraftField } from './draft';

/** The parts of the form that start collapsed. */
export type FormSection = 'priceAndDates' | 'moreDetails';

/** The note sits under the reasons for Other, and in a collapsed section otherwise. */
export function isNoteInline({ reasonCode }: Draft): boolean {
  return reasonCode === 'other';
}

/** Returns null for a field that is always visible. */
export function findFieldSection(field: DraftField, draft: Draft): FormSection | null {
  switch (field) {
    case 'name':
    case 'title':
    case 'editedCategory':
    case 'reasonCode':
      return null;
    case 'reasonText':
      return isNoteInline(draft) ? null : 'moreDetails';
    case 'kind':
    case 'disposalMethod':
      return 'moreDetails';
    default:
      return 'priceAndDates';
  }
}
