import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import type { TransferProgress } from '@/domain/transfer/progress';
import { getProgressFraction } from '@/lib/getProgressFraction';

export function ProgressCard({ progress }: { progress: TransferProgress | null }): ReactNode {
  const { t } = useTranslation('transfer');
  const label = t(`progress.phases.${progress?.phase ?? 'starting'}`);
  return (
    <Card className="gap-3 p-4">
      <View className="flex-row flex-wrap justify-between gap-x-3">
        <Text>{label}</Text>
        {progress && <Text tone="textSecondary">{t('progress.count', { ...progress })}</Text>}
      </View>
      <ProgressBar label={label} fraction={getProgressFraction(progress)} />
    </Card>
  );
}
