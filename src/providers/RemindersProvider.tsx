import { type ReactElement, type ReactNode, useEffect } from 'react';
import { useExcessReminderWarning } from '@/hooks/reminders/useExcessReminders';
import { useHasFirstScreenLoaded } from '@/hooks/useHasFirstScreenLoaded';
import { useNotificationSync } from '@/hooks/reminders/useNotificationSync';
import { useNotificationTaps } from '@/hooks/reminders/useNotificationTaps';
import { usePermissionRefresh } from '@/hooks/reminders/usePermissionRefresh';
import { usePlannedPassageTexts } from '@/hooks/reminders/usePlannedPassageTexts';
import { useWidgetSync } from '@/hooks/widgets/useWidgetSync';
import { useChurchModeStore } from '@/store/churchMode';
import { useServices } from './ServicesProvider';

/** Handles notifications from launch. Scheduling and widgets start only after the first screen has loaded. */
export function RemindersProvider({ children }: { children: ReactNode }): ReactElement {
  const { notifications } = useServices();
  const isMuted = useChurchModeStore((churchMode) => churchMode.isOnScreen);
  const hasFirstScreenLoaded = useHasFirstScreenLoaded();

  useEffect(() => notifications.setForegroundBehavior({ isMuted }), [notifications, isMuted]);
  useNotificationTaps();
  usePermissionRefresh();

  return (
    <>
      {children}
      {hasFirstScreenLoaded && <ScheduleSync />}
    </>
  );
}

function ScheduleSync(): null {
  const passageTexts = usePlannedPassageTexts();
  useNotificationSync(passageTexts);
  useWidgetSync(passageTexts);
  useExcessReminderWarning();
  return null;
}
