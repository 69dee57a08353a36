import { startActivityAsync } from 'expo-intent-launcher';
import * as ExpoNotifications from 'expo-notifications';
import { Platform } from 'react-native';
import { createNotifications } from './notifications';

const isAndroid = Platform.OS === 'android';
const notification = { id: 'a', channel: 'message', title: 'عنوان', body: 'نص', link: 'inbox' };

function createResponse(data) {
  return { notification: { request: { content: { data } } } };
}

beforeEach(() => jest.clearAllMocks());

it("has the platform's limit", () => {
  expect(createNotifications().maxScheduledCount).toBe(isAndroid ? 450 : 64);
});

it('schedules a daily notification with a repeating trigger', async () => {
  await createNotifications().scheduleNotification({
    ...notification,
    channel: 'device',
    trigger: { type: 'daily', time: '00:05' },
  });

  expect(ExpoNotifications.scheduleNotificationAsync.mock.lastCall[0].trigger).toEqual({
    type: 'daily',
    hour: 0,
    minute: 5,
    channelId: isAndroid ? 'device' : undefined,
  });
});

it('shows a notification at once on its channel', async () => {
  await createNotifications().showNotification(notification);

  expect(ExpoNotifications.scheduleNotificationAsync).toHaveBeenCalledWith({
    identifier: 'a',
    content: { title: 'عنوان', body: 'نص', sound: true, data: { link: 'inbox' } },
    trigger: { channelId: 'message' },
  });
});

it("reports no permission while the app's switch is off in the system settings", async () => {
  ExpoNotifications.getPermissionsAsync.mockResolvedValueOnce({ status: 'denied', granted: true });

  expect(await createNotifications().getPermission()).toBe('denied');
});

it('does not ask for the badge, which the app never sets', async () => {
  await createNotifications().requestPermission();

  expect(ExpoNotifications.requestPermissionsAsync).toHaveBeenCalledWith({
    ios: { allowAlert: true, allowSound: true },
  });
});

it.each([true, false])('shows a foreground notification when isMuted is %s', async (isMuted) => {
  createNotifications().setForegroundBehavior({ isMuted });

  const [{ handleNotification }] = ExpoNotifications.setNotificationHandler.mock.lastCall;
  expect(await handleNotification()).toMatchObject({ shouldShowBanner: true, shouldPlaySound: !isMuted });
});

it('reports a tap while the app runs', () => {
  const listener = jest.fn();
  createNotifications().subscribeToTaps(listener);

  ExpoNotifications.addNotificationResponseReceivedListener.mock.lastCall[0](
    createResponse({ link: 'inbox' }),
  );

  expect(listener).toHaveBeenCalledWith('inbox');
});

it('clears the tap that launched the app, so that it opens once', () => {
  ExpoNotifications.getLastNotificationResponse.mockReturnValueOnce(createResponse({ link: 'inbox' }));

  createNotifications().subscribeToTaps(jest.fn());

  expect(ExpoNotifications.clearLastNotificationResponse).toHaveBeenCalled();
});

it('ignores a tap on a notification without a link', () => {
  const listener = jest.fn();
  ExpoNotifications.getLastNotificationResponse.mockReturnValueOnce(createResponse({}));

  createNotifications().subscribeToTaps(listener);

  expect(listener).not.toHaveBeenCalled();
});

if (isAndroid) {
  it("opens the app's exact alarm setting from Android 12", async () => {
    jest.spyOn(Platform, 'Version', 'get').mockReturnValue(31);

    await createNotifications().openExactAlarmSettings();

    expect(startActivityAsync).toHaveBeenCalledWith('android.settings.REQUEST_SCHEDULE_EXACT_ALARM', {
      data: 'package:org.mangaleya.app',
    });
  });

  it('has no exact alarm setting before Android 12', () => {
    jest.spyOn(Platform, 'Version', 'get').mockReturnValue(30);

    expect(createNotifications().openExactAlarmSettings).toBeUndefined();
  });
}
