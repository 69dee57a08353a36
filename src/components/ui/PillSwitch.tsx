import { XStack, YStack } from '@tamagui/stacks';
import type { ReactElement } from 'react';
import { MIN_TOUCH_SIZE } from '@/constants/layout';
import { Touchable } from './Touchable';

type PillSwitchProps = { label: string; value: boolean; onChange(value: boolean): void; disabled?: boolean };

export function PillSwitch({ label, value, onChange, disabled }: PillSwitchProps): ReactElement {
  return (
    <Touchable
      label={label}
      role="switch"
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={{ height: MIN_TOUCH_SIZE, paddingHorizontal: 4, justifyContent: 'center' }}
    >
      <XStack
        width={48}
        padding={3}
        justifyContent={value ? 'flex-end' : 'flex-start'}
        borderRadius="pill"
        backgroundColor={value ? 'primary' : 'controlBorder'}
      >
        <YStack width={22} height={22} borderRadius="pill" backgroundColor="card" />
      </XStack>
    </Touchable>
  );
}
