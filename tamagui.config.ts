import { createTamagui } from '@tamagui/core';
import { PALETTES } from './src/constants/palettes';

export const tamaguiConfig = createTamagui({
  themes: PALETTES,
  tokens: { radius: { small: 8, medium: 12, large: 16, sheet: 20, pill: 999 } },
  settings: { styleCompat: 'react-native' },
});

type AppTamaguiConfig = typeof tamaguiConfig;

declare module '@tamagui/core' {
  interface TamaguiCustomConfig extends AppTamaguiConfig {}
}
