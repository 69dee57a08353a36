import { useLiveQuery } from '@/hooks/network/useLiveQuery';
import type { IsoDate } from '@/lib/dates/isoDate';
import type { FeastNews } from '@/lib/network/messages';
import { watchFeastNews } from '@/repository/firestore/messages';

/** The news of the days from `startDate` through `endDate`, or none without a connection. */
export function useFeastNews(startDate: IsoDate, endDate: IsoDate): FeastNews[] {
  const { data = [], isOffline } = useLiveQuery(
    ['feastNews', startDate, endDate],
    (firestore) => watchFeastNews(firestore, startDate, endDate),
    { isDeferred: true },
  );
  return isOffline ? [] : data;
}
