import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { matchQuery, type Query, type QueryClient } from '@tanstack/react-query';
import {
  type PersistedClient,
  type Persister,
  persistQueryClientRestore,
  persistQueryClientSave,
} from '@tanstack/react-query-persist-client';
import type { Unsubscribe } from '@/lib/network/liveSource';
import type { KeyValueStorage } from '@/services/keyValueStorage';

const SERVER_QUERY_KEY = 'server';

/** Raise this when the data of a persisted query changes shape. The stored cache is then discarded. */
const CACHE_FORMAT_VERSION = 1;

/** Android reads at most 2 MB per row, and a character takes up to 3 bytes. */
const CACHE_MAX_LENGTH = 600_000;

/** Every query of server data has the account in its key, so no account can be shown another's. */
export function getServerQueryKey(uid: string | null, key: unknown[] = []): unknown[] {
  return [SERVER_QUERY_KEY, uid, ...key];
}

/** Keeps the most recently updated queries that fit in `CACHE_MAX_LENGTH`. */
function serializeCache(cache: PersistedClient): string {
  const newestFirst = [...cache.clientState.queries].sort(
    (first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt,
  );
  const queries = [];
  let remainingLength = CACHE_MAX_LENGTH;
  for (const query of newestFirst) {
    const { length } = JSON.stringify(query);
    if (length > remainingLength) continue;
    queries.push(query);
    remainingLength -= length;
  }
  return JSON.stringify({ ...cache, clientState: { mutations: [], queries } });
}

export function createCachePersister(storage: KeyValueStorage): Persister {
  return createAsyncStoragePersister({ storage, key: 'queryCache', serialize: serializeCache });
}

/**
 * Restores the persisted queries of `uid`, erases those of any other account from memory and storage, and
 * saves each later change until the returned function is called.
 */
export async function openAccountCache(
  queryClient: QueryClient,
  persister: Persister,
  uid: string | null,
): Promise<Unsubscribe> {
  const isOwnQuery = (query: Query): boolean => matchQuery({ queryKey: getServerQueryKey(uid) }, query);
  const isPersisted = (query: Query): boolean => query.meta?.isPersisted === true && isOwnQuery(query);
  const shouldDehydrateQuery = (query: Query): boolean =>
    isPersisted(query) && query.state.data !== undefined;
  const options = { queryClient, persister, buster: `${CACHE_FORMAT_VERSION}/${uid}` };

  function saveCache(): void {
    void persistQueryClientSave({ ...options, dehydrateOptions: { shouldDehydrateQuery } });
  }

  try {
    const hydrateOptions = { defaultOptions: { queries: { gcTime: Infinity } } };
    await persistQueryClientRestore({ ...options, maxAge: Infinity, hydrateOptions });
  } catch (error) {
    console.warn('the stored query cache is unreadable and will be replaced', error);
  }
  queryClient.removeQueries({ queryKey: [SERVER_QUERY_KEY], predicate: (query) => !isOwnQuery(query) });

  // This overwrites the previous account's row, and replaces a throttled write of it that is still waiting.
  saveCache();

  // `persistQueryClientSubscribe` would also rewrite the row after every read of a content pack.
  return queryClient.getQueryCache().subscribe(({ type, query }) => {
    if (type === 'updated' && isPersisted(query)) saveCache();
  });
}
