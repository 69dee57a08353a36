import type { AppNotification, ScheduledNotification } from '@/lib/reminders/notification';

export type NotificationPermission = 'granted' | 'denied' | 'undetermined';

export type Notifications = {
  /** The most notifications that the platform keeps scheduled for one app. */
  maxScheduledCount: number;
  getPermission(): Promise<NotificationPermission>;
  /** Shows the system prompt if the platform still allows one. */
  requestPermission(): Promise<NotificationPermission>;
  openSettings(): Promise<void>;
  /** Absent where alarms are always exact. */
  openExactAlarmSettings?(): Promise<void>;
  listScheduledIds(): Promise<string[]>;
  scheduleNotification(notification: ScheduledNotification): Promise<void>;
  cancelNotification(id: string): Promise<void>;
  showNotification(notification: AppNotification): Promise<void>;
  /** Until the first call, a notification that arrives while the app is on screen is not shown. */
  setForegroundBehavior(behavior: { isMuted: boolean }): void;
  /** Also reports, once, the tap that launched the app. Returns a function that unsubscribes. */
  subscribeToTaps(listener: (link: string) => void): () => void;
};
