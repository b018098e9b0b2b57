import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';

import { toTransferFailure } from '@/domain/transfer/transferError';
import { useServices } from '@/hooks/useServices';
import type { IncomingFile } from '@/services/documentPicker';
import { type ImportFile, openImportFile } from '@/transfer/openImportFile';

import { type TransferState, useTransferTask } from './useTransferTask';

export type OpenedFile = ImportFile & Pick<IncomingFile, 'uri' | 'name'>;
export type OpenedCsvFile = Extract<OpenedFile, { format: 'csv' }>;

export function useImportFile(): TransferState<OpenedFile> & { pickFile: () => void } {
  const { documentPicker, fileStore } = useServices();
  const { startTask, ...task } = useTransferTask();
  const opening = useMutation({
    mutationFn: async ({ uri, name }: IncomingFile) => ({
      ...(await openImportFile(fileStore, uri, startTask())),
      uri,
      name,
    }),
    gcTime: 0,
  });
  // Separate from opening, so that dismissing the picker keeps the file that is open.
  const picking = useMutation({
    mutationFn: () => documentPicker.pickFile(),
    onSuccess: (file) => file && opening.mutate(file),
  });

  const pickedUri = opening.variables?.uri;
  useEffect(() => {
    if (pickedUri === undefined) return undefined;
    return () => fileStore.deleteTemporaryFile(pickedUri);
  }, [fileStore, pickedUri]);

  return {
    ...task,
    isRunning: opening.isPending,
    result: opening.data ?? null,
    failure: toTransferFailure(picking.error ?? opening.error),
    pickFile: () => {
      if (!picking.isPending) picking.mutate();
    },
  };
}
