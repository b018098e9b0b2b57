import type { ImageLoadEventData } from 'expo-image';
import { useCallback, useState } from 'react';

interface ImageAspectRatio {
  /** Width divided by height; null until the image has loaded. */
  aspectRatio: number | null;
  handleLoad: (event: ImageLoadEventData) => void;
}

export function useImageAspectRatio(): ImageAspectRatio {
  const [aspectRatio, setAspectRatio] = useState<number | null>(null);
  const handleLoad = useCallback(
    ({ source }: ImageLoadEventData) => setAspectRatio(source.width / source.height),
    [],
  );
  return { aspectRatio, handleLoad };
}
