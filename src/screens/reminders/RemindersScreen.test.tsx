import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { remindersStore } from '@/store/reminders/reminders';
import { createFakeNotifications } from '../../../dev/fakes/reminders/fakeNotifications';
import {
  createReminder,
  createReminderEntries,
  createSixDayReminders,
} from '../../../dev/testing/reminderFixtures';
import { renderApp } from '../../../dev/testing/renderApp';

function pressControls(...labels) {
  labels.forEach((label) => fireEvent.press(screen.getByLabelText(label)));
}

it('stores one reminder when Save is pressed twice', async () => {
  await renderApp('reminders/new');

  pressControls('حفظ', 'حفظ');

  await screen.findByText('حُفظ التذكير');
  expect(Object.keys(remindersStore.state.getState())).toHaveLength(1);
});

it('refuses to save a reminder that does not fit, with the reason', async () => {
  await renderApp('reminders/new', { entries: createReminderEntries(createSixDayReminders(8)) });

  pressControls('أيام محددة', 'الأربعاء', 'الجمعة', 'حفظ');

  await screen.findByText(/يحتاج إلى ٢ من التنبيهات التي يحفظها الهاتف، والباقي منها ١/);
  expect(Object.keys(remindersStore.state.getState())).toHaveLength(8);
});

it('refuses to switch on a reminder that does not fit, with the reason', async () => {
  const disabledReminder = createReminder({ id: 'b', title: 'سحر', time: '04:00', enabled: false });
  await renderApp('reminders', {
    entries: createReminderEntries([...createSixDayReminders(8), createReminder(), disabledReminder]),
  });

  fireEvent.press(await screen.findByRole('switch', { name: 'سحر' }));

  await screen.findByText(/بلغت أقصى عدد من التنبيهات/);
  expect(remindersStore.getEntry('b').enabled).toBe(false);
});

it('marks the row of a restored reminder that has no room', async () => {
  await renderApp('reminders', {
    entries: createReminderEntries(createSixDayReminders(2)),
    serviceOverrides: { notifications: createFakeNotifications({ maxScheduledCount: 21 }) },
  });

  expect(await screen.findAllByText('لا يتسع له الهاتف')).toHaveLength(1);
});

it('restores a deleted reminder with Undo', async () => {
  await renderApp('reminders/a', { entries: createReminderEntries([createReminder({ time: '05:15' })]) });
  pressControls('حذف');

  fireEvent.press(await screen.findByLabelText('تراجع'));

  expect(remindersStore.getEntry('a').time).toBe('05:15');
});

it('asks before leaving an edited reminder', async () => {
  await renderApp('reminders/prime');

  pressControls('صامت', 'رجوع');

  expect(await screen.findByText('تجاهل التغييرات؟')).toBeOnTheScreen();
});

it('previews a sound on its own channel', async () => {
  const { notifications } = await renderApp('reminders/prime');

  pressControls('تجربة أجراس الكنيسة');

  await waitFor(() => expect(notifications.shownNotifications).toMatchObject([{ channel: 'bells' }]));
});

it.each(['reminders/unknown', 'reminders/new?passageId=43.22'])('shows Not found for %s', async (path) => {
  await renderApp(path);

  expect(screen.getByText('لم نجد ما تبحث عنه')).toBeOnTheScreen();
});
