import type { AppNotification, NotificationTrigger } from '@/lib/reminders/notification';
import { getNextOccurrence } from '@/lib/reminders/reminder';
import type { NotificationPermission, Notifications } from '@/services/reminders/notifications';
import { createFakeNotifications } from '../../fakes/reminders/fakeNotifications';
import { playBells, showBanner } from './notificationBanner';

const PERMISSION_KEY = 'preview/notificationPermission';
const DELIVERY_INTERVAL_MS = 1000;

function readPermission(): NotificationPermission {
  return (localStorage.getItem(PERMISSION_KEY) as NotificationPermission | null) ?? 'granted';
}

/** A browser dialog stands in for the system's prompt and for its settings screen. */
function promptForPermission(): void {
  localStorage.setItem(PERMISSION_KEY, confirm('السماح لمنجلية بإرسال الإشعارات؟') ? 'granted' : 'denied');
}

/** Delivers notifications while the page is open. End-to-end tests read `window.previewNotifications`. */
export function createPreviewNotifications(): Notifications {
  const notifications = createFakeNotifications({
    getPermission: async () => readPermission(),
    async requestPermission() {
      if (readPermission() === 'undetermined') promptForPermission();
      return readPermission();
    },
    async openSettings() {
      promptForPermission();
      // `AppState` reports this event as a return to the foreground.
      document.dispatchEvent(new Event('visibilitychange'));
    },
    openExactAlarmSettings: async () => alert('يفتح الهاتف هنا إعداد «المنبهات والتذكيرات».'),
    showNotification: async (notification) => deliverNotification(notification),
  });

  function deliverNotification(notification: AppNotification): void {
    if (readPermission() !== 'granted') return;
    showBanner(notification, () => notification.link && notifications.emitTap(notification.link));
    if (notification.channel === 'bells' && !notifications.isMuted) playBells();
  }

  let lastCheckTime = new Date();
  setInterval(() => {
    const now = new Date();
    for (const notification of notifications.scheduledById.values()) {
      const triggerTime = getNextTriggerTime(notification.trigger, lastCheckTime);
      if (triggerTime && triggerTime <= now) deliverNotification(notification);
    }
    lastCheckTime = now;
  }, DELIVERY_INTERVAL_MS);

  Object.assign(window, { previewNotifications: notifications });
  return notifications;
}

/** Returns the first instant after `instant` at which `trigger` fires, if there is one. */
function getNextTriggerTime(trigger: NotificationTrigger, instant: Date): Date | undefined {
  if (trigger.type === 'once')
    return trigger.timestamp > instant.getTime() ? new Date(trigger.timestamp) : undefined;

  const weekdays = trigger.type === 'weekly' ? [trigger.weekday] : [];
  return getNextOccurrence({ time: trigger.time, repeat: trigger.type, weekdays }, instant);
}
