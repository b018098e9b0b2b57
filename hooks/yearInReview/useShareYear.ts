import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import type { RefObject } from 'react';
import type { View } from 'react-native';

import { type CatalogueRequest, printCatalogue } from '@/transfer/printCatalogue';

import { useMuseum } from '../useMuseum';
import { useServices } from '../useServices';

const SHARE_IMAGE_PIXELS = { width: 1080, height: 1920 };

export function useShareYearImage(
  cardRef: RefObject<View | null>,
): UseMutationResult<void, Error, void> {
  const { shareSheet, viewCapture } = useServices();
  return useMutation({
    mutationFn: async () => {
      const uri = await viewCapture.capturePng(cardRef, SHARE_IMAGE_PIXELS);
      await shareSheet.shareFile({ uri, mimeType: 'image/png' });
    },
  });
}

/** The view of `cardRef` becomes the catalogue's cover. */
export function useShareCatalogue(
  cardRef: RefObject<View | null>,
): UseMutationResult<void, Error, Omit<CatalogueRequest, 'coverUri'>> {
  const services = useServices();
  const { database } = useMuseum();
  return useMutation({
    mutationFn: async (request) => {
      const coverUri = await services.viewCapture.capturePng(cardRef, SHARE_IMAGE_PIXELS);
      const uri = await printCatalogue(database, services, { ...request, coverUri });
      await services.shareSheet.shareFile({ uri, mimeType: 'application/pdf' });
    },
  });
}
