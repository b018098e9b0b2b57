import Check from 'lucide-react-native/icons/check';
import FileArchive from 'lucide-react-native/icons/file-archive';
import ImageOff from 'lucide-react-native/icons/image-off';
import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { BottomBar } from '@/components/ui/BottomBar';
import { Button } from '@/components/ui/Button';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { ScreenBody } from '@/components/ui/ScreenBody';
import { MEGABYTE } from '@/domain/transfer/limits';
import type { ExportResult } from '@/domain/transfer/results';
import { useShareArchive } from '@/hooks/transfer/useExport';
import { useLocale } from '@/hooks/useLocale';

import { ContentsList } from './ContentsList';
import { TransferHeading } from './TransferHeading';

export function ExportSummary({ result }: { result: ExportResult }): ReactNode {
  const { t } = useTranslation('transfer');
  const { formatNumber } = useLocale();
  const sharing = useShareArchive();
  const megabyteCount = Math.ceil((result.byteCount / MEGABYTE) * 10) / 10;
  return (
    <ScreenBody
      footer={
        <BottomBar variant="plain" className="gap-3">
          {sharing.isError && <Notice variant="error" message={t('export.shareFailed')} />}
          <Button
            icon={Share}
            label={t('export.share')}
            isBusy={sharing.isPending}
            onPress={() => sharing.mutate(result.uri)}
          />
        </BottomBar>
      }
    >
      <TransferHeading icon={Check} title={t('export.readyHeading')} hint={t('export.readyHint')} />
      {result.missingPhotoCount > 0 && (
        <Notice
          icon={ImageOff}
          title={t('export.missingTitle', { count: result.missingPhotoCount })}
          message={t('export.missingHint')}
        />
      )}
      <ContentsList counts={result}>
        <ListRow
          icon={FileArchive}
          label={result.fileName}
          value={t('export.fileSize', { size: formatNumber(megabyteCount) })}
        />
      </ContentsList>
    </ScreenBody>
  );
}
