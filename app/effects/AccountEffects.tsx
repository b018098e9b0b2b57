import Feather from 'lucide-react-native/icons/feather';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { MessageSheet } from '@/components/account/MessageSheet';
import { useToast } from '@/components/ui/useToast';
import { useDismissDeletionNotice } from '@/hooks/sync/useAccountActions';
import { useRemoteErasureListener } from '@/hooks/sync/useRemoteErasureListener';
import { useSyncStatus } from '@/hooks/sync/useSyncStatus';

/** Says why the museum is empty after its account was deleted on another device. */
export function AccountEffects(): ReactNode {
  const { t } = useTranslation('account');
  const { hasDeletionNotice } = useSyncStatus();
  const dismissal = useDismissDeletionNotice();
  useRemoteErasureListener(useToast().hideToast);
  return (
    <MessageSheet
      isOpen={hasDeletionNotice}
      icon={Feather}
      title={t('deletionNotice.title')}
      message={t('deletionNotice.message')}
      onClose={() => dismissal.mutate()}
    />
  );
}
