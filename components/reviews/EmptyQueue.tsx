import Hourglass from 'lucide-react-native/icons/hourglass';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconCircle } from '@/components/ui/IconCircle';

export function EmptyQueue({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation(['reviews', 'common']);
  return (
    <EmptyState
      illustration={<IconCircle icon={Hourglass} />}
      title={t('empty.title')}
      hint={t('empty.hint')}
    >
      <Button label={t('common:actions.close')} variant="outline" onPress={onClose} />
    </EmptyState>
  );
}
