import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { XStack, YStack } from '@tamagui/stacks';
import type { LucideIcon } from 'lucide-react-native';
import BookOpen from 'lucide-react-native/icons/book-open';
import Church from 'lucide-react-native/icons/church';
import HandHeart from 'lucide-react-native/icons/hand-heart';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Sun from 'lucide-react-native/icons/sun';
import type { ReactElement } from 'react';
import { MiniPlayer } from '@/components/audio/MiniPlayer';
import { SheetUnderlay } from '@/components/layout/SheetUnderlay';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { COMPACT_MAX_FONT_SCALE, TAB_BAR_HEIGHT } from '@/constants/layout';
import { homeStrings } from '@/constants/strings/home';

const TABS: Record<string, { label: string; icon: LucideIcon }> = {
  Home: { label: homeStrings.tabs.home, icon: Sun },
  Bible: { label: homeStrings.tabs.bible, icon: BookOpen },
  Church: { label: homeStrings.tabs.church, icon: Church },
  Prayer: { label: homeStrings.tabs.prayer, icon: HandHeart },
  More: { label: homeStrings.tabs.more, icon: LayoutGrid },
};

/** Replaces the default bar, whose labels clip the dots below Arabic letters. */
export function TabBar(props: BottomTabBarProps): ReactElement {
  return (
    <SheetUnderlay>
      <MiniPlayer />
      <TabList {...props} />
    </SheetUnderlay>
  );
}

function TabList({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  return (
    <XStack
      role="tablist"
      paddingBottom={insets.bottom}
      borderTopWidth={1}
      borderColor="border"
      backgroundColor="card"
    >
      {state.routes.map((route, index) => {
        const { label, icon } = TABS[route.name];
        const isSelected = index === state.index;
        const color = isSelected ? 'primary' : 'mutedText';
        return (
          <Touchable
            key={route.key}
            label={label}
            role="tab"
            aria-selected={isSelected}
            onPress={() => navigation.navigate(route.name)}
            style={{ flex: 1, minHeight: TAB_BAR_HEIGHT, alignItems: 'center', justifyContent: 'center' }}
          >
            <YStack
              paddingHorizontal={16}
              paddingVertical={4}
              borderRadius="pill"
              backgroundColor={isSelected ? 'selected' : 'card'}
            >
              <Icon icon={icon} color={color} />
            </YStack>
            <AppText variant="caption" color={color} maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}>
              {label}
            </AppText>
          </Touchable>
        );
      })}
    </XStack>
  );
}
