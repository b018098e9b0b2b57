import {
  blurPlane,
  clamp,
  type ColorPlanes,
  createPlane,
  erodeMask,
  getValue,
  invertMask,
  multiplyPlanes,
  PIXEL_COUNT,
  sumPlane,
  thresholdPlane,
  type Plane,
} from './plane.js';

// Histogram levels per color channel.
const LEVEL_COUNT = 16;
// Keeps the ratio of two frequencies finite for a color that only one side has.
const MIN_FREQUENCY = 1e-4;
// Keeps the subject on both sides of a narrow gap from outweighing the gap in the blur.
const MAX_FREQUENCY_RATIO = 8;
// Keeps the model's odds finite.
const MIN_PROBABILITY = 1e-5;
const CONFIDENT_PROBABILITY = 0.95;
const SEPARATION_EXPONENT = 6;
const MAX_WEIGHT = 1.5;
// Color cannot overrule a model that is certain, and adds little: shadows resemble dark subjects.
const MIN_EVIDENCE = -9;
const MAX_EVIDENCE = 1;
const MAX_CONFLICT_EVIDENCE = -3;

function quantizeValue(channel: Plane, index: number): number {
  return Math.floor(getValue(channel, index) * (LEVEL_COUNT - 1) + 0.5);
}

function quantizeColors([red, green, blue]: ColorPlanes): Plane {
  return createPlane(
    (index) =>
      (quantizeValue(red, index) * LEVEL_COUNT + quantizeValue(green, index)) * LEVEL_COUNT +
      quantizeValue(blue, index),
  );
}

/** Returns each color bin's share of the confident pixels, without the outline's mixed colors. */
function buildHistogram(colorBins: Plane, probabilities: Plane): Float32Array {
  const samples = erodeMask(thresholdPlane(probabilities, CONFIDENT_PROBABILITY), 2);
  const sampleCount = Math.max(1, sumPlane(samples));
  const histogram = new Float32Array(LEVEL_COUNT ** 3);
  for (let index = 0; index < PIXEL_COUNT; index++) {
    const bin = getValue(colorBins, index);
    histogram[bin] = getValue(histogram, bin) + getValue(samples, index) / sampleCount;
  }
  return histogram;
}

/** Returns log-odds per pixel: positive for the subject's colors, negative for the background's. */
function measureEvidence(colorBins: Plane, probabilities: Plane): Plane {
  const subject = buildHistogram(colorBins, probabilities);
  const background = buildHistogram(colorBins, invertMask(probabilities));
  const overlap = subject.reduce(
    (sum, frequency, bin) => sum + Math.min(frequency, getValue(background, bin)),
    0,
  );
  // Color says little about a white cup on a white table, so the weight falls with the overlap.
  const weight = MAX_WEIGHT * (1 - overlap) ** SEPARATION_EXPONENT;
  const evidenceByBin = subject.map((frequency, bin) => {
    const ratio = (frequency + MIN_FREQUENCY) / (getValue(background, bin) + MIN_FREQUENCY);
    return weight * Math.log(Math.min(ratio, MAX_FREQUENCY_RATIO));
  });
  const evidence = createPlane((index) => getValue(evidenceByBin, getValue(colorBins, index)));
  return blurPlane(evidence, 1);
}

function updateProbabilities(probabilities: Plane, evidence: Plane): Plane {
  return createPlane((index) => {
    const logRatio = clamp(getValue(evidence, index), MIN_EVIDENCE, MAX_EVIDENCE);
    const probability = clamp(getValue(probabilities, index), MIN_PROBABILITY, 1 - MIN_PROBABILITY);
    const odds = (probability / (1 - probability)) * Math.exp(logRatio);
    return odds / (1 + odds);
  });
}

/**
 * Updates the model's probabilities with how typical each pixel's color is of the subject and of
 * the background. This clears the floor between trouser legs or between a sleeve and the body.
 */
export function applyColorEvidence(probabilities: Plane, channels: ColorPlanes): Plane {
  const colorBins = quantizeColors(channels);
  const estimate = updateProbabilities(probabilities, measureEvidence(colorBins, probabilities));
  // The second pass samples the subject's colors without the background that the first removed.
  return updateProbabilities(probabilities, measureEvidence(colorBins, estimate));
}

/** Returns the share of the mask whose color is clearly that of the background. */
export function measureConflictShare(probabilities: Plane, channels: ColorPlanes): number {
  const evidence = measureEvidence(quantizeColors(channels), probabilities);
  const conflicts = invertMask(thresholdPlane(evidence, MAX_CONFLICT_EVIDENCE));
  const mask = thresholdPlane(probabilities, CONFIDENT_PROBABILITY);
  return sumPlane(multiplyPlanes(mask, conflicts)) / Math.max(1, sumPlane(mask));
}
