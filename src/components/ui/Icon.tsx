import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { ColorToken } from '@/constants/palettes';
import { useThemeColors } from '@/hooks/useThemeColors';

export type IconProps = { icon: LucideIcon; size?: number; color?: ColorToken; isFilled?: boolean };

export function Icon({ icon: Glyph, size = 22, color = 'secondaryText', isFilled }: IconProps): ReactElement {
  const colors = useThemeColors();
  return (
    <View aria-hidden>
      <Glyph size={size} color={colors[color]} fill={isFilled ? colors[color] : 'none'} strokeWidth={1.75} />
    </View>
  );
}
