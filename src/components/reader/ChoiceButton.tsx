import { XStack } from '@tamagui/stacks';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactElement } from 'react';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { COMPACT_MAX_FONT_SCALE, MIN_TOUCH_SIZE } from '@/constants/layout';
import { readerStrings } from '@/constants/strings/reader';

export function ChoiceButton({ title, onPress }: { title: string; onPress(): void }): ReactElement {
  return (
    <Touchable
      label={`${readerStrings.change}: ${title}`}
      onPress={() => onPress()}
      style={{ paddingVertical: 6 }}
    >
      <XStack
        minHeight={MIN_TOUCH_SIZE}
        paddingHorizontal={14}
        paddingVertical={8}
        gap={6}
        alignItems="center"
        borderRadius="medium"
        backgroundColor="selected"
      >
        <AppText variant="small" style={{ flex: 1 }}>
          {title}
        </AppText>
        <AppText variant="label" color="primary" maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}>
          {readerStrings.change}
        </AppText>
        <Icon icon={ChevronDown} size={18} color="primary" />
      </XStack>
    </Touchable>
  );
}
