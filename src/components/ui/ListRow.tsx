import { XStack, YStack } from '@tamagui/stacks';
import type { LucideIcon } from 'lucide-react-native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactElement, ReactNode } from 'react';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

export type ListRowProps = {
  title: string;
  subtitle?: string;
  icon?: LucideIcon;
  isDestructive?: boolean;
  onPress?(): void;
  /** Replaces the chevron. It lies outside the pressable area, so it can be a control. */
  trailing?: ReactNode;
};

export function ListRow({
  title,
  subtitle,
  icon,
  isDestructive,
  onPress,
  trailing,
}: ListRowProps): ReactElement {
  const content = (
    <XStack minHeight={54} paddingHorizontal={16} paddingVertical={8} gap={12} alignItems="center">
      {icon && <Icon icon={icon} color={isDestructive ? 'error' : 'primary'} />}
      <YStack flex={1}>
        <AppText color={isDestructive ? 'error' : 'text'}>{title}</AppText>
        {Boolean(subtitle) && (
          <AppText variant="small" color="mutedText">
            {subtitle}
          </AppText>
        )}
      </YStack>
      {onPress && !trailing && <Icon icon={ChevronLeft} size={18} color="mutedText" />}
    </XStack>
  );

  return (
    <XStack alignItems="center" paddingEnd={trailing ? 12 : 0}>
      {onPress ? (
        <Touchable
          label={subtitle ? `${title}، ${subtitle}` : title}
          onPress={() => onPress()}
          style={{ flex: 1 }}
        >
          {content}
        </Touchable>
      ) : (
        <YStack flex={1}>{content}</YStack>
      )}
      {trailing}
    </XStack>
  );
}
