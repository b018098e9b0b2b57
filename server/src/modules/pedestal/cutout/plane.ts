/** The model's input and output resolution. Every mask step works on this square grid. */
export const PLANE_SIZE = 320;
export const PIXEL_COUNT = PLANE_SIZE * PLANE_SIZE;
/** A blurred mask is within this distance of 0 or 1 only where its whole window is. */
export const ROUNDING_TOLERANCE = 0.001;

/** One value per grid pixel, in row-major order. */
export type Plane = Float32Array;

/** Values from 0 to 1. */
export type ColorPlanes = [red: Plane, green: Plane, blue: Plane];

export function getValue(values: Float32Array, index: number): number {
  return values[index] ?? 0;
}

export function clamp(value: number, min: number, max: number): number {
  return Math.min(max, Math.max(min, value));
}

export function interpolate(start: number, end: number, fraction: number): number {
  return start + (end - start) * fraction;
}

export function getColumn(index: number): number {
  return index % PLANE_SIZE;
}

export function getRow(index: number): number {
  return Math.floor(index / PLANE_SIZE);
}

/** Coordinates outside the grid map to the nearest pixel inside it. */
export function getIndex(column: number, row: number): number {
  return clamp(row, 0, PLANE_SIZE - 1) * PLANE_SIZE + clamp(column, 0, PLANE_SIZE - 1);
}

export function createPlane(computeValue: (index: number) => number): Plane {
  const plane = new Float32Array(PIXEL_COUNT);
  for (let index = 0; index < PIXEL_COUNT; index++) plane[index] = computeValue(index);
  return plane;
}

/** Returns 1 where `plane` exceeds `threshold` and 0 elsewhere. */
export function thresholdPlane(plane: Plane, threshold: number): Plane {
  const output = new Float32Array(PIXEL_COUNT);
  for (let index = 0; index < PIXEL_COUNT; index++) {
    output[index] = getValue(plane, index) > threshold ? 1 : 0;
  }
  return output;
}

export function sumPlane(plane: Plane): number {
  let sum = 0;
  for (let index = 0; index < PIXEL_COUNT; index++) sum += getValue(plane, index);
  return sum;
}

function blurRowsAndTranspose(plane: Plane, radius: number): Plane {
  const output = new Float32Array(PIXEL_COUNT);
  const windowSize = 2 * radius + 1;
  const paddedRow = new Float32Array(PLANE_SIZE + windowSize);
  for (let row = 0; row < PLANE_SIZE; row++) {
    const values = plane.subarray(row * PLANE_SIZE, (row + 1) * PLANE_SIZE);
    paddedRow.fill(getValue(values, 0), 0, radius);
    paddedRow.set(values, radius);
    paddedRow.fill(getValue(values, PLANE_SIZE - 1), radius + PLANE_SIZE);

    let windowSum = 0;
    for (let column = 0; column < windowSize; column++) windowSum += getValue(paddedRow, column);
    for (let column = 0; column < PLANE_SIZE; column++) {
      output[column * PLANE_SIZE + row] = windowSum / windowSize;
      windowSum += getValue(paddedRow, column + windowSize) - getValue(paddedRow, column);
    }
  }
  return output;
}

/** Box blur: the mean of the square that extends `radius` pixels around each pixel. */
export function blurPlane(plane: Plane, radius: number): Plane {
  return blurRowsAndTranspose(blurRowsAndTranspose(plane, radius), radius);
}

export function erodeMask(mask: Plane, radius: number): Plane {
  return thresholdPlane(blurPlane(mask, radius), 1 - ROUNDING_TOLERANCE);
}

export function dilateMask(mask: Plane, radius: number): Plane {
  return thresholdPlane(blurPlane(mask, radius), ROUNDING_TOLERANCE);
}

export function invertMask(mask: Plane): Plane {
  return createPlane((index) => 1 - getValue(mask, index));
}

export function multiplyPlanes(left: Plane, right: Plane): Plane {
  const output = new Float32Array(PIXEL_COUNT);
  for (let index = 0; index < PIXEL_COUNT; index++) {
    output[index] = getValue(left, index) * getValue(right, index);
  }
  return output;
}

function sampleRow(plane: Plane, x: number, row: number): number {
  const column = Math.floor(x - 0.5);
  const left = getValue(plane, getIndex(column, row));
  const right = getValue(plane, getIndex(column + 1, row));
  return interpolate(left, right, x - 0.5 - column);
}

/** Bilinear interpolation. The center of the first pixel is at (0.5, 0.5). */
export function samplePlane(plane: Plane, x: number, y: number): number {
  const row = Math.floor(y - 0.5);
  return interpolate(sampleRow(plane, x, row), sampleRow(plane, x, row + 1), y - 0.5 - row);
}
