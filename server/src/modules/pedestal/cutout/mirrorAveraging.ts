import { measureConflictShare } from './colorEvidence.js';
import {
  type ColorPlanes,
  createPlane,
  getColumn,
  getIndex,
  getRow,
  getValue,
  type Plane,
  PLANE_SIZE,
} from './plane.js';
import { measureCertainShare } from './subject.js';

// Above this share, little but the outline is uncertain.
const MIN_CERTAIN_SHARE = 0.9;
const MAX_CONFLICT_SHARE = 0.01;

function isMaskReliable(probabilities: Plane, channels: ColorPlanes): boolean {
  return (
    measureCertainShare(probabilities) >= MIN_CERTAIN_SHARE &&
    measureConflictShare(probabilities, channels) <= MAX_CONFLICT_SHARE
  );
}

function mirrorPlane(plane: Plane): Plane {
  return createPlane((index) =>
    getValue(plane, getIndex(PLANE_SIZE - 1 - getColumn(index), getRow(index))),
  );
}

/**
 * The model makes different mistakes on a mirrored photo, so the mean of both masks is more
 * accurate. It also doubles the inference time, so only an unreliable mask gets the second run.
 */
export async function predictWithMirror(
  runInference: (channels: Plane[]) => Promise<Plane>,
  channels: ColorPlanes,
): Promise<Plane> {
  const direct = await runInference(channels);
  if (isMaskReliable(direct, channels)) return direct;

  const mirrored = mirrorPlane(await runInference(channels.map(mirrorPlane)));
  return createPlane((index) => (getValue(direct, index) + getValue(mirrored, index)) / 2);
}
