import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { MessageState } from '@/components/ui/MessageState';
import { VirtualList } from '@/components/ui/VirtualList';
import { entityStrings } from '@/constants/strings/entities';
import type { EntitySummary } from '@/lib/entities/entityPack';
import { EntityRow } from './EntityRow';

/** Change its `key` to scroll back to the top. */
export function EntityList({ entities }: { entities: EntitySummary[] }): ReactElement {
  return (
    <VirtualList
      isFullWidth
      data={entities}
      renderItem={({ item }) => <EntityRow entity={item} />}
      ListEmptyComponent={
        <MessageState icon={SearchX} title={entityStrings.noMatches} hint={entityStrings.noMatchesHint} />
      }
    />
  );
}
