import { PIXEL_COUNT, type Plane, sumPlane, thresholdPlane } from './plane.js';

const MIN_COVERAGE = 0.01;
const MAX_COVERAGE = 0.85;
const POSSIBLE_PROBABILITY = 0.1;
const CERTAIN_PROBABILITY = 0.9;
const MIN_CERTAIN_SHARE = 0.5;

/** On a blank surface the model selects almost nothing, almost everything, or a faint patch. */
export function hasClearSubject(probabilities: Plane, mask: Plane): boolean {
  const coverage = sumPlane(mask) / PIXEL_COUNT;
  if (coverage < MIN_COVERAGE || coverage > MAX_COVERAGE) return false;

  const possibleCount = sumPlane(thresholdPlane(probabilities, POSSIBLE_PROBABILITY));
  const certainCount = sumPlane(thresholdPlane(probabilities, CERTAIN_PROBABILITY));
  return certainCount / possibleCount >= MIN_CERTAIN_SHARE;
}
