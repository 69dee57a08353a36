import type { UseQueryResult } from '@tanstack/react-query';
import type { HymnCategory } from '@/lib/hymns/categories';
import { findQueryRejection, type ParsedQuery, parseSearchQuery } from '@/lib/search/query';
import { type HymnFilters, readHymnCatalog, searchHymns } from '@/repository/hymns';
import type { HymnCatalog } from '@/lib/hymns/hymnPack';
import { hymnFavoritesStore } from '@/store/hymns/favorites';
import { useStoredValue } from '@/store/persistence';
import { usePackQuery } from '../usePackQuery';

export type HymnScope = HymnCategory | 'favorites';

/** `searchKey` identifies the search, because its result stays on screen until the next one is ready. */
type HymnSearchResult = {
  catalog: HymnCatalog;
  indexes: number[];
  parsedQuery?: ParsedQuery;
  searchKey: string;
};

/** A query that is too short to search lists the whole scope. */
export function useHymnSearch(typedQuery: string, scope?: HymnScope): UseQueryResult<HymnSearchResult> {
  const favoriteIds = useStoredValue(hymnFavoritesStore);
  const query = findQueryRejection(typedQuery) ? undefined : typedQuery;
  const filters: HymnFilters = {
    query,
    category: scope === 'favorites' ? undefined : scope,
    hymnIds: scope === 'favorites' ? favoriteIds : undefined,
  };

  return usePackQuery(
    ['hymnSearch', filters],
    async (packReader) => ({
      catalog: await readHymnCatalog(packReader),
      indexes: await searchHymns(packReader, filters),
      parsedQuery: query === undefined ? undefined : parseSearchQuery(query),
      searchKey: `${scope}/${query}`,
    }),
    { keepsPreviousData: true },
  );
}
