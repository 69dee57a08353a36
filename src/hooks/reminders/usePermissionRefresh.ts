import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useServices } from '@/providers/ServicesProvider';
import { recordPermission } from '@/store/reminders/notificationStatus';

/** Reads the permission at launch and on every return to the foreground. Each reading also reschedules. */
export function usePermissionRefresh(): void {
  const { notifications } = useServices();
  useEffect(() => {
    function refreshPermission(): void {
      notifications
        .getPermission()
        .then(recordPermission, (error: unknown) =>
          console.warn('notification permission was not read', error),
        );
    }

    refreshPermission();
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') refreshPermission();
    });
    return () => subscription.remove();
  }, [notifications]);
}
