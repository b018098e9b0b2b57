import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useId } from 'react';

import type { CsvAnalysis } from '@/domain/csv/csvAnalysis';
import type { CsvOptions } from '@/domain/csv/csvOptions';
import type { CsvTable } from '@/domain/csv/csvTable';
import type { TransferProgress } from '@/domain/transfer/progress';
import { useEditContext } from '@/hooks/useEditContext';
import { useLocale } from '@/hooks/useLocale';
import { analyzeCsv } from '@/transfer/analyzeCsv';

import { useTransferTask } from './useTransferTask';

/** `table` must stay the same while the component is mounted: it is too large for a query key. */
export function useCsvAnalysis(
  table: CsvTable,
  options: CsvOptions,
): { query: UseQueryResult<CsvAnalysis>; progress: TransferProgress | null } {
  const { localeTag } = useLocale();
  const getEditContext = useEditContext();
  const { startTask, progress } = useTransferTask();
  const tableId = useId();
  const query = useQuery({
    queryKey: ['csvAnalysis', tableId, options, localeTag],
    queryFn: () =>
      analyzeCsv({ table, options, localeTag, editContext: getEditContext() }, startTask()),
    placeholderData: keepPreviousData,
    structuralSharing: false,
    gcTime: 0,
  });
  return { query, progress };
}
