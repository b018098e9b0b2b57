import {
  createRowExhibit,
  numberByLetGoDate,
  type UnnumberedExhibit,
} from '@/domain/csv/createRowExhibit';
import type { CsvAnalysis, DateOrderQuestion } from '@/domain/csv/csvAnalysis';
import type { CsvOptions } from '@/domain/csv/csvOptions';
import { type CsvRow, type CsvTable, getCell, splitHeader } from '@/domain/csv/csvTable';
import {
  type DateSample,
  detectDateOrder,
  listPlausibleOrders,
  toDateSample,
} from '@/domain/csv/dateOrder';
import { hasLetGoDate, parseRow, type RowFormat } from '@/domain/csv/parseRow';
import { detectPriceFormat } from '@/domain/csv/priceColumn';
import { createRowIdentifier } from '@/domain/csv/rowIdentity';
import type { RefusedRow } from '@/domain/csv/rowProblem';
import type { EditContext } from '@/domain/edits/editContext';
import { DATE_FIELDS } from '@/domain/exhibits/validation';

import { forEachBatch, type TransferTask } from './transferTask';

interface CsvRequest {
  table: CsvTable;
  options: CsvOptions;
  localeTag: string;
  editContext: EditContext;
}

async function resolveDateOrders(
  { table, options, localeTag }: CsvRequest,
  task: TransferTask,
): Promise<Pick<RowFormat, 'dateOrders'> & Pick<CsvAnalysis, 'dateOrderQuestions'>> {
  const { headers, dataRows } = splitHeader(table, options.hasHeader);
  const columns = DATE_FIELDS.flatMap((field) => {
    const columnIndex = options.mapping[field];
    const samples: DateSample[] = [];
    return columnIndex === undefined ? [] : [{ field, columnIndex, samples }];
  });
  await forEachBatch(dataRows, { task, phase: 'readingRows' }, (rows) => {
    for (const { columnIndex, samples } of columns) {
      const orders = listPlausibleOrders(getCell(headers, columnIndex), localeTag);
      samples.push(...rows.map(({ cells }) => toDateSample(getCell(cells, columnIndex), orders)));
    }
  });

  const dateOrders: RowFormat['dateOrders'] = {};
  const dateOrderQuestions: DateOrderQuestion[] = [];
  for (const { field, columnIndex, samples } of columns) {
    const detection = detectDateOrder(samples);
    if ('order' in detection) {
      dateOrders[field] = detection.order;
    } else {
      dateOrders[field] = options.dateOrders[columnIndex];
      dateOrderQuestions.push({ field, columnIndex, sample: detection.ambiguousSample });
    }
  }
  return { dateOrders, dateOrderQuestions };
}

async function convertRows(
  dataRows: readonly CsvRow[],
  format: RowFormat,
  editContext: EditContext,
  task: TransferTask,
): Promise<Pick<CsvAnalysis, 'exhibits' | 'refusedRows' | 'undatedRowCount'>> {
  const identifyRow = createRowIdentifier(format.mapping);
  const exhibits: UnnumberedExhibit[] = [];
  const refusedRows: RefusedRow[] = [];
  let undatedRowCount = 0;

  function convertRow({ rowNumber, cells }: CsvRow): void {
    const name = getCell(cells, format.mapping.name);
    const identity = identifyRow(cells);
    const row = parseRow(cells, format);
    const isUndated = !hasLetGoDate(cells, format.mapping);
    // A row that is refused only because of the chosen date still counts, so the choice stays open.
    if (isUndated && (!('errorCode' in row) || row.errorCode === 'afterLetGo'))
      undatedRowCount += 1;

    if ('errorCode' in row) {
      refusedRows.push({ ...row, rowNumber, name });
    } else if (identity === null) {
      refusedRows.push({ errorCode: 'repeatedId', rowNumber, name });
    } else if (!isUndated || format.defaultLetGoAt !== null) {
      exhibits.push(createRowExhibit(identity, row, editContext));
    }
  }

  await forEachBatch(dataRows, { task, phase: 'checkingRows' }, (rows) => rows.forEach(convertRow));
  return { exhibits: numberByLetGoDate(exhibits), refusedRows, undatedRowCount };
}

/** Converts the rows to exhibits in memory. It writes nothing. */
export async function analyzeCsv(request: CsvRequest, task: TransferTask): Promise<CsvAnalysis> {
  const { table, options, localeTag, editContext } = request;
  const { mapping, defaultLetGoAt } = options;
  const { dateOrders, dateOrderQuestions } = await resolveDateOrders(request, task);
  const isComplete =
    mapping.name !== undefined && dateOrderQuestions.every(({ field }) => dateOrders[field]);
  if (!isComplete)
    return { dateOrderQuestions, isComplete, exhibits: [], refusedRows: [], undatedRowCount: 0 };

  const { headers, dataRows } = splitHeader(table, options.hasHeader);
  const priceFormat = detectPriceFormat(table, options, localeTag);
  const format = {
    headers,
    mapping,
    dateOrders,
    priceFormat,
    defaultLetGoAt,
    today: editContext.today,
  };
  return {
    dateOrderQuestions,
    isComplete,
    ...(await convertRows(dataRows, format, editContext, task)),
  };
}
