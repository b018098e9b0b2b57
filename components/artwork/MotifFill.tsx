import { type ReactNode, useId } from 'react';
import { Defs, Path, Pattern, Rect } from 'react-native-svg';

import { CATEGORY_MOTIFS, MOTIF_STROKE_WIDTH } from '@/constants/categoryMotifs';
import type { Category } from '@/domain/categories/category';

import type { ArtworkPalette } from './artworkPalette';

interface MotifFillProps {
  category: Category;
  palette: ArtworkPalette;
  width: number;
  height: number;
}

export function MotifFill({ category, palette, width, height }: MotifFillProps): ReactNode {
  const patternId = useId();
  const motif = CATEGORY_MOTIFS[category];
  return (
    <>
      <Defs>
        <Pattern
          id={patternId}
          width={motif.width}
          height={motif.height}
          patternUnits="userSpaceOnUse"
        >
          {motif.strokes.map(({ d, strokeWidth = MOTIF_STROKE_WIDTH, opacity = 1 }) => (
            <Path
              key={d}
              d={d}
              fill="none"
              stroke={palette.foreground}
              strokeWidth={strokeWidth}
              strokeOpacity={opacity * palette.motifOpacity}
            />
          ))}
        </Pattern>
      </Defs>
      <Rect width={width} height={height} fill={`url(#${patternId})`} />
    </>
  );
}
