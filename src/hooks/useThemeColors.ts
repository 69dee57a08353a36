import { useThemeName } from '@tamagui/core';
import { type Palette, type PaletteName, PALETTES } from '@/constants/palettes';

/** Colour values for components that do not accept Tamagui tokens. */
export function useThemeColors(): Palette {
  return PALETTES[useThemeName() as PaletteName];
}
