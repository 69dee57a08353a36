import { FEED_PAGE_SIZE } from '../prayer/inputs';
import { combineSources, type LiveSource, mapSource } from './liveSource';

/** The loaded items, newest first. `nextCursor` is null at the end of the list. */
export type PagedList<T> = { items: T[]; nextCursor: number | null };

/** Times in epoch milliseconds. A range without `since` holds the newest `FEED_PAGE_SIZE` items before `before`. */
export type PageRange = { since?: number; before?: number };

type PagingOptions<T> = {
  /** The `nextCursor` of each page that was followed, in order. */
  cursors: number[];
  getTime(item: T): number;
  /** May deliver the items in any order, and more than a page of them when it merges several queries. */
  watchRange(range: PageRange): LiveSource<T[]>;
};

/**
 * Watches consecutive pages. Every page but the last is bounded by time and not by count, so a new item
 * cannot push another into a gap between pages. Loading a page reads the one before it once more, as a time
 * range, and none of the earlier ones.
 */
export function watchPagedList<T>({
  cursors,
  getTime,
  watchRange,
}: PagingOptions<T>): LiveSource<PagedList<T>> {
  const ranges = [...cursors, undefined].map((since, index) => ({ since, before: cursors[index - 1] }));

  return mapSource(combineSources(ranges.map(watchRange)), (unsortedPages) => {
    const pages = unsortedPages.map((page) =>
      [...page].sort((first, second) => getTime(second) - getTime(first)),
    );
    const lastPage = pages[cursors.length].slice(0, FEED_PAGE_SIZE);
    return {
      items: [...pages.slice(0, -1).flat(), ...lastPage],
      nextCursor:
        lastPage.length === FEED_PAGE_SIZE ? Math.floor(getTime(lastPage[FEED_PAGE_SIZE - 1])) : null,
    };
  });
}
