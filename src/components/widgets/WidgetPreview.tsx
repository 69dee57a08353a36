import { useThemeName } from '@tamagui/core';
import type { ReactElement } from 'react';
import { View, type ViewStyle } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { WIDGET_FONTS } from '@/constants/widgetFonts';
import { useThemeColors } from '@/hooks/useThemeColors';
import type { WidgetContent, WidgetName } from '@/lib/widgets/widgetContent';
import { type StyledText, styleWidget } from '@/lib/widgets/widgetStyle';

/** About the default size of each widget on a home screen. */
const SIZES: Record<WidgetName, ViewStyle> = {
  VerseWidget: { width: '100%', maxWidth: 340, minHeight: 160 },
  CopticDateWidget: { width: 160, minHeight: 160 },
  ChurchDayWidget: { width: '100%', maxWidth: 340, minHeight: 320 },
};

const LINE_HEIGHT_FACTOR = 1.7;

/** Draws a widget inside the app. Like the widget, it ignores the system text size. */
export function WidgetPreview({ name, content }: { name: WidgetName; content: WidgetContent }): ReactElement {
  const { border } = useThemeColors();
  const { isCentered, metrics, colors, texts } = styleWidget(
    content,
    useThemeName() === 'light' ? 'light' : 'dark',
  );
  const decorationStyles: Record<StyledText['decoration'], ViewStyle> = {
    none: {},
    card: {
      marginVertical: metrics.margin,
      padding: metrics.inset,
      borderRadius: metrics.cardRadius,
      backgroundColor: colors.card,
    },
    rule: {
      flexGrow: 1,
      justifyContent: 'center',
      marginVertical: metrics.margin,
      paddingStart: metrics.inset,
      borderStartWidth: metrics.ruleWidth,
      borderColor: colors.rule,
    },
  };

  return (
    <View
      testID={name}
      style={{
        ...SIZES[name],
        alignSelf: 'center',
        justifyContent: 'center',
        padding: metrics.padding,
        borderWidth: 1,
        borderRadius: metrics.radius,
        borderColor: border,
        backgroundColor: colors.background,
      }}
    >
      {texts.map(({ text, font, fontSize, color, maxLineCount, decoration }) => (
        <View key={text} style={decorationStyles[decoration]}>
          <AppText
            isCentered={isCentered}
            numberOfLines={maxLineCount}
            maxFontSizeMultiplier={1}
            style={{
              fontFamily: WIDGET_FONTS[font],
              fontSize,
              lineHeight: fontSize * LINE_HEIGHT_FACTOR,
              color,
            }}
          >
            {text}
          </AppText>
        </View>
      ))}
    </View>
  );
}
