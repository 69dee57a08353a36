import { YStack } from '@tamagui/stacks';
import { type ReactElement, useEffect } from 'react';
import { BackHandler } from 'react-native';
import { RestoreBackupForm } from '@/components/backup/RestoreBackupForm';
import { ScrollScreen } from '@/components/layout/ScrollScreen';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { backupStrings } from '@/constants/strings/backup';
import { commonStrings } from '@/constants/strings/common';
import { settingsStrings } from '@/constants/strings/settings';
import { useOnboardingCompletion } from '@/hooks/onboarding/useOnboardingCompletion';
import { showToast } from '@/store/toast';

export function RestoreStep({ onBack }: { onBack(): void }): ReactElement {
  const { completeOnboarding } = useOnboardingCompletion();

  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onBack();
      return true;
    });
    return () => subscription.remove();
  }, [onBack]);

  function handleRestored(): void {
    completeOnboarding();
    showToast(backupStrings.restore.done);
  }

  return (
    <ScrollScreen footer={<Button variant="plain" label={commonStrings.back} onPress={onBack} />}>
      <YStack paddingTop={32} paddingBottom={8}>
        <AppText role="heading" variant="display" color="primary" isCentered>
          {settingsStrings.onboarding.restoreTitle}
        </AppText>
      </YStack>
      <RestoreBackupForm onRestored={handleRestored} />
    </ScrollScreen>
  );
}
