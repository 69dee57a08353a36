import { useNavigation } from '@react-navigation/native';
import MoonStar from 'lucide-react-native/icons/moon-star';
import type { ReactElement } from 'react';
import { ScrollScreen } from '@/components/layout/ScrollScreen';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { QueryState } from '@/components/ui/QueryState';
import { tasbehaStrings } from '@/constants/strings/liturgy';
import { usePackQuery } from '@/hooks/usePackQuery';
import { loadTasbehaDays } from '@/repository/serviceBooks';

export function TasbehaScreen(): ReactElement {
  const navigation = useNavigation();
  const query = usePackQuery(['tasbehaDays'], loadTasbehaDays);
  return (
    <ScrollScreen title={tasbehaStrings.title}>
      <QueryState query={query}>
        {(days) => (
          <ListGroup title={tasbehaStrings.annual}>
            {days.map(({ id, title, tune }) => (
              <ListRow
                key={id}
                title={title}
                subtitle={tasbehaStrings.tunes[tune]}
                icon={MoonStar}
                onPress={() => navigation.navigate('TasbehaDay', { dayId: id })}
              />
            ))}
          </ListGroup>
        )}
      </QueryState>
    </ScrollScreen>
  );
}
