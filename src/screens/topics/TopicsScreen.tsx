import { type ReactElement, useDeferredValue, useState } from 'react';
import { ListControls } from '@/components/layout/ListControls';
import { Screen } from '@/components/layout/Screen';
import { TopicGrid } from '@/components/topics/TopicGrid';
import { QueryState } from '@/components/ui/QueryState';
import { SearchField } from '@/components/ui/SearchField';
import { topicStrings } from '@/constants/strings/topics';
import { usePackQuery } from '@/hooks/usePackQuery';
import { readTopicGroups } from '@/repository/topics';

export function TopicsScreen(): ReactElement {
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query);
  const groupsQuery = usePackQuery(['topicGroups'], readTopicGroups);
  return (
    <Screen title={topicStrings.title}>
      <ListControls>
        <SearchField label={topicStrings.search} value={query} onChangeText={setQuery} />
      </ListControls>
      <QueryState query={groupsQuery}>
        {(groups) => <TopicGrid groups={groups} query={deferredQuery} />}
      </QueryState>
    </Screen>
  );
}
