import { StackActions, useNavigation } from '@react-navigation/native';
import type { EntityPackName } from '@/lib/entities/entityPack';

/** Returns a function that opens a person or a place over the current screen, so that Back retraces the path. */
export function useOpenEntity(packName: EntityPackName): (entityId: string) => void {
  const navigation = useNavigation();
  return (entityId) =>
    navigation.dispatch(
      packName === 'people'
        ? StackActions.push('Person', { personId: entityId })
        : StackActions.push('Place', { placeId: entityId }),
    );
}
