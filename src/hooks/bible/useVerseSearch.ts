import { keepPreviousData, useInfiniteQuery, type UseInfiniteQueryResult } from '@tanstack/react-query';
import { type ParsedQuery, parseSearchQuery } from '@/lib/search/query';
import { useServices } from '@/providers/ServicesProvider';
import {
  searchVerses,
  VERSE_PAGE_SIZE,
  type VerseSearchFilters,
  type VerseSearchPage,
} from '@/repository/verseSearch';
import { PACK_QUERY_KEY, PACK_QUERY_OPTIONS } from '../usePackQuery';

/** `searchKey` identifies the search, because its result stays on screen until the next one is ready. */
export type VerseSearchResult = VerseSearchPage & { parsedQuery: ParsedQuery; searchKey: string };

function mergePages({ pages }: { pages: VerseSearchResult[] }): VerseSearchResult {
  return { ...pages[0], verses: pages.flatMap((page) => page.verses) };
}

export function useVerseSearch(
  query: string,
  filters: VerseSearchFilters,
): UseInfiniteQueryResult<VerseSearchResult> {
  const { packReader } = useServices();
  const searchKey = JSON.stringify([query, filters]);
  return useInfiniteQuery({
    ...PACK_QUERY_OPTIONS,
    queryKey: [PACK_QUERY_KEY, 'verseSearch', searchKey],
    queryFn: async ({ pageParam }): Promise<VerseSearchResult> => ({
      ...(await searchVerses(packReader, { ...filters, query, pageIndex: pageParam })),
      parsedQuery: parseSearchQuery(query),
      searchKey,
    }),
    initialPageParam: 0,
    getNextPageParam: ({ totalCount }, pages) =>
      pages.length * VERSE_PAGE_SIZE < totalCount ? pages.length : null,
    placeholderData: keepPreviousData,
    select: mergePages,
  });
}
