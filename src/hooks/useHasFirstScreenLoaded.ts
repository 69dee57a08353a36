import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useSettings } from '@/store/settings';
import { PACK_QUERY_KEY } from './usePackQuery';

const POLL_INTERVAL_MS = 1000;

/** Becomes true, and stays true, once the first screen after onboarding has no pack left to read. */
export function useHasFirstScreenLoaded(): boolean {
  const queryClient = useQueryClient();
  const { hasCompletedOnboarding } = useSettings();
  const [hasLoaded, setHasLoaded] = useState(false);

  useEffect(() => {
    if (hasLoaded || !hasCompletedOnboarding) return;
    const timer = setInterval(() => {
      if (queryClient.isFetching({ queryKey: [PACK_QUERY_KEY] }) === 0) setHasLoaded(true);
    }, POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [hasLoaded, hasCompletedOnboarding, queryClient]);

  return hasLoaded;
}
