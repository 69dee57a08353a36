import { type ReactElement, useDeferredValue, useState } from 'react';
import { EntityList } from '@/components/entities/EntityList';
import { ListControls } from '@/components/layout/ListControls';
import { Screen } from '@/components/layout/Screen';
import { FilterChips } from '@/components/ui/FilterChips';
import { QueryState } from '@/components/ui/QueryState';
import { SearchField } from '@/components/ui/SearchField';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { entityStrings } from '@/constants/strings/entities';
import { placeStrings } from '@/constants/strings/places';
import { usePackQuery } from '@/hooks/usePackQuery';
import { type EntityOrder, searchEntities } from '@/lib/entities/entitySearch';
import { PLACE_KINDS, type PlaceKind } from '@/lib/places/place';
import { readSearchableEntities } from '@/repository/entities';

export function PlacesScreen(): ReactElement {
  const [query, setQuery] = useState('');
  const [order, setOrder] = useState<EntityOrder>('mostMentioned');
  const [selectedKind, setSelectedKind] = useState<PlaceKind>();
  const deferredQuery = useDeferredValue(query);
  const indexQuery = usePackQuery(['placeIndex'], (packReader) =>
    readSearchableEntities(packReader, 'places'),
  );
  return (
    <Screen title={placeStrings.title}>
      <ListControls>
        <SearchField label={placeStrings.search} value={query} onChangeText={setQuery} />
        {query === '' && <SegmentedControl labels={entityStrings.orders} value={order} onChange={setOrder} />}
        <FilterChips
          options={PLACE_KINDS}
          value={selectedKind}
          getLabel={(kind) => placeStrings.kinds[kind]}
          onChange={setSelectedKind}
        />
      </ListControls>
      <QueryState query={indexQuery}>
        {(index) => (
          <EntityList
            key={`${order} ${selectedKind} ${deferredQuery}`}
            entities={searchEntities(index, deferredQuery, order).filter(
              ({ kind }) => !selectedKind || kind === selectedKind,
            )}
          />
        )}
      </QueryState>
    </Screen>
  );
}
