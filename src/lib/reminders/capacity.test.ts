import { createReminder, createSixDayReminders } from '../../../dev/testing/reminderFixtures';
import { findExcessReminderIds, findSlotShortage } from './capacity';

it('accepts a reminder that takes the last slot', () => {
  expect(findSlotShortage(createReminder(), createSixDayReminders(8), 64)).toBeUndefined();
});

it('refuses a reminder that would take a slot of the daily verse', () => {
  const candidate = createReminder({ repeat: 'weekly', weekdays: [3, 5] });

  expect(findSlotShortage(candidate, createSixDayReminders(8), 64)).toEqual({
    requiredCount: 2,
    availableCount: 1,
  });
});

it('lets an edited reminder reuse its own slots', () => {
  const reminders = createSixDayReminders(8);

  expect(findSlotShortage({ ...reminders[0], time: '05:00' }, reminders, 64)).toBeUndefined();
});

it('counts no slot for a reminder that is switched off', () => {
  const reminders = createSixDayReminders(20).map((reminder) => ({ ...reminder, enabled: false }));

  expect(findExcessReminderIds(reminders, 64)).toEqual(new Set());
});

describe('a restored set that does not fit', () => {
  const reminders = [...createSixDayReminders(10), createReminder()];

  it('names the reminders without room and keeps a later one that fits', () => {
    expect(findExcessReminderIds(reminders, 64)).toEqual(new Set(['r8', 'r9']));
  });

  it('allows switching a reminder off', () => {
    expect(findSlotShortage({ ...reminders[9], enabled: false }, reminders, 64)).toBeUndefined();
  });

  it('allows editing a reminder that has room', () => {
    expect(findSlotShortage({ ...reminders[0], sound: 'silent' }, reminders, 64)).toBeUndefined();
  });
});
