import { createStaticNavigation, DarkTheme, DefaultTheme } from '@react-navigation/native';
import { useThemeName } from '@tamagui/core';
import type { ReactElement } from 'react';
import { useThemeColors } from '@/hooks/useThemeColors';
import { APP_LINK_PREFIX } from '@/lib/links';
import { rootStack } from './rootStack';

const Navigation = createStaticNavigation(rootStack);

export function AppNavigation(): ReactElement {
  const { primary, page, card, text, border } = useThemeColors();
  const baseTheme = useThemeName() === 'light' ? DefaultTheme : DarkTheme;
  return (
    <Navigation
      direction="rtl"
      theme={{
        ...baseTheme,
        colors: { primary, background: page, card, text, border, notification: primary },
      }}
      linking={{ enabled: true, prefixes: [APP_LINK_PREFIX], config: { initialRouteName: 'Tabs' } }}
      documentTitle={{ enabled: false }}
    />
  );
}
