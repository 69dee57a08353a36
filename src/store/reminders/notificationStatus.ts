import { create } from 'zustand';
import type { NotificationPermission } from '@/services/reminders/notifications';

type NotificationStatus = {
  /** Null until the platform has answered. */
  permission: NotificationPermission | null;
  /** Since launch. `permission` cannot tell, because Android reports `denied` before the first request. */
  hasRequestedPermission: boolean;
  /** Each increment schedules every notification again. */
  scheduleRevision: number;
  hasSchedulingFailed: boolean;
};

export const useNotificationStatusStore = create<NotificationStatus>(() => ({
  permission: null,
  hasRequestedPermission: false,
  scheduleRevision: 0,
  hasSchedulingFailed: false,
}));

export function invalidateSchedule(): void {
  useNotificationStatusStore.setState(({ scheduleRevision }) => ({ scheduleRevision: scheduleRevision + 1 }));
}

/** Also reschedules, because iOS can refuse the requests that were made without permission. */
export function recordPermission(permission: NotificationPermission): void {
  useNotificationStatusStore.setState({ permission });
  invalidateSchedule();
}

export function useAreNotificationsOff(): boolean {
  return useNotificationStatusStore(({ permission }) => permission !== null && permission !== 'granted');
}
