import { hide as hideSplashScreen } from 'expo-splash-screen';
import type { ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { ErrorFallback } from '@/components/layout/ErrorFallback';
import { AppNavigation } from '@/navigation/AppNavigation';
import { QueryProvider } from '@/providers/QueryProvider';
import { ServicesProvider } from '@/providers/ServicesProvider';
import { StartupGate } from '@/providers/StartupGate';
import { ThemeProvider } from '@/providers/ThemeProvider';
import type { Services } from '@/services';

export function App({ services }: { services: Services }): ReactElement {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ServicesProvider services={services}>
          <ThemeProvider>
            <ErrorBoundary FallbackComponent={ErrorFallback} onError={hideSplashScreen}>
              <QueryProvider>
                <StartupGate>
                  <AppNavigation />
                </StartupGate>
              </QueryProvider>
            </ErrorBoundary>
          </ThemeProvider>
        </ServicesProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
