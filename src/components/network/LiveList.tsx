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
  return (
    <>
      {isStale && (
        <ListControls>
          <OfflineBanner onRetry={query.refetch} />
        </ListControls>
      )}
      <VirtualList
        data={query.data ?? []}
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
