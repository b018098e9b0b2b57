import { PIXEL_COUNT, type Plane, sumPlane, thresholdPlane } from './plane.js';

const MIN_COVERAGE = 0.01;
const MAX_COVERAGE = 0.85;
const POSSIBLE_PROBABILITY = 0.1;
const CERTAIN_PROBABILITY = 0.9;
const MIN_CERTAIN_SHARE = 0.5;

/** Of the pixels that may belong to the subject, returns the share that almost certainly do. */
export function measureCertainShare(probabilities: Plane): number {
  const possibleCount = sumPlane(thresholdPlane(probabilities, POSSIBLE_PROBABILITY));
  const certainCount = sumPlane(thresholdPlane(probabilities, CERTAIN_PROBABILITY));
  return certainCount / Math.max(1, possibleCount);
}

/** On a blank surface the model selects almost nothing, almost everything, or a faint patch. */
export function hasClearSubject(probabilities: Plane, mask: Plane): boolean {
  const coverage = sumPlane(mask) / PIXEL_COUNT;
  if (coverage < MIN_COVERAGE || coverage > MAX_COVERAGE) return false;
  return measureCertainShare(probabilities) >= MIN_CERTAIN_SHARE;
}
