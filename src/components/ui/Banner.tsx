import { XStack } from '@tamagui/stacks';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { MIN_TOUCH_SIZE } from '@/constants/layout';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const TONES = {
  info: { fill: 'selected', foreground: 'text' },
  warning: { fill: 'warningFill', foreground: 'warning' },
  error: { fill: 'errorFill', foreground: 'error' },
  success: { fill: 'successFill', foreground: 'success' },
  inverse: { fill: 'inverse', foreground: 'onInverse' },
} as const;

type BannerProps = {
  tone: keyof typeof TONES;
  message: string;
  icon?: LucideIcon;
  action?: { label: string; onPress(): void };
};

export function Banner({ tone, message, icon, action }: BannerProps): ReactElement {
  const { fill, foreground } = TONES[tone];
  return (
    <XStack
      aria-live="polite"
      paddingHorizontal={14}
      gap={10}
      alignItems="center"
      borderRadius="medium"
      backgroundColor={fill}
    >
      {icon && <Icon icon={icon} size={18} color={foreground} />}
      <AppText variant="small" color={foreground} style={{ flex: 1, paddingVertical: 12 }}>
        {message}
      </AppText>
      {action && (
        <Touchable
          label={action.label}
          onPress={() => action.onPress()}
          style={{
            minHeight: MIN_TOUCH_SIZE,
            minWidth: MIN_TOUCH_SIZE,
            maxWidth: '40%',
            justifyContent: 'center',
          }}
        >
          <AppText variant="label" color={foreground} isCentered>
            {action.label}
          </AppText>
        </Touchable>
      )}
    </XStack>
  );
}
