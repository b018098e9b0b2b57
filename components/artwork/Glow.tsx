import type { ReactNode } from 'react';

import { ARTWORK_COLORS } from '@/constants/artworkColors';

import { GradientEllipse } from './gradientShapes';

const [innerColor, middleColor, outerColor] = ARTWORK_COLORS.glow;
const GLOW_STOPS = [
  { color: innerColor, opacity: 0.85 },
  { color: middleColor, opacity: 0.5 },
  { color: outerColor, opacity: 0 },
];

interface GlowProps {
  centerX: number;
  centerY: number;
  radius: number;
  opacity?: number;
}

export function Glow({ centerX, centerY, radius, opacity = 1 }: GlowProps): ReactNode {
  return (
    <GradientEllipse
      cx={centerX}
      cy={centerY}
      rx={radius}
      ry={radius}
      fillOpacity={opacity}
      stops={GLOW_STOPS}
    />
  );
}
