import CrimsonTextRegular from '@expo-google-fonts/crimson-text/400Regular/CrimsonText_400Regular.ttf';
import CrimsonTextItalic from '@expo-google-fonts/crimson-text/400Regular_Italic/CrimsonText_400Regular_Italic.ttf';
import CrimsonTextSemiBold from '@expo-google-fonts/crimson-text/600SemiBold/CrimsonText_600SemiBold.ttf';
import { StyledProvider } from '@gluestack-style/react';
import { useFonts } from 'expo-font';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { type PropsWithChildren, type ReactNode, useEffect } from 'react';
import { useColorScheme } from 'react-native';

import MateSmallCaps from '@/assets/fonts/MateSC-Regular.ttf';
import { COLORS, RADII } from '@/constants/theme';
import { FONT_FAMILIES } from '@/constants/typography';
import { reportError } from '@/lib/reportError';

import { ThemeScope } from './ThemeScope';
import { ToastProvider } from './ToastProvider';

const FONT_SOURCES = {
  [FONT_FAMILIES.smallCaps]: MateSmallCaps,
  [FONT_FAMILIES.regular]: CrimsonTextRegular,
  [FONT_FAMILIES.italic]: CrimsonTextItalic,
  [FONT_FAMILIES.semibold]: CrimsonTextSemiBold,
};

// Controls take their colours from `useTheme`, so that they follow a nested `ThemeScope`.
const GLUESTACK_CONFIG = { aliases: {}, tokens: { radii: RADII } };

export function ThemeProvider({ children }: PropsWithChildren): ReactNode {
  const colorScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const [areFontsLoaded, fontError] = useFonts(FONT_SOURCES);
  // If a font fails to load, the museum still opens, in the system font.
  const isReady = areFontsLoaded || fontError !== null;

  useEffect(() => {
    setBackgroundColorAsync(COLORS[colorScheme].background).catch(reportError);
  }, [colorScheme]);

  useEffect(() => {
    if (isReady) hideSplashScreen();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <StyledProvider config={GLUESTACK_CONFIG}>
      <StatusBar style="auto" />
      <ThemeScope colorScheme={colorScheme} className="flex-1">
        <ToastProvider>{children}</ToastProvider>
      </ThemeScope>
    </StyledProvider>
  );
}
