import sharp, { type Sharp } from 'sharp';

import type { Region } from '../schemas.js';
import {
  type ColorPlanes,
  createPlane,
  getColumn,
  getRow,
  PLANE_SIZE,
  type Plane,
} from './plane.js';

const MAX_IMAGE_SIZE = 1280;
// The model needs some background around an object, which a tight region would leave out.
const REGION_MARGIN = 0.06;

export const RGBA_CHANNEL_COUNT = 4;
export const ALPHA_OFFSET = 3;

export interface RgbaImage {
  data: Buffer;
  width: number;
  height: number;
}

interface DecodedPhoto {
  /** The region and its margin: upright, opaque and at most MAX_IMAGE_SIZE pixels a side. */
  image: RgbaImage;
  /** `image`, stretched to the model's grid. */
  channels: ColorPlanes;
  /** 1 inside the region and 0 in its margin. */
  regionMask: Plane;
}

export function openImage({ data, width, height }: RgbaImage): Sharp {
  return sharp(data, { raw: { width, height, channels: RGBA_CHANNEL_COUNT } });
}

function addMargin(region: Region): Region {
  const x = Math.max(0, region.x - region.width * REGION_MARGIN);
  const y = Math.max(0, region.y - region.height * REGION_MARGIN);
  const right = Math.min(1, region.x + region.width * (1 + REGION_MARGIN));
  const bottom = Math.min(1, region.y + region.height * (1 + REGION_MARGIN));
  return { x, y, width: right - x, height: bottom - y };
}

function createRegionMask(region: Region, crop: Region): Plane {
  return createPlane((index) => {
    const x = crop.x + (crop.width * (getColumn(index) + 0.5)) / PLANE_SIZE - region.x;
    const y = crop.y + (crop.height * (getRow(index) + 0.5)) / PLANE_SIZE - region.y;
    return Number(x >= 0 && x <= region.width && y >= 0 && y <= region.height);
  });
}

async function decodeCrop(photo: Buffer, crop: Region): Promise<RgbaImage> {
  const pipeline = sharp(photo, { autoOrient: true });
  // extract() disables JPEG shrink-on-load, so a whole photo decodes faster without it.
  if (crop.width < 1 || crop.height < 1) {
    const { width, height } = (await pipeline.metadata()).autoOrient;
    pipeline.extract({
      left: Math.floor(crop.x * width),
      top: Math.floor(crop.y * height),
      width: Math.max(1, Math.floor(crop.width * width)),
      height: Math.max(1, Math.floor(crop.height * height)),
    });
  }
  const { data, info } = await pipeline
    .resize(MAX_IMAGE_SIZE, MAX_IMAGE_SIZE, { fit: 'inside', withoutEnlargement: true })
    .ensureAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  return { data, width: info.width, height: info.height };
}

async function extractChannels(image: RgbaImage): Promise<ColorPlanes> {
  const pixels = await openImage(image)
    .resize(PLANE_SIZE, PLANE_SIZE, { fit: 'fill' })
    .raw()
    .toBuffer();
  const extractChannel = (offset: number): Plane =>
    createPlane((index) => (pixels[index * RGBA_CHANNEL_COUNT + offset] ?? 0) / 255);
  return [extractChannel(0), extractChannel(1), extractChannel(2)];
}

export async function decodePhoto(photo: Buffer, region: Region): Promise<DecodedPhoto> {
  const crop = addMargin(region);
  const image = await decodeCrop(photo, crop);
  const channels = await extractChannels(image);
  return { image, channels, regionMask: createRegionMask(region, crop) };
}
