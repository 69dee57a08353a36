import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { EntityTabs } from '@/components/entities/EntityTabs';
import { Screen } from '@/components/layout/Screen';
import { FamilyCard } from '@/components/people/FamilyCard';
import { FontSettingsButton } from '@/components/settings/FontSettingsButton';
import { QueryState } from '@/components/ui/QueryState';
import { peopleStrings } from '@/constants/strings/people';
import { usePackQuery } from '@/hooks/usePackQuery';
import { readPerson } from '@/repository/people';

export function PersonScreen({ route }: StaticScreenProps<{ personId: string }>): ReactElement {
  const { personId } = route.params;
  const query = usePackQuery(['person', personId], (packReader) => readPerson(packReader, personId));
  return (
    <Screen title={query.data?.name ?? peopleStrings.title} actions={<FontSettingsButton />}>
      <QueryState query={query}>
        {(person) => (
          <EntityTabs key={person.id} packName="people" entity={person}>
            {person.family.length > 0 && <FamilyCard person={person} />}
          </EntityTabs>
        )}
      </QueryState>
    </Screen>
  );
}
