import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';
import { selectVisiblePhoto } from '@/domain/capture/editSession';
import type { Exhibit } from '@/domain/exhibits/exhibit';
import { useDiscardEditSession, useEditSession } from '@/hooks/capture/useEditSession';
import { useServices } from '@/hooks/useServices';
import type { RootStackParamList } from '@/lib/routes';
import { UnreadableImageError } from '@/services/imageEncoder';

import { DiscardSheet } from './DiscardSheet';
import { ExhibitForm } from './ExhibitForm';
import { SubmitButton } from './SubmitButton';

interface EditExhibitFormProps {
  exhibit: Exhibit;
  section: RootStackParamList['EditExhibit']['section'];
  onSaved: () => void;
}

export function EditExhibitForm({ exhibit, section, onSaved }: EditExhibitFormProps): ReactNode {
  const { t } = useTranslation('capture');
  const { haptics } = useServices();
  const { session, hasWriteFailed, hasUnsavedWork, updateSession, photoMutation, saveMutation } =
    useEditSession(exhibit);
  const discardSession = useDiscardEditSession();
  const isPhotoUnreadable = photoMutation.error instanceof UnreadableImageError;

  function finishSave(isSaved: boolean): void {
    if (!isSaved) return;
    haptics.playFeedback('success');
    onSaved();
  }

  return (
    <>
      <ExhibitForm
        initialDraft={session.draft}
        exhibitNumber={exhibit.number}
        photo={{
          ...selectVisiblePhoto(session, exhibit),
          isPending: photoMutation.isPending,
          maxPhotoCount: 1,
          isSheetInitiallyOpen: section === 'photo',
          notice: photoMutation.isError && (
            <Notice
              variant="error"
              message={t(isPhotoUnreadable ? 'photo.unreadable' : 'photo.storageFailed')}
            />
          ),
          onBeforePick: () => updateSession(session),
          onAttach: ([attachment]) => attachment && photoMutation.mutate(attachment.uri),
          onRemove: () => updateSession({ photoId: null }),
        }}
        savedExhibit={exhibit}
        hasTitleField
        isNameAutoFocused={exhibit.name === '' && section === undefined}
        initialSection={section === 'photo' ? undefined : section}
        hasSaveFailed={saveMutation.isError || hasWriteFailed}
        onDraftChange={(draft) => updateSession({ draft })}
        onSubmit={(submission) => saveMutation.mutate(submission, { onSuccess: finishSave })}
      >
        <SubmitButton isDisabled={photoMutation.isPending} />
      </ExhibitForm>
      <DiscardSheet
        title={t('edit.discardTitle')}
        message={t('edit.discardMessage')}
        hasUnsavedWork={hasUnsavedWork}
        onDiscard={discardSession}
      />
    </>
  );
}
