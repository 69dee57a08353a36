import type { StaticScreenProps } from '@react-navigation/native';
import { type ReactElement, useDeferredValue, useState } from 'react';
import { SearchFilters } from '@/components/bible/SearchFilters';
import { SearchResults } from '@/components/bible/SearchResults';
import { ListControls } from '@/components/layout/ListControls';
import { Screen } from '@/components/layout/Screen';
import { SearchField } from '@/components/ui/SearchField';
import { bibleStrings } from '@/constants/strings/bible';
import { useOpenPassage } from '@/hooks/bible/useOpenPassage';
import { parseReference } from '@/lib/bible/reference';
import type { VerseSearchFilters } from '@/repository/verseSearch';

export function BibleSearchScreen({
  route,
}: StaticScreenProps<{ query?: string } | undefined>): ReactElement {
  const openPassage = useOpenPassage();
  const [query, setQuery] = useState(route.params?.query ?? '');
  const [filters, setFilters] = useState<VerseSearchFilters>({});
  const deferredQuery = useDeferredValue(query);

  function openTypedReference(): void {
    const passage = parseReference(query);
    if (passage) openPassage(passage);
  }

  return (
    <Screen title={bibleStrings.search.title}>
      <ListControls>
        <SearchField
          label={bibleStrings.search.field}
          value={query}
          onChangeText={setQuery}
          onSubmitEditing={openTypedReference}
          autoFocus
        />
        <SearchFilters filters={filters} onChange={setFilters} />
      </ListControls>
      <SearchResults query={deferredQuery} filters={filters} />
    </Screen>
  );
}
