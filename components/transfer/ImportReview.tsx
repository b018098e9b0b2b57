import { useNavigation } from '@react-navigation/native';
import { type PropsWithChildren, type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { BottomBar } from '@/components/ui/BottomBar';
import { Button } from '@/components/ui/Button';
import { ErrorState } from '@/components/ui/ErrorState';
import { Notice } from '@/components/ui/Notice';
import { ScreenBody } from '@/components/ui/ScreenBody';
import { Text } from '@/components/ui/Text';
import type { ArchivedExhibit } from '@/domain/archive/manifest';
import type { RefusedRow } from '@/domain/csv/rowProblem';
import { isAlreadyImported, planImport, selectExhibits } from '@/domain/transfer/importPlan';
import { useImport, useMuseumIds } from '@/hooks/transfer/useImport';
import type { OpenedFile } from '@/hooks/transfer/useImportFile';
import { useIsJustMounted } from '@/hooks/useIsJustMounted';

import { describeImportFailure } from './failureText';
import { ImportPlanSummary } from './ImportPlanSummary';
import { ImportSummary } from './ImportSummary';
import { RefusedRowList } from './RefusedRowList';
import { TransferProgressView } from './TransferProgressView';

interface ImportReviewProps extends PropsWithChildren {
  file: OpenedFile;
  /** Null while the file's rows are being read or wait for an answer. */
  exhibits: readonly ArchivedExhibit[] | null;
  refusedRows?: readonly RefusedRow[];
}

/** Previews `exhibits` below `children`, and imports them once the user confirms. */
export function ImportReview({
  file,
  exhibits,
  refusedRows = [],
  children,
}: ImportReviewProps): ReactNode {
  const isJustMounted = useIsJustMounted();
  const { t } = useTranslation(['transfer', 'common']);
  const navigation = useNavigation();
  const { data: museumIds, isError, refetch } = useMuseumIds();
  const { startImport, cancelTask, isRunning, progress, result, failure } = useImport();
  const [shouldRestoreDeleted, setShouldRestoreDeleted] = useState(false);
  const plan = useMemo(
    () => exhibits && museumIds && planImport(exhibits, museumIds),
    [exhibits, museumIds],
  );
  const selectedExhibits = useMemo(
    () => (plan ? selectExhibits(plan, shouldRestoreDeleted) : []),
    [plan, shouldRestoreDeleted],
  );
  const count = selectedExhibits.length;

  if (result) return <ImportSummary result={result} />;
  if (isRunning)
    return (
      <TransferProgressView title={t('import.running')} progress={progress} onCancel={cancelTask} />
    );
  if (isError) return <ErrorState onRetry={() => void refetch()} />;

  return (
    <ScreenBody
      footer={
        <BottomBar className="gap-2">
          {failure && <Notice variant="error" {...describeImportFailure(t, failure)} />}
          {refusedRows.length > 0 && (
            <Text variant="caption" tone="textSecondary" className="text-center">
              {t('refused.summary', { count: refusedRows.length })}
            </Text>
          )}
          {plan && isAlreadyImported(plan) ? (
            <Button label={t('common:actions.done')} onPress={() => navigation.goBack()} />
          ) : (
            <Button
              label={count > 0 ? t('preview.confirm', { count }) : t('import.title')}
              isDisabled={count === 0 || isJustMounted}
              onPress={() => exhibits && startImport({ file, exhibits, shouldRestoreDeleted })}
            />
          )}
        </BottomBar>
      }
    >
      {children}
      {plan && (
        <ImportPlanSummary
          plan={plan}
          selectedExhibits={selectedExhibits}
          shouldRestoreDeleted={shouldRestoreDeleted}
          onRestoreChange={setShouldRestoreDeleted}
        />
      )}
      {refusedRows.length > 0 && <RefusedRowList rows={refusedRows} />}
    </ScreenBody>
  );
}
