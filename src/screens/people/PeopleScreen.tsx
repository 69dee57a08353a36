import { type ReactElement, useDeferredValue, useState } from 'react';
import { EntityList } from '@/components/entities/EntityList';
import { ListControls } from '@/components/layout/ListControls';
import { Screen } from '@/components/layout/Screen';
import { QueryState } from '@/components/ui/QueryState';
import { SearchField } from '@/components/ui/SearchField';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { entityStrings } from '@/constants/strings/entities';
import { peopleStrings } from '@/constants/strings/people';
import { usePackQuery } from '@/hooks/usePackQuery';
import { type EntityOrder, searchEntities } from '@/lib/entities/entitySearch';
import { readSearchableEntities } from '@/repository/entities';

export function PeopleScreen(): ReactElement {
  const [query, setQuery] = useState('');
  const [order, setOrder] = useState<EntityOrder>('mostMentioned');
  const deferredQuery = useDeferredValue(query);
  const indexQuery = usePackQuery(['peopleIndex'], (packReader) =>
    readSearchableEntities(packReader, 'people'),
  );
  return (
    <Screen title={peopleStrings.title}>
      <ListControls>
        <SearchField label={peopleStrings.search} value={query} onChangeText={setQuery} />
        {query === '' && <SegmentedControl labels={entityStrings.orders} value={order} onChange={setOrder} />}
      </ListControls>
      <QueryState query={indexQuery}>
        {(index) => (
          <EntityList
            key={`${order} ${deferredQuery}`}
            entities={searchEntities(index, deferredQuery, order)}
          />
        )}
      </QueryState>
    </Screen>
  );
}
