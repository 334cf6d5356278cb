import './global.css';

import { QueryClientProvider } from '@tanstack/react-query';
import { type ReactElement, useEffect, useState } from 'react';
import { StatusBar, useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { createQueryClient } from './src/api/queryClient';
import { ErrorBoundary } from './src/components/app/ErrorBoundary';
import { StoresLoader } from './src/components/app/StoresLoader';
import { ToastHost } from './src/components/app/ToastHost';
import { PALETTES } from './src/constants/theme';
import { PaletteContext } from './src/context/PaletteContext';
import { ServicesProvider } from './src/context/ServicesContext';
import { AppShell } from './src/navigation/AppShell';
import type { Services } from './src/services/types';

export interface AppProps {
  services: Services;
}

export function App({ services }: AppProps): ReactElement {
  const [queryClient] = useState(createQueryClient);
  const isDark = useColorScheme() === 'dark';

  useEffect(() => {
    // A receiving app may read a shared file long after the share sheet closes, so files stay until the
    // next launch. A failure only leaves them in the cache for the launch after that.
    services.files.removeExportFiles().catch(() => {});
  }, [services]);

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <ServicesProvider value={services}>
            <QueryClientProvider client={queryClient}>
              <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
              <PaletteContext value={isDark ? PALETTES.dark : PALETTES.light}>
                <StoresLoader>
                  <ErrorBoundary>
                    <AppShell />
                  </ErrorBoundary>
                </StoresLoader>
                <ToastHost />
              </PaletteContext>
            </QueryClientProvider>
          </ServicesProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
