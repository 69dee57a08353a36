import { onlineManager, QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { useServices } from './ServicesProvider';

export function QueryProvider({ children }: { children: ReactNode }): ReactElement {
  const { connectivity } = useServices();

  // By default an offline mutation pauses and runs later. The app refuses it at once instead.
  const [queryClient] = useState(
    () => new QueryClient({ defaultOptions: { mutations: { networkMode: 'always' } } }),
  );

  useEffect(() => onlineManager.setEventListener(connectivity.subscribe), [connectivity]);

  return <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>;
}
