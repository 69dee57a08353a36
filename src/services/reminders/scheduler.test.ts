import { createFakeNotifications } from '../../../dev/fakes/reminders/fakeNotifications';
import { createScheduler } from './scheduler';

let notifications;
let scheduler;

function createPlan(ids, channel = 'bells') {
  return ids.map((id) => ({ id, channel, title: '', body: '', trigger: { type: 'daily', time: '06:00' } }));
}

beforeEach(() => {
  notifications = createFakeNotifications({ maxScheduledCount: 2 });
  jest.spyOn(notifications, 'scheduleNotification');
  scheduler = createScheduler(notifications);
});

it('leaves no duplicate after ten launches', async () => {
  for (let launchIndex = 0; launchIndex < 10; launchIndex++) {
    await createScheduler(notifications).applyPlan(createPlan(['a', 'b']), 0);
  }

  expect(await notifications.listScheduledIds()).toEqual(['a', 'b']);
});

it('cancels before it schedules, so a full plan can replace another', async () => {
  await scheduler.applyPlan(createPlan(['a', 'b']), 0);
  await scheduler.applyPlan(createPlan(['c', 'd']), 0);

  expect(await notifications.listScheduledIds()).toEqual(['c', 'd']);
});

it('does not submit an unchanged notification again', async () => {
  await scheduler.applyPlan(createPlan(['a']), 0);
  await scheduler.applyPlan(createPlan(['a']), 0);

  expect(notifications.scheduleNotification).toHaveBeenCalledTimes(1);
});

it('submits an unchanged notification again under a new revision', async () => {
  await scheduler.applyPlan(createPlan(['a']), 0);
  await scheduler.applyPlan(createPlan(['a']), 1);

  expect(notifications.scheduleNotification).toHaveBeenCalledTimes(2);
});

it('replaces a notification whose channel changed', async () => {
  await scheduler.applyPlan(createPlan(['a'], 'bells'), 0);
  await scheduler.applyPlan(createPlan(['a'], 'silent'), 0);

  expect([...notifications.scheduledById.values()]).toMatchObject([{ channel: 'silent' }]);
});

it('ends with the later of two concurrent plans', async () => {
  await Promise.all([scheduler.applyPlan(createPlan(['a']), 0), scheduler.applyPlan(createPlan(['b']), 0)]);

  expect(await notifications.listScheduledIds()).toEqual(['b']);
});

describe('when one request fails', () => {
  beforeEach(async () => {
    notifications.scheduleNotification.mockRejectedValueOnce(new Error('refused'));
    await expect(scheduler.applyPlan(createPlan(['a', 'b']), 0)).rejects.toThrow('refused');
  });

  it('schedules the others', async () => {
    expect(await notifications.listScheduledIds()).toEqual(['b']);
  });

  it('retries it with the next plan', async () => {
    await scheduler.applyPlan(createPlan(['a', 'b']), 0);

    expect(await notifications.listScheduledIds()).toEqual(['b', 'a']);
  });
});
