import { useIsFocused } from '@react-navigation/native';
import { hashKey, skipToken, useQuery, useQueryClient } from '@tanstack/react-query';
import type { Firestore } from 'firebase/firestore';
import { useEffect, useEffectEvent, useState } from 'react';
import { useIsOnline } from '@/hooks/useIsOnline';
import { classifyFailure } from '@/lib/network/failures';
import type { LiveSource } from '@/lib/network/liveSource';
import { subscribeWithRetry } from '@/lib/network/subscribeWithRetry';
import { restartConnection } from '@/services/network/snapshots';
import { getServerQueryKey } from '@/store/network/queryCache';
import { useUid } from '@/store/network/session';
import { useFirebase } from './useFirebase';

export type LiveQuery<T> = {
  data: T | undefined;
  error: Error | null;
  /** The server cannot be reached. Any `data` is from the cache. */
  isOffline: boolean;
  refetch(): void;
  /** Changes the cached data until the server delivers again. */
  setData(update: (data: T | undefined) => T | undefined): void;
};

/** Returns null when there is nothing to subscribe to, as for a guest in a member's query. */
type SourceFactory<T> = (firestore: Firestore, uid: string | null) => LiveSource<T> | null;

export type LiveQueryOptions<T> = {
  /** Keeps the data across restarts, for use offline. */
  isPersisted?: boolean;
  /** The screen works without this data, so the query does not load Firebase during launch. */
  isDeferred?: boolean;
  /** A change subscribes again and keeps the current data meanwhile. */
  sourceVersion?: unknown;
  /** Runs for each delivery, before it replaces the cached data. */
  onData?(data: T, cachedData: T | undefined): void;
};

/**
 * Feeds a Firestore listener into the query cache while the screen is focused and the device is online.
 * `key` and `sourceVersion` together must cover every value that `createSource` depends on.
 */
export function useLiveQuery<T>(
  key: unknown[],
  createSource: SourceFactory<T>,
  { isPersisted = false, isDeferred, sourceVersion, onData }: LiveQueryOptions<T> = {},
): LiveQuery<T> {
  const queryClient = useQueryClient();
  const firebase = useFirebase({ isDeferred });
  const uid = useUid();
  const isOnline = useIsOnline();
  const isFocused = useIsFocused();
  const [interruption, setInterruption] = useState<Error | 'timeout' | null>(null);
  const [retryCount, setRetryCount] = useState(0);
  const queryKey = getServerQueryKey(uid, key);
  const subscriptionKey = hashKey([queryKey, sourceVersion, retryCount]);

  const { data } = useQuery<T>({
    queryKey,
    queryFn: skipToken,
    meta: { isPersisted },
    gcTime: isPersisted ? Infinity : undefined,
  });

  const subscribeToSource = useEffectEvent((firestore: Firestore) => {
    const source = createSource(firestore, uid);
    if (!source) return undefined;
    return subscribeWithRetry(source, {
      onData(newData) {
        onData?.(newData, queryClient.getQueryData(queryKey));
        queryClient.setQueryData(queryKey, newData);
        setInterruption(null);
      },
      onTimeout: () => setInterruption('timeout'),
      onError(error) {
        console.warn(`listener ${hashKey(key)} failed`, error);
        const isRefused = classifyFailure(error).reason === 'notFound';
        if (isRefused) void queryClient.resetQueries({ queryKey, exact: true });
        setInterruption(error);
      },
    });
  });

  useEffect(() => {
    if (!firebase || !isOnline || !isFocused) return;
    const unsubscribe = subscribeToSource(firebase.firestore);
    return () => {
      unsubscribe?.();
      setInterruption(null);
    };
  }, [firebase, isOnline, isFocused, subscriptionKey]);

  return {
    data,
    error: interruption === 'timeout' ? null : interruption,
    isOffline: !isOnline || firebase === null || interruption === 'timeout',
    refetch() {
      if (firebase && interruption === 'timeout') void restartConnection(firebase.firestore);
      setRetryCount(retryCount + 1);
    },
    setData: (update) => void queryClient.setQueryData<T>(queryKey, update),
  };
}
