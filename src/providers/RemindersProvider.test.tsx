import { act, fireEvent, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { useChurchModeStore } from '@/store/churchMode';
import { replaceStoreEntries } from '@/store/persistence/database';
import { remindersStore } from '@/store/reminders/reminders';
import { createFakePackReader } from '../../dev/fakes/fakePackSource';
import {
  createPreferenceEntries,
  createReminder,
  createReminderEntries,
  createSixDayReminders,
} from '../../dev/testing/reminderFixtures';
import { renderApp } from '../../dev/testing/renderApp';
import { waitForScheduleSync } from '../../dev/testing/waitForScheduleSync';

const entries = createReminderEntries([createReminder()]);

async function renderSyncedApp(options = { entries }) {
  const services = await renderApp('settings/notifications', options);
  await waitForScheduleSync();
  return services;
}

async function returnToForeground() {
  const listeners = AppState.addEventListener.mock.calls.map(([, listener]) => listener);
  await act(async () => listeners.forEach((listener) => listener('active')));
  await waitForScheduleSync();
}

async function restoreReminders(reminders) {
  const settingsById = Object.fromEntries(reminders.map(({ id, ...settings }) => [id, settings]));
  await act(() => replaceStoreEntries(new Map([[remindersStore, settingsById]])));
}

beforeEach(() => AppState.addEventListener.mockClear());

it('does no scheduling or widget work before the first screen has loaded', async () => {
  const packReader = { ...createFakePackReader({}), readJson: jest.fn(() => new Promise(() => {})) };
  await renderApp('', { entries, serviceOverrides: { packReader } });

  await waitForScheduleSync();

  expect(packReader.readJson).not.toHaveBeenCalledWith('bible', 'daily_verses');
});

it('submits every notification again on a return to the foreground', async () => {
  const { notifications } = await renderSyncedApp();
  jest.spyOn(notifications, 'scheduleNotification');

  await returnToForeground();

  expect(notifications.scheduleNotification).toHaveBeenCalledTimes(1);
});

it('moves the daily verses and the widgets forward on a return weeks later', async () => {
  const { notifications, widgets } = await renderSyncedApp({
    entries: createPreferenceEntries({ verseTime: '07:00' }),
  });

  jest.setSystemTime(new Date('2040-03-01T06:00'));
  await returnToForeground();

  expect((await notifications.listScheduledIds())[0]).toBe('dailyVerse/2040-03-01');
  expect(widgets.entries[0].date).toBe('2040-03-01');
});

it('reschedules after a restore, with no restart', async () => {
  const { notifications } = await renderSyncedApp();

  await restoreReminders([createReminder({ id: 'b', kind: 'verse', verseRef: '64.1.2' })]);
  await waitForScheduleSync();

  expect([...notifications.scheduledById.values()]).toMatchObject([
    { id: 'reminder/b/daily', body: 'نص 64.1.2' },
  ]);
});

it('says so when a restored set does not fit', async () => {
  await renderSyncedApp();

  await restoreReminders(createSixDayReminders(10));

  expect(screen.getByText('تذكيراتك أكثر مما يحفظه هذا الهاتف، فلن يصلك منها تذكيران.')).toBeOnTheScreen();
});

it('cancels the reminders of a kind that is switched off', async () => {
  const { notifications } = await renderSyncedApp();

  fireEvent.press(screen.getByRole('switch', { name: 'تذكيرات الصلاة' }));
  await waitForScheduleSync();

  expect(await notifications.listScheduledIds()).toEqual([]);
});

it('schedules reminders when the Bible cannot be read', async () => {
  const { notifications } = await renderSyncedApp({
    entries,
    serviceOverrides: { packReader: createFakePackReader({}) },
  });

  expect(await notifications.listScheduledIds()).toEqual(['reminder/a/daily']);
});

it('reports a failure to schedule', async () => {
  const { notifications } = await renderSyncedApp();
  jest.spyOn(console, 'warn').mockImplementation();
  jest.spyOn(notifications, 'scheduleNotification').mockRejectedValue(new Error('refused'));

  await returnToForeground();

  expect(screen.getByText('تعذّر ضبط بعض التنبيهات على الهاتف.')).toBeOnTheScreen();
});

it('mutes notifications while church mode is on screen', async () => {
  const { notifications } = await renderSyncedApp();

  act(() => useChurchModeStore.setState({ isOnScreen: true }));

  expect(notifications.isMuted).toBe(true);
});
