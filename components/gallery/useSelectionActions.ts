import { useTranslation } from 'react-i18next';

import { useSaveErrorToast } from '@/components/exhibit/useSaveErrorToast';
import { useToast } from '@/components/ui/useToast';
import type { ExhibitInput } from '@/domain/exhibits/exhibitInput';
import type { ExhibitSelection } from '@/hooks/gallery/useExhibitSelection';
import { type SelectionProgress, useSelectionChange } from '@/hooks/gallery/useSelectionChange';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useServices } from '@/hooks/useServices';

interface SelectionActions {
  updateSelection: (changes: Partial<ExhibitInput>) => void;
  requestSelectionPedestals: () => void;
  deleteSelection: () => void;
  progress: SelectionProgress | null;
}

/** Each action reports its outcome in a toast. A failed one keeps the selection. */
export function useSelectionActions({
  selectedIds,
  clearSelection,
}: ExhibitSelection): SelectionActions {
  const { t } = useTranslation('gallery');
  const { showToast } = useToast();
  const showSaveError = useSaveErrorToast();
  const { haptics } = useServices();
  const isOnline = useIsOnline();
  const { applyChange, progress } = useSelectionChange();
  const exhibitIds = [...selectedIds];
  const count = exhibitIds.length;

  function reportSuccess(message: string): void {
    haptics.playFeedback('success');
    showToast({ message });
    clearSelection();
  }

  function reportPedestals(requestCount: number): void {
    if (requestCount === 0) {
      showToast({ message: t('selection.noPedestals') });
    } else {
      const key = isOnline ? 'selection.pedestalsPending' : 'selection.pedestalsQueued';
      reportSuccess(t(key, { count: requestCount }));
    }
  }

  return {
    progress,
    updateSelection: (changes) =>
      applyChange(
        { exhibitIds, action: { type: 'update', changes } },
        {
          onSuccess: () => reportSuccess(t('selection.updated', { count })),
          onError: showSaveError,
        },
      ),
    requestSelectionPedestals: () =>
      applyChange(
        { exhibitIds, action: { type: 'requestPedestals' } },
        { onSuccess: reportPedestals, onError: showSaveError },
      ),
    deleteSelection: () =>
      applyChange(
        { exhibitIds, action: { type: 'delete' } },
        {
          onSuccess: () => reportSuccess(t('selection.deleted', { count })),
          onError: showSaveError,
        },
      ),
  };
}
