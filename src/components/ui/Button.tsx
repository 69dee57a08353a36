import { XStack } from '@tamagui/stacks';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { MIN_TOUCH_SIZE } from '@/constants/layout';
import { useThemeColors } from '@/hooks/useThemeColors';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { fill: 'primary', foreground: 'onPrimary' },
  secondary: { fill: 'selected', foreground: 'primary' },
  plain: { fill: 'transparent', foreground: 'primary' },
  danger: { fill: 'errorFill', foreground: 'error' },
} as const;

type ButtonProps = {
  label: string;
  onPress(): void;
  variant?: keyof typeof VARIANTS;
  icon?: LucideIcon;
  disabled?: boolean;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
};

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  disabled,
  isBusy,
}: ButtonProps): ReactElement {
  const colors = useThemeColors();
  const { fill, foreground } = VARIANTS[variant];
  return (
    <Touchable
      label={label}
      onPress={() => onPress()}
      disabled={disabled || isBusy}
      aria-busy={isBusy}
      style={{ maxWidth: '100%' }}
    >
      <XStack
        minHeight={MIN_TOUCH_SIZE}
        paddingHorizontal={20}
        paddingVertical={6}
        gap={8}
        alignItems="center"
        justifyContent="center"
        borderRadius="pill"
        backgroundColor={fill}
      >
        {isBusy && <ActivityIndicator aria-hidden color={colors[foreground]} />}
        {icon && !isBusy && <Icon icon={icon} size={20} color={foreground} />}
        <AppText variant="strong" color={foreground} isCentered style={{ flexShrink: 1 }}>
          {label}
        </AppText>
      </XStack>
    </Touchable>
  );
}
