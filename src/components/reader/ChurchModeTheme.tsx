import { useIsFocused } from '@react-navigation/native';
import { Theme, useThemeName } from '@tamagui/core';
import { useKeepAwake } from 'expo-keep-awake';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, type ReactNode, useEffect } from 'react';
import { useChurchModeStore } from '@/store/churchMode';
import { useReaderPreferences } from '@/store/liturgy/readerPreferences';

/** Applies church mode to a screen while the user has it switched on. */
export function ChurchModeTheme({ children }: { children: ReactNode }): ReactElement {
  const { isChurchMode } = useReaderPreferences();
  const appThemeName = useThemeName();
  const isFocused = useIsFocused();
  return (
    <>
      {isChurchMode && isFocused && <ChurchModeEffects />}
      <Theme name={isChurchMode ? 'church' : appThemeName}>{children}</Theme>
    </>
  );
}

function ChurchModeEffects(): ReactElement {
  // On Android, releasing the lock rejects when the activity has already been destroyed.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });

  useEffect(() => {
    useChurchModeStore.setState({ isOnScreen: true });
    return () => useChurchModeStore.setState({ isOnScreen: false });
  }, []);

  return <StatusBar style="light" />;
}
