import Papa from 'papaparse';

import { cleanText } from '@/domain/text/cleanText';
import { MAX_CSV_COLUMN_COUNT, MAX_CSV_ROW_COUNT } from '@/domain/transfer/limits';
import { TransferError } from '@/domain/transfer/transferError';

import { isHeaderRow, scoreHeaderRow } from './columnMapping';
import type { CsvRow, CsvTable } from './csvTable';
import { unescapeFormula } from './formulaEscape';

// On a tie the first wins, which keeps the commas in a one-column list of names.
const DELIMITERS = ['\t', ';', ','];
const SAMPLE_LENGTH = 64 * 1024;
const SAMPLE_ROW_COUNT = 30;

// Excel can save every row of a formatted sheet, including the empty ones.
const MAX_ROW_NUMBER = 2 ** 20 + 1;

// A Markdown code fence or rule, which a table copied from a message brings along.
const DECORATION_PATTERN = /^(```\w*|[-=_*]{3,})$/;

interface Layout {
  delimiter: string;
  firstRowNumber: number;
  headerScore: number;
  cellCount: number;
}

function cleanCells(rawCells: string[]): string[] {
  const cells = rawCells.map((cell) => cell && unescapeFormula(cleanText(cell)));
  while (cells.at(-1) === '') cells.pop();
  return cells.every((cell) => DECORATION_PATTERN.test(cell)) ? [] : cells;
}

/** Papa Parse reads a quote as text unless it directly follows the delimiter. */
function removeSpacesBeforeQuotes(text: string, delimiter: string): string {
  return text.replace(new RegExp(`(^|${delimiter}) *("[^"]*(?:""[^"]*)*")`, 'gm'), '$1$2');
}

/** Returns 0 unless the first mostly filled row looks like a header, so that no data is skipped. */
function findUnknownHeaderIndex(rows: readonly string[][]): number {
  const filledCounts = rows.map((cells) => cells.filter(Boolean).length);
  const rowIndex = filledCounts.findIndex((count) => count > Math.max(...filledCounts) / 2);
  return isHeaderRow(rows[rowIndex] ?? []) ? rowIndex : 0;
}

function measureLayout(sample: string, delimiter: string): Layout {
  const { data } = Papa.parse<string[]>(sample, {
    delimiter,
    newline: '\n',
    preview: SAMPLE_ROW_COUNT,
  });
  const rows = data.map(cleanCells);
  const scores = rows.map(scoreHeaderRow);
  const headerScore = Math.max(0, ...scores);
  const rowIndex = headerScore > 0 ? scores.indexOf(headerScore) : findUnknownHeaderIndex(rows);

  // The median, so that a comma in a few names does not count as a delimiter.
  const cellCounts = data
    .filter((_cells, index) => index >= rowIndex && rows[index]?.length !== 0)
    .map((cells) => cells.length);
  const medianCellCount = [...cellCounts].sort((left, right) => right - left)[
    Math.floor(cellCounts.length / 2)
  ];
  const cellCount = (headerScore > 0 ? cellCounts[0] : medianCellCount) ?? 0;
  return { delimiter, firstRowNumber: rowIndex + 1, headerScore, cellCount };
}

function selectBetterLayout(first: Layout, second: Layout): Layout {
  if (second.headerScore === first.headerScore)
    return second.cellCount > first.cellCount ? second : first;
  return second.headerScore > first.headerScore ? second : first;
}

/** Papa Parse's own guess is misled by title rows and by decimal commas. */
function detectLayout(text: string): Layout {
  const sample = text.slice(0, SAMPLE_LENGTH);
  return DELIMITERS.map((delimiter) => measureLayout(sample, delimiter)).reduce(selectBetterLayout);
}

function parseRows(text: string, { delimiter, firstRowNumber }: Layout): CsvRow[] {
  const rows: CsvRow[] = [];
  let rowNumber = 0;
  let dataRowCount = 0;
  Papa.parse<string[]>(removeSpacesBeforeQuotes(text, delimiter), {
    delimiter,
    newline: '\n',
    step: ({ data, errors }) => {
      rowNumber += 1;
      // A stray quote merges the rows after it into one cell, so no later row can be trusted.
      if (errors.length > 0) {
        throw new TransferError('invalidQuotes', `Unbalanced quotes in row ${rowNumber}`, {
          rowNumber,
        });
      }
      if (data.findLastIndex(Boolean) >= MAX_CSV_COLUMN_COUNT) {
        throw new TransferError('tooManyColumns', `Column count exceeds ${MAX_CSV_COLUMN_COUNT}`);
      }
      const cells = cleanCells(data);
      if (rowNumber >= firstRowNumber && cells.length > 0) {
        if (rows.length > 0 || !isHeaderRow(cells)) dataRowCount += 1;
        // The first row keeps its width, since a header's last columns may have no name.
        rows.push({
          rowNumber,
          cells: rows.length === 0 ? data.map((_cell, index) => cells[index] ?? '') : cells,
        });
      }
      if (dataRowCount > MAX_CSV_ROW_COUNT || rowNumber > MAX_ROW_NUMBER) {
        throw new TransferError('tooManyRows', `Row count exceeds ${MAX_CSV_ROW_COUNT}`);
      }
    },
  });
  return rows;
}

export function parseCsvTable(csvText: string): CsvTable {
  const text = csvText.replace(/\r\n?/g, '\n');
  const layout = detectLayout(text);
  const rows = parseRows(text, layout);
  if (rows.length <= (layout.headerScore > 0 ? 1 : 0)) {
    throw new TransferError('emptyFile', 'Expected at least one data row');
  }

  const columnCount = rows.reduce(
    (count, { cells }) => Math.max(count, cells.findLastIndex(Boolean) + 1),
    0,
  );
  return { delimiter: layout.delimiter, rows, columnCount };
}
