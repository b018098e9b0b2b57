import type { ReactNode } from 'react';

import { useTheme } from '@/components/ui/useTheme';

import { createOpacityStops, GradientPath } from './gradientShapes';

// Covers the anti-aliased last row of pixels when `endY` is the bottom of the drawing.
const EDGE_OVERLAP = 1;

interface BackgroundFadeProps {
  width: number;
  startY: number;
  endY: number;
}

/** Fades the shapes drawn before it into the pedestal's background colour. */
export function BackgroundFade({ width, startY, endY }: BackgroundFadeProps): ReactNode {
  const { colors } = useTheme();
  return (
    <GradientPath
      d={`M0 ${startY}H${width}V${endY + EDGE_OVERLAP}H0z`}
      direction="vertical"
      stops={createOpacityStops(colors.pedestalBackground, [0, 0.35, 0.7, 0.92, 1])}
    />
  );
}
