import type { LucideIcon } from 'lucide-react-native';
import Castle from 'lucide-react-native/icons/castle';
import MapIcon from 'lucide-react-native/icons/map';
import MapPin from 'lucide-react-native/icons/map-pin';
import Mountain from 'lucide-react-native/icons/mountain';
import TreePalm from 'lucide-react-native/icons/tree-palm';
import Trees from 'lucide-react-native/icons/trees';
import UserRound from 'lucide-react-native/icons/user-round';
import Droplets from 'lucide-react-native/icons/droplets';
import type { ReactElement } from 'react';
import { ListRow } from '@/components/ui/ListRow';
import { entityStrings } from '@/constants/strings/entities';
import { useOpenEntity } from '@/hooks/entities/useOpenEntity';
import type { EntitySummary } from '@/lib/entities/entityPack';
import type { PlaceKind, PlaceSummary } from '@/lib/places/place';

const PLACE_ICONS: Record<PlaceKind, LucideIcon> = {
  settlement: Castle,
  region: MapIcon,
  mountain: Mountain,
  water: Droplets,
  valley: Trees,
  island: TreePalm,
  site: MapPin,
};

export function EntityRow({ entity }: { entity: EntitySummary | PlaceSummary }): ReactElement {
  const isPlace = 'kind' in entity;
  const openEntity = useOpenEntity(isPlace ? 'places' : 'people');
  return (
    <ListRow
      title={entity.name}
      subtitle={entityStrings.formatSubtitle(entity)}
      icon={isPlace ? PLACE_ICONS[entity.kind] : UserRound}
      onPress={() => openEntity(entity.id)}
    />
  );
}
