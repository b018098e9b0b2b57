import { getDecimalMark, isGroupingMark } from '@/domain/prices/numberFormats';

/** The exact value `digits` × 10^`exponent`. */
export interface Decimal {
  digits: string;
  exponent: number;
}

export interface NumberError {
  errorCode: 'notANumber' | 'ambiguous';
}

export interface NumberContext {
  minorDigitCount: number;
  localeTag: string;
}

const THOUSANDS_GROUPING = /^[1-9]\d{0,2}([., '])\d{3}(\1\d{3})*$/;
const INDIAN_GROUPING = /^[1-9]\d?(,\d{2})+,\d{3}$/;
const GROUPED_OR_DECIMAL = /^[1-9]\d{0,2}[.,]\d{3}$/;

function isGroupedInteger(text: string): boolean {
  return THOUSANDS_GROUPING.test(text) || INDIAN_GROUPING.test(text);
}

/** Reads text such as "2.450", whose only mark can be a grouping mark or a decimal mark. */
function resolveSingleMark(
  digits: string,
  mark: string,
  { minorDigitCount, localeTag }: NumberContext,
): Decimal | NumberError {
  if (minorDigitCount === 0) return { digits, exponent: 0 };

  const hasThreeMinorDigits = minorDigitCount === 3;
  if (mark === getDecimalMark(localeTag)) {
    // "2.450" dollars in en-US is valid as both 2.45 and 2,450, and usual as neither.
    const isAmbiguous = !hasThreeMinorDigits && digits.endsWith('0');
    return isAmbiguous ? { errorCode: 'ambiguous' } : { digits, exponent: -3 };
  }
  const isAmbiguous = hasThreeMinorDigits && !isGroupingMark(mark, localeTag);
  return isAmbiguous ? { errorCode: 'ambiguous' } : { digits, exponent: 0 };
}

/** Parses ASCII digits with optional grouping and either decimal mark. */
export function parseDecimal(text: string, context: NumberContext): Decimal | NumberError {
  const digits = text.replace(/\D/g, '');
  if (digits === '') return { errorCode: 'notANumber' };
  if (GROUPED_OR_DECIMAL.test(text))
    return resolveSingleMark(digits, text.replace(/\d/g, ''), context);
  if (text === digits || isGroupedInteger(text)) return { digits, exponent: 0 };

  // Spain also writes the decimal mark as an apostrophe: 12'50.
  const match = /^(.*)([.,'])(\d*)$/.exec(text);
  if (!match) return { errorCode: 'notANumber' };

  const [, integer = '', mark = '', fraction = ''] = match;
  const isIntegerValid =
    /^\d*$/.test(integer) || (isGroupedInteger(integer) && !integer.includes(mark));
  if (!isIntegerValid) return { errorCode: 'notANumber' };

  // "1,0000" in en-US is more likely a misplaced grouping mark than the number 1.
  const isFractionLong = fraction.length > Math.max(2, context.minorDigitCount);
  if (isFractionLong && mark !== getDecimalMark(context.localeTag))
    return { errorCode: 'ambiguous' };

  return { digits, exponent: -fraction.length };
}
