import { act, fireEvent, screen } from '@testing-library/react-native';
import * as ExpoNotifications from 'expo-notifications';
import { NativeModules, Platform } from 'react-native';
import { createReminder, createReminderEntries } from '../../../../dev/testing/reminderFixtures';
import { renderApp } from '../../../../dev/testing/renderApp';
import { setTimeZone } from '../../../../dev/testing/timeZone';
import { waitForScheduleSync } from '../../../../dev/testing/waitForScheduleSync';
import { createNativeReminderServices } from '.';

function renderPhoneApp(path, entries) {
  return renderApp(path, { entries, serviceOverrides: createNativeReminderServices() });
}

/** The picker is set to UTC, so it answers with that time of day in UTC. */
async function pickTime(label, time) {
  const timestamp = Date.parse(`2000-01-01T${time}Z`);
  if (Platform.OS === 'ios') {
    fireEvent(screen.getByLabelText(label), 'change', { nativeEvent: { timestamp } });
    return;
  }
  NativeModules.RNCTimePicker.open.mockResolvedValueOnce({
    action: 'timeSetAction',
    timestamp,
    utcOffset: 0,
  });
  await act(async () => fireEvent.press(screen.getByLabelText(label)));
}

async function listRequests() {
  await waitForScheduleSync();
  return ExpoNotifications.getAllScheduledNotificationsAsync();
}

function findChannel(channelId) {
  return ExpoNotifications.setNotificationChannelAsync.mock.calls.find(([id]) => id === channelId)?.[1];
}

beforeEach(async () => {
  setTimeZone('Africa/Cairo');
  await ExpoNotifications.cancelAllScheduledNotificationsAsync();
});

it("acceptance 4: a verse time two minutes ahead schedules Home's verse", async () => {
  await renderPhoneApp('reminders');
  jest.setSystemTime(new Date('2027-01-07T09:00+02:00'));
  await act(() => jest.advanceTimersByTimeAsync(15_000));

  fireEvent.press(screen.getByRole('switch', { name: 'إشعار آية اليوم' }));
  await pickTime('موعد الآية', '09:02');
  fireEvent.press(screen.getByLabelText('رجوع'));

  const request = (await listRequests()).find(({ identifier }) => identifier === 'dailyVerse/2027-01-07');
  const homeVerse = screen.getByTestId('verse-card-text').props.children;
  expect(request.content).toMatchObject({
    title: 'آية اليوم',
    body: expect.stringContaining(`${homeVerse}\n`),
    sound: true,
  });
  expect(request.trigger).toEqual(
    Platform.select({
      ios: { type: 'calendar', year: 2027, month: 1, day: 7, hour: 9, minute: 2, repeats: false },
      android: { type: 'date', date: Date.parse('2027-01-07T09:02+02:00'), channelId: 'dailyVerse' },
    }),
  );
  expect(findChannel('dailyVerse')).toEqual(
    Platform.select({
      android: {
        name: 'آية اليوم',
        importance: ExpoNotifications.AndroidImportance.HIGH,
        enableVibrate: true,
      },
    }),
  );
});

it('acceptance 12: a weekly Sunday reminder is scheduled only on Sundays, with the bells', async () => {
  await renderPhoneApp('reminders/new');

  await pickTime('الموعد', '07:30');
  fireEvent.press(screen.getByLabelText('أيام محددة'));
  fireEvent.press(screen.getByLabelText('الأحد'));
  fireEvent.press(screen.getByLabelText('أجراس الكنيسة'));
  fireEvent.press(screen.getByLabelText('حفظ'));

  expect(await listRequests()).toEqual([
    {
      identifier: expect.any(String),
      content: {
        title: 'وقت الصلاة',
        body: 'حان موعد صلاتك.',
        sound: 'church_bells.wav',
        data: { link: 'agpeya' },
      },
      trigger: {
        type: 'weekly',
        weekday: 1,
        hour: 7,
        minute: 30,
        channelId: Platform.select({ android: 'bells' }),
      },
    },
  ]);
  expect(findChannel('bells')).toEqual(
    Platform.select({
      android: {
        name: 'تذكيرات بأجراس الكنيسة',
        importance: ExpoNotifications.AndroidImportance.HIGH,
        enableVibrate: true,
        sound: 'church_bells.wav',
      },
    }),
  );
});

it('is silent after the sound changes from bells to silent', async () => {
  await renderPhoneApp('reminders/a', createReminderEntries([createReminder({ sound: 'bells' })]));
  await waitForScheduleSync();

  fireEvent.press(screen.getByLabelText('صامت'));
  fireEvent.press(screen.getByLabelText('حفظ'));

  const requests = await listRequests();
  expect(requests).toMatchObject([{ content: { sound: false } }]);
  expect(findChannel(requests[0].trigger.channelId)?.sound).toBe(
    Platform.OS === 'android' ? null : undefined,
  );
});

it('opens the verse of the notification that launched the app', async () => {
  ExpoNotifications.getLastNotificationResponse.mockReturnValueOnce({
    notification: { request: { content: { data: { link: 'passage/64.1.2' } } } },
  });

  await renderPhoneApp('');

  expect(await screen.findByText(/نص 64\.1\.2/)).toBeOnTheScreen();
});
