import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ActionProgress } from '@/components/ui/ActionProgress';
import { Switch } from '@/components/ui/Switch';
import { useIsLargeText } from '@/components/ui/useIsLargeText';
import { type CaptureSession, listEntries, listPendingUris } from '@/domain/capture/captureSession';

import { SubmitButton } from './SubmitButton';

function BatchProgress({ session }: { session: CaptureSession }): ReactNode {
  const { t } = useTranslation('capture');
  const totalCount = listEntries(session).length;
  const readyCount = totalCount - listPendingUris(session).length;
  const label = t('queue.progress', { readyCount, totalCount });
  return <ActionProgress label={label} fraction={readyCount / totalCount} />;
}

interface CaptureActionsProps {
  session: CaptureSession;
  isSavingQueue: boolean;
  onKeepAddingChange: (isKeepAdding: boolean) => void;
}

export function CaptureActions({
  session,
  isSavingQueue,
  onKeepAddingChange,
}: CaptureActionsProps): ReactNode {
  const { t } = useTranslation('capture');
  const isLargeText = useIsLargeText();
  const isPhotoPending = session.current.pendingUri !== null;

  if (isSavingQueue) return <BatchProgress session={session} />;
  return (
    <View className={isLargeText ? 'gap-2' : 'flex-row items-center gap-3'}>
      <View className={isLargeText ? '' : 'flex-1'}>
        {session.queue.length > 0 ? (
          <View className="-mx-3">
            <SubmitButton scope="queue" isDisabled={isPhotoPending} />
          </View>
        ) : (
          <Switch
            label={t('keepAdding')}
            isLabelVisible
            value={session.isKeepAdding}
            onValueChange={onKeepAddingChange}
          />
        )}
      </View>
      <View className={isLargeText ? '' : 'w-2/5'}>
        <SubmitButton isDisabled={isPhotoPending} />
      </View>
    </View>
  );
}
