import { useTranslation } from 'react-i18next';

import type { AccountFailureReason } from '@/domain/sync/account';

interface AccountAction {
  data?: { status: string; reason?: AccountFailureReason };
  isError: boolean;
}

/** Says why the last attempt at an account action failed, if it did. */
export function useFailureMessage({ data, isError }: AccountAction): string | undefined {
  const { t } = useTranslation('account');
  if (isError) return t('failures.device');
  return data?.reason && t(`failures.${data.reason}`);
}
