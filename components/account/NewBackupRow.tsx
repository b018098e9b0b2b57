import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { ListRow } from '@/components/ui/ListRow';
import { useStartNewBackup } from '@/hooks/sync/useAccountActions';

export function NewBackupRow(): ReactNode {
  const { t } = useTranslation('account');
  const [isConfirming, setIsConfirming] = useState(false);
  const newBackup = useStartNewBackup();
  return (
    <>
      <ListRow
        icon={CloudUpload}
        label={t('newBackup.label')}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        isOpen={isConfirming}
        title={t('newBackup.title')}
        message={t('newBackup.message')}
        confirmLabel={t('newBackup.confirm')}
        isBusy={newBackup.isPending}
        error={newBackup.isError ? t('failures.device') : undefined}
        onConfirm={newBackup.mutate}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
