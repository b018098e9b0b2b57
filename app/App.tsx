import { QueryClientProvider } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { ThemeProvider } from '@/components/ui/ThemeProvider';
import { ServicesContext } from '@/hooks/useServices';
import { createQueryClient } from '@/lib/queryClient';
import type { Services } from '@/services/services';

import { AppNavigation } from './navigation/AppNavigation';
import { LocaleProvider } from './providers/LocaleProvider';
import { MuseumProvider } from './providers/MuseumProvider';
import { SyncProvider } from './providers/SyncProvider';
import { FailureScreen } from './screens/FailureScreen';

interface AppProps {
  services: Services;
  /** Drawn over the screens, with access to the museum. */
  children?: ReactNode;
}

export function App({ services, children }: AppProps): ReactNode {
  const [queryClient] = useState(createQueryClient);
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ServicesContext value={services}>
          <QueryClientProvider client={queryClient}>
            <LocaleProvider>
              <ThemeProvider>
                <MuseumProvider>
                  <SyncProvider>
                    <ErrorBoundary
                      fallbackRender={({ resetErrorBoundary }) => (
                        <FailureScreen cause="crash" onRetry={resetErrorBoundary} />
                      )}
                    >
                      <AppNavigation>{children}</AppNavigation>
                    </ErrorBoundary>
                  </SyncProvider>
                </MuseumProvider>
              </ThemeProvider>
            </LocaleProvider>
          </QueryClientProvider>
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
