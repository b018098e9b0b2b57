import fc from 'fast-check';

import { DEFAULT_PHOTO_REGION, expandRegion, moveRegion, resizeRegion } from './photoRegion';

const REGION = { x: 0.25, y: 0.25, width: 0.5, height: 0.5 };

describe('moveRegion', () => {
  it('stops at the edges of the photo without changing size', () => {
    expect(moveRegion(REGION, { x: 2, y: -2 })).toEqual({ x: 0.5, y: 0, width: 0.5, height: 0.5 });
  });
});

describe('resizeRegion', () => {
  it.each([
    ['top', 'left', { x: 0.375, y: 0.375, width: 0.375, height: 0.375 }],
    ['top', 'right', { x: 0.25, y: 0.375, width: 0.625, height: 0.375 }],
    ['bottom', 'left', { x: 0.375, y: 0.25, width: 0.375, height: 0.625 }],
    ['bottom', 'right', { x: 0.25, y: 0.25, width: 0.625, height: 0.625 }],
  ])('moves only the %s %s corner', (verticalEdge, horizontalEdge, expectedRegion) => {
    const region = resizeRegion(REGION, { horizontalEdge, verticalEdge }, { x: 0.125, y: 0.125 });

    expect(region).toEqual(expectedRegion);
  });

  it('stays within the limits of the server after any sequence of drags', () => {
    const distance = fc.double({ min: -1.5, max: 1.5, noNaN: true });
    const offset = fc.record({ x: distance, y: distance });
    const corner = fc.record({
      horizontalEdge: fc.constantFrom('left', 'right'),
      verticalEdge: fc.constantFrom('top', 'bottom'),
    });

    fc.assert(
      fc.property(fc.array(fc.tuple(corner, offset, offset)), (drags) => {
        const { x, y, width, height } = drags.reduce(
          (region, [draggedCorner, resizeOffset, moveOffset]) =>
            moveRegion(resizeRegion(region, draggedCorner, resizeOffset), moveOffset),
          DEFAULT_PHOTO_REGION,
        );

        expect(Math.min(x, y)).toBeGreaterThanOrEqual(0);
        expect(Math.min(width, height)).toBeGreaterThanOrEqual(0.05);
        expect(Math.max(x + width, y + height)).toBeLessThanOrEqual(1);
      }),
      { seed: 1 },
    );
  });
});

describe('expandRegion', () => {
  it('grows around the centre', () => {
    expect(expandRegion(REGION, 0.125)).toEqual({ x: 0.125, y: 0.125, width: 0.75, height: 0.75 });
  });
});
