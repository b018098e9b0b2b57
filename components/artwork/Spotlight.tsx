import { type ReactNode, useId } from 'react';
import { Defs, LinearGradient, Path, Stop } from 'react-native-svg';

import { ARTWORK_COLORS } from '@/constants/artworkColors';

import { Glow } from './Glow';
import type { PlinthGeometry } from './Plinth';

const BEAM_OPACITY = 0.2;
const RADIUS_PER_BEAM_LAYER = 12;

/** `spread` runs from 0, the core of the beam, to 1, its outer edge. */
function createBeamPath({ centerX, surfaceY, radius }: PlinthGeometry, spread: number): string {
  const topRadius = radius * (0.12 + 0.22 * spread);
  const bottomRadius = radius * (1 + 0.75 * spread);
  // Layers of different lengths keep the 8-bit steps of their gradients from aligning as bands.
  const topY = radius * (spread - 0.6) * 0.4;
  const bottomY = surfaceY + radius * (0.2 + 0.8 * spread);
  return `M${centerX - topRadius} ${topY}H${centerX + topRadius}L${centerX + bottomRadius} ${bottomY}H${centerX - bottomRadius}z`;
}

export function Spotlight({ plinth }: { plinth: PlinthGeometry }): ReactNode {
  const gradientId = useId();
  const { centerX, surfaceY, radius } = plinth;
  // Overlapping translucent layers soften the beam's edge at far less cost than a blur filter.
  const layerCount = Math.ceil(radius / RADIUS_PER_BEAM_LAYER);
  return (
    <>
      <Glow centerX={centerX} centerY={surfaceY - radius * 0.7} radius={radius * 2.5} />
      <Defs>
        <LinearGradient id={gradientId} x2={0} y2={1}>
          <Stop offset={0} stopColor={ARTWORK_COLORS.beam} stopOpacity={0} />
          <Stop
            offset={0.35}
            stopColor={ARTWORK_COLORS.beam}
            stopOpacity={BEAM_OPACITY / layerCount}
          />
          <Stop offset={1} stopColor={ARTWORK_COLORS.beam} stopOpacity={0} />
        </LinearGradient>
      </Defs>
      {Array.from({ length: layerCount }, (_, index) => (
        <Path
          key={index}
          d={createBeamPath(plinth, (index + 0.5) / layerCount)}
          fill={`url(#${gradientId})`}
        />
      ))}
    </>
  );
}
