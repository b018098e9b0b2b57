import { StyledProvider } from '@gluestack-style/react';
import { useFonts } from 'expo-font';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { type PropsWithChildren, type ReactNode, useEffect } from 'react';
import { useColorScheme } from 'react-native';

import { COLORS, RADII } from '@/constants/theme';
import { reportError } from '@/lib/reportError';

import { FONT_SOURCES } from './fontSources';
import { ThemeScope } from './ThemeScope';
import { ToastProvider } from './ToastProvider';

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
