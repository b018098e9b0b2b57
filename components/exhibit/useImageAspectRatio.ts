import type { ImageLoadEventData } from 'expo-image';
import { useState } from 'react';

// A resized image is decoded again with differently rounded dimensions. Ignoring so small a change
// prevents a loop of resizing and decoding.
const RELATIVE_TOLERANCE = 0.01;

interface ImageAspectRatio {
  /** Width divided by height; null until the image has loaded. */
  aspectRatio: number | null;
  handleLoad: (event: ImageLoadEventData) => void;
}

export function useImageAspectRatio(): ImageAspectRatio {
  const [aspectRatio, setAspectRatio] = useState<number | null>(null);

  function handleLoad({ source }: ImageLoadEventData): void {
    const loadedRatio = source.width / source.height;
    if (aspectRatio === null || Math.abs(loadedRatio / aspectRatio - 1) > RELATIVE_TOLERANCE) {
      setAspectRatio(loadedRatio);
    }
  }

  return { aspectRatio, handleLoad };
}
