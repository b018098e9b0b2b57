import { describe, expect, it } from 'vitest';

import { segmentPhoto } from '../../src/modules/pedestal/cutout/segmentPhoto.js';
import { FULL_REGION } from '../../src/modules/pedestal/schemas.js';
import { drawImage, drawRectangle, getAlpha, getPixel } from './images.js';

type Bounds = [x: number, y: number, width: number, height: number];

interface Area {
  bounds: Bounds;
  color?: string;
  /** What the model predicts for the area. */
  probability?: number;
}

const SIZE = 320;
const BODY: Area = { bounds: [100, 80, 100, 140] };

/** Segments navy `areas` on white with a scripted prediction, which reproduces a model fault. */
async function segmentAreas(...areas: Area[]) {
  const photoShapes = areas.map(({ bounds, color = 'navy' }) => drawRectangle(...bounds, color));
  const predictionShapes = areas.map(({ bounds, probability = 1 }) =>
    drawRectangle(...bounds, `rgb(${Math.round(probability * 255)},0,0)`),
  );
  const photo = drawImage(photoShapes.join(''), { size: SIZE, background: 'white' });
  const prediction = await drawImage(predictionShapes.join(''), { size: SIZE, background: 'black' })
    .extractChannel('red')
    .raw()
    .toBuffer();
  const model = { predictMask: async () => Float32Array.from(prediction, (value) => value / 255) };
  return segmentPhoto(model, await photo.png().toBuffer(), FULL_REGION);
}

/** Returns the alpha at the center of the last of `areas`, which are drawn over BODY. */
async function getCenterAlpha(areas: Area[]) {
  const { image } = await segmentAreas(BODY, ...areas);
  const [x, y, width, height] = areas.at(-1)!.bounds;
  return getAlpha(image, x + width / 2, y + height / 2);
}

it.each<[string, Area[]]>([
  ['a floor seam that runs out of the photo', [{ bounds: [150, 220, 6, 100] }]],
  ['an uncertain hairline', [{ bounds: [150, 40, 2, 40], probability: 0.6 }]],
  ['a detached speck', [{ bounds: [250, 250, 12, 12] }]],
  [
    'haze in the background color',
    [{ bounds: [100, 220, 100, 60], color: 'white', probability: 0.6 }],
  ],
  [
    'background between a sleeve and the body',
    [
      { bounds: [210, 80, 30, 140] },
      { bounds: [200, 80, 10, 140], color: 'white', probability: 0.99 },
    ],
  ],
])('removes %s', async (_name, areas) => {
  expect(await getCenterAlpha(areas)).toBe(0);
});

it.each<[string, Area[]]>([
  ['a thin leg that ends inside the photo', [{ bounds: [150, 220, 6, 60] }]],
  ['a wide part that runs out of the photo', [{ bounds: [140, 220, 16, 100] }]],
  ['a wire that the model is sure of', [{ bounds: [150, 40, 2, 40] }]],
  ['the second object of a pair', [{ bounds: [230, 100, 50, 120] }]],
  [
    'a print in the background color',
    [{ bounds: [140, 120, 20, 40], color: 'white', probability: 0.9 }],
  ],
])('keeps %s', async (_name, areas) => {
  expect(await getCenterAlpha(areas)).toBe(255);
});

it('keeps a hole that the model found', async () => {
  const hole: Area = { bounds: [140, 120, 20, 40], color: 'white', probability: 0 };

  expect(await getCenterAlpha([hole])).toBe(0);
});

describe('the edge', () => {
  it('follows the photo when the prediction is one pixel too wide', async () => {
    const { image } = await segmentAreas({ bounds: [99, 79, 102, 142], color: 'white' }, BODY);

    expect([getAlpha(image, 99, 150), getAlpha(image, 100, 150)]).toEqual([0, 255]);
  });

  it('removes the white from a partly covered pixel, whose red is 102 in the photo', async () => {
    const { image } = await segmentAreas({ bounds: [99.4, 80, 100, 140] });

    const [red] = getPixel(image, 99, 150);

    expect(red).toBeLessThan(10);
  });
});

it.each<[string, Area, boolean]>([
  ['a confident object', BODY, true],
  ['an object under 1% of the photo', { bounds: [150, 150, 30, 30] }, false],
  ['a mask over 85% of the photo', { bounds: [5, 5, 310, 310] }, false],
  ['a faint patch', { ...BODY, color: 'white', probability: 0.7 }, false],
])('decides whether %s is a subject', async (_name, area, expected) => {
  expect((await segmentAreas(area)).hasSubject).toBe(expected);
});
