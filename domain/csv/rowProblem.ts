import type { ExhibitIssue } from '@/domain/exhibits/validation';
import type { PriceErrorCode } from '@/domain/prices/parsePrice';

import type { CsvField } from './columnMapping';

export interface RowProblem {
  errorCode:
    | ExhibitIssue['errorCode']
    | PriceErrorCode
    | 'unknownCurrency'
    | 'missingName'
    | 'repeatedId'
    | 'extraCells'
    | 'totalRow';
  /** The cell that caused the refusal, unless the row as a whole did. */
  field?: CsvField;
  value?: string;
  maxLength?: number;
}

export interface RefusedRow extends RowProblem {
  rowNumber: number;
  name: string;
}
