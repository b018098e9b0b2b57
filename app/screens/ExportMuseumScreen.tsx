import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ExportOverview } from '@/components/transfer/ExportOverview';
import { ExportSummary } from '@/components/transfer/ExportSummary';
import { TransferProgressView } from '@/components/transfer/TransferProgressView';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useExport, useMuseumContents } from '@/hooks/transfer/useExport';
import type { RootScreenProps } from '@/lib/routes';

export function ExportMuseumScreen({ navigation }: RootScreenProps<'ExportMuseum'>): ReactNode {
  const { t } = useTranslation('transfer');
  const contentsQuery = useMuseumContents();
  const { startExport, cancelTask, isRunning, progress, result, failure } = useExport();

  function renderStep(): ReactNode {
    if (result) return <ExportSummary result={result} />;
    if (isRunning) {
      return (
        <TransferProgressView
          title={t('export.running')}
          progress={progress}
          onCancel={cancelTask}
        />
      );
    }
    return (
      <QueryView query={contentsQuery}>
        {(counts) => <ExportOverview counts={counts} failure={failure} onExport={startExport} />}
      </QueryView>
    );
  }

  return (
    <Screen>
      <ScreenHeader title={t('export.title')} onBack={navigation.goBack} />
      {renderStep()}
    </Screen>
  );
}
