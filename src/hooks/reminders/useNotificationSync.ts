import { useEffect, useState } from 'react';
import type { PassageTexts } from '@/lib/reminders/notificationContent';
import { planNotifications } from '@/lib/reminders/notificationPlan';
import { listReminders } from '@/lib/reminders/reminder';
import { useServices } from '@/providers/ServicesProvider';
import { createScheduler } from '@/services/reminders/scheduler';
import { useStoredEntries } from '@/store/persistence';
import { useNotificationStatusStore } from '@/store/reminders/notificationStatus';
import { useNotificationPreferences } from '@/store/reminders/preferences';
import { remindersStore } from '@/store/reminders/reminders';

/** Keeps the scheduled notifications equal to the plan. It watches the stores, so a restore reschedules too. */
export function useNotificationSync(passageTexts: PassageTexts | undefined): void {
  const { notifications } = useServices();
  const { maxScheduledCount } = notifications;
  const [scheduler] = useState(() => createScheduler(notifications));
  const settingsById = useStoredEntries(remindersStore);
  const preferences = useNotificationPreferences();
  const scheduleRevision = useNotificationStatusStore((status) => status.scheduleRevision);

  useEffect(() => {
    if (!passageTexts) return;
    const reminders = listReminders(settingsById);
    const plan = planNotifications({
      reminders,
      preferences,
      passageTexts,
      maxScheduledCount,
      now: new Date(),
    });
    scheduler.applyPlan(plan, scheduleRevision).then(
      () => useNotificationStatusStore.setState({ hasSchedulingFailed: false }),
      (error: unknown) => {
        console.warn('notification scheduling failed', error);
        useNotificationStatusStore.setState({ hasSchedulingFailed: true });
      },
    );
  }, [scheduler, settingsById, preferences, passageTexts, maxScheduledCount, scheduleRevision]);
}
