import {
  blurPlane,
  type ColorPlanes,
  createPlane,
  erodeMask,
  getValue,
  multiplyPlanes,
  PIXEL_COUNT,
  type Plane,
} from './plane.js';

const WINDOW_RADIUS = 6;
const OUTLINE_RADIUS = 1;
// Outline pixels mix both sides' colors. They count only in parts too thin to have an interior.
const OUTLINE_WEIGHT = 0.05;
// Avoids a division by zero where the window has no pixel of the mask.
const MIN_WEIGHT_SUM = 1e-6;

/** The color of one side of the outline, as seen from each pixel near it. */
export interface LocalColors {
  means: ColorPlanes;
  /** Summed over the three channels; high for a pattern, low for a plain surface. */
  variance: Plane;
}

function sumSquares(channels: ColorPlanes): Plane {
  const sums = new Float32Array(PIXEL_COUNT);
  for (const channel of channels) {
    for (let index = 0; index < PIXEL_COUNT; index++) {
      const value = getValue(channel, index);
      sums[index] = getValue(sums, index) + value * value;
    }
  }
  return sums;
}

export function measureLocalColors(channels: ColorPlanes, mask: Plane): LocalColors {
  const interior = erodeMask(mask, OUTLINE_RADIUS);
  const weights = createPlane(
    (index) => getValue(interior, index) + getValue(mask, index) * OUTLINE_WEIGHT,
  );
  const weightSums = blurPlane(weights, WINDOW_RADIUS);

  function computeLocalMean(plane: Plane): Plane {
    const sums = blurPlane(multiplyPlanes(plane, weights), WINDOW_RADIUS);
    return createPlane(
      (index) => getValue(sums, index) / (getValue(weightSums, index) + MIN_WEIGHT_SUM),
    );
  }

  const [red, green, blue] = channels;
  const means: ColorPlanes = [
    computeLocalMean(red),
    computeLocalMean(green),
    computeLocalMean(blue),
  ];
  const meanOfSquares = computeLocalMean(sumSquares(channels));
  const squareOfMeans = sumSquares(means);
  const variance = createPlane(
    (index) => getValue(meanOfSquares, index) - getValue(squareOfMeans, index),
  );
  return { means, variance };
}
