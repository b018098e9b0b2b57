import type { DateField } from '@/domain/exhibits/validation';
import type { ImportedExhibit } from '@/domain/transfer/importPlan';

import type { DateSample } from './dateOrder';
import type { RefusedRow } from './rowProblem';

export interface DateOrderQuestion {
  field: DateField;
  columnIndex: number;
  sample: DateSample;
}

/** What a CSV file holds under one set of options. */
export interface CsvAnalysis {
  /** Includes answered questions, so that the user can change an answer. */
  dateOrderQuestions: DateOrderQuestion[];
  /** False while a question is open or no column has the name. The rows are then not read. */
  isComplete: boolean;
  exhibits: ImportedExhibit[];
  refusedRows: RefusedRow[];
  undatedRowCount: number;
}
