import fc from 'fast-check';
import { getDailyVerse } from '@/lib/bible/dailyVerse';
import { formatPassageId } from '@/lib/bible/passage';
import { addDaysToIsoDate } from '@/lib/dates/isoDate';
import { findExcessReminderIds, findSlotShortage } from '@/lib/reminders/capacity';
import { planNotifications } from '@/lib/reminders/notificationPlan';
import { listReminders } from '@/lib/reminders/reminder';
import { createFakeNotifications } from '../../../dev/fakes/reminders/fakeNotifications';
import { setTimeZone } from '../../../dev/testing/timeZone';
import { createScheduler } from './scheduler';

const HOUR_MS = 3_600_000;

/** Each zone with a date shortly before one of its clock changes, if it has any. */
const LOCATIONS = [
  ['Africa/Cairo', '2027-04-20'],
  ['Africa/Cairo', '2027-10-20'],
  ['America/Los_Angeles', '2027-03-05'],
  ['America/Los_Angeles', '2027-10-29'],
  ['America/Nuuk', '2027-03-19'],
  ['America/Santiago', '2027-08-27'],
  ['Australia/Lord_Howe', '2027-09-24'],
  ['Asia/Kathmandu', '2028-02-20'],
  ['Pacific/Kiritimati', '2027-12-22'],
];

const timeArbitrary = fc
  .tuple(fc.oneof(fc.constantFrom(23, 0, 1, 2), fc.nat(23)), fc.nat(59))
  .map((parts) => parts.map((part) => String(part).padStart(2, '0')).join(':'));

const remindersArbitrary = fc
  .array(
    fc.record({
      time: timeArbitrary,
      repeat: fc.constantFrom('daily', 'weekly'),
      weekdays: fc.array(fc.nat(6), { minLength: 1, maxLength: 12 }),
      sound: fc.constantFrom('bells', 'device', 'silent'),
      enabled: fc.constantFrom(true, true, false),
    }),
    { maxLength: 60, size: 'max' },
  )
  .map((alerts) =>
    alerts.map((alert, index) => ({ ...alert, id: `r${index}`, kind: 'prayer', title: `r${index}` })),
  );

const scenarioArbitrary = fc.record({
  location: fc.constantFrom(...LOCATIONS),
  elapsedMs: fc.nat(240 * HOUR_MS),
  maxScheduledCount: fc.constantFrom(64, 450),
  verseTime: timeArbitrary,
  earlierReminders: remindersArbitrary,
  reminders: remindersArbitrary,
});

/** Schedules `earlierReminders` three days before `now`, then `reminders`. The fake throws over its limit. */
async function runScenario({
  location,
  elapsedMs,
  maxScheduledCount,
  verseTime,
  earlierReminders,
  reminders,
}) {
  const [timeZone, startDate] = location;
  setTimeZone(timeZone);
  const now = new Date(Date.parse(startDate) + elapsedMs);
  const notifications = createFakeNotifications({ maxScheduledCount });
  const scheduler = createScheduler(notifications);
  const input = { preferences: { verseTime, disabledKinds: [] }, passageTexts: {}, maxScheduledCount };

  await scheduler.applyPlan(
    planNotifications({ ...input, reminders: earlierReminders, now: new Date(now - 72 * HOUR_MS) }),
    0,
  );
  const plan = planNotifications({ ...input, reminders, now });
  await scheduler.applyPlan(plan, 0);
  return { timeZone, now, plan, scheduled: [...notifications.scheduledById.values()] };
}

function checkScenarios(check) {
  const property = fc.asyncProperty(scenarioArbitrary, async (scenario) => {
    check({ ...scenario, ...(await runScenario(scenario)) });
  });
  return fc.assert(property, { seed: 1743, numRuns: 100 });
}

it('schedules each planned notification once, and nothing else', () =>
  checkScenarios(({ plan, scheduled }) => {
    expect(scheduled.map(({ id }) => id).sort()).toEqual(plan.map(({ id }) => id).sort());
  }));

it("stays within the platform's limit", () =>
  checkScenarios(({ scheduled, maxScheduledCount }) => {
    expect(scheduled.length).toBeLessThanOrEqual(maxScheduledCount);
  }));

it('alerts once on each chosen weekday, unless the reminder is off or reported as having no room', () =>
  checkScenarios(({ reminders, scheduled, maxScheduledCount }) => {
    const excessIds = findExcessReminderIds(reminders, maxScheduledCount);
    for (let weekday = 0; weekday < 7; weekday++) {
      const expectedAlerts = reminders
        .filter(({ id, enabled }) => enabled && !excessIds.has(id))
        .filter(({ repeat, weekdays }) => repeat === 'daily' || weekdays.includes(weekday))
        .map(({ title, time, sound }) => `${title} ${time} ${sound}`);
      const actualAlerts = scheduled
        .filter(({ trigger }) => trigger.type === 'daily' || trigger.weekday === weekday)
        .map(({ title, trigger, channel }) => `${title} ${trigger.time} ${channel}`);
      expect(actualAlerts.sort()).toEqual(expectedAlerts.sort());
    }
  }));

it('has room for every reminder that it accepted', () =>
  checkScenarios(({ reminders, maxScheduledCount }) => {
    const savedById = {};
    for (const reminder of reminders) {
      if (!findSlotShortage(reminder, listReminders(savedById), maxScheduledCount))
        savedById[reminder.id] = reminder;
    }
    expect(findExcessReminderIds(listReminders(savedById), maxScheduledCount).size).toBe(0);
  }));

it("sends each of the next 14 local dates that date's verse, once", () =>
  checkScenarios(({ timeZone, now, scheduled }) => {
    const { format: formatLocalDate } = new Intl.DateTimeFormat('sv', { timeZone });
    const verses = scheduled
      .filter(({ trigger }) => trigger.type === 'once')
      .map(({ trigger, link }) => ({ date: formatLocalDate(trigger.timestamp), link }));
    for (let dayOffset = 1; dayOffset <= 14; dayOffset++) {
      const date = addDaysToIsoDate(formatLocalDate(now), dayOffset);
      const link = `passage/${formatPassageId(getDailyVerse(date))}`;
      expect(verses.filter((verse) => verse.date === date)).toEqual([{ date, link }]);
    }
  }));

it('schedules nothing in the past', () =>
  checkScenarios(({ now, scheduled }) => {
    expect(scheduled.filter(({ trigger }) => trigger.timestamp <= now.getTime())).toEqual([]);
  }));
