import { YStack } from '@tamagui/stacks';
import type { ReactElement } from 'react';
import { ScrollScreen } from '@/components/layout/ScrollScreen';
import { DailyVerseGroup } from '@/components/reminders/DailyVerseGroup';
import { ExactAlarmGroup } from '@/components/reminders/ExactAlarmGroup';
import { FontControls } from '@/components/settings/FontControls';
import { FontPreview } from '@/components/settings/FontPreview';
import { ThemeControl } from '@/components/settings/ThemeControl';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { commonStrings } from '@/constants/strings/common';
import { notificationStrings } from '@/constants/strings/notifications';
import { settingsStrings } from '@/constants/strings/settings';
import { useOnboardingCompletion } from '@/hooks/onboarding/useOnboardingCompletion';
import { useNotificationPreferences } from '@/store/reminders/preferences';

const strings = settingsStrings.onboarding;

export function WelcomeStep({ onRestore }: { onRestore(): void }): ReactElement {
  const { verseTime } = useNotificationPreferences();
  const { willRequestPermission, completeOnboarding } = useOnboardingCompletion();
  const footer = (
    <YStack>
      <Button label={strings.start} onPress={completeOnboarding} />
      <Button variant="plain" label={strings.restore} onPress={onRestore} />
    </YStack>
  );

  return (
    <ScrollScreen footer={footer}>
      <YStack paddingTop={12}>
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
      <DailyVerseGroup />
      {verseTime !== null && <ExactAlarmGroup />}
      <FontPreview />
      <FontControls />
      <ThemeControl />
      {willRequestPermission && (
        <AppText variant="small" color="mutedText" isCentered>
          {notificationStrings.onboardingHint}
        </AppText>
      )}
    </ScrollScreen>
  );
}
