import { XStack, YStack } from '@tamagui/stacks';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Touchable } from '@/components/ui/Touchable';
import { COMPACT_MAX_FONT_SCALE, MIN_TOUCH_SIZE } from '@/constants/layout';

type StepperAction = { label: string; onPress(): void; disabled?: boolean };

type StepperProps = {
  title: string;
  subtitle?: string;
  previous: StepperAction;
  next: StepperAction;
  /** The action of the title, which opens every choice. */
  choose: StepperAction;
};

/** The current day, month or service between arrows to its neighbours. */
export function Stepper({ title, subtitle, previous, next, choose }: StepperProps): ReactElement {
  return (
    <Card flexDirection="row" alignItems="center" padding={0} gap={0}>
      <IconButton icon={ChevronRight} color="primary" {...previous} />
      <Touchable
        label={[choose.label, title, subtitle].filter(Boolean).join('، ')}
        onPress={() => choose.onPress()}
        style={{ flex: 1 }}
      >
        <YStack minHeight={MIN_TOUCH_SIZE} paddingVertical={4} justifyContent="center" aria-live="polite">
          <XStack gap={4} alignItems="center" justifyContent="center">
            <AppText
              variant="strong"
              isCentered
              maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
              style={{ flexShrink: 1 }}
            >
              {title}
            </AppText>
            <Icon icon={ChevronDown} size={16} />
          </XStack>
          {subtitle !== undefined && (
            <AppText
              variant="small"
              color="mutedText"
              isCentered
              maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
            >
              {subtitle}
            </AppText>
          )}
        </YStack>
      </Touchable>
      <IconButton icon={ChevronLeft} color="primary" {...next} />
    </Card>
  );
}
