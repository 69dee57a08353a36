import { useNavigation } from '@react-navigation/native';
import { XStack, YStack } from '@tamagui/stacks';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { COMPACT_MAX_FONT_SCALE, MIN_TOUCH_SIZE } from '@/constants/layout';
import { commonStrings } from '@/constants/strings/common';

export type ScreenHeaderProps = {
  /** A string is centred. An element, such as a picker button, starts beside Back. */
  title: string | ReactElement;
  /** `IconButton` elements at the end of the header. */
  actions?: ReactNode;
};

export function ScreenHeader({ title, actions }: ScreenHeaderProps): ReactElement {
  const navigation = useNavigation();
  const navigationState = navigation.getState();
  const hasBackButton = navigationState?.type === 'stack' && navigationState.index > 0;
  const isTextTitle = typeof title === 'string';

  return (
    <XStack minHeight={56} paddingHorizontal={4} alignItems="center">
      <XStack minWidth={isTextTitle ? MIN_TOUCH_SIZE : 12}>
        {hasBackButton && (
          <IconButton
            icon={ChevronRight}
            size={26}
            color="text"
            label={commonStrings.back}
            onPress={navigation.goBack}
          />
        )}
      </XStack>
      <YStack flex={1}>
        {isTextTitle ? (
          <AppText
            role="heading"
            variant="heading"
            isCentered
            numberOfLines={2}
            maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
          >
            {title}
          </AppText>
        ) : (
          title
        )}
      </YStack>
      <XStack minWidth={MIN_TOUCH_SIZE}>{actions}</XStack>
    </XStack>
  );
}
