import type { FlashListProps, FlashListRef } from '@shopify/flash-list';
import { type ReactElement, useRef } from 'react';
import type { NativeScrollEvent } from 'react-native';
import { useInitialItemAlignment } from '@/hooks/reader/useInitialItemAlignment';
import { VirtualList } from './VirtualList';

type ReadingListProps<T> = FlashListProps<T> & {
  /** The item at the top when the list mounts. Change the list's `key` to jump. */
  initialIndex: number;
  /** Reports the item at the top, and whether the last item's end is on screen, when either changes. */
  onIndexChange(index: number, hasReachedEnd: boolean): void;
};

/** An item with less than this height on screen counts as read. */
const MIN_VISIBLE_HEIGHT = 24;

/** A virtualized text that opens at a reading position and reports it. */
export function ReadingList<T>({
  initialIndex,
  onIndexChange,
  ...listProps
}: ReadingListProps<T>): ReactElement {
  const listRef = useRef<FlashListRef<T>>(null);
  const alignment = useInitialItemAlignment(listRef, initialIndex);
  const lastReport = useRef({ topIndex: initialIndex, hasReachedEnd: false });

  function reportPosition({ contentOffset, layoutMeasurement }: NativeScrollEvent): void {
    const list = listRef.current;
    if (!list) return;

    const topIndex = findTopIndex(list, contentOffset.y);
    const endOffset = list.getFirstItemOffset() + list.getChildContainerDimensions().height;
    const hasReachedEnd = contentOffset.y + layoutMeasurement.height >= endOffset;
    if (topIndex === lastReport.current.topIndex && hasReachedEnd === lastReport.current.hasReachedEnd)
      return;
    lastReport.current = { topIndex, hasReachedEnd };
    onIndexChange(topIndex, hasReachedEnd);
  }

  return (
    <VirtualList
      // FlashList holds the visible text still while items above it change height only when items have keys.
      keyExtractor={(_, index) => String(index)}
      {...listProps}
      ref={listRef}
      initialScrollIndex={initialIndex > 0 ? initialIndex : undefined}
      onCommitLayoutEffect={alignment.handleLayoutCommit}
      onScrollBeginDrag={alignment.handleDragStart}
      onScroll={({ nativeEvent }) => {
        alignment.handleScroll(nativeEvent.contentOffset.y);
        reportPosition(nativeEvent);
      }}
    />
  );
}

function findTopIndex<T>(list: FlashListRef<T>, scrollOffset: number): number {
  const { startIndex, endIndex } = list.computeVisibleIndices();
  const layout = list.getLayout(startIndex);
  if (!layout) return 0;

  const visibleHeight = list.getFirstItemOffset() + layout.y + layout.height - scrollOffset;
  return visibleHeight < MIN_VISIBLE_HEIGHT ? Math.min(startIndex + 1, endIndex) : startIndex;
}
