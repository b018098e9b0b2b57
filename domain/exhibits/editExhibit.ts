import { toTimestamp } from '@/domain/dates/timestamp';
import type { EditContext } from '@/domain/edits/editContext';
import { getNextEditedAt } from '@/domain/edits/editedAt';

import { type Exhibit, type ExhibitFields, FIELD_GROUPS, type FieldGroup } from './exhibit';
import { getNewPhotoState } from './exhibitFiles';
import {
  type ExhibitInput,
  resolveCategory,
  toExhibitFields,
  toExhibitInput,
} from './exhibitInput';
import { regenerateTitle, type TitlePhrases } from './title';

const CATEGORY_SOURCES = ['name', 'kind', 'editedCategory'] as const;

function isGeneratedGroup(group: FieldGroup, fields: ExhibitFields): boolean {
  return (
    (group.name === 'title' && !fields.isTitleEdited) ||
    (group.name === 'category' && !fields.isCategoryEdited)
  );
}

/** An unrelated edit keeps what was generated in another language or by another app version. */
function applyChanges(
  exhibit: Exhibit,
  changes: Partial<ExhibitInput>,
  phrases: TitlePhrases,
): ExhibitFields {
  const previousInput = toExhibitInput(exhibit);
  const input = { ...previousInput, ...changes };
  const isCategoryKept = CATEGORY_SOURCES.every((field) => input[field] === previousInput[field]);
  const category = isCategoryKept ? exhibit.category : resolveCategory(input);
  const fields = toExhibitFields(input, phrases, category);
  return { ...fields, title: input.editedTitle ?? regenerateTitle(fields, phrases, exhibit) };
}

/**
 * Applies `changes` and advances `editedAt` for the field groups that differ. Returns `exhibit`
 * itself when none does. The file store must already hold the files of a new `photoRemoteId`.
 */
export function editExhibit(
  exhibit: Exhibit,
  changes: Partial<ExhibitInput>,
  { nowMs, titlePhrases }: EditContext,
): Exhibit {
  const fields = applyChanges(exhibit, changes, titlePhrases);
  const changedGroups = FIELD_GROUPS.filter((group) =>
    group.fields.some((field) => fields[field] !== exhibit[field]),
  );
  if (changedGroups.length === 0) return exhibit;

  const editedAt = { ...exhibit.editedAt };
  for (const group of changedGroups) {
    // A regenerated value advances by one only, so it loses to a manual edit on another device.
    const isRegenerated = isGeneratedGroup(group, exhibit) && isGeneratedGroup(group, fields);
    editedAt[group.name] = isRegenerated
      ? editedAt[group.name] + 1
      : getNextEditedAt(editedAt[group.name], nowMs);
  }

  const isPhotoChanged = fields.photoRemoteId !== exhibit.photoRemoteId;
  return {
    ...exhibit,
    ...fields,
    ...(isPhotoChanged ? getNewPhotoState(fields.photoRemoteId) : {}),
    updatedAt: toTimestamp(nowMs),
    editedAt,
  };
}
