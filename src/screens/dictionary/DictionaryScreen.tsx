import type { StaticScreenProps } from '@react-navigation/native';
import SearchX from 'lucide-react-native/icons/search-x';
import { type ReactElement, useDeferredValue, useState } from 'react';
import { HeadwordList } from '@/components/dictionary/HeadwordList';
import { ListControls } from '@/components/layout/ListControls';
import { Screen } from '@/components/layout/Screen';
import { FilterChips } from '@/components/ui/FilterChips';
import { MessageState } from '@/components/ui/MessageState';
import { SearchField } from '@/components/ui/SearchField';
import { commonStrings } from '@/constants/strings/common';
import { dictionaryStrings } from '@/constants/strings/dictionary';
import { GLOSSARY_IDS, type GlossaryId } from '@/lib/dictionary/dictionaryPack';
import { findQueryRejection } from '@/lib/search/query';

export function DictionaryScreen({ route }: StaticScreenProps<{ query?: string } | undefined>): ReactElement {
  const [query, setQuery] = useState(route.params?.query ?? '');
  const [glossaryId, setGlossaryId] = useState<GlossaryId>();
  const deferredQuery = useDeferredValue(query);

  return (
    <Screen title={dictionaryStrings.title}>
      <ListControls>
        <SearchField label={dictionaryStrings.search} value={query} onChangeText={setQuery} />
        <FilterChips
          options={GLOSSARY_IDS}
          value={glossaryId}
          getLabel={(id) => dictionaryStrings.glossaries[id]}
          onChange={setGlossaryId}
        />
      </ListControls>
      {findQueryRejection(deferredQuery) === 'tooLong' ? (
        <MessageState icon={SearchX} title={commonStrings.queryRejections.tooLong} />
      ) : (
        <HeadwordList
          query={deferredQuery}
          glossaryId={glossaryId}
          onSearchAll={() => setGlossaryId(undefined)}
        />
      )}
    </Screen>
  );
}
