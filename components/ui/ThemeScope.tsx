import { vars } from 'nativewind';
import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import { COLORS, type Colors, type ColorScheme } from '@/constants/theme';

import { ColorSchemeContext } from './useTheme';

function createColorVariables(colors: Colors): ReturnType<typeof vars> {
  return vars(
    Object.fromEntries(Object.entries(colors).map(([name, color]) => [`--color-${name}`, color])),
  );
}

const COLOR_VARIABLES = {
  light: createColorVariables(COLORS.light),
  dark: createColorVariables(COLORS.dark),
};

interface ThemeScopeProps extends PropsWithChildren {
  colorScheme: ColorScheme;
  className?: string;
}

/** Sets the colour scheme of its children, for both colour classes and `useTheme`. */
export function ThemeScope({ colorScheme, className, children }: ThemeScopeProps): ReactNode {
  return (
    <ColorSchemeContext value={colorScheme}>
      <View className={className} style={COLOR_VARIABLES[colorScheme]}>
        {children}
      </View>
    </ColorSchemeContext>
  );
}
