import { createContext, useContext } from 'react';

import {
  CATEGORY_COLORS,
  type CategoryColors,
  COLORS,
  type Colors,
  type ColorScheme,
  SHADOWS,
  type Shadows,
} from '@/constants/theme';

interface Theme {
  colorScheme: ColorScheme;
  colors: Colors;
  categoryColors: CategoryColors;
  shadows: Shadows;
}

export const ColorSchemeContext = createContext<ColorScheme>('light');

export function useTheme(): Theme {
  const colorScheme = useContext(ColorSchemeContext);
  return {
    colorScheme,
    colors: COLORS[colorScheme],
    categoryColors: CATEGORY_COLORS[colorScheme],
    shadows: SHADOWS[colorScheme],
  };
}
