import type { FlashListRef } from '@shopify/flash-list';
import { YStack } from '@tamagui/stacks';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { type ReactElement, useRef } from 'react';
import { ListControls } from '@/components/layout/ListControls';
import { Button } from '@/components/ui/Button';
import { LoadingState } from '@/components/ui/LoadingState';
import { OfflineBanner } from '@/components/ui/OfflineBanner';
import { VirtualList } from '@/components/ui/VirtualList';
import { networkStrings } from '@/constants/strings/network';
import { useNewItemBuffer } from '@/hooks/network/useNewItemBuffer';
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
  const listRef = useRef<FlashListRef<T>>(null);
  const { shownItems, hasNewItems, showNewItems, handleScroll } = useNewItemBuffer(query.data ?? [], listRef);

  // FlashList can stay blank when it is refilled after it emptied on a hidden screen. A header keeps its state.
  const listKey = header || shownItems.length > 0 ? 'filled' : 'empty';
  return (
    <>
      {isStale && (
        <ListControls>
          <OfflineBanner onRetry={query.refetch} />
        </ListControls>
      )}
      <YStack flex={1} position="relative">
        <VirtualList
          key={listKey}
          ref={listRef}
          data={shownItems}
          keyExtractor={({ id }) => id}
          renderItem={({ item }) => <YStack paddingVertical={6}>{renderItem(item)}</YStack>}
          maintainVisibleContentPosition={{ disabled: true }}
          onScroll={handleScroll}
          onEndReached={query.loadNextPage}
          ListHeaderComponent={header}
          ListEmptyComponent={<LiveQueryState query={query}>{emptyState}</LiveQueryState>}
          ListFooterComponent={query.hasNextPage ? <LoadingState /> : null}
        />
        {hasNewItems && (
          <YStack position="absolute" top={8} alignSelf="center">
            <Button icon={ArrowUp} label={networkStrings.showNewItems} onPress={showNewItems} />
          </YStack>
        )}
      </YStack>
    </>
  );
}
