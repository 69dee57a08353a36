import { notificationStrings } from '@/constants/strings/notifications';
import { reminderStrings } from '@/constants/strings/reminders';
import type { AppNotification } from '@/lib/reminders/notification';
import type { ReminderSound } from '@/lib/reminders/reminder';
import { useServices } from '@/providers/ServicesProvider';
import { recordPermission, useNotificationStatusStore } from '@/store/reminders/notificationStatus';
import { showToast } from '@/store/toast';

type NotificationActions = {
  /** What turns notifications on: the system prompt until it has been answered, then the system settings. */
  enableAction: { label: string; onPress(): void };
  requestPermission(): void;
  openSettings(): void;
  openExactAlarmSettings?(): void;
  sendTestNotification(): void;
  previewSound(sound: ReminderSound): void;
};

function reportFailure(error: unknown): void {
  console.warn('notification action failed', error);
  showToast(notificationStrings.actionFailed);
}

/** The notification service with feedback for the user. */
export function useNotificationActions(): NotificationActions {
  const { notifications } = useServices();
  const { openExactAlarmSettings } = notifications;
  const permission = useNotificationStatusStore((status) => status.permission);

  async function ensurePermission(): Promise<boolean> {
    if (permission === 'granted') return true;
    useNotificationStatusStore.setState({ hasRequestedPermission: true });
    const answer = await notifications.requestPermission();
    recordPermission(answer);
    return answer === 'granted';
  }

  function requestPermission(): void {
    ensurePermission().catch(reportFailure);
  }

  function openSettings(): void {
    notifications.openSettings().catch(reportFailure);
  }

  const settingsAction = { label: notificationStrings.openSettings, onPress: openSettings };
  const promptAction = { label: notificationStrings.allow, onPress: requestPermission };

  // A real notification is the only way to play the device tone, and it has the volume of the reminder itself.
  async function showSample(content: Omit<AppNotification, 'id'>): Promise<void> {
    if (await ensurePermission()) await notifications.showNotification({ ...content, id: 'sample' });
    else showToast(notificationStrings.off, settingsAction);
  }

  return {
    enableAction: permission === 'undetermined' ? promptAction : settingsAction,
    requestPermission,
    openSettings,
    openExactAlarmSettings: openExactAlarmSettings && (() => openExactAlarmSettings().catch(reportFailure)),
    sendTestNotification() {
      const { testTitle: title, testBody: body } = notificationStrings;
      showSample({ channel: 'device', title, body }).catch(reportFailure);
    },
    previewSound(sound) {
      const title = reminderStrings.sounds[sound];
      showSample({ channel: sound, title, body: notificationStrings.soundPreviewBody }).catch(reportFailure);
    },
  };
}
