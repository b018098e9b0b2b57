import { expect, it } from 'vitest';

import { predictWithMirror } from '../../src/modules/pedestal/cutout/mirrorAveraging.js';
import { createPlane, getColumn } from '../../src/modules/pedestal/cutout/plane.js';

function fillLeftColumns(columnCount: number, value: number) {
  return createPlane((index) => (getColumn(index) < columnCount ? value : 0));
}

it.each([
  ['returns a certain mask unchanged', fillLeftColumns(160, 1), [1, 0]],
  ['averages an uncertain mask with the mirrored one', fillLeftColumns(160, 0.5), [0.25, 0.25]],
  ['averages a certain mask that includes background colors', fillLeftColumns(166, 1), [0.5, 0.5]],
])('%s', async (_name, prediction, expected) => {
  const channel = fillLeftColumns(160, 1);

  const mask = await predictWithMirror(async () => prediction, [channel, channel, channel]);

  expect([mask.at(0), mask.at(-1)]).toEqual(expected);
});
