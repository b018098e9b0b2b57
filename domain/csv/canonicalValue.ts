import { parseDecimal } from '@/domain/prices/parseDecimal';
import { splitPriceText } from '@/domain/prices/splitPriceText';
import { memoizeByText } from '@/domain/text/memoizeByText';
import { normalizeText } from '@/domain/text/normalizeText';

import { listDateReadings } from './parseDate';
import { expandScientificNotation } from './scientificNotation';

// A canonical value is a cell without what a spreadsheet changes when it saves the file again.
// Exhibit ids are derived from these values, so a different result makes an imported row new again.

// Excel saves a longer integer, such as a barcode, with six significant digits: 4.90123E+12.
const MAX_EXACT_DIGIT_COUNT = 11;
const ROUNDED_DIGIT_COUNT = 6;

const SHORT_NUMBER_OR_DATE_PATTERN = /^\d[\d.-]{0,10}$/;
const TIME_PATTERN = /^(\d{1,2}):(\d{2})(?::(\d{2}))? ?([ap]m)?$/;

function toCanonicalNumber(text: string): string | null {
  const decimal = parseDecimal(text, { minorDigitCount: 0, localeTag: 'en-US' });
  return 'digits' in decimal ? String(Number(`${decimal.digits}e${decimal.exponent}`)) : null;
}

const toCanonicalNumberOrDate = memoizeByText((text): string => {
  const value = toCanonicalNumber(text.replace(/\p{Sc}/gu, '').trim()) ?? text;
  // Sorted parts are the same whichever order of day and month the user chooses.
  return listDateReadings(value)[0]?.date.split('-').sort().join('-') ?? value;
});

function toCanonicalTime(text: string): string | null {
  const [, hour, minute, second = '00', period] = TIME_PATTERN.exec(text) ?? [];
  if (hour === undefined) return null;
  const hourOfDay = period ? (Number(hour) % 12) + (period === 'pm' ? 12 : 0) : Number(hour);
  return `${hourOfDay}:${minute}:${second}`;
}

function toCanonicalAmount(text: string): string | null {
  const { amountText, isNegative } = splitPriceText(text.replace(/%$/, ''));
  const numberText = toCanonicalNumber(expandScientificNotation(amountText) ?? amountText);
  if (numberText === null) return null;

  const amount = Number(numberText);
  const value =
    amount < 10 ** MAX_EXACT_DIGIT_COUNT
      ? toCanonicalNumberOrDate(numberText)
      : amount.toPrecision(ROUNDED_DIGIT_COUNT);
  return isNegative ? `-${value}` : value;
}

/** The canonical value of release 1.0.0, which covers case, dates and unsigned decimal numbers. */
export function toLegacyValue(cell: string): string {
  const text = normalizeText(cell);
  return /\d/.test(text) ? toCanonicalNumberOrDate(text) : text;
}

/** Also covers scientific notation, signs, currency codes and words, percentages and times. */
export function toCanonicalValue(legacyValue: string): string {
  if (!/\d/.test(legacyValue) || SHORT_NUMBER_OR_DATE_PATTERN.test(legacyValue)) return legacyValue;
  return toCanonicalTime(legacyValue) ?? toCanonicalAmount(legacyValue) ?? legacyValue;
}

/** Returns "7" for "007" and "7.0". Unlike other cells, an id is never rounded. */
export function toCanonicalId(statedId: string): string {
  return (expandScientificNotation(statedId) ?? statedId).replace(
    /^0*(\d{1,20})(?:[.,]0{1,2})?$/,
    '$1',
  );
}
