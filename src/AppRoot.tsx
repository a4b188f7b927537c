import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState, type ReactNode } from 'react';
import { SafeAreaProvider, type Metrics } from 'react-native-safe-area-context';
import { createQueryClient } from './api/createQueryClient';
import { AppFrame } from './app/AppFrame';
import { startApp } from './app/startApp';
import { ServicesContext, type Services } from './platform/services';
import { settingsStore } from './settings/settingsStore';
import { ThemeProvider } from './theme/ThemeProvider';

interface AppRootProps {
  services: Services;
  initialMetrics?: Metrics | null;
  /** Replaces the system's text size. */
  fontScale?: number;
}

export function AppRoot({
  services,
  initialMetrics,
  fontScale,
}: AppRootProps): ReactNode {
  const [queryClient] = useState(createQueryClient);
  const [isStarted, setIsStarted] = useState(false);
  const isLanguageKnown = settingsStore.useStore(
    state => state.status !== 'loading',
  );

  useEffect(() => {
    const stopApp = startApp(services);
    setIsStarted(true);
    return stopApp;
  }, [services]);

  return (
    <ServicesContext value={services}>
      <QueryClientProvider client={queryClient}>
        <SafeAreaProvider initialMetrics={initialMetrics}>
          <ThemeProvider fontScale={fontScale}>
            {isStarted && isLanguageKnown && <AppFrame />}
          </ThemeProvider>
        </SafeAreaProvider>
      </QueryClientProvider>
    </ServicesContext>
  );
}
