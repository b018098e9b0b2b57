import { getMinorDigitCount } from '@/domain/prices/currencies';
import { parseDecimal, type Decimal } from '@/domain/prices/parseDecimal';
import { hasUnit, parseUnitAmount } from '@/domain/prices/parseUnitAmount';
import { splitPriceText } from '@/domain/prices/splitPriceText';

export const MAX_PRICE_MINOR = 9_999_999_999;

const MAX_AMOUNT_LENGTH = 40;

export type PriceErrorCode =
  | 'negative'
  | 'tooManyDigits'
  | 'tooManyDecimals'
  | 'ambiguous'
  | 'currencyMismatch'
  | 'notANumber';

type PriceResult = { priceMinor: number } | { errorCode: PriceErrorCode };

/** A closing dash means "no fraction" after a decimal mark ("12,-") and on yen ("¥1,000-"). */
function removeClosingDash(amountText: string, currencyCode: string): string {
  return amountText.replace(currencyCode === 'JPY' ? /[.,]?-$/ : /[.,]--?$/, '');
}

/** Shifts digits as text, because 0.29 * 100 is not 29 in floating point. */
function sumMinorUnits(terms: Decimal[], minorDigitCount: number): PriceResult {
  let priceMinor = 0;
  for (const { digits, exponent } of terms) {
    const integerLength = digits.length + exponent + minorDigitCount;
    if (/[1-9]/.test(digits.slice(integerLength))) return { errorCode: 'tooManyDecimals' };
    priceMinor += Number(digits.slice(0, integerLength).padEnd(integerLength, '0'));
  }
  return priceMinor > MAX_PRICE_MINOR ? { errorCode: 'tooManyDigits' } : { priceMinor };
}

/**
 * Parses a typed or imported price into minor units of `currencyCode`. `localeTag` matters only
 * where a mark can be read in two ways. Blank `text` is `notANumber`.
 */
export function parsePrice(text: string, currencyCode: string, localeTag: string): PriceResult {
  const { amountText, isNegative, currencyCodes } = splitPriceText(text);
  if (amountText.length > MAX_AMOUNT_LENGTH) {
    return { errorCode: /[^\d., ]/.test(amountText) ? 'notANumber' : 'tooManyDigits' };
  }

  const minorDigitCount = getMinorDigitCount(currencyCode);
  const numberText = removeClosingDash(amountText, currencyCode);
  const amount = hasUnit(numberText)
    ? parseUnitAmount(numberText)
    : parseDecimal(numberText, { minorDigitCount, localeTag });

  if ('errorCode' in amount) return amount;
  if (isNegative) return { errorCode: 'negative' };
  if (currencyCodes && !currencyCodes.includes(currencyCode))
    return { errorCode: 'currencyMismatch' };
  return sumMinorUnits([amount].flat(), minorDigitCount);
}
