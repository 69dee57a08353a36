import { YStack } from '@tamagui/stacks';
import type { ReactElement } from 'react';
import { ScrollScreen } from '@/components/layout/ScrollScreen';
import { FontControls } from '@/components/settings/FontControls';
import { FontPreview } from '@/components/settings/FontPreview';
import { ThemeControl } from '@/components/settings/ThemeControl';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { commonStrings } from '@/constants/strings/common';
import { settingsStrings } from '@/constants/strings/settings';
import { updateSettings } from '@/store/settings';

const strings = settingsStrings.onboarding;

export function OnboardingScreen(): ReactElement {
  return (
    <ScrollScreen
      footer={
        <Button label={strings.start} onPress={() => updateSettings({ hasCompletedOnboarding: true })} />
      }
    >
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
    </ScrollScreen>
  );
}
