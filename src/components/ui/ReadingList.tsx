import type { FlashListProps, FlashListRef } from '@shopify/flash-list';
import { type ReactElement, useRef } from 'react';
import { VirtualList } from './VirtualList';

type ReadingListProps<T> = FlashListProps<T> & {
  /** The item at the top when the list mounts. Change the list's `key` to jump. */
  initialIndex: number;
  /** Reports the item at the top as the user scrolls. */
  onIndexChange(index: number): void;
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
  const reportedIndex = useRef(initialIndex);

  function reportTopIndex(scrollOffset: number): void {
    const topIndex = listRef.current ? findTopIndex(listRef.current, scrollOffset) : reportedIndex.current;
    if (topIndex === reportedIndex.current) return;
    reportedIndex.current = topIndex;
    onIndexChange(topIndex);
  }

  return (
    <VirtualList
      {...listProps}
      ref={listRef}
      initialScrollIndex={initialIndex > 0 ? initialIndex : undefined}
      onScroll={({ nativeEvent }) => reportTopIndex(nativeEvent.contentOffset.y)}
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
