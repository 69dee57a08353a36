import type { ScheduledNotification } from '@/lib/reminders/notification';
import { createSerialQueue } from '@/lib/serialQueue';
import type { Notifications } from './notifications';

export type Scheduler = {
  /**
   * Schedules `plan` and cancels every other notification. It skips a notification that it has already
   * submitted, unchanged, under the same `revision`. A new revision submits all of them, because Android
   * still lists a request after a force stop has removed its alarm or a time zone change has displaced it.
   */
  applyPlan(plan: ScheduledNotification[], revision: number): Promise<void>;
};

export function createScheduler(notifications: Notifications): Scheduler {
  const fingerprintsById = new Map<string, string>();
  const enqueueTask = createSerialQueue();

  async function applyPlan(plan: ScheduledNotification[], revision: number): Promise<void> {
    const scheduledIds = new Set(await notifications.listScheduledIds());
    const plannedIds = new Set(plan.map(({ id }) => id));

    // Cancelling comes first, because iOS silently drops a request that is over its limit.
    const staleIds = [...scheduledIds].filter((id) => !plannedIds.has(id));
    await waitForAll(staleIds.map((id) => notifications.cancelNotification(id)));

    await waitForAll(
      plan.map(async (notification) => {
        const { id } = notification;
        const fingerprint = JSON.stringify([revision, notification]);
        if (scheduledIds.has(id) && fingerprintsById.get(id) === fingerprint) return;
        await notifications.scheduleNotification(notification);
        fingerprintsById.set(id, fingerprint);
      }),
    );
  }

  return {
    // Plans are applied one at a time, so that an older plan never overwrites a newer one.
    applyPlan: (plan, revision) => enqueueTask(() => applyPlan(plan, revision)),
  };
}

/** Like `Promise.all`, but rejects only after every task has ended. */
async function waitForAll(tasks: Promise<void>[]): Promise<void> {
  const failure = (await Promise.allSettled(tasks)).find((result) => result.status === 'rejected');
  if (failure) throw failure.reason;
}
