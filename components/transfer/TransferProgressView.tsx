import Hourglass from 'lucide-react-native/icons/hourglass';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { BottomBar } from '@/components/ui/BottomBar';
import { Button } from '@/components/ui/Button';
import { ScreenBody } from '@/components/ui/ScreenBody';
import type { TransferProgress } from '@/domain/transfer/progress';
import { useIsJustMounted } from '@/hooks/useIsJustMounted';

import { ProgressCard } from './ProgressCard';
import { TransferHeading } from './TransferHeading';

interface TransferProgressViewProps {
  title: string;
  progress: TransferProgress | null;
  onCancel: () => void;
}

export function TransferProgressView({
  title,
  progress,
  onCancel,
}: TransferProgressViewProps): ReactNode {
  const isJustMounted = useIsJustMounted();
  const { t } = useTranslation(['transfer', 'common']);
  return (
    <ScreenBody
      footer={
        <BottomBar variant="plain">
          <Button
            variant="outline"
            label={t('common:actions.cancel')}
            onPress={onCancel}
            isDisabled={isJustMounted || progress?.phase === 'saving'}
          />
        </BottomBar>
      }
    >
      <TransferHeading icon={Hourglass} title={title} hint={t('progress.hint')} />
      <ProgressCard progress={progress} />
    </ScreenBody>
  );
}
