import { collection, type Firestore, orderBy, query, where } from 'firebase/firestore';
import { COLLECTIONS } from '@/lib/backend/collections';
import { type LiveSource, mapSource } from '@/lib/network/liveSource';
import type { PagedList } from '@/lib/network/paging';
import { groupReports, type ReportGroup } from '@/lib/network/reportGroups';
import type { ReportDocument } from '@/lib/prayer/documents';
import { watchWithGrowingLimit } from './pagedQueries';

/** The open reports by target, oldest first. Only an editor may subscribe. */
export function watchReportQueue(
  firestore: Firestore,
  cursors: number[],
): LiveSource<PagedList<ReportGroup>> {
  const reports = query(
    collection(firestore, COLLECTIONS.reports),
    where('state', '==', 'open'),
    orderBy('createdAt'),
  );
  return mapSource(watchWithGrowingLimit<ReportDocument>(reports, cursors), ({ items, nextCursor }) => ({
    items: groupReports(items),
    nextCursor,
  }));
}
