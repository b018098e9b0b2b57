import { interpolateColor } from 'react-native-reanimated';

import { ARTWORK_COLORS } from '@/constants/artworkColors';
import { CATEGORY_COLORS, COLORS, type ColorScheme } from '@/constants/theme';
import type { Category } from '@/domain/categories/category';

export interface ArtworkPalette {
  tint: string;
  foreground: string;
  motifOpacity: number;
  floor: string;
  frame: string;
  base: string;
  plate: string;
  glass: string;
  glassShade: string;
  reflection: string;
  shadow: string;
}

function mixColors(startColor: string, endColor: string, fraction: number): string {
  return interpolateColor(fraction, [0, 1], [startColor, endColor], 'RGB', { gamma: 1 });
}

/** Derives every colour of a category's artwork from its tint and foreground. */
export function getArtworkPalette(category: Category, colorScheme: ColorScheme): ArtworkPalette {
  const { tint, foreground } = CATEGORY_COLORS[colorScheme][category];
  if (colorScheme === 'dark') {
    const frame = mixColors(tint, foreground, 0.5);
    return {
      tint,
      foreground,
      motifOpacity: 0.11,
      floor: mixColors(tint, ARTWORK_COLORS.black, 0.15),
      frame,
      base: mixColors(tint, foreground, 0.35),
      plate: foreground,
      glass: mixColors(tint, foreground, 0.15),
      glassShade: mixColors(tint, ARTWORK_COLORS.black, 0.18),
      reflection: frame,
      shadow: ARTWORK_COLORS.black,
    };
  }

  const glass = mixColors(tint, COLORS.light.surface, 0.8);
  return {
    tint,
    foreground,
    motifOpacity: 0.15,
    floor: mixColors(tint, foreground, 0.16),
    frame: mixColors(tint, foreground, 0.62),
    base: foreground,
    plate: glass,
    glass,
    glassShade: mixColors(tint, COLORS.light.surface, 0.4),
    reflection: tint,
    shadow: foreground,
  };
}
