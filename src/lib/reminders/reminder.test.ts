import { createReminder } from '../../../dev/testing/reminderFixtures';
import { listReminders, reminderSettingsSchema } from './reminder';

it('has the seven hours at their default times', () => {
  expect(listReminders({}).map(({ hourId, time }) => `${hourId} ${time}`)).toEqual([
    'prime 06:00',
    'terce 09:00',
    'sext 12:00',
    'none 15:00',
    'vespers 17:00',
    'compline 18:00',
    'midnight 00:00',
  ]);
});

it('replaces an hour with its stored entry', () => {
  const reminders = listReminders({ prime: { ...listReminders({})[0], time: '05:30' } });

  expect(reminders.filter(({ hourId }) => hourId === 'prime')).toMatchObject([{ time: '05:30' }]);
});

it("sorts the user's own reminders by time", () => {
  const reminders = listReminders({
    late: createReminder({ time: '22:00' }),
    early: createReminder({ time: '05:00' }),
  });

  expect(reminders.slice(7).map(({ id }) => id)).toEqual(['early', 'late']);
});

it.each([
  { time: '24:00' },
  { time: '6:00' },
  { time: '06:00:00' },
  { repeat: 'weekly', weekdays: [] },
  { repeat: 'weekly', weekdays: [7] },
  { kind: 'verse', verseRef: '43.22.1' },
  { kind: 'hour', hourId: 'noon' },
])('rejects a stored reminder with %j', (overrides) => {
  expect(reminderSettingsSchema.safeParse(createReminder(overrides)).success).toBe(false);
});
