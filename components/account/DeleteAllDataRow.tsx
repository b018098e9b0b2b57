import Trash2 from 'lucide-react-native/icons/trash-2';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { ListRow } from '@/components/ui/ListRow';
import { useToast } from '@/components/ui/useToast';
import type { DeleteAllDataResult } from '@/domain/sync/account';
import { useDeleteAllData } from '@/hooks/sync/useAccountActions';

import { useFailureMessage } from './useFailureMessage';

export function DeleteAllDataRow(): ReactNode {
  const { t } = useTranslation('account');
  const { showToast } = useToast();
  const [isConfirming, setIsConfirming] = useState(false);
  const deletion = useDeleteAllData();
  const failureMessage = useFailureMessage(deletion);

  function handleResult({ status }: DeleteAllDataResult): void {
    if (status !== 'erased') return;
    setIsConfirming(false);
    showToast({ message: t('deleteAll.done') });
  }

  return (
    <>
      <ListRow
        icon={Trash2}
        label={t('deleteAll.label')}
        isDestructive
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        isOpen={isConfirming}
        title={t('deleteAll.title')}
        message={t('deleteAll.message')}
        confirmLabel={t('deleteAll.confirm')}
        confirmIcon={Trash2}
        isDestructive
        isBusy={deletion.isPending}
        error={failureMessage}
        onConfirm={() => deletion.mutate(undefined, { onSuccess: handleResult })}
        onClose={() => setIsConfirming(false)}
        onClosed={deletion.reset}
      />
    </>
  );
}
