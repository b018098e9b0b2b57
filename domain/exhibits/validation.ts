import { type CalendarDate, isCalendarDate, MIN_CALENDAR_DATE } from '@/domain/dates/calendarDate';
import { countCodePoints } from '@/domain/text/countCodePoints';

import { MAX_NAME_LENGTH, MAX_REASON_TEXT_LENGTH, MAX_TITLE_LENGTH } from './exhibit';
import type { Lifecycle } from './lifecycle';

const TEXT_FIELDS = ['name', 'title', 'reasonText'] as const;
type TextField = (typeof TEXT_FIELDS)[number];

/** In chronological order. */
export const DATE_FIELDS = ['boughtAt', 'lastUsedAt', 'letGoAt'] as const;
export type DateField = (typeof DATE_FIELDS)[number];

const MAX_TEXT_LENGTHS: Record<TextField, number> = {
  name: MAX_NAME_LENGTH,
  title: MAX_TITLE_LENGTH,
  reasonText: MAX_REASON_TEXT_LENGTH,
};

type DateErrorCode = 'invalidDate' | 'tooEarly' | 'inFuture' | 'afterLastUsed' | 'afterLetGo';

export type ExhibitIssue =
  | { field: TextField; errorCode: 'tooLong'; maxLength: number }
  | { field: DateField; errorCode: DateErrorCode };

type ValidatedFields = Record<TextField, string | null> & Lifecycle;

function findRangeError(date: string, today: CalendarDate): DateErrorCode | null {
  if (!isCalendarDate(date)) return 'invalidDate';
  if (date < MIN_CALENDAR_DATE) return 'tooEarly';
  return date > today ? 'inFuture' : null;
}

function validateDateOrder({ boughtAt, lastUsedAt, letGoAt }: Lifecycle): ExhibitIssue[] {
  const issues: ExhibitIssue[] = [];
  if (boughtAt !== null && boughtAt > letGoAt) {
    issues.push({ field: 'boughtAt', errorCode: 'afterLetGo' });
  } else if (boughtAt !== null && lastUsedAt !== null && boughtAt > lastUsedAt) {
    issues.push({ field: 'boughtAt', errorCode: 'afterLastUsed' });
  }
  if (lastUsedAt !== null && lastUsedAt > letGoAt) {
    issues.push({ field: 'lastUsedAt', errorCode: 'afterLetGo' });
  }
  return issues;
}

function validateDates(lifecycle: Lifecycle, today: CalendarDate): ExhibitIssue[] {
  const rangeIssues = DATE_FIELDS.flatMap((field) => {
    const date = lifecycle[field];
    const errorCode = date === null ? null : findRangeError(date, today);
    return errorCode ? [{ field, errorCode }] : [];
  });
  return rangeIssues.length > 0 ? rangeIssues : validateDateOrder(lifecycle);
}

/** Returns at most one issue for each field, in the order of the form. */
export function validateExhibit(fields: ValidatedFields, today: CalendarDate): ExhibitIssue[] {
  const lengthIssues = TEXT_FIELDS.flatMap((field): ExhibitIssue[] => {
    const maxLength = MAX_TEXT_LENGTHS[field];
    const isTooLong = countCodePoints(fields[field] ?? '') > maxLength;
    return isTooLong ? [{ field, errorCode: 'tooLong', maxLength }] : [];
  });
  return [...lengthIssues, ...validateDates(fields, today)];
}
