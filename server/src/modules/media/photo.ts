import sharp from 'sharp';

import { ApiError } from '../../errors.js';

export const THUMBNAIL_SIZE = 512;

const FULL_SIZE = 4096;
const JPEG_QUALITY = 85;
const MAX_PIXEL_COUNT = 65_000_000;
// sharp also decodes SVG, TIFF and GIF, and reads the header of a HEIC that it cannot decode.
const ACCEPTED_FORMATS = ['jpeg', 'png', 'webp'];

export interface EncodedImage {
  contentType: 'image/jpeg' | 'image/webp';
  full: Buffer;
  thumbnail: Buffer;
}

async function validateHeader(content: Buffer): Promise<void> {
  if (content.length === 0) throw new ApiError('invalid_image', 'The file is empty');
  const metadata = await sharp(content, { limitInputPixels: false })
    .metadata()
    .catch(() => undefined);
  if (!metadata || !ACCEPTED_FORMATS.includes(metadata.format)) {
    throw new ApiError('unsupported_media_type', 'Expected a JPEG, PNG or WebP image');
  }
  const pixelCount = metadata.width * metadata.height;
  if (pixelCount > MAX_PIXEL_COUNT) {
    throw new ApiError(
      'image_too_large',
      `Expected at most ${MAX_PIXEL_COUNT} pixels, received ${pixelCount}`,
    );
  }
}

function encodeJpeg(content: Buffer, maxSize: number): Promise<Buffer> {
  // The default, 'warning', refuses the slightly malformed JPEGs that some phone cameras write.
  return sharp(content, { failOn: 'error' })
    .autoOrient()
    .resize(maxSize, maxSize, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality: JPEG_QUALITY })
    .toBuffer();
}

/** Re-encodes an upload as an upright JPEG and a thumbnail, both without metadata. */
export async function encodePhoto(content: Buffer): Promise<EncodedImage> {
  await validateHeader(content);
  const full = await encodeJpeg(content, FULL_SIZE).catch((cause: unknown) => {
    throw new ApiError('invalid_image', 'The image is truncated or corrupt', { cause });
  });
  return { contentType: 'image/jpeg', full, thumbnail: await encodeJpeg(full, THUMBNAIL_SIZE) };
}
