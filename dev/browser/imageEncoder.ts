import { type ImageEncoder, UnreadableImageError } from '@/services/imageEncoder';

import type { BrowserFileStore } from './BrowserFileStore';

async function decodeImage(sourceUri: string): Promise<ImageBitmap> {
  try {
    const response = await fetch(sourceUri);
    return await createImageBitmap(await response.blob(), { imageOrientation: 'from-image' });
  } catch (error) {
    throw new UnreadableImageError(sourceUri, error);
  }
}

export function createBrowserImageEncoder(fileStore: BrowserFileStore): ImageEncoder {
  return {
    async encodeJpeg(sourceUri, maxEdgePixels) {
      const image = await decodeImage(sourceUri);
      const scale = Math.min(1, maxEdgePixels / Math.max(image.width, image.height));
      const canvas = new OffscreenCanvas(
        Math.ceil(image.width * scale),
        Math.ceil(image.height * scale),
      );
      const context = canvas.getContext('2d');
      if (!context) throw new Error('OffscreenCanvas has no 2d context');

      // JPEG has no transparency.
      context.fillStyle = 'white';
      context.fillRect(0, 0, canvas.width, canvas.height);
      context.imageSmoothingQuality = 'high';
      context.drawImage(image, 0, 0, canvas.width, canvas.height);
      image.close();

      const jpeg = await canvas.convertToBlob({ type: 'image/jpeg', quality: 0.85 });
      return fileStore.addFile(new File([jpeg], 'photo.jpg', { type: jpeg.type }));
    },
  };
}
