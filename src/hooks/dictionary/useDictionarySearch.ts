import { keepPreviousData, useInfiniteQuery, type UseInfiniteQueryResult } from '@tanstack/react-query';
import type { GlossaryId } from '@/lib/dictionary/dictionaryPack';
import { useServices } from '@/providers/ServicesProvider';
import { HEADWORD_PAGE_SIZE, type HeadwordPage, searchDictionary } from '@/repository/dictionary';
import { PACK_QUERY_KEY, PACK_QUERY_OPTIONS } from '../usePackQuery';

/** `searchKey` identifies the search, because its result stays on screen until the next one is ready. */
type DictionarySearchResult = HeadwordPage & { searchKey: string };

function mergePages({ pages }: { pages: DictionarySearchResult[] }): DictionarySearchResult {
  return { ...pages[0], headwords: pages.flatMap((page) => page.headwords) };
}

export function useDictionarySearch(
  query: string,
  glossaryId?: GlossaryId,
): UseInfiniteQueryResult<DictionarySearchResult> {
  const { packReader } = useServices();
  const searchKey = JSON.stringify([query, glossaryId]);
  return useInfiniteQuery({
    ...PACK_QUERY_OPTIONS,
    queryKey: [PACK_QUERY_KEY, 'dictionarySearch', searchKey],
    queryFn: async ({ pageParam }): Promise<DictionarySearchResult> => ({
      ...(await searchDictionary(packReader, { query, glossaryId, pageIndex: pageParam })),
      searchKey,
    }),
    initialPageParam: 0,
    getNextPageParam: ({ totalCount }, pages) =>
      pages.length * HEADWORD_PAGE_SIZE < totalCount ? pages.length : null,
    placeholderData: keepPreviousData,
    select: mergePages,
  });
}
