import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { QueryState } from '@/components/ui/QueryState';
import { lectionaryStrings } from '@/constants/strings/lectionary';
import { usePackQuery } from '@/hooks/usePackQuery';
import type { IsoDate } from '@/lib/dates/isoDate';
import { formatReadingReference, listServiceIds, listServiceReadings } from '@/lib/lectionary/readings';
import { loadReadings } from '@/repository/lectionary';

/** A row for each service of the day, with the references of its readings. */
export function DayServices({ date }: { date: IsoDate }): ReactElement {
  const navigation = useNavigation();
  const readingsQuery = usePackQuery(['readings', date], (packReader) => loadReadings(packReader, date));
  return (
    <ListGroup title={lectionaryStrings.readings}>
      <QueryState query={readingsQuery}>
        {(readings) =>
          listServiceIds(readings).map((service) => (
            <ListRow
              key={service}
              title={lectionaryStrings.formatServiceName(service, date)}
              subtitle={listServiceReadings(readings, service).map(formatReadingReference).join('\n')}
              onPress={() => navigation.navigate('Readings', { date, service })}
            />
          ))
        }
      </QueryState>
    </ListGroup>
  );
}
