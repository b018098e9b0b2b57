import Archive from 'lucide-react-native/icons/archive';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Table from 'lucide-react-native/icons/table';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyGalleryIllustration } from '@/components/artwork/EmptyGalleryIllustration';
import { OpenCaptureButton } from '@/components/exhibit/OpenCaptureButton';
import { BottomBar } from '@/components/ui/BottomBar';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { ScreenBody } from '@/components/ui/ScreenBody';
import type { TransferCounts } from '@/domain/transfer/results';
import type { TransferFailure } from '@/domain/transfer/transferError';
import { useIsOnline } from '@/hooks/useIsOnline';

import { ContentsList } from './ContentsList';
import { LIMIT_VALUES } from './failureText';
import { TransferHeading } from './TransferHeading';

interface ExportOverviewProps {
  counts: TransferCounts;
  failure: TransferFailure | null;
  onExport: () => void;
}

export function ExportOverview({ counts, failure, onExport }: ExportOverviewProps): ReactNode {
  const { t } = useTranslation('transfer');
  const isOnline = useIsOnline();

  if (counts.exhibitCount === 0) {
    return (
      <ScreenBody>
        <EmptyState
          illustration={<EmptyGalleryIllustration />}
          title={t('export.emptyTitle')}
          hint={t('export.emptyHint')}
        >
          <OpenCaptureButton />
        </EmptyState>
      </ScreenBody>
    );
  }

  return (
    <ScreenBody
      footer={
        <BottomBar variant="plain" className="gap-3">
          {failure && (
            <Notice
              variant="error"

              message={
                failure.code === 'archiveTooLarge'
                  ? t('export.tooLarge', LIMIT_VALUES)
                  : t('export.failed')
              }
            />
          )}
          <Button label={t('export.start')} onPress={onExport} />
        </BottomBar>
      }
    >
      <TransferHeading icon={Archive} title={t('export.heading')} hint={t('export.hint')} />
      {counts.missingPhotoCount > 0 && (
        <Notice
          icon={isOnline ? CloudDownload : CloudOff}
          message={t(isOnline ? 'export.downloadNotice' : 'export.offlineNotice', {
            count: counts.missingPhotoCount,
          })}
        />
      )}
      <ContentsList counts={counts}>
        <ListRow
          icon={Table}
          label={t('export.spreadsheet')}
          value={t('export.spreadsheetFormat')}
        />
      </ContentsList>
    </ScreenBody>
  );
}
