import type { UseQueryResult } from '@tanstack/react-query';

import type { MuseumIds } from '@/domain/transfer/importPlan';
import type { ImportResult } from '@/domain/transfer/results';
import { toTransferFailure } from '@/domain/transfer/transferError';
import { useMuseumMutation } from '@/hooks/useMuseumMutation';
import { useMuseumQuery } from '@/hooks/useMuseumQuery';
import { useServices } from '@/hooks/useServices';
import { listMuseumIds } from '@/repositories/importRepository';
import { importExhibits, type ImportRequest } from '@/transfer/importExhibits';

import { type TransferState, useTransferTask } from './useTransferTask';

export function useMuseumIds(): UseQueryResult<MuseumIds> {
  return useMuseumQuery(['museumIds'], listMuseumIds);
}

export function useImport(): TransferState<ImportResult> & {
  startImport: (request: ImportRequest) => void;
} {
  const { fileStore, imageEncoder, haptics } = useServices();
  const { startTask, ...task } = useTransferTask();
  const { mutate, isPending, data, error } = useMuseumMutation(
    (database, request: ImportRequest, editContext) =>
      importExhibits({ database, fileStore, imageEncoder }, request, editContext, startTask()),
  );
  return {
    ...task,
    isRunning: isPending,
    result: data ?? null,
    failure: toTransferFailure(error),
    startImport: (request) => mutate(request, { onSuccess: () => haptics.playFeedback('success') }),
  };
}
