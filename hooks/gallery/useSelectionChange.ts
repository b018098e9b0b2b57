import { type UseMutateFunction, useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { deleteObsoleteFiles } from '@/repositories/mediaFileRepository';
import { changeSelection, type SelectionChange } from '@/repositories/selectionRepository';

import { useEditContext } from '../useEditContext';
import { useMuseum } from '../useMuseum';
import { useServices } from '../useServices';

export interface SelectionProgress {
  completedCount: number;
  totalCount: number;
}

interface SelectionChangeControls {
  /** The result is the number of exhibits that the change applied to. */
  applyChange: UseMutateFunction<number, Error, SelectionChange>;
  /** Null unless a change of more than one batch is running. */
  progress: SelectionProgress | null;
}

export function useSelectionChange(): SelectionChangeControls {
  const { database, changes } = useMuseum();
  const { fileStore } = useServices();
  const getEditContext = useEditContext();
  const [progress, setProgress] = useState<SelectionProgress | null>(null);

  const { mutate } = useMutation({
    mutationFn: (change: SelectionChange) =>
      changeSelection(database, change, getEditContext(), (completedCount) => {
        // Deleting the files of every batch at the end would block the screen.
        deleteObsoleteFiles(database, fileStore);
        setProgress({ completedCount, totalCount: change.exhibitIds.length });
      }),
    // A failed change keeps its earlier batches.
    onSettled: () => {
      setProgress(null);
      changes.emit({ origin: 'user' });
    },
  });
  return { applyChange: mutate, progress };
}
