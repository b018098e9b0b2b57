import type { Region as PixelRegion, WebpOptions } from 'sharp';

import { type EncodedImage, THUMBNAIL_SIZE } from '../../media/photo.js';
import { ALPHA_OFFSET, openImage, RGBA_CHANNEL_COUNT, type RgbaImage } from './decodePhoto.js';

const MIN_OPAQUE_ALPHA = 128;
const WEBP_OPTIONS: WebpOptions = { quality: 86, effort: 1 };

function findOpaqueBounds({ data, width, height }: RgbaImage): PixelRegion {
  let [left, top, right, bottom] = [width, height, 0, 0];
  for (let row = 0; row < height; row++) {
    for (let column = 0; column < width; column++) {
      const alpha = data[(row * width + column) * RGBA_CHANNEL_COUNT + ALPHA_OFFSET] ?? 0;
      if (alpha < MIN_OPAQUE_ALPHA) continue;
      left = Math.min(left, column);
      right = Math.max(right, column);
      top = Math.min(top, row);
      bottom = row;
    }
  }
  return { left, top, width: right - left + 1, height: bottom - top + 1 };
}

/** Leaves no padding, so the app can stand the image's bottom edge on the plinth. */
export async function encodeCutout(image: RgbaImage): Promise<EncodedImage> {
  const cropped = openImage(image).extract(findOpaqueBounds(image)).webp(WEBP_OPTIONS);
  const resized = cropped
    .clone()
    .resize(THUMBNAIL_SIZE, THUMBNAIL_SIZE, { fit: 'inside', withoutEnlargement: true });
  const [full, thumbnail] = await Promise.all([cropped.toBuffer(), resized.toBuffer()]);
  return { contentType: 'image/webp', full, thumbnail };
}
