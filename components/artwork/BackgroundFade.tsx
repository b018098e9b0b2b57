import type { ReactNode } from 'react';

import { useTheme } from '@/components/ui/useTheme';

import { createOpacityStops, GradientPath } from './gradientShapes';

interface BackgroundFadeProps {
  width: number;
  startY: number;
  endY: number;
}

/**
 * Fades the shapes drawn before it into the pedestal's background colour. A bright shape must end
 * above `endY`, or it shows through the anti-aliased edge.
 */
export function BackgroundFade({ width, startY, endY }: BackgroundFadeProps): ReactNode {
  const { colors } = useTheme();
  return (
    <GradientPath
      d={`M0 ${startY}H${width}V${endY}H0z`}
      direction="vertical"
      stops={createOpacityStops(colors.pedestalBackground, [0, 0.35, 0.7, 0.92, 1])}
    />
  );
}
