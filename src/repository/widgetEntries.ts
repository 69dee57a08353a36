import { getDailyVerse } from '@/lib/bible/dailyVerse';
import { formatPassageId } from '@/lib/bible/passage';
import type { IsoDate } from '@/lib/dates/isoDate';
import { MissingPackError } from '@/lib/packs/manifest';
import type { PassageTexts } from '@/lib/reminders/notificationContent';
import { listUpcomingDates } from '@/lib/reminders/notificationPlan';
import { buildWidgetEntry, type WidgetEntry } from '@/lib/widgets/widgetContent';
import type { PackReader } from '@/services/packReader';
import { loadDaySummary } from './daySummary';

/** A build without the Synaxarium or the lectionary gets an entry with no saint and no Gospel. */
export async function loadWidgetEntry(
  packReader: PackReader,
  date: IsoDate,
  verseText?: string,
): Promise<WidgetEntry> {
  try {
    const { saintTitle, gospelReference } = await loadDaySummary(packReader, date);
    return buildWidgetEntry(date, { verseText, saintTitle, gospelReference });
  } catch (error) {
    if (error instanceof MissingPackError) return buildWidgetEntry(date, { verseText });
    throw error;
  }
}

/** Loads one day at a time, so that the interface can respond between file reads. */
export async function loadUpcomingWidgetEntries(
  packReader: PackReader,
  currentDate: IsoDate,
  passageTexts: PassageTexts,
): Promise<WidgetEntry[]> {
  const entries: WidgetEntry[] = [];
  for (const date of listUpcomingDates(currentDate)) {
    entries.push(await loadWidgetEntry(packReader, date, passageTexts[formatPassageId(getDailyVerse(date))]));
  }
  return entries;
}
