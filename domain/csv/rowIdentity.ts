import { validate as isUuid } from 'uuid';

import { normalizeText } from '@/domain/text/normalizeText';
import { deriveId } from '@/domain/transfer/deriveId';
import type { ImportedExhibit } from '@/domain/transfer/importPlan';

import { toCanonicalId, toCanonicalValue, toLegacyValue } from './canonicalValue';
import type { ColumnMapping } from './columnMapping';
import { getCell } from './csvTable';

export type RowIdentity = Pick<ImportedExhibit, 'id' | 'legacyId'>;

interface RowKeys {
  key: string;
  legacyKey: string;
}

/** Unrelated sheets all count from 1, so an id that is not a UUID needs the name beside it. */
function getIdKeys(statedId: string, name: string): RowKeys {
  const nameSuffix = `\n${normalizeText(name)}`;
  return { key: toCanonicalId(statedId) + nameSuffix, legacyKey: statedId + nameSuffix };
}

function getCellKeys(cells: readonly string[], name: string): RowKeys {
  const filledCells = cells.filter(Boolean);
  const legacyValues = filledCells.map(toLegacyValue);
  // A name is not an amount: "Pen 1" and "Cup 1" differ, although PEN and CUP are currencies.
  const values = legacyValues.map((value, index) =>
    filledCells[index] === name ? value : toCanonicalValue(value),
  );
  return { key: values.sort().join('\n'), legacyKey: legacyValues.sort().join('\n') };
}

function createOccurrenceCounter(): (key: string) => number {
  const occurrenceCounts = new Map<string, number>();
  return (key) => {
    const occurrenceIndex = occurrenceCounts.get(key) ?? 0;
    occurrenceCounts.set(key, occurrenceIndex + 1);
    return occurrenceIndex;
  };
}

/**
 * Returns a function that gives each row of one file its identity, or null for a repeated UUID.
 * A row without an id is identified by all of its cells, so that no choice on the import screen
 * can make the same file add its rows again.
 */
export function createRowIdentifier(
  mapping: ColumnMapping,
): (cells: readonly string[]) => RowIdentity | null {
  const countOccurrence = createOccurrenceCounter();
  const countLegacyOccurrence = createOccurrenceCounter();

  return (cells) => {
    const statedId = getCell(cells, mapping.id).toLowerCase();
    if (isUuid(statedId)) return countOccurrence(statedId) === 0 ? { id: statedId } : null;

    const name = getCell(cells, mapping.name);
    const { key, legacyKey } = statedId ? getIdKeys(statedId, name) : getCellKeys(cells, name);
    const occurrenceIndex = countOccurrence(key);
    const legacyOccurrenceIndex = countLegacyOccurrence(legacyKey);
    const id = deriveId('row', key, occurrenceIndex);
    if (key === legacyKey && occurrenceIndex === legacyOccurrenceIndex) return { id };
    return { id, legacyId: deriveId('row', legacyKey, legacyOccurrenceIndex) };
  };
}
