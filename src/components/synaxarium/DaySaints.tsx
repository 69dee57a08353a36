import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { QueryState } from '@/components/ui/QueryState';
import { synaxariumStrings } from '@/constants/strings/synaxarium';
import { useSaints } from '@/hooks/synaxarium/useSaints';
import type { IsoDate } from '@/lib/dates/isoDate';
import { getSaintAppearance } from './saintAppearance';

export function DaySaints({ date }: { date: IsoDate }): ReactElement {
  const navigation = useNavigation();
  const saintsQuery = useSaints(date);
  return (
    <ListGroup title={synaxariumStrings.title}>
      <QueryState query={saintsQuery}>
        {(saints) =>
          saints.map((saint) => (
            <ListRow
              key={saint.id}
              icon={getSaintAppearance(saint).icon}
              title={saint.title}
              onPress={() => navigation.navigate('Saint', { saintId: saint.id })}
            />
          ))
        }
      </QueryState>
    </ListGroup>
  );
}
