import { type RefObject, useRef, useState } from 'react';
import type { View } from 'react-native';

import type { Exhibit } from '@/domain/exhibits/exhibit';
import { selectExhibitMedia } from '@/domain/exhibits/exhibitMedia';

export interface ShareCardHandlers {
  onLayout: () => void;
  onImageLoadEnd: (fileName: string) => void;
}

interface ShareCardState {
  cardRef: RefObject<View | null>;
  cardHandlers: ShareCardHandlers;
  /** A capture waits for neither layout nor images, so it must not start before this is true. */
  isCardReady: boolean;
}

export function useShareCard(featuredExhibits: readonly Exhibit[]): ShareCardState {
  const cardRef = useRef<View>(null);
  const [hasLayout, setHasLayout] = useState(false);
  const [settledFileNames, setSettledFileNames] = useState<readonly string[]>([]);
  const areImagesSettled = featuredExhibits
    .map((exhibit) => selectExhibitMedia(exhibit, 'thumbnail'))
    .every((media) => media === null || settledFileNames.includes(media.fileName));

  return {
    cardRef,
    cardHandlers: {
      onLayout: () => setHasLayout(true),
      onImageLoadEnd: (fileName) =>
        setSettledFileNames((fileNames) =>
          fileNames.includes(fileName) ? fileNames : [...fileNames, fileName],
        ),
    },
    isCardReady: hasLayout && areImagesSettled,
  };
}
