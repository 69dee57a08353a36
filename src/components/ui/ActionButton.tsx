import { styled } from '@tamagui/core';
import { XStack, YStack } from '@tamagui/stacks';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { MIN_TOUCH_SIZE } from '@/constants/layout';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

export const ActionRow = styled(XStack, { flexWrap: 'wrap', gap: 6 });

type ActionButtonProps = { icon: LucideIcon; label: string; isActive?: boolean; onPress(): void };

/** An icon above its label, as a child of `ActionRow`. */
export function ActionButton({ icon, label, isActive, onPress }: ActionButtonProps): ReactElement {
  return (
    <Touchable
      label={label}
      onPress={() => onPress()}
      style={{ flexGrow: 1, minWidth: MIN_TOUCH_SIZE, alignItems: 'center', gap: 2 }}
    >
      <YStack padding={11} borderRadius="pill" backgroundColor="selected">
        <Icon icon={icon} color="primary" isFilled={isActive} />
      </YStack>
      <AppText variant="caption" color="secondaryText">
        {label}
      </AppText>
    </Touchable>
  );
}
