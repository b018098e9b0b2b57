import type { Region } from '../schemas.js';
import { applyMask } from './applyMask.js';
import { fillHoles, removeHairlines, removeSeams, removeSpecks } from './cleanMask.js';
import { applyColorEvidence } from './colorEvidence.js';
import { decodePhoto, type RgbaImage } from './decodePhoto.js';
import type { Model } from './model.js';
import { multiplyPlanes, thresholdPlane } from './plane.js';
import { hasClearSubject } from './subject.js';

interface Segmentation {
  /** The photo with a transparent background, not yet cropped to the subject. */
  image: RgbaImage;
  hasSubject: boolean;
}

export async function segmentPhoto(
  model: Model,
  photo: Buffer,
  region: Region,
): Promise<Segmentation> {
  const { image, channels, regionMask } = await decodePhoto(photo, region);
  const modelProbabilities = multiplyPlanes(await model.predictMask(channels), regionMask);
  const probabilities = applyColorEvidence(modelProbabilities, channels);

  let mask = thresholdPlane(probabilities, 0.5);
  mask = fillHoles(mask, modelProbabilities);
  mask = removeSeams(mask);
  mask = removeHairlines(mask, modelProbabilities);
  mask = removeSpecks(mask);

  return {
    image: applyMask(image, channels, mask),
    hasSubject: hasClearSubject(probabilities, mask),
  };
}
