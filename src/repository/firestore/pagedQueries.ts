import { limit, orderBy, query, type Query, Timestamp, where } from 'firebase/firestore';
import type { StoredTimestamp } from '@/lib/backend/fields';
import { combineSources, type LiveSource, mapSource } from '@/lib/network/liveSource';
import { type PagedList, type PageRange, watchPagedList } from '@/lib/network/paging';
import type { DocumentRecord } from '@/lib/network/records';
import { FEED_PAGE_SIZE } from '@/lib/prayer/inputs';
import { watchQuery } from '@/services/network/snapshots';

type TimeField<Document> = string &
  { [Field in keyof Document]: Document[Field] extends StoredTimestamp ? Field : never }[keyof Document];

function createRangeQuery(baseQuery: Query, timeField: string, { since, before }: PageRange): Query {
  const upperBounds = before === undefined ? [] : [where(timeField, '<', Timestamp.fromMillis(before))];
  const lowerBound =
    since === undefined ? limit(FEED_PAGE_SIZE) : where(timeField, '>=', Timestamp.fromMillis(since));
  return query(baseQuery, orderBy(timeField, 'desc'), ...upperBounds, lowerBound);
}

/** Merges the results of `queries` into one list in pages, newest first. */
export function watchNewestFirst<Document>(
  queries: Query[],
  timeField: TimeField<Document>,
  cursors: number[],
): LiveSource<PagedList<DocumentRecord<Document>>> {
  return watchPagedList({
    cursors,
    getTime: (record) => Number(record[timeField]),
    watchRange(range) {
      const sources = queries.map((baseQuery) =>
        watchQuery<Document>(createRangeQuery(baseQuery, timeField, range)),
      );
      return mapSource(combineSources(sources), (results) => results.flatMap((records) => records));
    },
  });
}

/** Pages a list in any other order by raising its limit, which reads the earlier pages again. */
export function watchWithGrowingLimit<Document>(
  orderedQuery: Query,
  cursors: number[],
): LiveSource<PagedList<DocumentRecord<Document>>> {
  const maxCount = (cursors.length + 1) * FEED_PAGE_SIZE;
  return mapSource(watchQuery<Document>(query(orderedQuery, limit(maxCount))), (items) => ({
    items,
    nextCursor: items.length === maxCount ? maxCount : null,
  }));
}
