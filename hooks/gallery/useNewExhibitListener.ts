import { useEffect, useEffectEvent } from 'react';

import type { GalleryExhibit } from '@/domain/gallery/gallery';
import { getHighestExhibitNumber } from '@/repositories/exhibitRepository';
import { findHighestNumberedExhibit } from '@/repositories/galleryRepository';

import { useMuseum } from '../useMuseum';

/** Calls `onNewExhibit` with the last exhibit of each save on this device, and not for a sync. */
export function useNewExhibitListener(onNewExhibit: (exhibit: GalleryExhibit) => void): void {
  const { database, changes } = useMuseum();
  const handleNewExhibit = useEffectEvent(onNewExhibit);

  useEffect(() => {
    let highestNumber = getHighestExhibitNumber(database);
    return changes.subscribe(({ origin }) => {
      const previousNumber = highestNumber;
      highestNumber = getHighestExhibitNumber(database);
      if (origin !== 'user' || highestNumber <= previousNumber) return;

      const exhibit = findHighestNumberedExhibit(database);
      if (exhibit) handleNewExhibit(exhibit);
    });
  }, [database, changes]);
}
