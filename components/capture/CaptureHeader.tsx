import Check from 'lucide-react-native/icons/check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { IconButton } from '@/components/ui/IconButton';
import { LinkButton } from '@/components/ui/LinkButton';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { Text } from '@/components/ui/Text';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import { useIsLargeText } from '@/components/ui/useIsLargeText';
import {
  type CaptureSession,
  getQueuePosition,
  type QueuePosition,
} from '@/domain/capture/captureSession';

function AddedCount({ count }: { count: number }): ReactNode {
  const { t } = useTranslation('capture');
  const label = t('addedCount', { count });
  useAnnouncement(label);
  return <Badge variant="surface" icon={Check} label={label} />;
}

interface QueueBarProps extends QueuePosition {
  onSkip?: () => void;
}

function QueueBar({ position, totalCount, onSkip }: QueueBarProps): ReactNode {
  const { t } = useTranslation('capture');
  const label = t('queue.position', { position, totalCount });
  return (
    <View className="min-h-11 flex-row items-center gap-3 px-5">
      <Text>{label}</Text>
      <View className="flex-1 rounded-full bg-surface p-0.5">
        <ProgressBar label={label} fraction={position / totalCount} />
      </View>
      {onSkip && <LinkButton label={t('queue.skip')} icon={ChevronRight} onPress={onSkip} />}
    </View>
  );
}

interface CaptureHeaderProps {
  session: CaptureSession;
  onUndo?: () => void;
  onSkip?: () => void;
  onClose: () => void;
}

export function CaptureHeader({ session, onUndo, onSkip, onClose }: CaptureHeaderProps): ReactNode {
  const { t } = useTranslation(['capture', 'common']);
  const isLargeText = useIsLargeText();
  const queuePosition = getQueuePosition(session);

  const savedStatus = session.addedCount > 0 && (
    <View className={`flex-row items-center ${isLargeText ? 'px-5' : ''}`}>
      <AddedCount count={session.addedCount} />
      {onUndo && <IconButton icon={Undo2} label={t('common:actions.undo')} onPress={onUndo} />}
    </View>
  );

  return (
    <ScreenHeader title={t('title')} actions={!isLargeText && savedStatus} onClose={onClose}>
      <View className="min-h-1">
        {isLargeText && savedStatus}
        {queuePosition && <QueueBar {...queuePosition} onSkip={onSkip} />}
      </View>
    </ScreenHeader>
  );
}
