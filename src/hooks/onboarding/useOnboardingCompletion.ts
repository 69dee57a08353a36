import { useNotificationActions } from '@/hooks/reminders/useNotificationActions';
import { useNotificationStatusStore } from '@/store/reminders/notificationStatus';
import { updateSettings } from '@/store/settings';

type OnboardingCompletion = { willRequestPermission: boolean; completeOnboarding(): void };

export function useOnboardingCompletion(): OnboardingCompletion {
  const { requestPermission } = useNotificationActions();
  // Switching the daily verse on also shows the system prompt, and Android treats a second refusal as final.
  const willRequestPermission = useNotificationStatusStore(
    ({ permission, hasRequestedPermission }) => permission !== 'granted' && !hasRequestedPermission,
  );

  return {
    willRequestPermission,
    completeOnboarding() {
      if (willRequestPermission) requestPermission();
      updateSettings({ hasCompletedOnboarding: true });
    },
  };
}
