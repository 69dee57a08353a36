import { TamaguiProvider, Theme } from '@tamagui/core';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { type ReactElement, type ReactNode, useEffect } from 'react';
import { Appearance, useColorScheme } from 'react-native';
import { PALETTES } from '@/constants/palettes';
import { useSettings } from '@/store/settings';
import { tamaguiConfig } from '../../tamagui.config';

export function ThemeProvider({ children }: { children: ReactNode }): ReactElement {
  const { theme } = useSettings();
  const systemTheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const themeName = theme === 'system' ? systemTheme : theme;

  useEffect(() => {
    void setBackgroundColorAsync(PALETTES[themeName].page);
  }, [themeName]);

  return (
    <TamaguiProvider config={tamaguiConfig} defaultTheme={themeName}>
      <StatusBar style={themeName === 'dark' ? 'light' : 'dark'} />
      <Theme name={themeName}>{children}</Theme>
    </TamaguiProvider>
  );
}

/** Applies the theme setting to native dialogs, pickers and the iOS keyboard. A phone entry point calls it. */
export function useNativeColorScheme(): void {
  const { theme } = useSettings();
  useEffect(() => {
    Appearance.setColorScheme(theme === 'system' ? 'unspecified' : theme);
  }, [theme]);
}
