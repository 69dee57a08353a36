import type { FlashListRef } from '@shopify/flash-list';
import { type RefObject, useEffect, useRef } from 'react';

const ALIGNMENT_DEBOUNCE_MS = 150;

type AlignmentHandlers = {
  handleLayoutCommit(): void;
  handleDragStart(): void;
  handleScroll(offset: number): void;
};

/**
 * Holds the item at `initialIndex` at the top of the list until the user scrolls. FlashList keeps revising the
 * estimated heights of the items above it, and on a slow device its own scroll correction misses some revisions.
 */
export function useInitialItemAlignment<T>(
  listRef: RefObject<FlashListRef<T> | null>,
  initialIndex: number,
): AlignmentHandlers {
  const isActive = useRef(initialIndex > 0);
  const targetOffset = useRef(0);
  const timer = useRef<ReturnType<typeof setTimeout>>(undefined);

  useEffect(() => () => clearTimeout(timer.current), []);

  function stopAlignment(): void {
    isActive.current = false;
    clearTimeout(timer.current);
  }

  function handleLayoutCommit(): void {
    const list = listRef.current;
    const layout = list?.getLayout(initialIndex);
    if (!isActive.current || !list || !layout) return;

    const offset = list.getFirstItemOffset() + layout.y;
    if (offset === targetOffset.current) return;
    targetOffset.current = offset;
    clearTimeout(timer.current);
    timer.current = setTimeout(() => {
      timer.current = undefined;
      list.scrollToOffset({ offset, animated: false });
    }, ALIGNMENT_DEBOUNCE_MS);
  }

  /** A screen reader scrolls without a drag. */
  function handleScroll(offset: number): void {
    if (timer.current === undefined && Math.abs(offset - targetOffset.current) > 1) stopAlignment();
  }

  return { handleLayoutCommit, handleDragStart: stopAlignment, handleScroll };
}
