import { validate as isUuid } from 'uuid';

import { parseDecimal } from '@/domain/prices/parseDecimal';
import { normalizeText } from '@/domain/text/normalizeText';
import { deriveId } from '@/domain/transfer/deriveId';

import type { ColumnMapping } from './columnMapping';
import { getCell } from './csvTable';
import { listDateReadings } from './parseDate';

/** Removes what a spreadsheet changes when it saves a file again: number and date notation. */
function toCanonicalValue(cell: string): string {
  const text = normalizeText(cell);
  if (!/\d/.test(text)) return text;

  const numberText = text.replace(/\p{Sc}/gu, '').trim();
  const decimal = parseDecimal(numberText, { minorDigitCount: 0, localeTag: 'en-US' });
  const value =
    'digits' in decimal ? String(Number(`${decimal.digits}e${decimal.exponent}`)) : text;

  // Sorted parts are the same whichever order of day and month the user chooses.
  return listDateReadings(value)[0]?.date.split('-').sort().join('-') ?? value;
}

/**
 * Returns a function that gives each row of one file its exhibit id, or null for a repeated UUID.
 * A row without an id is identified by all of its cells, so that no choice on the import screen
 * can make the same file add its rows again.
 */
export function createRowIdentifier(
  mapping: ColumnMapping,
): (cells: readonly string[]) => string | null {
  const occurrenceCounts = new Map<string, number>();

  function getOccurrenceIndex(key: string): number {
    const occurrenceIndex = occurrenceCounts.get(key) ?? 0;
    occurrenceCounts.set(key, occurrenceIndex + 1);
    return occurrenceIndex;
  }

  return (cells) => {
    const statedId = getCell(cells, mapping.id).toLowerCase();
    if (isUuid(statedId)) return getOccurrenceIndex(statedId) === 0 ? statedId : null;

    // Unrelated sheets all count from 1, so an id that is not a UUID needs the name beside it.
    const values = statedId
      ? [statedId, normalizeText(getCell(cells, mapping.name))]
      : cells.filter(Boolean).map(toCanonicalValue).sort();
    const key = values.join('\n');
    return deriveId('row', key, getOccurrenceIndex(key));
  };
}
