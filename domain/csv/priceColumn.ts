import { validate as isUuid } from 'uuid';

import type { ExhibitFields } from '@/domain/exhibits/exhibit';
import { isCurrencyCode } from '@/domain/prices/currencies';
import { detectCurrency } from '@/domain/prices/detectCurrency';
import { parsePrice } from '@/domain/prices/parsePrice';
import { splitPriceText } from '@/domain/prices/splitPriceText';

import { HEADER_SUFFIX_PATTERN } from './columnMapping';
import type { CsvOptions } from './csvOptions';
import { type CsvTable, getCell, splitHeader } from './csvTable';
import type { RowProblem } from './rowProblem';
import { expandScientificNotation } from './scientificNotation';
import { isBlankValue } from './vocabulary';

const DECIMAL_COMMA_LOCALE = 'es-ES';
const DECIMAL_POINT_LOCALE = 'en-US';

export interface PriceFormat {
  /** A locale with the column's decimal mark, which decides what "1.234" means. */
  localeTag: string;
  defaultCurrency: string;
  isZeroUnknown: boolean;
}

type Price = Pick<ExhibitFields, 'priceMinor' | 'priceCurrency'>;

const UNKNOWN_PRICE: Price = { priceMinor: null, priceCurrency: null };

/** A shared symbol means `defaultCurrency` if it can: "$" is MXN for a default of MXN, USD for EUR. */
function resolveCurrency(text: string, defaultCurrency: string): string | null {
  const { currencyCodes } = splitPriceText(text);
  if (currencyCodes === null) return null;
  return (
    [defaultCurrency, 'USD', 'JPY'].find((code) => currencyCodes.includes(code)) ??
    detectCurrency(text)
  );
}

/** Returns null unless `text` is a currency and nothing else. */
function parseCurrency(text: string, defaultCurrency: string): string | null {
  if (isCurrencyCode(text)) return text;
  const { amountText } = splitPriceText(text);
  // An abbreviation can end in a full stop: "Eur."
  return amountText === '' || amountText === '.' ? resolveCurrency(text, defaultCurrency) : null;
}

function detectNumberLocale(table: CsvTable, { mapping, hasHeader }: CsvOptions): string | null {
  const { dataRows } = splitHeader(table, hasHeader);
  const prices = dataRows.map(({ cells }) => getCell(cells, mapping.price));
  const hasDecimalComma = prices.some((price) => /,\d{1,2}(?![\d,])/.test(price));
  const hasDecimalPoint = prices.some((price) => /\d\.\d{1,2}(?!\d)/.test(price));
  if (hasDecimalComma !== hasDecimalPoint)
    return hasDecimalComma ? DECIMAL_COMMA_LOCALE : DECIMAL_POINT_LOCALE;

  // In Vitrine's own export, the delimiter implies the decimal mark.
  if (!dataRows.some(({ cells }) => isUuid(getCell(cells, mapping.id)))) return null;
  return table.delimiter === ';' ? DECIMAL_COMMA_LOCALE : DECIMAL_POINT_LOCALE;
}

export function detectPriceFormat(
  table: CsvTable,
  options: CsvOptions,
  localeTag: string,
): PriceFormat {
  const header = getCell(splitHeader(table, options.hasHeader).headers, options.mapping.price);
  // Homebox always writes a decimal point, and 0 for a price that was never entered.
  const isHomebox = /^hb\./i.test(header);
  return {
    localeTag: detectNumberLocale(table, options) ?? (isHomebox ? DECIMAL_POINT_LOCALE : localeTag),
    defaultCurrency:
      parseCurrency(HEADER_SUFFIX_PATTERN.exec(header)?.[1] ?? '', options.defaultCurrency) ??
      options.defaultCurrency,
    isZeroUnknown: isHomebox,
  };
}

export function parsePriceCells(
  priceText: string,
  currencyText: string,
  format: PriceFormat,
): Price | RowProblem {
  if (isBlankValue(priceText)) return UNKNOWN_PRICE;

  const priceCurrency =
    currencyText === ''
      ? (resolveCurrency(priceText, format.defaultCurrency) ?? format.defaultCurrency)
      : parseCurrency(currencyText, format.defaultCurrency);
  if (priceCurrency === null)
    return { errorCode: 'unknownCurrency', field: 'currency', value: currencyText };

  const expandedText = expandScientificNotation(priceText);
  const result = expandedText
    ? parsePrice(expandedText, priceCurrency, DECIMAL_POINT_LOCALE)
    : parsePrice(priceText, priceCurrency, format.localeTag);
  if ('errorCode' in result) return { ...result, field: 'price', value: priceText };
  return result.priceMinor === 0 && format.isZeroUnknown
    ? UNKNOWN_PRICE
    : { ...result, priceCurrency };
}
