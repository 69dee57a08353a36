import { XStack } from '@tamagui/stacks';
import type { ReactElement } from 'react';
import { AppText } from '@/components/ui/AppText';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { ListGroup } from '@/components/ui/ListGroup';
import { peopleStrings } from '@/constants/strings/people';
import { useOpenEntity } from '@/hooks/entities/useOpenEntity';
import type { Person } from '@/repository/people';

export function FamilyCard({ person }: { person: Person }): ReactElement {
  const openPerson = useOpenEntity('people');
  return (
    <ListGroup title={peopleStrings.family}>
      {person.family.map(({ relation, relatives }) => (
        <XStack key={relation} paddingHorizontal={16} gap={8}>
          <AppText variant="label" color="mutedText" style={{ minWidth: 56, paddingTop: 12 }}>
            {peopleStrings.formatRelation(relation, {
              isFemale: person.isFemale,
              relativeCount: relatives.length,
            })}
          </AppText>
          <ChipRow flex={1}>
            {relatives.map(({ id, name }) => (
              <Chip key={id} label={name} onPress={() => openPerson(id)} />
            ))}
          </ChipRow>
        </XStack>
      ))}
    </ListGroup>
  );
}
