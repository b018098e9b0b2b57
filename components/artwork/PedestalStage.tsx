import { memo, type ReactNode } from 'react';
import Svg, { Rect } from 'react-native-svg';

import { useTheme } from '@/components/ui/useTheme';
import type { Size } from '@/domain/geometry/size';

import { Plinth, type PlinthGeometry } from './Plinth';
import { Spotlight } from './Spotlight';

/** A lit, empty plinth. Its props are numbers, so a recycled card does not redraw it. */
export const PedestalStage = memo(function PedestalStage({
  width,
  height,
  ...plinth
}: Size & PlinthGeometry): ReactNode {
  const { colors } = useTheme();
  return (
    <Svg width={width} height={height}>
      <Rect width={width} height={height} fill={colors.pedestalBackground} />
      <Spotlight plinth={plinth} />
      <Plinth plinth={plinth} bottomY={height} />
    </Svg>
  );
});
