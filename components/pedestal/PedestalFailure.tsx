import CloudOff from 'lucide-react-native/icons/cloud-off';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import ScanSearch from 'lucide-react-native/icons/scan-search';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useSaveErrorToast } from '@/components/exhibit/useSaveErrorToast';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { ThemeScope } from '@/components/ui/ThemeScope';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import { useToast } from '@/components/ui/useToast';
import type { ExhibitPedestal, PedestalFailureCause } from '@/domain/pedestals/pedestalStatus';
import { useCancelPedestalRequest } from '@/hooks/pedestal/usePedestal';
import { useSyncNow } from '@/hooks/sync/useSyncNow';

import { AdjustButton } from './AdjustButton';
import { PutOnPedestalButton } from './PutOnPedestalButton';
import { RemovePedestalButton } from './RemovePedestalButton';

interface PedestalFailureProps {
  pedestal: ExhibitPedestal;
  cause: PedestalFailureCause;
}

export function PedestalFailure({
  pedestal: { exhibit, request },
  cause,
}: PedestalFailureProps): ReactNode {
  const { t } = useTranslation(['pedestal', 'common']);
  const { showToast } = useToast();
  const syncNow = useSyncNow();
  const cancelRequest = useCancelPedestalRequest();
  const onError = useSaveErrorToast();
  useAnnouncement(t('failure.title'));

  function retrySync(): void {
    if (cause === 'offline') showToast({ message: t('stillOffline') });
    else syncNow.mutate();
  }

  function renderAction(): ReactNode {
    if (cause === 'no_subject') return <AdjustButton exhibitId={exhibit.id} variant="filled" />;

    const retryProps = { label: t('common:actions.tryAgain'), icon: RotateCw };
    if (cause === 'refused')
      return (
        <PutOnPedestalButton exhibitId={exhibit.id} region={request?.region} {...retryProps} />
      );
    return <Button isBusy={syncNow.isPending} onPress={retrySync} {...retryProps} />;
  }

  return (
    <ThemeScope colorScheme="light" className="gap-1">
      <Notice
        variant="surface"
        icon={cause === 'no_subject' ? ScanSearch : CloudOff}
        title={t('failure.title')}
        message={t(`failure.${cause}`)}
      >
        {renderAction()}
      </Notice>
      {request !== null && exhibit.cutoutRemoteId !== null ? (
        <Button
          label={t('keepPrevious')}
          variant="plainLight"
          onPress={() => cancelRequest.mutate(exhibit.id, { onError })}
        />
      ) : (
        <RemovePedestalButton exhibitId={exhibit.id} />
      )}
    </ThemeScope>
  );
}
