import {
  AndroidImportance,
  type NotificationChannelInput,
  type NotificationContentInput,
  type NotificationTriggerInput,
  SchedulableTriggerInputTypes,
} from 'expo-notifications';
import { Platform } from 'react-native';
import { notificationStrings } from '@/constants/strings/notifications';
import { parseClockTime } from '@/lib/reminders/clockTime';
import {
  type AppNotification,
  BELLS_FILE_NAME,
  type NotificationChannel,
  type ScheduledNotification,
} from '@/lib/reminders/notification';

export function buildChannel(channel: NotificationChannel): NotificationChannelInput {
  const name = notificationStrings.channels[channel];
  if (channel === 'silent') {
    return { name, importance: AndroidImportance.DEFAULT, sound: null, enableVibrate: false };
  }

  // A channel without a `sound` key plays the device tone.
  const audibleChannel = { name, importance: AndroidImportance.HIGH, enableVibrate: true };
  return channel === 'bells' ? { ...audibleChannel, sound: BELLS_FILE_NAME } : audibleChannel;
}

/** iOS takes the sound from the content, where `true` is the device tone and only `false` is silence. */
export function buildContent({ title, body, link, channel }: AppNotification): NotificationContentInput {
  const sound = channel === 'bells' ? BELLS_FILE_NAME : channel !== 'silent';
  return { title, body, sound, data: link ? { link } : {} };
}

export function buildTrigger({ trigger, channel }: ScheduledNotification): NotificationTriggerInput {
  const { CALENDAR, DAILY, DATE, WEEKLY } = SchedulableTriggerInputTypes;
  const channelFields = Platform.OS === 'android' ? { channelId: channel } : {};

  if (trigger.type === 'daily') return { type: DAILY, ...parseClockTime(trigger.time), ...channelFields };
  if (trigger.type === 'weekly') {
    // Both platforms number Sunday as 1.
    return { type: WEEKLY, weekday: trigger.weekday + 1, ...parseClockTime(trigger.time), ...channelFields };
  }
  if (Platform.OS === 'android') return { type: DATE, date: trigger.timestamp, ...channelFields };

  // iOS converts DATE to an interval. CALENDAR follows the clock when the time zone changes.
  const instant = new Date(trigger.timestamp);
  return {
    type: CALENDAR,
    year: instant.getFullYear(),
    month: instant.getMonth() + 1,
    day: instant.getDate(),
    hour: instant.getHours(),
    minute: instant.getMinutes(),
    repeats: false,
  };
}
