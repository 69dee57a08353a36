import { useQuery } from '@tanstack/react-query';
import { loadAsync } from 'expo-font';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { type ReactNode, useEffect } from 'react';
import { FONT_ASSETS } from '@/constants/fonts';
import { PERSISTED_STORES } from '@/store/persistedStores';
import { loadStores } from '@/store/persistence/database';
import { useServices } from './ServicesProvider';

/** Renders its children once local data and fonts are loaded. A failure goes to the error boundary. */
export function StartupGate({ children }: { children: ReactNode }): ReactNode {
  const { keyValueStorage } = useServices();
  const { isSuccess } = useQuery({
    queryKey: ['startup'],
    queryFn: () => Promise.all([loadStores(keyValueStorage, PERSISTED_STORES), loadAsync(FONT_ASSETS)]),
    networkMode: 'always',
    staleTime: 'static',
    gcTime: 0,
    retry: false,
    throwOnError: true,
  });

  useEffect(() => {
    if (isSuccess) hideSplashScreen();
  }, [isSuccess]);

  return isSuccess ? children : null;
}
