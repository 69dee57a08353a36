import { YStack } from '@tamagui/stacks';
import type { ReactElement } from 'react';
import { ListControls } from '@/components/layout/ListControls';
import { LoadingState } from '@/components/ui/LoadingState';
import { OfflineBanner } from '@/components/ui/OfflineBanner';
import { VirtualList } from '@/components/ui/VirtualList';
import type { PagedQuery } from '@/hooks/network/usePagedQuery';
import { LiveQueryState } from './LiveQueryState';

type LiveListProps<T> = {
  query: Pick<PagedQuery<T>, 'data' | 'error' | 'isOffline' | 'refetch'> & Partial<PagedQuery<T>>;
  renderItem(item: T): ReactElement;
  header?: ReactElement;
  emptyState: ReactElement;
};

/** A live list that loads its next page near the end, and shows cached items under a banner when offline. */
export function LiveList<T extends { id: string }>({
  query,
  renderItem,
  header,
  emptyState,
}: LiveListProps<T>): ReactElement {
  const isStale = query.data !== undefined && (query.isOffline || query.error !== null);
  const items = query.data ?? [];

  // FlashList can stay blank when it is refilled after it emptied on a hidden screen. A header keeps its state.
  const listKey = header || items.length > 0 ? 'filled' : 'empty';
  return (
    <>
      {isStale && (
        <ListControls>
          <OfflineBanner onRetry={query.refetch} />
        </ListControls>
      )}
      <VirtualList
        key={listKey}
        data={items}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <YStack paddingVertical={6}>{renderItem(item)}</YStack>}
        maintainVisibleContentPosition={{ disabled: true }}
        onEndReached={query.loadNextPage}
        ListHeaderComponent={header}
        ListEmptyComponent={<LiveQueryState query={query}>{emptyState}</LiveQueryState>}
        ListFooterComponent={query.hasNextPage ? <LoadingState /> : null}
      />
    </>
  );
}
