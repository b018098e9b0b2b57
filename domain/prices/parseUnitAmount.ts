import {
  parseDecimal,
  type Decimal,
  type NumberContext,
  type NumberError,
} from '@/domain/prices/parseDecimal';

// Largest first: the coefficient of 万 can itself contain 千, as in 1千2百万.
const UNITS = [
  { pattern: /[億억]/, exponent: 8 },
  { pattern: /[万萬만]/, exponent: 4 },
  { pattern: /[千천]/, exponent: 3 },
  { pattern: /[百백]/, exponent: 2 },
  { pattern: /[十십]/, exponent: 1 },
];
const NUMERALS = ['一일', '二이', '三삼', '四사', '五오', '六육', '七칠', '八팔', '九구'];

// Beside a unit a point is always the decimal mark, whatever the currency: 1.234万 is 12,340.
const COEFFICIENT_CONTEXT: NumberContext = { minorDigitCount: 3, localeTag: 'ja-JP' };

export function hasUnit(text: string): boolean {
  return UNITS.some(({ pattern }) => pattern.test(text));
}

function parseCoefficient(text: string): Decimal[] | NumberError {
  const numeral = NUMERALS.findIndex((spellings) => Array.from(spellings).includes(text)) + 1;
  const decimal = parseDecimal(numeral > 0 ? String(numeral) : text, COEFFICIENT_CONTEXT);
  return 'errorCode' in decimal ? decimal : [decimal];
}

/** Parses a Japanese or Korean amount such as "1.5万" or "4만2천" into the terms of its sum. */
export function parseUnitAmount(text: string): Decimal[] | NumberError {
  const unit = UNITS.find(({ pattern }) => pattern.test(text));
  if (!unit) return parseCoefficient(text);

  const unitIndex = text.search(unit.pattern);
  const coefficient = parseUnitAmount(text.slice(0, unitIndex).trim() || '1');
  if ('errorCode' in coefficient) return coefficient;

  const terms = coefficient.map((term) => ({ ...term, exponent: term.exponent + unit.exponent }));
  const remainderText = text.slice(unitIndex + 1).trim();
  if (remainderText === '') return terms;

  const remainder = parseUnitAmount(remainderText);
  if ('errorCode' in remainder) return remainder;

  const hasOverlappingTerms =
    coefficient.some(({ exponent }) => exponent < 0) ||
    remainder.some(({ digits, exponent }) => digits.length + exponent > unit.exponent);
  if (hasOverlappingTerms) return { errorCode: 'notANumber' };

  // In speech "1万5" means 15,000; in writing, 10,005.
  const isAbbreviated = unit.exponent >= 3 && remainderText.length === 1 && !hasUnit(remainderText);
  return isAbbreviated ? { errorCode: 'ambiguous' } : [...terms, ...remainder];
}
