import { notificationStrings } from '@/constants/strings/notifications';
import { getDailyVerse } from '../bible/dailyVerse';
import { formatPassageId } from '../bible/passage';
import { addDaysToIsoDate, getLocalIsoDate, type IsoDate } from '../dates/isoDate';
import { findExcessReminderIds } from './capacity';
import { getLocalInstant } from './clockTime';
import type { ScheduledNotification } from './notification';
import { buildDailyVerseContent, buildReminderContent, type PassageTexts } from './notificationContent';
import type { NotificationPreferences } from './preferences';
import { isEveryDay, listActiveWeekdays, type Reminder } from './reminder';

/** How many days, today included, notifications and widgets are prepared for. */
const UPCOMING_DAY_COUNT = 60;

export type PlanInput = {
  reminders: Reminder[];
  preferences: NotificationPreferences;
  passageTexts: PassageTexts;
  maxScheduledCount: number;
  now: Date;
};

export function listUpcomingDates(currentDate: IsoDate): IsoDate[] {
  return Array.from({ length: UPCOMING_DAY_COUNT }, (_, dayOffset) =>
    addDaysToIsoDate(currentDate, dayOffset),
  );
}

/** Returns the ids of the passages whose text a plan made on `currentDate` can need. */
export function listPlannedPassageIds(reminders: Reminder[], currentDate: IsoDate): string[] {
  return [
    ...listUpcomingDates(currentDate).map((date) => formatPassageId(getDailyVerse(date))),
    ...reminders.flatMap((reminder) => (reminder.kind === 'verse' ? [reminder.verseRef] : [])),
  ];
}

/** Computes every notification that should be scheduled. Daily verses fill the slots that reminders leave. */
export function planNotifications(input: PlanInput): ScheduledNotification[] {
  const { reminders, preferences, passageTexts, maxScheduledCount } = input;
  const excessIds = findExcessReminderIds(reminders, maxScheduledCount);
  const reminderNotifications = reminders
    .filter(
      ({ id, kind, enabled }) => enabled && !excessIds.has(id) && !preferences.disabledKinds.includes(kind),
    )
    .flatMap((reminder) => planReminder(reminder, passageTexts));
  return [
    ...reminderNotifications,
    ...planDailyVerses(input, maxScheduledCount - reminderNotifications.length),
  ];
}

function planReminder(reminder: Reminder, passageTexts: PassageTexts): ScheduledNotification[] {
  const { id, time } = reminder;
  const content = buildReminderContent(reminder, passageTexts);
  if (isEveryDay(reminder))
    return [{ ...content, id: `reminder/${id}/daily`, trigger: { type: 'daily', time } }];

  return listActiveWeekdays(reminder).map((weekday) => ({
    ...content,
    id: `reminder/${id}/${weekday}`,
    trigger: { type: 'weekly', time, weekday },
  }));
}

/** A repeating notification cannot change its text, so each date has its own. */
function planDailyVerses(
  { preferences, passageTexts, now }: PlanInput,
  slotCount: number,
): ScheduledNotification[] {
  const { verseTime } = preferences;
  if (verseTime === null) return [];

  const occurrences = listUpcomingDates(getLocalIsoDate(now))
    .map((date) => ({ date, timestamp: getLocalInstant(date, verseTime).getTime() }))
    .filter(({ timestamp }) => timestamp > now.getTime())
    .slice(0, slotCount);

  return occurrences.map(({ date, timestamp }, index) => {
    const content = buildDailyVerseContent(getDailyVerse(date), passageTexts);
    const title = index === occurrences.length - 1 ? notificationStrings.lastVerseTitle : content.title;
    return { ...content, title, id: `dailyVerse/${date}`, trigger: { type: 'once', timestamp } };
  });
}
