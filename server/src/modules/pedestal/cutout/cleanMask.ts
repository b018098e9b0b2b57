import { type Component, eraseComponents, findComponents } from './components.js';
import {
  dilateMask,
  erodeMask,
  getColumn,
  getRow,
  getValue,
  invertMask,
  multiplyPlanes,
  type Plane,
  PLANE_SIZE,
  sumPlane,
} from './plane.js';

const MAX_BACKGROUND_PROBABILITY = 0.1;

const SEAM_RADIUS = 4;
const BORDER_WIDTH = 8;
// Smaller thin parts are the corners of an object that touches the border.
const MIN_SEAM_PIXEL_COUNT = 40;
// A larger share means that the object itself is thin, like a necklace or a floor lamp.
const MAX_SEAM_SHARE = 0.15;

const HAIRLINE_RADIUS = 1;
const MIN_HAIRLINE_PROBABILITY = 0.8;

// Relative to the largest component, so the second shoe of a pair stays.
const MAX_SPECK_SHARE = 0.05;

function findThinParts(mask: Plane, radius: number): Component[] {
  const body = dilateMask(erodeMask(mask, radius), radius);
  return findComponents(multiplyPlanes(mask, invertMask(body)));
}

function isNearBorder(index: number): boolean {
  return [getColumn(index), getRow(index)].some(
    (coordinate) => coordinate < BORDER_WIDTH || coordinate >= PLANE_SIZE - BORDER_WIDTH,
  );
}

/**
 * Fills enclosed areas in which the model saw no background, such as a white print on a shirt that
 * lies on a white sheet.
 */
export function fillHoles(mask: Plane, modelProbabilities: Plane): Plane {
  const background = invertMask(mask);
  const holes = findComponents(background).filter((area) =>
    area.every((index) => getValue(modelProbabilities, index) > MAX_BACKGROUND_PROBABILITY),
  );
  return invertMask(eraseComponents(background, holes));
}

/**
 * Erases thin lines that run out of the photo, such as floor seams and clothes rails. An object's
 * own thin parts (a handle, a stem, a chair leg) end inside the photo and stay.
 */
export function removeSeams(mask: Plane): Plane {
  const maxPixelCount = sumPlane(mask) * MAX_SEAM_SHARE;
  const seams = findThinParts(mask, SEAM_RADIUS)
    .filter((part) => part.length >= MIN_SEAM_PIXEL_COUNT && part.length <= maxPixelCount)
    .filter((part) => part.some(isNearBorder));
  return eraseComponents(mask, seams);
}

/** Erases lines one or two pixels wide, unless the model was sure of most of their pixels. */
export function removeHairlines(mask: Plane, modelProbabilities: Plane): Plane {
  const isConfident = (index: number): boolean =>
    getValue(modelProbabilities, index) > MIN_HAIRLINE_PROBABILITY;
  const hairlines = findThinParts(mask, HAIRLINE_RADIUS).filter(
    (part) => part.filter(isConfident).length < part.length / 2,
  );
  return eraseComponents(mask, hairlines);
}

export function removeSpecks(mask: Plane): Plane {
  const components = findComponents(mask);
  const largestSize = Math.max(...components.map((component) => component.length));
  const specks = components.filter((component) => component.length < largestSize * MAX_SPECK_SHARE);
  return eraseComponents(mask, specks);
}
