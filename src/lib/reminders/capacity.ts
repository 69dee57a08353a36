import { isEveryDay, listActiveWeekdays, type Reminder } from './reminder';

/** Slots that reminders never take, so that the daily verse outlasts two weeks without a launch. */
const RESERVED_VERSE_SLOT_COUNT = 15;

export type SlotShortage = { requiredCount: number; availableCount: number };

/** A slot is one scheduled notification. A weekday set needs a repeating notification for each day. */
function countSlots(reminder: Reminder): number {
  if (!reminder.enabled) return 0;
  return isEveryDay(reminder) ? 1 : listActiveWeekdays(reminder).length;
}

/**
 * Returns the enabled reminders that find no room, as after restoring the backup of a phone with a higher
 * limit. Earlier reminders have priority, and a reminder gets all of its days or none.
 */
export function findExcessReminderIds(reminders: Reminder[], maxScheduledCount: number): Set<string> {
  const excessIds = new Set<string>();
  let availableCount = maxScheduledCount - RESERVED_VERSE_SLOT_COUNT;
  for (const reminder of reminders) {
    const requiredCount = countSlots(reminder);
    if (requiredCount > availableCount) excessIds.add(reminder.id);
    else availableCount -= requiredCount;
  }
  return excessIds;
}

/** Returns why `candidate` cannot be saved without displacing one of `reminders`, or undefined if it can. */
export function findSlotShortage(
  candidate: Reminder,
  reminders: Reminder[],
  maxScheduledCount: number,
): SlotShortage | undefined {
  const excessIds = findExcessReminderIds(reminders, maxScheduledCount);
  const usedCount = reminders
    .filter(({ id }) => id !== candidate.id && !excessIds.has(id))
    .reduce((sum, reminder) => sum + countSlots(reminder), 0);
  const availableCount = maxScheduledCount - RESERVED_VERSE_SLOT_COUNT - usedCount;
  const requiredCount = countSlots(candidate);
  return requiredCount > availableCount ? { requiredCount, availableCount } : undefined;
}
