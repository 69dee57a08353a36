import { getEpochDay, type IsoDate } from '../dates/isoDate';
import dailyVerseIds from './dailyVerseIds.json';
import { parsePassageIdOrThrow, type Passage } from './passage';

/** Depends only on the calendar day, so every device shows the same verse on the same date. */
export function getDailyVerse(isoDate: IsoDate): Passage {
  const verseCount = dailyVerseIds.length;
  return parsePassageIdOrThrow(
    dailyVerseIds[((getEpochDay(isoDate) % verseCount) + verseCount) % verseCount],
  );
}
