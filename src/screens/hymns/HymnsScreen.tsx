import SearchX from 'lucide-react-native/icons/search-x';
import Star from 'lucide-react-native/icons/star';
import { type ReactElement, useDeferredValue, useState } from 'react';
import { HymnRow } from '@/components/hymns/HymnRow';
import { ListControls } from '@/components/layout/ListControls';
import { Screen } from '@/components/layout/Screen';
import { AppText } from '@/components/ui/AppText';
import { FilterChips } from '@/components/ui/FilterChips';
import { MessageState } from '@/components/ui/MessageState';
import { QueryState } from '@/components/ui/QueryState';
import { SearchField } from '@/components/ui/SearchField';
import { VirtualList } from '@/components/ui/VirtualList';
import { commonStrings } from '@/constants/strings/common';
import { hymnStrings } from '@/constants/strings/hymns';
import { type HymnScope, useHymnSearch } from '@/hooks/hymns/useHymnSearch';
import { HYMN_CATEGORIES } from '@/lib/hymns/categories';
import { findQueryRejection } from '@/lib/search/query';

const SCOPES: HymnScope[] = ['favorites', ...HYMN_CATEGORIES];
const SCOPE_LABELS = { favorites: hymnStrings.favorites, ...hymnStrings.categories };

export function HymnsScreen(): ReactElement {
  const [query, setQuery] = useState('');
  const [scope, setScope] = useState<HymnScope>();
  const search = useHymnSearch(useDeferredValue(query), scope);
  const rejection = query === '' ? null : findQueryRejection(query);

  const emptyState =
    scope === 'favorites' && query === '' ? (
      <MessageState icon={Star} title={hymnStrings.noFavorites} hint={hymnStrings.noFavoritesHint} />
    ) : (
      <MessageState icon={SearchX} title={hymnStrings.noResults} hint={hymnStrings.noResultsHint} />
    );

  return (
    <Screen title={hymnStrings.title}>
      <ListControls>
        <SearchField label={hymnStrings.search} value={query} onChangeText={setQuery} />
        <FilterChips
          options={SCOPES}
          value={scope}
          getLabel={(option) => SCOPE_LABELS[option]}
          onChange={setScope}
        />
      </ListControls>
      <QueryState query={search}>
        {({ catalog, indexes, parsedQuery, searchKey }) => (
          <VirtualList
            key={searchKey}
            data={indexes}
            ListHeaderComponent={
              <AppText variant="label" color="mutedText" aria-live="polite">
                {rejection
                  ? commonStrings.queryRejections[rejection]
                  : hymnStrings.formatHymnCount(indexes.length)}
              </AppText>
            }
            ListEmptyComponent={emptyState}
            renderItem={({ item }) => (
              <HymnRow
                hymnId={catalog.ids[item]}
                hymnIndex={item}
                title={catalog.titles[item]}
                query={parsedQuery}
              />
            )}
          />
        )}
      </QueryState>
    </Screen>
  );
}
