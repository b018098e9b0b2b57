import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';
import { type CaptureSession, listPendingUris } from '@/domain/capture/captureSession';
import { useCaptureQueue, useHasPreparationFailed } from '@/hooks/capture/useCaptureQueue';

export function QueueNotices({ session }: { session: CaptureSession }): ReactNode {
  const { t } = useTranslation(['capture', 'common']);
  const { startPreparation } = useCaptureQueue();
  const isStalled = useHasPreparationFailed() && listPendingUris(session).length > 0;
  return (
    <>
      {session.unreadableCount > 0 && (
        <Notice
          variant="error"
          message={t('queue.unreadable', { count: session.unreadableCount })}
        />
      )}
      {isStalled && (
        <Notice
          variant="error"
          message={t('photo.storageFailed')}
          action={{ label: t('common:actions.tryAgain'), onPress: startPreparation }}
        />
      )}
    </>
  );
}
