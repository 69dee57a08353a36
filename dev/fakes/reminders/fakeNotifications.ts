import type { AppNotification, ScheduledNotification } from '@/lib/reminders/notification';
import type { NotificationPermission, Notifications } from '@/services/reminders/notifications';

export type FakeNotifications = Notifications & {
  permission: NotificationPermission;
  isMuted: boolean;
  scheduledById: Map<string, ScheduledNotification>;
  shownNotifications: AppNotification[];
  emitTap(link: string): void;
};

/** Keeps notifications in memory, with the limit of iOS. */
export function createFakeNotifications(overrides: Partial<FakeNotifications> = {}): FakeNotifications {
  const tapListeners = new Set<(link: string) => void>();
  const fake: FakeNotifications = {
    permission: 'granted',
    isMuted: false,
    scheduledById: new Map(),
    shownNotifications: [],
    emitTap: (link) => tapListeners.forEach((listener) => listener(link)),
    maxScheduledCount: 64,
    getPermission: async () => fake.permission,
    requestPermission: async () => fake.permission,
    openSettings: async () => {},
    listScheduledIds: async () => [...fake.scheduledById.keys()],
    async scheduleNotification(notification) {
      fake.scheduledById.set(notification.id, notification);
      if (fake.scheduledById.size > fake.maxScheduledCount) {
        throw new RangeError(`"${notification.id}" exceeds maxScheduledCount of ${fake.maxScheduledCount}`);
      }
    },
    async cancelNotification(id) {
      fake.scheduledById.delete(id);
    },
    async showNotification(notification) {
      fake.shownNotifications.push(notification);
    },
    setForegroundBehavior({ isMuted }) {
      fake.isMuted = isMuted;
    },
    subscribeToTaps(listener) {
      tapListeners.add(listener);
      return () => tapListeners.delete(listener);
    },
    ...overrides,
  };
  return fake;
}
