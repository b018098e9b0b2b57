import { useMutation, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';

import type { ExportResult, TransferCounts } from '@/domain/transfer/results';
import { toTransferFailure } from '@/domain/transfer/transferError';
import { useMediaDownloader } from '@/hooks/sync/useFullSizeMedia';
import { useRemoteErasureListener } from '@/hooks/sync/useRemoteErasureListener';
import { useEditContext } from '@/hooks/useEditContext';
import { useLocale } from '@/hooks/useLocale';
import { useMuseum } from '@/hooks/useMuseum';
import { useMuseumQuery } from '@/hooks/useMuseumQuery';
import { useServices } from '@/hooks/useServices';
import { countMuseumContents } from '@/repositories/exportRepository';
import { exportMuseum } from '@/transfer/exportMuseum';

import { type TransferState, useTransferTask } from './useTransferTask';

export function useMuseumContents(): UseQueryResult<TransferCounts> {
  return useMuseumQuery(['museumContents'], countMuseumContents);
}

export function useExport(): TransferState<ExportResult> & { startExport: () => void } {
  const { database } = useMuseum();
  const { fileStore } = useServices();
  const { language, localeTag } = useLocale();
  const getEditContext = useEditContext();
  const downloadMedia = useMediaDownloader();
  const { startTask, ...task } = useTransferTask();
  const { mutate, reset, isPending, data, error } = useMutation({
    mutationFn: () =>
      exportMuseum(
        { database, fileStore, downloadMedia },
        { ...getEditContext(), language, localeTag },
        startTask(),
      ),
  });
  // An erasure deletes the finished archive too.
  useRemoteErasureListener(reset);

  return {
    ...task,
    isRunning: isPending,
    result: data ?? null,
    failure: toTransferFailure(error),
    startExport: () => mutate(),
  };
}

export function useShareArchive(): UseMutationResult<void, Error, string> {
  const { shareSheet } = useServices();
  return useMutation({
    mutationFn: (uri: string) => shareSheet.shareFile({ uri, mimeType: 'application/zip' }),
  });
}
