import { useState } from 'react';

import { useTimeout } from '@/components/ui/useTimeout';
import type { GalleryExhibit } from '@/domain/gallery/gallery';

// Covers the screen transition and the card's own animation.
const ENTRANCE_TIMEOUT_MS = 1_000;

/** Returns `newExhibitId` until its card has animated, so that recycling does not replay it. */
export function useEnteringExhibitId(
  exhibits: readonly GalleryExhibit[],
  newExhibitId: string | undefined,
): string | undefined {
  const [animatedId, setAnimatedId] = useState<string>();
  const isEntering = newExhibitId !== animatedId && exhibits.some(({ id }) => id === newExhibitId);
  useTimeout(() => setAnimatedId(newExhibitId), isEntering ? ENTRANCE_TIMEOUT_MS : null);
  return isEntering ? newExhibitId : undefined;
}
