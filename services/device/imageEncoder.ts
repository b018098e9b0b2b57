import { ImageManipulator, type ImageManipulatorContext, SaveFormat } from 'expo-image-manipulator';

import type { Size } from '@/domain/geometry/size';

import { type ImageEncoder, UnreadableImageError } from '../imageEncoder';

const JPEG_QUALITY = 0.85;

/** Both platforms apply the EXIF orientation as they decode, so this is the upright size. */
async function decodeSize(context: ImageManipulatorContext, sourceUri: string): Promise<Size> {
  const image = await context.renderAsync().catch((error: unknown) => {
    throw new UnreadableImageError(sourceUri, error);
  });
  const size = { width: image.width, height: image.height };
  image.release();
  return size;
}

async function saveJpeg(context: ImageManipulatorContext): Promise<string> {
  const image = await context.renderAsync();
  try {
    const { uri } = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
    return uri;
  } finally {
    image.release();
  }
}

export function createDeviceImageEncoder(): ImageEncoder {
  return {
    async encodeJpeg(sourceUri, maxEdgePixels) {
      const context = ImageManipulator.manipulate(sourceUri);
      try {
        const { width, height } = await decodeSize(context, sourceUri);
        const scale = maxEdgePixels / Math.max(width, height);
        if (scale < 1) {
          context.resize({
            width: Math.max(1, Math.round(width * scale)),
            height: Math.max(1, Math.round(height * scale)),
          });
        }
        return await saveJpeg(context);
      } finally {
        // A decoded 12-megapixel photo holds 48 MB, which must not wait for garbage collection.
        context.release();
      }
    },
  };
}
