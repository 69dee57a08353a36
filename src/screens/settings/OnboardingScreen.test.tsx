import { fireEvent, screen } from '@testing-library/react-native';
import { DEFAULT_SETTINGS } from '@/lib/settings/settings';
import { useNotificationStatusStore } from '@/store/reminders/notificationStatus';
import { createFakeNotifications } from '../../../dev/fakes/reminders/fakeNotifications';
import { renderApp } from '../../../dev/testing/renderApp';
import { waitForScheduleSync } from '../../../dev/testing/waitForScheduleSync';
import { FIXTURE_BYTES, FIXTURE_PASSPHRASE } from '../../../e2e/fixtures/backupFixture';

beforeEach(() => useNotificationStatusStore.setState(useNotificationStatusStore.getInitialState()));

function renderFirstLaunch() {
  const document = { sizeBytes: FIXTURE_BYTES.length, readText: async () => FIXTURE_BYTES.toString() };
  return renderApp('settings', {
    entries: { 'settings/value': DEFAULT_SETTINGS },
    serviceOverrides: {
      documentExchange: { pickDocument: async () => document },
      notifications: createFakeNotifications({
        permission: 'undetermined',
        requestPermission: jest.fn(async () => 'denied'),
      }),
    },
  });
}

async function restoreFixture() {
  fireEvent.press(screen.getByLabelText('لديّ نسخة احتياطية'));
  fireEvent.press(screen.getByLabelText('اختيار ملف النسخة'));
  fireEvent.changeText(await screen.findByLabelText('عبارة المرور'), FIXTURE_PASSPHRASE);
  fireEvent.press(await screen.findByRole('button', { name: 'فتح النسخة', disabled: false }));
  fireEvent.press(await screen.findByRole('button', { name: 'استبدال بياناتي', disabled: false }));
  await waitForScheduleSync();
}

it('asks for the notification permission after a restore', async () => {
  const { notifications } = await renderFirstLaunch();

  await restoreFixture();

  expect(notifications.requestPermission).toHaveBeenCalledTimes(1);
});

it('schedules the restored reminders without a restart', async () => {
  const { notifications } = await renderFirstLaunch();

  await restoreFixture();

  expect([...notifications.scheduledById.values()].map(({ title }) => title)).toContain('صلاة الأسرة');
});

it('returns from the restore step to the welcome step', async () => {
  await renderFirstLaunch();
  fireEvent.press(screen.getByLabelText('لديّ نسخة احتياطية'));

  fireEvent.press(screen.getByLabelText('رجوع'));

  expect(await screen.findByLabelText('ابدأ')).toBeOnTheScreen();
});

it('does not ask again after a refusal, even when the daily verse is switched off', async () => {
  const { notifications } = await renderFirstLaunch();
  fireEvent.press(screen.getByRole('switch', { name: 'إشعار آية اليوم' }));
  await screen.findByText('فتح الإعدادات');
  fireEvent.press(screen.getByRole('switch', { name: 'إشعار آية اليوم' }));

  fireEvent.press(screen.getByLabelText('ابدأ'));
  await waitForScheduleSync();

  expect(notifications.requestPermission).toHaveBeenCalledTimes(1);
});
