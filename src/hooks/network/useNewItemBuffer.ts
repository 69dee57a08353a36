import type { FlashListRef } from '@shopify/flash-list';
import { type RefObject, useState } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';
import { countPrependedItems } from '@/lib/network/newItems';

type NewItemBuffer<T> = {
  shownItems: T[];
  hasNewItems: boolean;
  showNewItems(): void;
  handleScroll(event: NativeSyntheticEvent<NativeScrollEvent>): void;
};

/** Omits items that are prepended while the list's start is scrolled out of view, so that no visible item moves. */
export function useNewItemBuffer<T extends { id: string }>(
  items: T[],
  listRef: RefObject<FlashListRef<T> | null>,
): NewItemBuffer<T> {
  // Null while the start of the list is in view.
  const [knownIds, setKnownIds] = useState<Set<string> | null>(null);
  const newItemCount = knownIds ? countPrependedItems(items, knownIds) : 0;

  function getFirstItemOffset(): number {
    return listRef.current?.getFirstItemOffset() ?? 0;
  }

  return {
    shownItems: items.slice(newItemCount),
    hasNewItems: newItemCount > 0,
    showNewItems() {
      setKnownIds(null);
      listRef.current?.scrollToOffset({ offset: getFirstItemOffset(), animated: true });
    },
    handleScroll({ nativeEvent }) {
      if (nativeEvent.contentOffset.y <= getFirstItemOffset()) setKnownIds(null);
      else if (!knownIds) setKnownIds(new Set(items.map(({ id }) => id)));
    },
  };
}
