import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { useToast } from '@/components/ui/useToast';
import type { CaptureSave } from '@/domain/capture/captureSession';
import { isFinalStep } from '@/domain/capture/sessionTransitions';
import { getYear } from '@/domain/dates/calendarDate';
import { useCaptureExit } from '@/hooks/capture/useCaptureExit';
import { useSaveCapture, useUndoCapture } from '@/hooks/capture/useCaptureSave';
import type { DraftSubmission } from '@/hooks/capture/useDraftForm';
import { useServices } from '@/hooks/useServices';

interface SaveFlow {
  saveDraft: (submission: DraftSubmission) => void;
  /** Undefined when there is no save to undo. */
  undoLastSave?: () => void;
  isSavingQueue: boolean;
  hasSaveFailed: boolean;
}

/** Saves the form of `revision`, gives the feedback and offers Undo. */
export function useSaveFlow(revision: number): SaveFlow {
  const { t } = useTranslation(['capture', 'common']);
  const navigation = useNavigation();
  const { haptics } = useServices();
  const { showToast, hideToast } = useToast();
  const { showGalleryYear } = useCaptureExit();
  const saveMutation = useSaveCapture();
  const undoMutation = useUndoCapture();
  const [lastSave, setLastSave] = useState<CaptureSave | null>(null);

  // The toast calls this after the screen has unmounted, when `mutate` would run no callbacks.
  function undoSave(save: CaptureSave): void {
    setLastSave(null);
    hideToast();
    undoMutation.mutateAsync(save).then(
      () => navigation.navigate('Capture'),
      () => showToast({ message: t('undoFailed') }),
    );
  }

  function showSavedToast(save: CaptureSave): void {
    const { unreadableCount } = save.previousSession;
    const sentences = [t('saved', { count: save.exhibits.length })];
    if (unreadableCount > 0) sentences.push(t('queue.unreadable', { count: unreadableCount }));
    showToast({
      message: sentences.join('\n'),
      action: { label: t('common:actions.undo'), onPress: () => undoSave(save) },
    });
  }

  function finishSave(save: CaptureSave | null): void {
    const firstExhibit = save?.exhibits[0];
    if (!firstExhibit) return;

    const isFinal = isFinalStep(save.previousSession, save.exhibits.length);
    haptics.playFeedback('success');
    setLastSave(save);
    if (isFinal || save.exhibits.length > 1) showSavedToast(save);
    else hideToast();
    if (isFinal) showGalleryYear(getYear(firstExhibit.letGoAt));
  }

  function saveDraft(submission: DraftSubmission): void {
    if (submission.scope === 'queue') Keyboard.dismiss();
    // With `mutate`, the second tap of a double tap would cancel the callbacks of the first.
    saveMutation
      .mutateAsync({ ...submission, revision })
      .then(finishSave, () => haptics.playFeedback('warning'));
  }

  return {
    saveDraft,
    undoLastSave: lastSave ? () => undoSave(lastSave) : undefined,
    isSavingQueue: saveMutation.isPending && saveMutation.variables.scope === 'queue',
    hasSaveFailed: saveMutation.isError,
  };
}
