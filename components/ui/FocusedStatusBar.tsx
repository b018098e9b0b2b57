import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';

/** Screens stay mounted beneath others, so only the focused one may set the status bar. */
export function FocusedStatusBar({ style }: { style: 'light' | 'dark' }): ReactNode {
  return useIsFocused() && <StatusBar style={style} />;
}
