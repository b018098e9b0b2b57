import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CsvImport } from '@/components/transfer/CsvImport';
import { FileCard } from '@/components/transfer/FileCard';
import { ImportReview } from '@/components/transfer/ImportReview';
import { ImportStart } from '@/components/transfer/ImportStart';
import { TransferProgressView } from '@/components/transfer/TransferProgressView';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useImportFile } from '@/hooks/transfer/useImportFile';
import { useSettings } from '@/hooks/useSettings';
import type { RootScreenProps } from '@/lib/routes';

export function ImportMuseumScreen({ navigation }: RootScreenProps<'ImportMuseum'>): ReactNode {
  const { t } = useTranslation('transfer');
  const settingsQuery = useSettings();
  const { pickFile, cancelTask, isRunning, progress, result: file, failure } = useImportFile();

  function renderStep(): ReactNode {
    if (isRunning) {
      return (
        <TransferProgressView
          title={t('import.reading')}
          progress={progress}
          onCancel={cancelTask}
        />
      );
    }
    if (!file || failure) return <ImportStart failure={failure} onPickFile={pickFile} />;
    if (file.format === 'archive') {
      return (
        <ImportReview key={file.uri} file={file} exhibits={file.exhibits}>
          <FileCard file={file} itemCount={file.exhibits.length} onPickFile={pickFile} />
        </ImportReview>
      );
    }
    return (
      <QueryView query={settingsQuery}>
        {({ displayCurrency }) => (
          <CsvImport
            key={file.uri}
            file={file}
            displayCurrency={displayCurrency}
            onPickFile={pickFile}
          />
        )}
      </QueryView>
    );
  }

  return (
    <Screen>
      <ScreenHeader title={t('import.title')} onBack={navigation.goBack} />
      {renderStep()}
    </Screen>
  );
}
