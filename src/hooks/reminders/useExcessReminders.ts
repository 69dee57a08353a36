import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { reminderStrings } from '@/constants/strings/reminders';
import { findExcessReminderIds } from '@/lib/reminders/capacity';
import { useServices } from '@/providers/ServicesProvider';
import { useReminders } from '@/store/reminders/reminders';
import { showToast } from '@/store/toast';

export function useExcessReminderIds(): Set<string> {
  const { notifications } = useServices();
  return findExcessReminderIds(useReminders(), notifications.maxScheduledCount);
}

/** Tells the user when launch or a restore brings reminders that this phone has no room for. */
export function useExcessReminderWarning(): void {
  const navigation = useNavigation();
  const excessCount = useExcessReminderIds().size;
  const previousCountRef = useRef(0);

  useEffect(() => {
    if (excessCount > previousCountRef.current) {
      showToast(reminderStrings.formatExcessCount(excessCount), {
        label: reminderStrings.review,
        onPress: () => navigation.navigate('Reminders'),
      });
    }
    previousCountRef.current = excessCount;
  }, [excessCount, navigation]);
}
