import type { PropsWithChildren, ReactNode } from 'react';

export function ThemeProvider({ children }: PropsWithChildren): ReactNode {
  return children;
}
