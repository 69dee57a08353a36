import { YStack } from '@tamagui/stacks';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { COMPACT_MAX_FONT_SCALE } from '@/constants/layout';

type ToolbarButtonProps = {
  icon: LucideIcon;
  label: string;
  /** Leave undefined for a button that is an action and not a switch. */
  isOn?: boolean;
  onPress(): void;
};

export function ToolbarButton({ icon, label, isOn, onPress }: ToolbarButtonProps): ReactElement {
  const color = isOn ? 'primary' : 'secondaryText';
  return (
    <Touchable
      label={label}
      role={isOn === undefined ? 'button' : 'switch'}
      aria-checked={isOn}
      onPress={() => onPress()}
      style={{ flex: 1, paddingTop: 6, paddingBottom: 2, alignItems: 'center' }}
    >
      <YStack
        paddingHorizontal={16}
        paddingVertical={3}
        borderRadius="pill"
        backgroundColor={isOn ? 'selected' : 'transparent'}
      >
        <Icon icon={icon} size={20} color={color} />
      </YStack>
      <AppText variant="caption" color={color} isCentered maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}>
        {label}
      </AppText>
    </Touchable>
  );
}
