import { YStack } from '@tamagui/stacks';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { AppText } from './AppText';
import { Button } from './Button';
import { Icon } from './Icon';

type MessageStateProps = {
  icon: LucideIcon;
  title: string;
  /** Says what to do next. */
  hint?: string;
  action?: { label: string; onPress(): void };
};

/** An empty, missing or failed state. */
export function MessageState({ icon, title, hint, action }: MessageStateProps): ReactElement {
  return (
    <YStack paddingHorizontal={24} paddingVertical={40} gap={12} alignItems="center">
      <YStack padding={18} borderRadius="pill" backgroundColor="selected">
        <Icon icon={icon} size={30} color="primary" />
      </YStack>
      <AppText variant="heading" isCentered>
        {title}
      </AppText>
      {hint !== undefined && (
        <AppText color="mutedText" isCentered>
          {hint}
        </AppText>
      )}
      {action && <Button {...action} />}
    </YStack>
  );
}
