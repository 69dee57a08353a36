import { Theme, useThemeName } from '@tamagui/core';
import type { ReactElement, ReactNode } from 'react';
import { useChurchModeStore } from '@/store/churchMode';

/** Darkens an overlay that renders outside the screens while a page in church mode is beneath it. */
export function ChurchOverlayTheme({ children }: { children: ReactNode }): ReactElement {
  const { isOnScreen } = useChurchModeStore();
  const appThemeName = useThemeName();
  return <Theme name={isOnScreen ? 'church' : appThemeName}>{children}</Theme>;
}
