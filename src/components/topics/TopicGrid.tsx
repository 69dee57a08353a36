import { useNavigation } from '@react-navigation/native';
import { YStack } from '@tamagui/stacks';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { MessageState } from '@/components/ui/MessageState';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { Tile, TileGrid } from '@/components/ui/Tile';
import { VirtualList } from '@/components/ui/VirtualList';
import { TILE_TONES } from '@/constants/palettes';
import { bibleStrings } from '@/constants/strings/bible';
import { crossReferenceStrings } from '@/constants/strings/crossReferences';
import { topicStrings } from '@/constants/strings/topics';
import { filterTopicGroups } from '@/lib/topics/topicFilter';
import type { TopicGroup } from '@/lib/topics/topicPack';
import { getTopicIcon } from './topicIcons';

type TopicGridProps = { groups: TopicGroup[]; query: string };

export function TopicGrid({ groups, query }: TopicGridProps): ReactElement {
  const navigation = useNavigation();
  return (
    <VirtualList
      key={query}
      data={filterTopicGroups(groups, query)}
      renderItem={({ item }) => <TopicSection {...item} />}
      ListEmptyComponent={
        <MessageState
          icon={SearchX}
          title={topicStrings.noMatches}
          hint={topicStrings.noMatchesHint}
          action={{
            label: bibleStrings.search.title,
            onPress: () => navigation.navigate('BibleSearch', { query }),
          }}
        />
      }
    />
  );
}

function TopicSection({ title, topics }: TopicGroup): ReactElement {
  const navigation = useNavigation();
  return (
    <YStack paddingBottom={12} gap={8}>
      <SectionTitle>{title}</SectionTitle>
      <TileGrid>
        {topics.map(({ id, name, passageCount }, index) => (
          <Tile
            key={id}
            title={name}
            subtitle={crossReferenceStrings.formatReferenceCount(passageCount)}
            icon={getTopicIcon(id)}
            tone={TILE_TONES[index % TILE_TONES.length]}
            onPress={() => navigation.navigate('Topic', { topicId: id })}
          />
        ))}
      </TileGrid>
    </YStack>
  );
}
