import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';
import type { ColorToken } from '@/constants/palettes';
import { useThemeColors } from '@/hooks/useThemeColors';

type TextSpanProps = TextProps & { color?: ColorToken; backgroundColor?: ColorToken };

/** A run of whole words inside other text, from which it inherits the font. */
export function TextSpan({ color, backgroundColor, style, ...props }: TextSpanProps): ReactElement {
  const colors = useThemeColors();
  return (
    <Text
      {...props}
      style={[
        color && { color: colors[color] },
        backgroundColor && { backgroundColor: colors[backgroundColor] },
        style,
      ]}
    />
  );
}
