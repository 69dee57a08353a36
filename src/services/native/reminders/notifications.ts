import { ActivityAction, startActivityAsync } from 'expo-intent-launcher';
import {
  addNotificationResponseReceivedListener,
  cancelScheduledNotificationAsync,
  clearLastNotificationResponse,
  getAllScheduledNotificationsAsync,
  getLastNotificationResponse,
  getPermissionsAsync,
  type NotificationResponse,
  type NotificationTriggerInput,
  requestPermissionsAsync,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
  setNotificationHandler,
} from 'expo-notifications';
import { Linking, Platform } from 'react-native';
import { type AppNotification, NOTIFICATION_CHANNELS } from '@/lib/reminders/notification';
import appConfig from '../../../../app.json';
import type { Notifications } from '../../reminders/notifications';
import { buildChannel, buildContent, buildTrigger } from './notificationRequests';

const IOS_MAX_SCHEDULED_COUNT = 64;

/** Android throws at 500 alarms for one app, and libraries set a few of their own. */
const ANDROID_MAX_SCHEDULED_COUNT = 450;

const EXACT_ALARM_SETTING_API_LEVEL = 31;

export function createNotifications(): Notifications {
  const hasExactAlarmSetting = Platform.OS === 'android' && Platform.Version >= EXACT_ALARM_SETTING_API_LEVEL;
  let needsChannels = Platform.OS === 'android';

  async function ensureChannels(): Promise<void> {
    if (!needsChannels) return;
    await Promise.all(NOTIFICATION_CHANNELS.map((id) => setNotificationChannelAsync(id, buildChannel(id))));
    needsChannels = false;
  }

  async function submitRequest(
    notification: AppNotification,
    trigger: NotificationTriggerInput,
  ): Promise<void> {
    await ensureChannels();
    await scheduleNotificationAsync({
      identifier: notification.id,
      content: buildContent(notification),
      trigger,
    });
  }

  return {
    maxScheduledCount: Platform.OS === 'ios' ? IOS_MAX_SCHEDULED_COUNT : ANDROID_MAX_SCHEDULED_COUNT,
    // On Android only `status`, and not `granted`, reflects the app's switch in the system settings.
    getPermission: async () => (await getPermissionsAsync()).status,
    async requestPermission() {
      // Android 13 can withhold the prompt from an app that has no channel.
      await ensureChannels();
      return (await requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } })).status;
    },
    openSettings: () => Linking.openSettings(),
    openExactAlarmSettings: hasExactAlarmSetting ? openExactAlarmSettings : undefined,
    listScheduledIds: async () =>
      (await getAllScheduledNotificationsAsync()).map(({ identifier }) => identifier),
    scheduleNotification: (notification) => submitRequest(notification, buildTrigger(notification)),
    cancelNotification: (id) => cancelScheduledNotificationAsync(id),
    // A trigger that has only a channel fires at once on both platforms.
    showNotification: (notification) => submitRequest(notification, { channelId: notification.channel }),
    setForegroundBehavior,
    subscribeToTaps,
  };
}

async function openExactAlarmSettings(): Promise<void> {
  await startActivityAsync(ActivityAction.REQUEST_SCHEDULE_EXACT_ALARM, {
    data: `package:${appConfig.expo.android.package}`,
  });
}

function setForegroundBehavior({ isMuted }: { isMuted: boolean }): void {
  setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: !isMuted,
      shouldSetBadge: false,
    }),
  });
}

function subscribeToTaps(listener: (link: string) => void): () => void {
  function handleResponse(response: NotificationResponse): void {
    // The native module keeps the last response, which the next subscriber would otherwise open again.
    clearLastNotificationResponse();
    const link = response.notification.request.content.data?.link;
    if (typeof link === 'string') listener(link);
  }

  const subscription = addNotificationResponseReceivedListener(handleResponse);
  const launchResponse = getLastNotificationResponse();
  if (launchResponse) handleResponse(launchResponse);
  return () => subscription.remove();
}
