import { styled } from '@tamagui/core';
import { XStack } from '@tamagui/stacks';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { MIN_TOUCH_SIZE } from '@/constants/layout';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

export const ChipRow = styled(XStack, { flexWrap: 'wrap', columnGap: 8 });

type ChipProps = {
  label: string;
  onPress(): void;
  /** Leave undefined for a chip that is an action and not a filter. */
  isSelected?: boolean;
  icon?: LucideIcon;
};

export function Chip({ label, onPress, isSelected, icon }: ChipProps): ReactElement {
  const foreground = isSelected ? 'primary' : 'secondaryText';
  return (
    <Touchable
      label={label}
      role={isSelected === undefined ? 'button' : 'checkbox'}
      aria-checked={isSelected}
      onPress={() => onPress()}
      style={{ minHeight: MIN_TOUCH_SIZE, maxWidth: '100%', paddingVertical: 4, justifyContent: 'center' }}
    >
      <XStack
        paddingHorizontal={14}
        paddingVertical={6}
        gap={6}
        alignItems="center"
        borderWidth={1}
        borderRadius="sheet"
        borderColor={isSelected ? 'primary' : 'border'}
        backgroundColor={isSelected ? 'selected' : 'card'}
      >
        {icon && <Icon icon={icon} size={16} color={foreground} />}
        <AppText variant="small" color={foreground} style={{ flexShrink: 1 }}>
          {label}
        </AppText>
      </XStack>
    </Touchable>
  );
}
