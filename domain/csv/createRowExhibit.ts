import { toTimestamp } from '@/domain/dates/timestamp';
import type { EditContext } from '@/domain/edits/editContext';
import { toExhibitFields } from '@/domain/exhibits/exhibitInput';
import { getRegularDueDate } from '@/domain/reviews/review';
import type { ImportedExhibit } from '@/domain/transfer/importPlan';

import type { ParsedRow } from './parseRow';
import type { RowIdentity } from './rowIdentity';

// A row has no edit history. At 0 it loses every merge with an account that has the same exhibit,
// so importing an old CSV and then signing in cannot remove that exhibit's photo or later edits.
const UNEDITED_GROUPS: ImportedExhibit['editedAt'] = {
  name: 0,
  title: 0,
  kind: 0,
  category: 0,
  reason: 0,
  disposalMethod: 0,
  price: 0,
  dates: 0,
  photo: 0,
};

export type UnnumberedExhibit = Omit<ImportedExhibit, 'number'>;

export function createRowExhibit(
  { id, legacyId }: RowIdentity,
  { input, category, answer }: ParsedRow,
  { nowMs, titlePhrases }: EditContext,
): UnnumberedExhibit {
  const now = toTimestamp(nowMs);
  return {
    id,
    legacyId,
    createdAt: now,
    updatedAt: now,
    editedAt: UNEDITED_GROUPS,
    review: {
      // Unlike a back-dated capture, an old row is not due today, so it causes no prompt.
      dueAt: getRegularDueDate(input.letGoAt),
      outcome: answer && 'answered',
      answer,
      answeredAt: answer && now,
      updatedAt: now,
      editedAt: { schedule: 0, outcome: 0 },
    },
    isOnPedestal: false,
    photoPath: null,
    cutoutPath: null,
    ...toExhibitFields(input, titlePhrases, category),
  };
}

/** Exhibits of the same day keep the order of their rows. */
export function numberByLetGoDate(exhibits: readonly UnnumberedExhibit[]): ImportedExhibit[] {
  return [...exhibits]
    .sort(
      (left, right) => Number(left.letGoAt > right.letGoAt) - Number(left.letGoAt < right.letGoAt),
    )
    .map((exhibit, index) => ({ number: index + 1, ...exhibit }));
}
