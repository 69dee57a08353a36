import { YStack } from '@tamagui/stacks';
import type { ReactElement } from 'react';
import { AppText } from '@/components/ui/AppText';
import { Touchable, type TouchableProps } from '@/components/ui/Touchable';
import { MIN_TOUCH_SIZE } from '@/constants/layout';

type OptionRowProps = Pick<TouchableProps, 'onLayout'> & {
  title: string;
  subtitle?: string;
  isSelected: boolean;
  isIndented?: boolean;
  onPress(): void;
};

/** A child of a radio group in a sheet. */
export function OptionRow({
  title,
  subtitle,
  isSelected,
  isIndented,
  onPress,
  onLayout,
}: OptionRowProps): ReactElement {
  return (
    <Touchable
      label={title}
      role="radio"
      aria-checked={isSelected}
      onPress={() => onPress()}
      onLayout={onLayout}
    >
      <YStack
        minHeight={MIN_TOUCH_SIZE}
        paddingStart={isIndented ? 32 : 12}
        paddingEnd={12}
        paddingVertical={6}
        justifyContent="center"
        borderRadius="medium"
        backgroundColor={isSelected ? 'selected' : 'transparent'}
      >
        <AppText variant={isIndented ? 'small' : 'body'}>{title}</AppText>
        {subtitle !== undefined && (
          <AppText variant="small" color="secondaryText">
            {subtitle}
          </AppText>
        )}
      </YStack>
    </Touchable>
  );
}
