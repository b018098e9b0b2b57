import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/ListRow';

interface RetryRowProps {
  icon: LucideIcon;
  label: string;
  onRetry: () => Promise<unknown>;
}

/** Replaces a row whose query failed. */
export function RetryRow({ icon, label, onRetry }: RetryRowProps): ReactNode {
  const { t } = useTranslation();
  return (
    <ListRow
      icon={icon}
      label={label}
      value={t('actions.tryAgain')}
      hint={t('errors.loadTitle')}
      hasChevron={false}
      onPress={() => void onRetry()}
    />
  );
}
