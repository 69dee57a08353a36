import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useServices } from '@/providers/ServicesProvider';
import type { PackReader } from '@/services/packReader';

/** The first element of every pack query's key. Invalidating it reloads all content. */
export const PACK_QUERY_KEY = 'pack';

/** `gcTime` is short because `PackReader` has its own bounded cache. */
export const PACK_QUERY_OPTIONS = {
  networkMode: 'always',
  staleTime: Infinity,
  gcTime: 30_000,
  retry: false,
  structuralSharing: false,
} as const;

type PackQueryOptions = { enabled?: boolean; keepsPreviousData?: boolean };

/** `key` must contain every value that `read` depends on. */
export function usePackQuery<T>(
  key: unknown[],
  read: (packReader: PackReader) => Promise<T>,
  { enabled, keepsPreviousData }: PackQueryOptions = {},
): UseQueryResult<T> {
  const { packReader } = useServices();
  return useQuery({
    ...PACK_QUERY_OPTIONS,
    queryKey: [PACK_QUERY_KEY, ...key],
    queryFn: () => read(packReader),
    enabled,
    placeholderData: keepsPreviousData ? keepPreviousData : undefined,
  });
}
