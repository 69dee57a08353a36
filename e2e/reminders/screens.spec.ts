import { expect } from '@playwright/test';
import {
  createPreferenceEntries,
  createReminder,
  createReminderEntries,
  createSixDayReminders,
} from '../../dev/testing/reminderFixtures';
import { openApp, seedStorage } from '../support/app';
import { auditScreens } from '../support/screenAudit';

const REMINDERS = [
  createReminder({ title: 'صلاة الأسرة', repeat: 'weekly', weekdays: [3, 5] }),
  createReminder({ id: 'b', kind: 'verse', verseRef: '46.13.4-7', time: '13:30' }),
  createReminder({ id: 'prime', kind: 'hour', hourId: 'prime', time: '06:00' }),
];

async function openWithReminders(page, path, reminders = REMINDERS) {
  await seedStorage(page, {
    ...createReminderEntries(reminders),
    ...createPreferenceEntries({ verseTime: '07:00' }),
  });
  await openApp(page, path);
}

auditScreens({
  reminders: (page) => openWithReminders(page, '/reminders'),
  async remindersWithoutPermission(page) {
    await page.addInitScript(() => localStorage.setItem('preview/notificationPermission', 'denied'));
    await openWithReminders(page, '/reminders');
  },
  async reminderRefusalSheet(page) {
    const [firstReminder, ...otherReminders] = createSixDayReminders(9);
    await openWithReminders(page, '/reminders', [{ ...firstReminder, enabled: false }, ...otherReminders]);
    await page.getByRole('switch', { name: 'وقت الصلاة', checked: false }).click();
  },
  prayerReminderEditor: (page) => openWithReminders(page, '/reminders/a'),
  verseReminderEditor: (page) => openApp(page, '/reminders/new?passageId=43.3.16'),
  notificationSettings: (page) => openWithReminders(page, '/settings/notifications'),
  async widgets(page) {
    await openApp(page, '/widgets');
    await expect(page.getByTestId('ChurchDayWidget')).toContainText('السنكسار');
  },
});
