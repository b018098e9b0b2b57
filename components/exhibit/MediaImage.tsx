import { Image, type ImageProps } from 'expo-image';
import type { ReactNode } from 'react';

import { useServices } from '@/hooks/useServices';

interface MediaImageProps extends Omit<ImageProps, 'source'> {
  fileName: string;
}

/** Shows a file of the file store. It is decorative unless it has an `accessibilityLabel`. */
export function MediaImage({ fileName, ...imageProps }: MediaImageProps): ReactNode {
  const { fileStore } = useServices();
  return (
    <Image
      source={{ uri: fileStore.getMediaUri(fileName) }}
      recyclingKey={fileName}
      // The file is on disk already, and a disk cache would outlive a deleted exhibit.
      cachePolicy="memory"
      accessibilityLabel=""
      testID={fileName}
      {...imageProps}
    />
  );
}
