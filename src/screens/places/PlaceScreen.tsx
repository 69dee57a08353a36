import type { StaticScreenProps } from '@react-navigation/native';
import { YStack } from '@tamagui/stacks';
import Maximize2 from 'lucide-react-native/icons/maximize-2';
import Minimize2 from 'lucide-react-native/icons/minimize-2';
import { Fragment, type ReactElement, useState } from 'react';
import { EntityTabs } from '@/components/entities/EntityTabs';
import { Screen } from '@/components/layout/Screen';
import { PlaceMap } from '@/components/places/PlaceMap';
import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { QueryState } from '@/components/ui/QueryState';
import { SCREEN_MARGIN } from '@/constants/layout';
import { placeStrings } from '@/constants/strings/places';
import { usePackQuery } from '@/hooks/usePackQuery';
import { readMappedPlace } from '@/repository/places';

export function PlaceScreen({ route }: StaticScreenProps<{ placeId: string }>): ReactElement {
  const { placeId } = route.params;
  const [isMapExpanded, setIsMapExpanded] = useState(false);
  const query = usePackQuery(['place', placeId], (packReader) => readMappedPlace(packReader, placeId));
  return (
    <Screen
      title={query.data?.place.name ?? placeStrings.title}
      actions={
        query.data && (
          <IconButton
            icon={isMapExpanded ? Minimize2 : Maximize2}
            label={isMapExpanded ? placeStrings.collapseMap : placeStrings.expandMap}
            onPress={() => setIsMapExpanded(!isMapExpanded)}
          />
        )
      }
    >
      <QueryState query={query}>
        {(mappedPlace) => (
          <Fragment key={placeId}>
            <YStack
              height={isMapExpanded ? '100%' : '46%'}
              paddingHorizontal={SCREEN_MARGIN}
              paddingBottom={10}
            >
              <PlaceMap {...mappedPlace} />
            </YStack>
            {!isMapExpanded && (
              <EntityTabs packName="places" entity={mappedPlace.place}>
                <AppText variant="caption" color="mutedText">
                  {placeStrings.accuracyNote}
                </AppText>
              </EntityTabs>
            )}
          </Fragment>
        )}
      </QueryState>
    </Screen>
  );
}
