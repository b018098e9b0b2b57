import LogOut from 'lucide-react-native/icons/log-out';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { useToast } from '@/components/ui/useToast';
import { useSignOut } from '@/hooks/sync/useAccountActions';
import { useSyncStatus } from '@/hooks/sync/useSyncStatus';

export function SignOutRow(): ReactNode {
  const { t } = useTranslation('account');
  const [isConfirming, setIsConfirming] = useState(false);
  const { hasUnsyncedChanges } = useSyncStatus();
  const { hideToast } = useToast();
  const signOut = useSignOut();
  const isLosingData = hasUnsyncedChanges || signOut.data?.status === 'confirmation_needed';

  function openConfirmation(): void {
    // A toast, and its Undo, would outlive the museum that it refers to.
    hideToast();
    setIsConfirming(true);
  }

  return (
    <>
      <ListRow icon={LogOut} label={t('signOut.label')} onPress={openConfirmation} />
      <ConfirmSheet
        isOpen={isConfirming}
        title={t('signOut.title')}
        message={t('signOut.message')}
        confirmLabel={t(isLosingData ? 'signOut.confirmDataLoss' : 'signOut.confirm')}
        isDestructive={isLosingData}
        isBusy={signOut.isPending}
        error={signOut.isError ? t('failures.device') : undefined}
        onConfirm={() => signOut.mutate({ isDataLossConfirmed: isLosingData })}
        onClose={() => setIsConfirming(false)}
        onClosed={signOut.reset}
      >
        {isLosingData && <Notice variant="error" message={t('signOut.unsyncedWarning')} />}
      </ConfirmSheet>
    </>
  );
}
