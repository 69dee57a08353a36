import { z } from 'zod';
import { passageIdSchema } from '../bible/passageIdSchema';
import { addDaysToIsoDate, getLocalIsoDate } from '../dates/isoDate';
import { HOUR_IDS, HOURS } from '../liturgy/hours';
import { clockTimeSchema, getLocalInstant } from './clockTime';

export const MAX_TITLE_LENGTH = 60;

export const REMINDER_SOUNDS = ['bells', 'device', 'silent'] as const;

/** 0 is Sunday. */
const ALL_WEEKDAYS = [0, 1, 2, 3, 4, 5, 6];

export const alertSchema = z.object({
  time: clockTimeSchema,
  repeat: z.enum(['daily', 'weekly']),
  /** Ignored while `repeat` is daily. */
  weekdays: z.array(z.literal(ALL_WEEKDAYS)),
  sound: z.enum(REMINDER_SOUNDS),
});

export type Recurrence = Omit<z.infer<typeof alertSchema>, 'sound'>;

const baseSchema = alertSchema.extend({ enabled: z.boolean() });

export const reminderSettingsSchema = z
  .discriminatedUnion('kind', [
    baseSchema.extend({ kind: z.literal('prayer'), title: z.string().max(MAX_TITLE_LENGTH) }),
    baseSchema.extend({ kind: z.literal('hour'), hourId: z.enum(HOUR_IDS) }),
    baseSchema.extend({ kind: z.literal('verse'), verseRef: passageIdSchema }),
  ])
  .refine((settings) => listActiveWeekdays(settings).length > 0);

/** The stored form of a reminder. Its id is the key of its entry. */
export type ReminderSettings = z.infer<typeof reminderSettingsSchema>;

export type Reminder = ReminderSettings & { id: string };

export type ReminderSound = Reminder['sound'];

/** The seven hours, switched off. A stored entry with the same id overrides one. */
const PRESET_REMINDERS: Reminder[] = HOUR_IDS.map((hourId) => ({
  id: hourId,
  kind: 'hour',
  hourId,
  time: HOURS[hourId].defaultTime,
  repeat: 'daily',
  weekdays: [],
  sound: 'bells',
  enabled: false,
}));

export function isPresetReminder({ id }: Reminder): boolean {
  return PRESET_REMINDERS.some((preset) => preset.id === id);
}

/** Returns the seven hours in the Agpeya's order, then the user's own reminders by time. */
export function listReminders(settingsById: Record<string, ReminderSettings>): Reminder[] {
  const presets = PRESET_REMINDERS.map((preset) => ({ ...preset, ...settingsById[preset.id] }));
  const customReminders = Object.entries(settingsById)
    .map(([id, settings]) => ({ ...settings, id }))
    .filter((reminder) => !isPresetReminder(reminder))
    .sort((first, second) => (first.time + first.id < second.time + second.id ? -1 : 1));
  return [...presets, ...customReminders];
}

/** Returns each weekday once, in order. */
export function listActiveWeekdays({ repeat, weekdays }: Recurrence): number[] {
  return repeat === 'daily' ? ALL_WEEKDAYS : ALL_WEEKDAYS.filter((weekday) => weekdays.includes(weekday));
}

export function isEveryDay(recurrence: Recurrence): boolean {
  return listActiveWeekdays(recurrence).length === ALL_WEEKDAYS.length;
}

export function getNextOccurrence(recurrence: Recurrence, now: Date): Date {
  const currentDate = getLocalIsoDate(now);
  const hasPassedToday = getLocalInstant(currentDate, recurrence.time) <= now;
  const dayOffsets = listActiveWeekdays(recurrence)
    .map((weekday) => (weekday - now.getDay() + 7) % 7)
    .map((dayOffset) => (dayOffset === 0 && hasPassedToday ? 7 : dayOffset));
  return getLocalInstant(addDaysToIsoDate(currentDate, Math.min(...dayOffsets)), recurrence.time);
}
