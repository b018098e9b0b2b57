import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Landmark from 'lucide-react-native/icons/landmark';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { Switch } from '@/components/ui/Switch';
import type { ArchivedExhibit } from '@/domain/archive/manifest';
import { type ImportPlan, isAlreadyImported } from '@/domain/transfer/importPlan';

import { ExhibitPreviewList } from './ExhibitPreviewList';
import { TransferHeading } from './TransferHeading';

interface ImportPlanSummaryProps {
  plan: ImportPlan;
  selectedExhibits: readonly ArchivedExhibit[];
  shouldRestoreDeleted: boolean;
  onRestoreChange: (shouldRestoreDeleted: boolean) => void;
}

export function ImportPlanSummary({
  plan,
  selectedExhibits,
  shouldRestoreDeleted,
  onRestoreChange,
}: ImportPlanSummaryProps): ReactNode {
  const { t } = useTranslation('transfer');
  const { existingCount, deletedExhibits } = plan;
  const existingText = t('preview.existing', { count: existingCount });
  const restoreLabel = t('preview.restore', { count: deletedExhibits.length });

  if (isAlreadyImported(plan)) {
    return <TransferHeading icon={Landmark} title={t('preview.nothingNew')} hint={existingText} />;
  }
  return (
    <>
      {existingCount > 0 && <Notice icon={Landmark} message={existingText} />}
      {deletedExhibits.length > 0 && (
        <ListGroup>
          <ListRow
            icon={ArchiveRestore}
            label={restoreLabel}
            hint={t('preview.restoreHint')}
            trailing={
              <Switch
                label={restoreLabel}
                value={shouldRestoreDeleted}
                onValueChange={onRestoreChange}
              />
            }
          />
        </ListGroup>
      )}
      {selectedExhibits.length > 0 && <ExhibitPreviewList exhibits={selectedExhibits} />}
    </>
  );
}
