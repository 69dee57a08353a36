import { type DatedService, findEveningService } from '@/repository/lectionary';
import { useClock, useCurrentDate } from '../useClock';
import { usePackQuery } from '../usePackQuery';

const EVENING_START_HOUR = 16;

/** Returns what the church reads tonight, from late afternoon until midnight. */
export function useEveningService(): DatedService | null {
  const currentDate = useCurrentDate();
  const isEvening = useClock((now) => now.getHours() >= EVENING_START_HOUR);
  const { data = null } = usePackQuery(
    ['eveningService', currentDate],
    (packReader) => findEveningService(packReader, currentDate),
    { enabled: isEvening },
  );
  return isEvening ? data : null;
}
