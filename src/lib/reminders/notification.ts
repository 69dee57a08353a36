import type { ClockTime } from './clockTime';

/** The expo-notifications plugin copies this file from `assets/sounds` into both native projects. */
export const BELLS_FILE_NAME = 'church_bells.wav';

/** A channel decides the sound. Android cannot change a channel's sound, so each reminder sound has its own. */
export const NOTIFICATION_CHANNELS = ['bells', 'device', 'silent', 'dailyVerse', 'message'] as const;

export type NotificationChannel = (typeof NOTIFICATION_CHANNELS)[number];

export type AppNotification = {
  /** A notification replaces an earlier one that has the same id. */
  id: string;
  channel: NotificationChannel;
  title: string;
  body: string;
  /** The deep link path that a tap opens, such as `passage/43.3.16`. Without one a tap opens the app. */
  link?: string;
};

/** `weekday` is 0 for Sunday through 6 for Saturday. */
export type NotificationTrigger =
  | { type: 'daily'; time: ClockTime }
  | { type: 'weekly'; time: ClockTime; weekday: number }
  | { type: 'once'; timestamp: number };

export type ScheduledNotification = AppNotification & { trigger: NotificationTrigger };
