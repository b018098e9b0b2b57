import Trash from 'lucide-react-native/icons/trash-2';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ExhibitImage } from '@/components/exhibit/ExhibitImage';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { useToast } from '@/components/ui/useToast';
import { RADII } from '@/constants/theme';
import type { Exhibit } from '@/domain/exhibits/exhibit';
import { padExhibitNumber } from '@/domain/exhibits/exhibitNumber';
import { useDeleteExhibits } from '@/hooks/useExhibits';

const THUMBNAIL_SIZE = 84;

interface DeleteExhibitSheetProps {
  exhibit: Exhibit;
  onDeleted: () => void;
  onCancelled: () => void;
}

/** Opens on mount, and calls one of its callbacks once it has left the screen. */
export function DeleteExhibitSheet({
  exhibit,
  onDeleted,
  onCancelled,
}: DeleteExhibitSheetProps): ReactNode {
  const { t } = useTranslation(['detail', 'common']);
  const { showToast } = useToast();
  const deleteExhibits = useDeleteExhibits();
  const [isDismissed, setIsDismissed] = useState(false);
  const exhibitNumber = t('common:exhibitNumber', { number: padExhibitNumber(exhibit.number) });

  function finishDeletion(): void {
    showToast({ message: t('delete.done', { exhibitNumber }) });
    onDeleted();
  }

  return (
    <ConfirmSheet
      isOpen={!isDismissed && !deleteExhibits.isSuccess}
      illustration={
        <ExhibitImage
          exhibit={exhibit}
          width={THUMBNAIL_SIZE}
          height={THUMBNAIL_SIZE}
          borderRadius={RADII.thumbnail}
        />
      }
      title={t('delete.title', { exhibitNumber })}
      message={t(exhibit.photoRemoteId === null ? 'delete.message' : 'delete.messageWithPhoto')}
      confirmLabel={t('delete.confirm')}
      confirmIcon={Trash}
      isDestructive
      isBusy={deleteExhibits.isPending}
      error={deleteExhibits.isError ? t('common:errors.saveFailed') : undefined}
      onConfirm={() => deleteExhibits.mutate([exhibit.id])}
      onClose={() => setIsDismissed(true)}
      onClosed={deleteExhibits.isSuccess ? finishDeletion : onCancelled}
    />
  );
}
