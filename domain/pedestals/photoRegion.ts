import type { PhotoRegion } from './pedestal';

// Edges snap to multiples of 1/1024. Those are exact in binary, so rounding errors cannot push a
// region past the server's limits: inside the photo, and at least 0.05 wide and high.
const GRID_STEP_COUNT = 1024;
const MIN_REGION_SIZE = Math.ceil(0.05 * GRID_STEP_COUNT) / GRID_STEP_COUNT;

export const DEFAULT_PHOTO_REGION: PhotoRegion = { x: 0.125, y: 0.125, width: 0.75, height: 0.75 };

export interface RegionCorner {
  horizontalEdge: 'left' | 'right';
  verticalEdge: 'top' | 'bottom';
}

/** A distance in fractions of the photo's width and height. */
export interface RegionOffset {
  x: number;
  y: number;
}

function snapWithin(value: number, minimum: number, maximum: number): number {
  const snappedValue = Math.round(value * GRID_STEP_COUNT) / GRID_STEP_COUNT;
  return Math.min(Math.max(snappedValue, minimum), maximum);
}

export function moveRegion(region: PhotoRegion, offset: RegionOffset): PhotoRegion {
  return {
    ...region,
    x: snapWithin(region.x + offset.x, 0, 1 - region.width),
    y: snapWithin(region.y + offset.y, 0, 1 - region.height),
  };
}

type Interval = [start: number, length: number];

function moveIntervalStart([start, length]: Interval, distance: number): Interval {
  const end = start + length;
  const newStart = snapWithin(start + distance, 0, end - MIN_REGION_SIZE);
  return [newStart, end - newStart];
}

function moveIntervalEnd([start, length]: Interval, distance: number): Interval {
  return [start, snapWithin(length + distance, MIN_REGION_SIZE, 1 - start)];
}

/** Moves `corner` by `offset`; the opposite corner stays fixed. */
export function resizeRegion(
  region: PhotoRegion,
  corner: RegionCorner,
  offset: RegionOffset,
): PhotoRegion {
  const moveHorizontalEdge = corner.horizontalEdge === 'left' ? moveIntervalStart : moveIntervalEnd;
  const moveVerticalEdge = corner.verticalEdge === 'top' ? moveIntervalStart : moveIntervalEnd;
  const [x, width] = moveHorizontalEdge([region.x, region.width], offset.x);
  const [y, height] = moveVerticalEdge([region.y, region.height], offset.y);
  return { x, y, width, height };
}

/** Moves every edge outwards by `distance`, or inwards when it is negative. */
export function expandRegion(region: PhotoRegion, distance: number): PhotoRegion {
  const [x, width] = moveIntervalEnd(
    moveIntervalStart([region.x, region.width], -distance),
    distance,
  );
  const [y, height] = moveIntervalEnd(
    moveIntervalStart([region.y, region.height], -distance),
    distance,
  );
  return { x, y, width, height };
}
