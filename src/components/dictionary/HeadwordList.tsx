import { useNavigation } from '@react-navigation/native';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { AppText } from '@/components/ui/AppText';
import { MessageState } from '@/components/ui/MessageState';
import { QueryState } from '@/components/ui/QueryState';
import { SummaryCard } from '@/components/ui/SummaryCard';
import { VirtualList } from '@/components/ui/VirtualList';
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
        <VirtualList
          key={searchKey}
          data={headwords}
          onEndReached={() => search.hasNextPage && search.fetchNextPage({ cancelRefetch: false })}
          ListHeaderComponent={
            <AppText variant="label" color="mutedText" aria-live="polite" style={{ paddingBottom: 8 }}>
              {totalCount > 0 && dictionaryStrings.formatWordCount(totalCount)}
            </AppText>
          }
          ListEmptyComponent={
            <MessageState
              icon={SearchX}
              title={dictionaryStrings.noResults}
              hint={dictionaryStrings.noResultsHint}
              action={emptyAction}
            />
          }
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
