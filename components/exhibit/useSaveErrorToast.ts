import { useTranslation } from 'react-i18next';

import { useToast } from '@/components/ui/useToast';

/** Returns the `onError` callback for a write that has no form to show its failure in. */
export function useSaveErrorToast(): () => void {
  const { t } = useTranslation();
  const { showToast } = useToast();
  return () => showToast({ message: t('errors.saveFailed') });
}
