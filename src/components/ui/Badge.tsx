import { XStack } from '@tamagui/stacks';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { AppText } from './AppText';
import { Icon } from './Icon';

const TONES = {
  neutral: { fill: 'selected', foreground: 'primary' },
  primary: { fill: 'primary', foreground: 'onPrimary' },
  success: { fill: 'successFill', foreground: 'success' },
  warning: { fill: 'warningFill', foreground: 'warning' },
} as const;

export type BadgeProps = { label: string; tone?: keyof typeof TONES; icon?: LucideIcon };

/** A short status. Unlike a `Chip`, it cannot be pressed. */
export function Badge({ label, tone = 'neutral', icon }: BadgeProps): ReactElement {
  const { fill, foreground } = TONES[tone];
  return (
    <XStack
      maxWidth="100%"
      paddingHorizontal={10}
      paddingVertical={2}
      gap={4}
      alignItems="center"
      borderRadius="medium"
      backgroundColor={fill}
    >
      {icon && <Icon icon={icon} size={14} color={foreground} />}
      <AppText variant="caption" color={foreground} style={{ flexShrink: 1 }}>
        {label}
      </AppText>
    </XStack>
  );
}
