import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { MessageState } from '@/components/ui/MessageState';
import { QueryState } from '@/components/ui/QueryState';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { VirtualList } from '@/components/ui/VirtualList';
import { ListControls } from '@/components/layout/ListControls';
import { VerseCard } from '@/components/bible/VerseCard';
import { entityStrings } from '@/constants/strings/entities';
import { peopleStrings } from '@/constants/strings/people';
import { placeStrings } from '@/constants/strings/places';
import { usePackQuery } from '@/hooks/usePackQuery';
import type { Passage } from '@/lib/bible/passage';
import type { EntitySummary } from '@/lib/entities/entityPack';
import { readMentionedEntities } from '@/repository/entities';
import { EntityRow } from './EntityRow';

/** The people and then the places of a passage. */
export function MentionedEntities({ passage }: { passage: Passage }): ReactElement {
  const query = usePackQuery(['mentionedEntities', passage], (packReader) =>
    Promise.all([
      readMentionedEntities(packReader, 'people', passage),
      readMentionedEntities(packReader, 'places', passage),
    ]),
  );
  return (
    <QueryState query={query}>
      {([people, places]) => (
        <VirtualList
          isFullWidth
          data={[
            ...createSection(peopleStrings.sectionTitle, people),
            ...createSection(placeStrings.sectionTitle, places),
          ]}
          getItemType={(item) => typeof item}
          renderItem={({ item }) =>
            typeof item === 'string' ? (
              <ListControls>
                <SectionTitle>{item}</SectionTitle>
              </ListControls>
            ) : (
              <EntityRow entity={item} />
            )
          }
          ListHeaderComponent={
            <ListControls paddingTop={4}>
              <VerseCard passage={passage} maxLineCount={4} />
            </ListControls>
          }
          ListEmptyComponent={
            <MessageState
              icon={SearchX}
              title={entityStrings.noMentions}
              hint={entityStrings.noMentionsHint}
            />
          }
        />
      )}
    </QueryState>
  );
}

function createSection(title: string, entities: EntitySummary[]): (string | EntitySummary)[] {
  return entities.length > 0 ? [title, ...entities] : [];
}
