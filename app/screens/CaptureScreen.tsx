import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CaptureActions } from '@/components/capture/CaptureActions';
import { CaptureHeader } from '@/components/capture/CaptureHeader';
import { DiscardSheet } from '@/components/capture/DiscardSheet';
import { ExhibitForm } from '@/components/capture/ExhibitForm';
import { QueueNotices } from '@/components/capture/QueueNotices';
import { useSaveFlow } from '@/components/capture/useSaveFlow';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { useIsKeyboardVisible } from '@/components/ui/useIsKeyboardVisible';
import { isEmptyEntry } from '@/domain/capture/captureEntry';
import { MAX_PICKED_PHOTO_COUNT } from '@/domain/capture/captureSession';
import { isFinalStep } from '@/domain/capture/sessionTransitions';
import { getPhotoFileName } from '@/domain/exhibits/exhibitFiles';
import { useCaptureActions } from '@/hooks/capture/useCaptureActions';
import { useCaptureExit } from '@/hooks/capture/useCaptureExit';
import { useNextExhibitNumber } from '@/hooks/capture/useCaptureSave';
import { useCaptureSession } from '@/hooks/capture/useCaptureSession';
import { useRepeatedTapCheck } from '@/hooks/useRepeatedTapCheck';

export function CaptureScreen(): ReactNode {
  const { t } = useTranslation('capture');
  const session = useCaptureSession();
  const { revision, current, queue } = session;
  const actions = useCaptureActions(revision);
  const { saveDraft, undoLastSave, isSavingQueue, hasSaveFailed } = useSaveFlow(revision);
  const { closeCapture } = useCaptureExit();
  const numberQuery = useNextExhibitNumber();
  const isKeyboardVisible = useIsKeyboardVisible();
  const isRepeatedTap = useRepeatedTapCheck();

  function skipEntry(): void {
    if (isRepeatedTap()) return;
    actions.skipEntry();
    if (isFinalStep(session, 1)) closeCapture();
  }

  return (
    <Screen>
      <CaptureHeader
        session={session}
        onUndo={isSavingQueue ? undefined : undoLastSave}
        onSkip={isSavingQueue ? undefined : skipEntry}
        onClose={closeCapture}
      />
      <QueryView query={numberQuery}>
        {(exhibitNumber) => (
          <ExhibitForm
            revision={revision}
            initialDraft={current.draft}
            exhibitNumber={exhibitNumber}
            photo={{
              photoId: current.photoId,
              thumbnailFileName: current.photoId && getPhotoFileName(current.photoId, 'thumbnail'),
              isPending: current.pendingUri !== null,
              maxPhotoCount: MAX_PICKED_PHOTO_COUNT,
              notice: <QueueNotices session={session} />,
              onAttach: actions.addAttachments,
              onRemove: actions.removePhoto,
            }}
            isNameAutoFocused={isKeyboardVisible || isEmptyEntry(current)}
            isLocked={isSavingQueue}
            hasSaveFailed={hasSaveFailed || actions.hasWriteFailed}
            onDraftChange={actions.storeDraft}
            onSubmit={saveDraft}
          >
            <CaptureActions
              session={session}
              isSavingQueue={isSavingQueue}
              onKeepAddingChange={actions.setKeepAdding}
            />
          </ExhibitForm>
        )}
      </QueryView>
      <DiscardSheet
        title={t('discard.title')}
        message={
          queue.length > 0
            ? t('discard.queueMessage', { count: queue.length })
            : t('discard.message')
        }
        hasUnsavedWork={actions.hasUnsavedWork}
        onDiscard={actions.discardSession}
      />
    </Screen>
  );
}
