import type { ReactNode } from 'react';
import { Path } from 'react-native-svg';

import { createMotifStrokes } from '@/constants/categoryMotifs';
import type { Category } from '@/domain/categories/category';
import type { Size } from '@/domain/geometry/size';

import type { ArtworkPalette } from './artworkPalette';

export interface ArtworkLayerProps extends Size {
  category: Category;
  palette: ArtworkPalette;
}

export function MotifFill({ category, palette, ...size }: ArtworkLayerProps): ReactNode {
  return createMotifStrokes(category, size).map(({ d, strokeWidth, opacity }, index) => (
    <Path
      key={index}
      d={d}
      fill="none"
      stroke={palette.foreground}
      strokeWidth={strokeWidth}
      strokeOpacity={opacity * palette.motifOpacity}
    />
  ));
}
