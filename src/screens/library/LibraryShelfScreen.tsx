import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { ListControls } from '@/components/layout/ListControls';
import { NotFoundScreen } from '@/components/layout/NotFoundScreen';
import { Screen } from '@/components/layout/Screen';
import { QueryState } from '@/components/ui/QueryState';
import { ResultList } from '@/components/ui/ResultList';
import { SearchField } from '@/components/ui/SearchField';
import { SummaryCard } from '@/components/ui/SummaryCard';
import { commonStrings } from '@/constants/strings/common';
import { libraryStrings } from '@/constants/strings/library';
import { usePackQuery } from '@/hooks/usePackQuery';
import { parseShelfId, type ShelfId } from '@/lib/library/libraryPack';
import { findQueryRejection } from '@/lib/search/query';
import { listShelfItems } from '@/repository/library';

export function LibraryShelfScreen({ route }: StaticScreenProps<{ shelfId: string }>): ReactElement {
  const shelfId = parseShelfId(route.params.shelfId);
  return shelfId ? <Shelf shelfId={shelfId} /> : <NotFoundScreen />;
}

function Shelf({ shelfId }: { shelfId: ShelfId }): ReactElement {
  const navigation = useNavigation();
  const [typedQuery, setTypedQuery] = useState('');
  const rejection = findQueryRejection(typedQuery);
  const query = rejection ? undefined : typedQuery;
  const itemsQuery = usePackQuery(
    ['shelfItems', shelfId, query],
    (packReader) => listShelfItems(packReader, shelfId, query),
    { keepsPreviousData: true },
  );

  return (
    <Screen title={libraryStrings.shelves[shelfId]}>
      <ListControls>
        <SearchField label={libraryStrings.search} value={typedQuery} onChangeText={setTypedQuery} />
      </ListControls>
      <QueryState query={itemsQuery}>
        {(items) => (
          <ResultList
            key={query}
            data={items}
            caption={
              typedQuery !== '' && rejection
                ? commonStrings.queryRejections[rejection]
                : libraryStrings.formatItemCount(shelfId, items.length)
            }
            emptyState={{ title: libraryStrings.noResults, hint: libraryStrings.noResultsHint }}
            renderItem={({ item }) => (
              <SummaryCard
                title={item.title}
                summary={item.summary}
                onPress={() => navigation.navigate('LibraryArticle', { shelfId, articleId: item.id })}
              />
            )}
          />
        )}
      </QueryState>
    </Screen>
  );
}
