import { ALPHA_OFFSET, RGBA_CHANNEL_COUNT, type RgbaImage } from './decodePhoto.js';
import { type LocalColors, measureLocalColors } from './localColors.js';
import {
  blurPlane,
  clamp,
  type ColorPlanes,
  getIndex,
  getValue,
  interpolate,
  invertMask,
  type Plane,
  PLANE_SIZE,
  ROUNDING_TOLERANCE,
  samplePlane,
} from './plane.js';

/** Is 0 at `start` and 1 at `end`, linear between them and constant beyond. */
interface Ramp {
  start: number;
  end: number;
}

const COLOR_OFFSETS = [0, 1, 2] as const;
const EDGE_RADIUS = 2;
const NOISE_VARIANCE = 0.005;
const VARIANCE_WEIGHT = 2;
// Color loses its influence towards both sides of the edge band, so the band has no visible border.
const OUTER_DEPTH_RAMP: Ramp = { start: 0.15, end: 0.45 };
const INNER_DEPTH_RAMP: Ramp = { start: 0.97, end: 0.8 };
const OPACITY_RAMP: Ramp = { start: 0.35, end: 0.75 };
const RECOLOR_RAMP: Ramp = { start: 1, end: 0.75 };

interface EdgeContext {
  subject: LocalColors;
  background: LocalColors;
  /** The mask with its pixel steps smoothed. */
  outline: Plane;
  /** Rises from 0 to 1 across the band in which color may move the edge. */
  depth: Plane;
}

function applyRamp(value: number, { start, end }: Ramp): number {
  return clamp((value - start) / (end - start), 0, 1);
}

/**
 * Projects the pixel's color on the line from the local background color (coverage 0) to the local
 * subject color (coverage 1). Reliability is low where the two are alike or either is patterned.
 */
function estimateCoverage(
  pixel: Buffer,
  index: number,
  { subject, background }: EdgeContext,
): { coverage: number; reliability: number } {
  let projection = 0;
  let contrast = Number.EPSILON;
  for (const offset of COLOR_OFFSETS) {
    const backgroundValue = getValue(background.means[offset], index);
    const difference = getValue(subject.means[offset], index) - backgroundValue;
    projection += (pixel.readUInt8(offset) / 255 - backgroundValue) * difference;
    contrast += difference * difference;
  }
  const variance = getValue(subject.variance, index) + getValue(background.variance, index);
  return {
    coverage: clamp(projection / contrast, 0, 1),
    reliability: contrast / (contrast + VARIANCE_WEIGHT * variance + NOISE_VARIANCE),
  };
}

/** Writes the alpha and color of `pixel`, whose center is at grid coordinates `x` and `y`. */
function matteEdgePixel(pixel: Buffer, x: number, y: number, context: EdgeContext): void {
  const index = getIndex(Math.floor(x), Math.floor(y));
  const estimate = estimateCoverage(pixel, index, context);
  const depth = samplePlane(context.depth, x, y);
  const weight =
    estimate.reliability * applyRamp(depth, OUTER_DEPTH_RAMP) * applyRamp(depth, INNER_DEPTH_RAMP);
  const coverage = interpolate(samplePlane(context.outline, x, y), estimate.coverage, weight);
  pixel[ALPHA_OFFSET] = Math.round(255 * applyRamp(coverage, OPACITY_RAMP));

  // A partly covered pixel contains the background's color, which shows as a halo on a dark wall.
  const recolorWeight = estimate.reliability * applyRamp(coverage, RECOLOR_RAMP);
  for (const offset of COLOR_OFFSETS) {
    const subjectValue = 255 * getValue(context.subject.means[offset], index);
    pixel[offset] = Math.round(interpolate(pixel.readUInt8(offset), subjectValue, recolorWeight));
  }
}

/** Scales `mask` up to the image's alpha channel, fitting its edge to the full-size colors. */
export function applyMask(image: RgbaImage, channels: ColorPlanes, mask: Plane): RgbaImage {
  const { width, height } = image;
  const outline = blurPlane(mask, 1);
  const context: EdgeContext = {
    subject: measureLocalColors(channels, mask),
    background: measureLocalColors(channels, invertMask(mask)),
    outline,
    depth: blurPlane(outline, EDGE_RADIUS),
  };
  const data = Buffer.from(image.data);
  const scaleX = PLANE_SIZE / width;
  const scaleY = PLANE_SIZE / height;

  for (let row = 0; row < height; row++) {
    const y = (row + 0.5) * scaleY;
    for (let column = 0; column < width; column++) {
      const x = (column + 0.5) * scaleX;
      const offset = (row * width + column) * RGBA_CHANNEL_COUNT;
      const depth = getValue(context.depth, getIndex(Math.floor(x), Math.floor(y)));
      if (depth < ROUNDING_TOLERANCE) {
        data[offset + ALPHA_OFFSET] = 0;
      } else if (depth < 1 - ROUNDING_TOLERANCE) {
        matteEdgePixel(data.subarray(offset, offset + RGBA_CHANNEL_COUNT), x, y, context);
      }
    }
  }
  return { data, width, height };
}
