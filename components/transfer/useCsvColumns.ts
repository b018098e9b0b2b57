import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { type CsvTable, getCell, splitHeader, truncateCell } from '@/domain/csv/csvTable';

export interface CsvColumn {
  label: string;
  /** The column's first value. */
  example: string | undefined;
}

export function useCsvColumns(table: CsvTable, hasHeader: boolean): CsvColumn[] {
  const { t } = useTranslation('transfer');
  return useMemo(() => {
    const { headers, dataRows } = splitHeader(table, hasHeader);
    return Array.from({ length: table.columnCount }, (_value, index) => {
      const example = dataRows.find(({ cells }) => cells[index])?.cells[index];
      return {
        label:
          truncateCell(getCell(headers, index)) || t('mapping.column', { columnNumber: index + 1 }),
        example: example && truncateCell(example),
      };
    });
  }, [table, hasHeader, t]);
}
