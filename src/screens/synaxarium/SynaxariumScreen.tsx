import type { StaticScreenProps } from '@react-navigation/native';
import { type ReactElement, useDeferredValue, useState } from 'react';
import { DayStepper } from '@/components/calendar/DayStepper';
import { ListControls } from '@/components/layout/ListControls';
import { NotFoundScreen } from '@/components/layout/NotFoundScreen';
import { Screen } from '@/components/layout/Screen';
import { ScrollBody } from '@/components/layout/ScrollBody';
import { DayLives } from '@/components/synaxarium/DayLives';
import { SaintSearchResults } from '@/components/synaxarium/SaintSearchResults';
import { SearchField } from '@/components/ui/SearchField';
import { synaxariumStrings } from '@/constants/strings/synaxarium';
import { useDateParameter } from '@/hooks/calendar/useDateParameter';
import { isSupportedDate } from '@/lib/calendar/dateRange';

export function SynaxariumScreen({ route }: StaticScreenProps<{ date?: string } | undefined>): ReactElement {
  const [date, setDate] = useDateParameter(route.params?.date);
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query.trim());
  if (!isSupportedDate(date)) return <NotFoundScreen />;

  return (
    <Screen title={synaxariumStrings.title}>
      <ListControls>
        <SearchField label={synaxariumStrings.searchField} value={query} onChangeText={setQuery} />
      </ListControls>
      {deferredQuery ? (
        <SaintSearchResults query={deferredQuery} />
      ) : (
        <ScrollBody>
          <DayStepper date={date} onChange={setDate} />
          <DayLives date={date} />
        </ScrollBody>
      )}
    </Screen>
  );
}
