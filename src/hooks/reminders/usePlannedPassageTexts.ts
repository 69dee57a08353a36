import type { PassageTexts } from '@/lib/reminders/notificationContent';
import { listPlannedPassageIds } from '@/lib/reminders/notificationPlan';
import { readPassageTexts } from '@/repository/passageTexts';
import { useReminders } from '@/store/reminders/reminders';
import { useSettings } from '@/store/settings';
import { useVerseFormatter } from '../bible/usePassageText';
import { useCurrentDate } from '../useClock';
import { usePackQuery } from '../usePackQuery';

const NO_TEXTS: PassageTexts = {};

/**
 * Returns the Bible text that notifications and widgets show, as Home shows it, or undefined while it loads.
 * A failed read gives no texts, so that reminders are still scheduled.
 */
export function usePlannedPassageTexts(): PassageTexts | undefined {
  const { showsDiacritics } = useSettings();
  const formatVerse = useVerseFormatter();
  const passageIds = listPlannedPassageIds(useReminders(), useCurrentDate());

  const query = usePackQuery(['plannedPassageTexts', passageIds, showsDiacritics], async (packReader) => {
    const texts = await readPassageTexts(packReader, passageIds);
    return Object.fromEntries(passageIds.map((id) => [id, formatVerse(texts[id])]));
  });
  return query.isLoadingError ? NO_TEXTS : query.data;
}
