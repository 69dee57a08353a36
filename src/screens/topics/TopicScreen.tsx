import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Screen } from '@/components/layout/Screen';
import { FontSettingsButton } from '@/components/settings/FontSettingsButton';
import { TopicPassageCard } from '@/components/topics/TopicPassageCard';
import { QueryState } from '@/components/ui/QueryState';
import { VirtualList } from '@/components/ui/VirtualList';
import { topicStrings } from '@/constants/strings/topics';
import { usePackQuery } from '@/hooks/usePackQuery';
import { readTopic } from '@/repository/topics';

export function TopicScreen({ route }: StaticScreenProps<{ topicId: string }>): ReactElement {
  const { topicId } = route.params;
  const query = usePackQuery(['topic', topicId], (packReader) => readTopic(packReader, topicId));
  return (
    <Screen title={query.data?.name ?? topicStrings.title} actions={<FontSettingsButton />}>
      <QueryState query={query}>
        {({ passages }) => (
          <VirtualList data={passages} renderItem={({ item }) => <TopicPassageCard {...item} />} />
        )}
      </QueryState>
    </Screen>
  );
}
