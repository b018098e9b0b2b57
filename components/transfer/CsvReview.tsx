import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorState } from '@/components/ui/ErrorState';
import { useCsvAnalysis } from '@/hooks/transfer/useCsvAnalysis';
import type { OpenedCsvFile } from '@/hooks/transfer/useImportFile';

import type { CsvOptionsProps } from './CsvSettings';
import { DateOrderNotice } from './DateOrderNotice';
import { ImportReview } from './ImportReview';
import { ProgressCard } from './ProgressCard';
import { TransferProgressView } from './TransferProgressView';
import { UndatedRowsNotice } from './UndatedRowsNotice';
import { useCsvColumns } from './useCsvColumns';

interface CsvReviewProps extends Omit<CsvOptionsProps, 'table'>, PropsWithChildren {
  file: OpenedCsvFile;
  onCancel: () => void;
}

export function CsvReview({
  file,
  options,
  onChange,
  onCancel,
  children,
}: CsvReviewProps): ReactNode {
  const { t } = useTranslation('transfer');
  const columns = useCsvColumns(file.table, options.hasHeader);
  const { query, progress } = useCsvAnalysis(file.table, options);

  if (query.isError) return <ErrorState onRetry={() => void query.refetch()} />;
  if (!query.data)
    return (
      <TransferProgressView title={t('import.reading')} progress={progress} onCancel={onCancel} />
    );

  // The questions stay on screen while the rows are read again with a new answer.
  const { dateOrderQuestions, undatedRowCount, isComplete } = query.data;
  const currentAnalysis = isComplete && !query.isPlaceholderData ? query.data : null;
  return (
    <ImportReview
      file={file}
      exhibits={currentAnalysis?.exhibits ?? null}
      refusedRows={currentAnalysis?.refusedRows}
    >
      {children}
      {dateOrderQuestions.map(({ columnIndex, sample }) => (
        <DateOrderNotice
          key={columnIndex}
          sample={sample}
          columnLabel={columns[columnIndex]?.label}
          selectedOrder={options.dateOrders[columnIndex]}
          onSelect={(order) =>
            onChange({ dateOrders: { ...options.dateOrders, [columnIndex]: order } })
          }
        />
      ))}
      {undatedRowCount > 0 && (
        <UndatedRowsNotice
          rowCount={undatedRowCount}
          date={options.defaultLetGoAt}
          onChange={(defaultLetGoAt) => onChange({ defaultLetGoAt })}
        />
      )}
      {query.isPlaceholderData && <ProgressCard progress={progress} />}
    </ImportReview>
  );
}
