import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { QueryState } from '@/components/ui/QueryState';
import { ResultList } from '@/components/ui/ResultList';
import { SummaryCard } from '@/components/ui/SummaryCard';
import { dictionaryStrings } from '@/constants/strings/dictionary';
import { useDictionarySearch } from '@/hooks/dictionary/useDictionarySearch';
import type { GlossaryId } from '@/lib/dictionary/dictionaryPack';

type HeadwordListProps = { query: string; glossaryId?: GlossaryId; onSearchAll(): void };

export function HeadwordList({ query, glossaryId, onSearchAll }: HeadwordListProps): ReactElement {
  const navigation = useNavigation();
  const search = useDictionarySearch(query, glossaryId);
  const emptyAction = glossaryId
    ? { label: dictionaryStrings.searchAll, onPress: onSearchAll }
    : { label: dictionaryStrings.searchBible, onPress: () => navigation.navigate('BibleSearch', { query }) };

  return (
    <QueryState query={search}>
      {({ headwords, totalCount, searchKey }) => (
        <ResultList
          key={searchKey}
          data={headwords}
          onEndReached={() => search.hasNextPage && search.fetchNextPage({ cancelRefetch: false })}
          caption={dictionaryStrings.formatWordCount(totalCount)}
          emptyState={{
            title: dictionaryStrings.noResults,
            hint: dictionaryStrings.noResultsHint,
            action: emptyAction,
          }}
          renderItem={({ item }) => (
            <SummaryCard
              {...item}
              onPress={() => navigation.navigate('DictionaryEntry', { title: item.title })}
            />
          )}
        />
      )}
    </QueryState>
  );
}
