import type { UseMutationResult, UseQueryResult } from '@tanstack/react-query';

import { listBatchInputs } from '@/domain/capture/batch';
import type { CaptureSave } from '@/domain/capture/captureSession';
import { saveCaptureEntries, undoCaptureSave } from '@/repositories/captureSaveRepository';
import { getHighestExhibitNumber } from '@/repositories/exhibitRepository';

import { useMuseumMutation } from '../useMuseumMutation';
import { useMuseumQuery } from '../useMuseumQuery';
import { useServices } from '../useServices';
import { useCaptureQueue } from './useCaptureQueue';
import { useCaptureStore } from './useCaptureSession';
import type { DraftSubmission } from './useDraftForm';

export function useNextExhibitNumber(): UseQueryResult<number> {
  return useMuseumQuery(['nextExhibitNumber'], (database) => getHighestExhibitNumber(database) + 1);
}

interface SaveRequest extends DraftSubmission {
  revision: number;
}

/** The result is null when the form of `revision` was already saved or discarded. */
export function useSaveCapture(): UseMutationResult<CaptureSave | null, Error, SaveRequest> {
  const { crypto } = useServices();
  const { readSession, refreshSession } = useCaptureStore();
  const { finishPreparation } = useCaptureQueue();

  return useMuseumMutation(async (database, request: SaveRequest, editContext) => {
    const { revision, draft, input, draftContext, scope } = request;
    const inputs = [input];
    if (scope === 'queue') {
      await finishPreparation();
      inputs.push(...listBatchInputs(readSession().queue, draft, draftContext));
    }
    const save = saveCaptureEntries(database, crypto, { revision, draft, inputs }, editContext);
    refreshSession();
    return save;
  });
}

export function useUndoCapture(): UseMutationResult<void, Error, CaptureSave> {
  const services = useServices();
  const { refreshSession } = useCaptureStore();

  return useMuseumMutation(async (database, save: CaptureSave, editContext) => {
    await undoCaptureSave(database, services, save, editContext);
    refreshSession();
  });
}
