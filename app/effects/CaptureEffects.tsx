import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { useToast } from '@/components/ui/useToast';
import { toAttachment } from '@/domain/capture/captureEntry';
import { useCaptureQueue } from '@/hooks/capture/useCaptureQueue';
import { useFormRecovery } from '@/hooks/capture/useFormRecovery';
import { useServices } from '@/hooks/useServices';
import { reportError } from '@/lib/reportError';
import type { IncomingFile } from '@/services/documentPicker';

/** Opens Capture for a share from another app, and reopens the forms of a killed app. */
export function CaptureEffects(): null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { incomingShares } = useServices();
  const { showToast } = useToast();
  const { addAttachments } = useCaptureQueue();
  const recoverForms = useFormRecovery();

  const openCapture = (): void => navigation.navigate('Capture', undefined, { pop: true });

  const reopenForms = useEffectEvent(async () => {
    const { editedExhibitId, hasCapture } = await recoverForms();
    if (editedExhibitId) navigation.navigate('EditExhibit', { exhibitId: editedExhibitId });
    if (hasCapture && !isCaptureInStack()) openCapture();
  });

  function isCaptureInStack(): boolean {
    return navigation.getState()?.routes.some((route) => route.name === 'Capture') ?? false;
  }

  const receiveShare = useEffectEvent((files: IncomingFile[]) => {
    try {
      addAttachments(files.map(toAttachment), 'share');
      openCapture();
    } catch {
      showToast({ message: t('errors.saveFailed') });
    }
  });

  useEffect(() => {
    reopenForms().catch(reportError);
    return incomingShares.subscribe((files) => receiveShare(files));
  }, [incomingShares]);

  return null;
}
