import { z } from 'zod';
import { type ClockTime, clockTimeSchema } from './clockTime';

export const DEFAULT_VERSE_TIME: ClockTime = '07:00';

/** The kinds of reminder, and inbox messages. */
export const NOTIFICATION_KINDS = ['hour', 'prayer', 'verse', 'message'] as const;

export type NotificationKind = (typeof NOTIFICATION_KINDS)[number];

export const notificationPreferencesSchema = z.object({
  /** Null turns the daily verse off. */
  verseTime: clockTimeSchema.nullable(),
  disabledKinds: z.array(z.enum(NOTIFICATION_KINDS)),
});

export type NotificationPreferences = z.infer<typeof notificationPreferencesSchema>;

export const DEFAULT_NOTIFICATION_PREFERENCES: NotificationPreferences = {
  verseTime: null,
  disabledKinds: [],
};
