import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import { DISPLAY_FONT, INTERFACE_BOLD_FONT, INTERFACE_FONT } from '@/constants/fonts';
import type { ColorToken } from '@/constants/palettes';
import { useThemeColors } from '@/hooks/useThemeColors';

const variants = StyleSheet.create({
  caption: { fontFamily: INTERFACE_FONT, fontSize: 12, lineHeight: 20 },
  small: { fontFamily: INTERFACE_FONT, fontSize: 14, lineHeight: 24 },
  label: { fontFamily: INTERFACE_BOLD_FONT, fontSize: 14, lineHeight: 24 },
  body: { fontFamily: INTERFACE_FONT, fontSize: 16, lineHeight: 28 },
  strong: { fontFamily: INTERFACE_BOLD_FONT, fontSize: 16, lineHeight: 28 },
  heading: { fontFamily: INTERFACE_BOLD_FONT, fontSize: 18, lineHeight: 30 },
  title: { fontFamily: INTERFACE_BOLD_FONT, fontSize: 24, lineHeight: 38 },
  display: { fontFamily: DISPLAY_FONT, fontSize: 30, lineHeight: 52 },
  hero: { fontFamily: DISPLAY_FONT, fontSize: 36, lineHeight: 62 },
});

export type AppTextProps = TextProps & {
  variant?: keyof typeof variants;
  color?: ColorToken;
  isCentered?: boolean;
};

export function AppText({
  variant = 'body',
  color = 'text',
  isCentered,
  style,
  ...props
}: AppTextProps): ReactElement {
  const colors = useThemeColors();
  return (
    <Text
      {...props}
      style={[
        variants[variant],
        { color: colors[color], writingDirection: 'rtl' },
        isCentered && { textAlign: 'center' },
        style,
      ]}
    />
  );
}
