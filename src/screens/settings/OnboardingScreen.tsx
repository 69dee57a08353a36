import { YStack } from '@tamagui/stacks';
import type { ReactElement } from 'react';
import { ScrollScreen } from '@/components/layout/ScrollScreen';
import { DailyVerseGroup } from '@/components/reminders/DailyVerseGroup';
import { FontControls } from '@/components/settings/FontControls';
import { FontPreview } from '@/components/settings/FontPreview';
import { ThemeControl } from '@/components/settings/ThemeControl';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { commonStrings } from '@/constants/strings/common';
import { notificationStrings } from '@/constants/strings/notifications';
import { settingsStrings } from '@/constants/strings/settings';
import { useNotificationActions } from '@/hooks/reminders/useNotificationActions';
import { useNotificationPreferences } from '@/store/reminders/preferences';
import { updateSettings } from '@/store/settings';

const strings = settingsStrings.onboarding;

export function OnboardingScreen(): ReactElement {
  const { verseTime } = useNotificationPreferences();
  const { requestPermission } = useNotificationActions();
  // Switching the daily verse on shows the system prompt, and Android treats a second refusal as final.
  const willRequestPermission = verseTime === null;

  function completeOnboarding(): void {
    if (willRequestPermission) requestPermission();
    updateSettings({ hasCompletedOnboarding: true });
  }

  return (
    <ScrollScreen footer={<Button label={strings.start} onPress={completeOnboarding} />}>
      <YStack paddingTop={20}>
        <AppText role="heading" variant="hero" color="primary" isCentered>
          {commonStrings.appName}
        </AppText>
        <AppText variant="heading" isCentered>
          {strings.tagline}
        </AppText>
        <AppText variant="small" color="mutedText" isCentered>
          {strings.hint}
        </AppText>
      </YStack>
      <FontPreview />
      <FontControls />
      <ThemeControl />
      <DailyVerseGroup />
      {willRequestPermission && (
        <AppText variant="small" color="mutedText" isCentered>
          {notificationStrings.onboardingHint}
        </AppText>
      )}
    </ScrollScreen>
  );
}
