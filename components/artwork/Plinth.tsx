import type { ReactNode } from 'react';
import { G, Path } from 'react-native-svg';

import { ARTWORK_COLORS } from '@/constants/artworkColors';

import { createOpacityStops, GradientEllipse, GradientPath } from './gradientShapes';

/** The centre and radius of a plinth's top surface, in points. */
export interface PlinthGeometry {
  centerX: number;
  surfaceY: number;
  radius: number;
}

// The paths below describe a plinth of this radius; a transform scales them.
const UNIT_RADIUS = 100;
const FLUTE_COUNT = 13;
const FLUTE_STEP_RADIANS = 0.215;

/** Flutes are evenly spaced around the shaft, so they narrow and converge towards its edges. */
function createFlutesPath(shaftHeight: number): string {
  return Array.from({ length: FLUTE_COUNT }, (_, index) => {
    const angle = (index - (FLUTE_COUNT - 1) / 2) * FLUTE_STEP_RADIANS;
    const width = 5.5 * Math.cos(angle);
    return `M${90 * Math.sin(angle) - width / 2} 0h${width}V${shaftHeight}h${-width}z`;
  }).join('');
}

interface PlinthProps {
  plinth: PlinthGeometry;
  bottomY: number;
}

export function Plinth({ plinth: { centerX, surfaceY, radius }, bottomY }: PlinthProps): ReactNode {
  const scale = radius / UNIT_RADIUS;
  const shaftHeight = (bottomY - surfaceY) / scale;
  return (
    <G transform={`translate(${centerX} ${surfaceY}) scale(${scale})`}>
      <GradientPath
        d={`M-90 0H90V${shaftHeight}H-90z`}
        direction="horizontal"
        stops={ARTWORK_COLORS.plinthShaft}
      />
      <Path
        d={createFlutesPath(shaftHeight)}
        fill={ARTWORK_COLORS.plinthFlute}
        fillOpacity={0.15}
      />
      <GradientPath
        d="M-90 0H90V60H-90z"
        direction="vertical"
        stops={createOpacityStops(ARTWORK_COLORS.plinthShadow, [0.6, 0])}
      />
      <GradientPath
        d="M-100 0v10a100 17 0 0 0 200 0V0z"
        direction="horizontal"
        stops={ARTWORK_COLORS.plinthEdge}
      />
      <GradientEllipse rx={100} ry={17} stops={ARTWORK_COLORS.plinthSurface} />
    </G>
  );
}
