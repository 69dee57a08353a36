import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import BookOpenText from 'lucide-react-native/icons/book-open-text';
import Sunrise from 'lucide-react-native/icons/sunrise';
import Sunset from 'lucide-react-native/icons/sunset';
import Wheat from 'lucide-react-native/icons/wheat';
import type { ReactElement } from 'react';
import { ScrollScreen } from '@/components/layout/ScrollScreen';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { Tile, TileGrid } from '@/components/ui/Tile';
import { liturgyStrings } from '@/constants/strings/liturgy';
import { LITURGY_SERVICE_IDS, type ServiceId } from '@/lib/liturgy/liturgyPack';

export function LiturgyBookScreen({ route }: StaticScreenProps<{ date?: string } | undefined>): ReactElement {
  const navigation = useNavigation();
  const { services } = liturgyStrings;

  function openService(serviceId: ServiceId): void {
    navigation.navigate('LiturgyService', { ...route.params, serviceId });
  }

  return (
    <ScrollScreen title={liturgyStrings.title}>
      <SectionTitle>{liturgyStrings.incense}</SectionTitle>
      <TileGrid>
        <Tile {...services.vespers} icon={Sunset} tone="indigo" onPress={() => openService('vespers')} />
        <Tile {...services.matins} icon={Sunrise} tone="sand" onPress={() => openService('matins')} />
      </TileGrid>
      <ListGroup title={liturgyStrings.liturgies}>
        {LITURGY_SERVICE_IDS.map((serviceId) => (
          <ListRow
            key={serviceId}
            {...services[serviceId]}
            icon={BookOpenText}
            onPress={() => openService(serviceId)}
          />
        ))}
      </ListGroup>
      <ListGroup>
        <ListRow
          title={liturgyStrings.fractions}
          subtitle={liturgyStrings.fractionsHint}
          icon={Wheat}
          onPress={() => navigation.navigate('Fractions')}
        />
      </ListGroup>
    </ScrollScreen>
  );
}
