import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ScrollScreen } from '@/components/layout/ScrollScreen';
import { CurrentHourButton } from '@/components/liturgy/CurrentHourButton';
import { HOUR_ICONS } from '@/components/liturgy/hourIcons';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { QueryState } from '@/components/ui/QueryState';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { Tile, TileGrid } from '@/components/ui/Tile';
import { TILE_TONES } from '@/constants/palettes';
import { agpeyaStrings } from '@/constants/strings/liturgy';
import { usePackQuery } from '@/hooks/usePackQuery';
import { HOUR_IDS, HOURS, VEIL } from '@/lib/liturgy/hours';
import { loadOccasionalPrayers } from '@/repository/serviceBooks';

const HOURS_AND_VEIL = [...HOUR_IDS.map((id) => ({ id, name: HOURS[id].name })), VEIL];

export function AgpeyaScreen(): ReactElement {
  const navigation = useNavigation();
  const query = usePackQuery(['occasionalPrayers'], loadOccasionalPrayers);
  return (
    <ScrollScreen title={agpeyaStrings.title}>
      <SectionTitle>{agpeyaStrings.now}</SectionTitle>
      <CurrentHourButton variant="primary" />
      <SectionTitle>{agpeyaStrings.hours}</SectionTitle>
      <TileGrid>
        {HOURS_AND_VEIL.map(({ id, name }, index) => (
          <Tile
            key={id}
            title={name}
            subtitle={agpeyaStrings.commemorations[id]}
            icon={HOUR_ICONS[id]}
            tone={TILE_TONES[index % TILE_TONES.length]}
            onPress={() => navigation.navigate('AgpeyaHour', { hourId: id })}
          />
        ))}
      </TileGrid>
      <QueryState query={query}>
        {(prayers) => (
          <ListGroup title={agpeyaStrings.occasionalPrayers}>
            {prayers.map(({ id, title }) => (
              <ListRow
                key={id}
                title={title}
                onPress={() => navigation.navigate('AgpeyaHour', { hourId: id })}
              />
            ))}
          </ListGroup>
        )}
      </QueryState>
    </ScrollScreen>
  );
}
