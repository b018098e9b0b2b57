import { useTranslation } from 'react-i18next';

import { useToast } from '@/components/ui/useToast';
import { useRequestNotificationPermission } from '@/hooks/reviews/useNotificationPermission';

/** Returns a function that shows the system's permission prompt, and a toast if that fails. */
export function useEnableNotifications(): () => void {
  const { t } = useTranslation('reviews');
  const { showToast } = useToast();
  const { mutate: requestPermission } = useRequestNotificationPermission();
  return () =>
    requestPermission(undefined, { onError: () => showToast({ message: t('permission.failed') }) });
}
