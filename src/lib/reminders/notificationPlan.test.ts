import { createReminder, createSixDayReminders, SIX_WEEKDAYS } from '../../../dev/testing/reminderFixtures';
import { setTimeZone } from '../../../dev/testing/timeZone';
import { getDailyVerse } from '../bible/dailyVerse';
import { formatPassageId } from '../bible/passage';
import { getLocalIsoDate } from '../dates/isoDate';
import { listPlannedPassageIds, planNotifications } from './notificationPlan';
import { listReminders } from './reminder';

function createPlan({
  reminders = [],
  verseTime = null,
  disabledKinds = [],
  now = '2027-01-07T12:00',
  ...overrides
}) {
  const passageIds = listPlannedPassageIds(reminders, getLocalIsoDate(new Date(now)));
  return planNotifications({
    reminders,
    preferences: { verseTime, disabledKinds },
    passageTexts: Object.fromEntries(passageIds.map((id) => [id, `نص ${id}`])),
    maxScheduledCount: 64,
    now: new Date(now),
    ...overrides,
  });
}

function listInstantsOnDate(plan, isoDate) {
  return plan
    .map(({ trigger }) => new Date(trigger.timestamp))
    .filter((instant) => getLocalIsoDate(instant) === isoDate);
}

beforeEach(() => setTimeZone('Africa/Cairo'));

describe('reminders', () => {
  it('plans nothing for a new user', () => {
    expect(createPlan({ reminders: listReminders({}) })).toEqual([]);
  });

  it('links an hour to its page in the Agpeya', () => {
    const reminders = [createReminder({ kind: 'hour', hourId: 'terce', time: '09:00' })];

    expect(createPlan({ reminders })).toMatchObject([
      { title: 'صلاة الساعة الثالثة', link: 'agpeya/terce', trigger: { type: 'daily', time: '09:00' } },
    ]);
  });

  it('quotes a chosen verse and links it to the reader', () => {
    const reminders = [createReminder({ kind: 'verse', verseRef: '43.3.16' })];

    expect(createPlan({ reminders })).toMatchObject([{ body: 'نص 43.3.16', link: 'passage/43.3.16' }]);
  });

  it('truncates a long passage between words', () => {
    const reminders = [createReminder({ kind: 'verse', verseRef: '19.119' })];

    const [{ body }] = createPlan({ reminders, passageTexts: { '19.119': 'طوبى '.repeat(3000) } });

    expect(body).toBe(`${'طوبى '.repeat(200).trim()}…`);
  });

  it('uses one daily trigger for a set of all seven weekdays', () => {
    const reminders = [createReminder({ repeat: 'weekly', weekdays: [0, 1, 2, 3, 4, 5, 6] })];

    expect(createPlan({ reminders })).toMatchObject([{ trigger: { type: 'daily' } }]);
  });

  it('omits the reminders of a disabled kind', () => {
    const reminders = [createReminder(), createReminder({ id: 'b', kind: 'hour', hourId: 'prime' })];

    expect(createPlan({ reminders, disabledKinds: ['prayer'] })).toMatchObject([{ id: 'reminder/b/daily' }]);
  });
});

describe('the daily verse', () => {
  it('alerts once when its time does not exist', () => {
    const plan = createPlan({ verseTime: '00:00', now: '2027-04-28T12:00' });

    expect(listInstantsOnDate(plan, '2027-04-30')).toEqual([new Date('2027-04-30T01:00+03:00')]);
  });

  it('stays on its date when the last hour of the day does not exist', () => {
    setTimeZone('America/Nuuk');

    const plan = createPlan({ verseTime: '23:30', now: '2027-03-26T12:00' });

    expect(listInstantsOnDate(plan, '2027-03-27')).toEqual([new Date('2027-03-27T22:30-02:00')]);
  });

  it('alerts once when its time occurs twice', () => {
    const plan = createPlan({ verseTime: '23:30', now: '2027-10-27T12:00' });

    expect(listInstantsOnDate(plan, '2027-10-28')).toEqual([new Date('2027-10-28T23:30+03:00')]);
  });

  it('does not alert again after a launch in the repeated hour', () => {
    const plan = createPlan({ verseTime: '23:30', now: '2027-10-28T23:10+02:00' });

    expect(plan[0].id).toBe('dailyVerse/2027-10-29');
  });

  it.each([
    ['12:01', 'dailyVerse/2027-01-07'],
    ['12:00', 'dailyVerse/2027-01-08'],
  ])('at noon, a time of %s starts with %s', (verseTime, expectedId) => {
    expect(createPlan({ verseTime })[0].id).toBe(expectedId);
  });

  it('has the verse of each of the next 14 days when reminders take every other slot', () => {
    const plan = createPlan({
      reminders: [...createSixDayReminders(8), createReminder()],
      verseTime: '07:00',
    });

    for (let day = 8; day <= 21; day++) {
      const instant = new Date(2027, 0, day, 7);
      const expectedId = formatPassageId(getDailyVerse(getLocalIsoDate(instant)));
      expect(plan.filter(({ trigger }) => trigger.timestamp === instant.getTime())).toMatchObject([
        { body: expect.stringContaining(`نص ${expectedId}\n`), link: `passage/${expectedId}` },
      ]);
    }
  });

  it('asks the user to open the app in the last scheduled verse only', () => {
    const titles = createPlan({ verseTime: '07:00' }).map(({ title }) => title);

    expect(titles.slice(-2)).toEqual(['آية اليوم', 'آية اليوم: افتح منجلية لتصلك آية الغد']);
  });

  it('shows the reference alone when the Bible cannot be read', () => {
    expect(createPlan({ verseTime: '07:00', passageTexts: {} })[0].body).toMatch(
      /^[^()]+ [٠-٩]+\u200F:[٠-٩]/,
    );
  });
});

it('fits seven hours on six weekdays and 22 daily verses into the 64 that iOS keeps', () => {
  const reminders = listReminders({}).map((hour) => ({ ...hour, ...SIX_WEEKDAYS, enabled: true }));

  const triggerTypes = createPlan({ reminders, verseTime: '07:00' }).map(({ trigger }) => trigger.type);

  expect(triggerTypes).toEqual([...Array(42).fill('weekly'), ...Array(22).fill('once')]);
});
