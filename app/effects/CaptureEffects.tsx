import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

import { useSaveErrorToast } from '@/components/exhibit/useSaveErrorToast';
import { toAttachment } from '@/domain/capture/captureEntry';
import { useCaptureQueue } from '@/hooks/capture/useCaptureQueue';
import { useFormRecovery } from '@/hooks/capture/useFormRecovery';
import { useServices } from '@/hooks/useServices';
import { reportError } from '@/lib/reportError';
import type { IncomingFile } from '@/services/documentPicker';

interface CaptureEffectsProps {
  /** Called once at launch. A screen opened after it stays above the reopened forms. */
  onFormsReopened?: () => void;
}

/** Opens Capture for a share from another app, and reopens the forms of a killed app. */
export function CaptureEffects({ onFormsReopened }: CaptureEffectsProps): null {
  const navigation = useNavigation();
  const { incomingShares } = useServices();
  const showSaveError = useSaveErrorToast();
  const { addAttachments } = useCaptureQueue();
  const recoverForms = useFormRecovery();

  const openCapture = (): void => navigation.navigate('Capture', undefined, { pop: true });

  function isCaptureInStack(): boolean {
    return navigation.getState()?.routes.some((route) => route.name === 'Capture') ?? false;
  }

  async function reopenForms(): Promise<void> {
    const { editedExhibitId, hasCapture } = await recoverForms();
    if (editedExhibitId) navigation.navigate('EditExhibit', { exhibitId: editedExhibitId });
    // Returning to a Capture that a link or a share opened would remove the edit above it.
    if (hasCapture && !isCaptureInStack()) openCapture();
  }

  const startRecovery = useEffectEvent(() => {
    void reopenForms().catch(reportError).finally(onFormsReopened);
  });

  const receiveShare = useEffectEvent((files: IncomingFile[]) => {
    try {
      addAttachments(files.map(toAttachment), 'share');
      openCapture();
    } catch {
      showSaveError();
    }
  });

  useEffect(() => {
    startRecovery();
    return incomingShares.subscribe((files) => receiveShare(files));
  }, [incomingShares]);

  return null;
}
