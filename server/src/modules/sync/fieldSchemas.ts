import { z } from 'zod';

function hasValidYear(isoText: string): boolean {
  return !isoText.startsWith('0000');
}

// ISO 8601 has a year 0000; PostgreSQL does not.
const YEAR_MESSAGE = 'Invalid year: expected 0001 or later';

export const dateSchema = z.iso.date().refine(hasValidYear, YEAR_MESSAGE);

/** Fixed precision in UTC, so that string order is chronological order. */
export const timestampSchema = z.iso.datetime({ precision: 3 }).refine(hasValidYear, YEAR_MESSAGE);

/** The logical clock of one field group, in epoch milliseconds. */
export const editedAtSchema = z.int().min(0);

export const currencySchema = z.string().regex(/^[A-Z]{3}$/, 'Expected an ISO 4217 code');

/** Text that PostgreSQL can store. `maxLength` counts Unicode code points. */
export function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .refine(
      (text) => text.length <= maxLength || Array.from(text).length <= maxLength,
      `Too long: expected at most ${maxLength} code points`,
    )
    .refine(
      (text) => text.isWellFormed() && !text.includes('\0'),
      'Invalid text: contains NUL or an unpaired surrogate',
    )
    .meta({ maxLength });
}
