import CircleAlert from 'lucide-react-native/icons/circle-alert';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { IconCircle } from './IconCircle';

export function ErrorState({ onRetry }: { onRetry: () => void }): ReactNode {
  const { t } = useTranslation();
  return (
    <View className="grow px-5">
      <EmptyState
        illustration={<IconCircle icon={CircleAlert} />}
        title={t('errors.loadTitle')}
        hint={t('errors.loadHint')}
      >
        <Button label={t('actions.tryAgain')} icon={RotateCw} variant="outline" onPress={onRetry} />
      </EmptyState>
    </View>
  );
}
