import { CURRENCY_CODES } from '@/domain/prices/currencies';
import currencyMarkers from '@/domain/prices/currencyMarkers.json';
import { normalizeText } from '@/domain/text/normalizeText';

interface PriceParts {
  amountText: string;
  isNegative: boolean;
  /** The currencies that every symbol, code or word in the text can mean; null if it has none. */
  currencyCodes: readonly string[] | null;
}

// "$12 USD" has two.
const MAX_MARKER_COUNT = 2;

// Accounting formats write a negative amount in parentheses, or after a triangle in Japan.
const NEGATIVE_AMOUNT = /^[-▲△](.*)$|^\((.*)\)$/;

const UNMARKED_AMOUNT = /^[\d.,]*$/;

// Longest first, so that "R$" is not read as "R".
const MARKERS = [
  ...Object.entries(currencyMarkers).map(([text, codes]) => ({ text: normalizeText(text), codes })),
  ...CURRENCY_CODES.map((code) => ({ text: code.toLowerCase(), codes: [code] })),
].sort((left, right) => right.text.length - left.text.length);

/** Maps the digits and punctuation of Japanese, Arabic and Persian keypads to ASCII. */
function normalizePriceText(text: string): string {
  // NFKC would turn "5²" into "52".
  return normalizeText(text.replace(/\p{No}/gu, '?').replace(/\p{Cf}/gu, ''))
    .replace(/[٠-٩۰-۹]/g, (digit) => String(digit.charCodeAt(0) % 16))
    .replace(/[、٬]/g, ',')
    .replace(/[。٫]/g, '.')
    .replace(/’/g, "'")
    .replace(/[‐-―−]|^ー|ー$/g, '-');
}

function removeSign(parts: PriceParts): PriceParts {
  if (!NEGATIVE_AMOUNT.test(parts.amountText)) return parts;
  const amountText = parts.amountText.replace(NEGATIVE_AMOUNT, '$1$2').trim();
  return { ...parts, amountText, isNegative: true };
}

function removeMarker(parts: PriceParts): PriceParts {
  const { amountText, currencyCodes } = parts;
  if (UNMARKED_AMOUNT.test(amountText)) return parts;
  const marker = MARKERS.find(
    ({ text }) => amountText.startsWith(text) || amountText.endsWith(text),
  );
  if (!marker) return parts;

  const remainder = amountText.startsWith(marker.text)
    ? amountText.slice(marker.text.length)
    : amountText.slice(0, -marker.text.length);
  return {
    ...parts,
    amountText: remainder.trim(),
    currencyCodes: marker.codes.filter((code) => currencyCodes?.includes(code) ?? true),
  };
}

/** Separates the amount in `text` from the sign and currency markers on either side of it. */
export function splitPriceText(text: string): PriceParts {
  if (UNMARKED_AMOUNT.test(text))
    return { amountText: text, isNegative: false, currencyCodes: null };

  let parts: PriceParts = {
    amountText: normalizePriceText(text),
    isNegative: false,
    currencyCodes: null,
  };
  for (let markerCount = 0; markerCount < MAX_MARKER_COUNT; markerCount += 1) {
    parts = removeMarker(removeSign(parts));
  }
  return removeSign(parts);
}
