import { type ReactNode, useState } from 'react';

import { type CsvOptions, suggestCsvOptions } from '@/domain/csv/csvOptions';
import { splitHeader } from '@/domain/csv/csvTable';
import type { OpenedCsvFile } from '@/hooks/transfer/useImportFile';

import { ColumnMappingForm } from './ColumnMappingForm';
import { CsvReview } from './CsvReview';
import { FileCard } from './FileCard';

interface CsvImportProps {
  file: OpenedCsvFile;
  displayCurrency: string;
  onPickFile: () => void;
}

export function CsvImport({ file, displayCurrency, onPickFile }: CsvImportProps): ReactNode {
  const [options, setOptions] = useState(() => suggestCsvOptions(file.table, displayCurrency));
  const [step, setStep] = useState<'mapping' | 'review'>('mapping');
  const rowCount = splitHeader(file.table, options.hasHeader).dataRows.length;

  function changeOptions(changes: Partial<CsvOptions>): void {
    setOptions((currentOptions) => ({ ...currentOptions, ...changes }));
  }

  return step === 'mapping' ? (
    <ColumnMappingForm
      table={file.table}
      options={options}
      onChange={changeOptions}
      onSubmit={() => setStep('review')}
    >
      <FileCard file={file} itemCount={rowCount} onPickFile={onPickFile} />
    </ColumnMappingForm>
  ) : (
    <CsvReview
      file={file}
      options={options}
      onChange={changeOptions}
      onCancel={() => setStep('mapping')}
    >
      <FileCard
        file={file}
        itemCount={rowCount}
        onPickFile={onPickFile}
        onChangeColumns={() => setStep('mapping')}
      />
    </CsvReview>
  );
}
