import { HStack, Link, Rectangle, Text, VStack } from '@expo/ui/swift-ui';
import {
  background,
  containerBackground,
  cornerRadius,
  font,
  foregroundStyle,
  frame,
  layoutPriority,
  lineLimit,
  minimumScaleFactor,
  multilineTextAlignment,
  padding,
  widgetURL,
} from '@expo/ui/swift-ui/modifiers';
import type { WidgetEnvironment } from 'expo-widgets';
import type { ReactElement } from 'react';
import type { StyledWidget } from '@/lib/widgets/widgetStyle';

/** WidgetKit draws its placeholder with empty props. */
export type IosWidgetProps = { light?: StyledWidget; dark?: StyledWidget };

/**
 * Babel replaces this function with its source, which the widget extension evaluates. There `@expo/ui` is
 * global and nothing else of this module exists. A config plugin makes the leading edge the right one.
 */
export function renderIosWidget(props: IosWidgetProps, environment: WidgetEnvironment): ReactElement {
  'widget';
  const widget = environment.colorScheme === 'dark' ? props.dark : props.light;
  if (!widget) return <VStack modifiers={[containerBackground('clear', 'widget')]}>{[]}</VStack>;

  const { metrics, colors } = widget;
  const alignment = widget.isCentered ? 'center' : 'leading';
  // A tinted home screen draws every fill in the colour of the text.
  const isTinted = ['accented', 'vibrant'].includes(environment.widgetRenderingMode ?? '');

  const rows = widget.texts.map((styledText) => {
    const { text, url, decoration } = styledText;
    const textModifiers = [
      font({ size: styledText.fontSize, weight: styledText.font === 'bold' ? 'semibold' : 'regular' }),
      foregroundStyle(styledText.color),
      lineLimit(styledText.maxLineCount),
      minimumScaleFactor(decoration === 'rule' ? 0.5 : 0.8),
      multilineTextAlignment(alignment),
      frame({ maxWidth: Infinity, alignment }),
    ];
    const rowModifiers = {
      none: [],
      rule: [padding({ vertical: metrics.margin })],
      card: [
        padding({ all: metrics.inset }),
        background(isTinted ? 'clear' : colors.card),
        cornerRadius(metrics.cardRadius),
        padding({ vertical: metrics.margin }),
      ],
    };
    const row = (
      <HStack spacing={metrics.inset} modifiers={rowModifiers[decoration]}>
        {decoration === 'rule' && (
          <Rectangle modifiers={[foregroundStyle(colors.rule), frame({ width: metrics.ruleWidth })]} />
        )}
        <Text modifiers={textModifiers}>{text}</Text>
      </HStack>
    );
    return (
      <VStack key={text} modifiers={[layoutPriority(decoration === 'rule' ? 0 : 1)]}>
        {url === widget.url ? row : <Link destination={url}>{row}</Link>}
      </VStack>
    );
  });

  return (
    <VStack
      spacing={2}
      modifiers={[
        padding({ all: metrics.padding }),
        containerBackground(colors.background, 'widget'),
        widgetURL(widget.url),
      ]}
    >
      {rows}
    </VStack>
  );
}
