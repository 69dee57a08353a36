import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { YStack } from '@tamagui/stacks';
import { LinearGradient } from 'expo-linear-gradient';
import { type ReactElement, type ReactNode, use } from 'react';
import { KeyboardAvoidingView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MiniPlayer } from '@/components/audio/MiniPlayer';
import { SCREEN_MARGIN } from '@/constants/layout';
import { useThemeColors } from '@/hooks/useThemeColors';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';
import { SheetUnderlay } from './SheetUnderlay';
import { StorageBanner } from './StorageBanner';

export type ScreenProps = Partial<ScreenHeaderProps> & {
  /** Stays at the bottom, above the keyboard. */
  footer?: ReactNode;
  hidesMiniPlayer?: boolean;
  children: ReactNode;
};

/** The frame of every screen: page colour, safe areas, header and keyboard avoidance. It does not scroll. */
export function Screen({ title, actions, footer, hidesMiniPlayer, children }: ScreenProps): ReactElement {
  const colors = useThemeColors();
  const insets = useSafeAreaInsets();
  const isAboveTabBar = use(BottomTabBarHeightContext) !== undefined;

  return (
    <SheetUnderlay style={{ flex: 1 }}>
      <LinearGradient
        colors={[colors.pageTop, colors.pageMiddle, colors.page]}
        style={{ flex: 1, paddingTop: insets.top, paddingBottom: isAboveTabBar ? 0 : insets.bottom }}
      >
        <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
          {title !== undefined && <ScreenHeader title={title} actions={actions} />}
          <StorageBanner />
          <YStack flex={1}>{children}</YStack>
          {Boolean(footer) && (
            <YStack paddingHorizontal={SCREEN_MARGIN} paddingVertical={8} gap={8}>
              {footer}
            </YStack>
          )}
        </KeyboardAvoidingView>
        {!isAboveTabBar && !hidesMiniPlayer && <MiniPlayer />}
      </LinearGradient>
    </SheetUnderlay>
  );
}
