// The library converts these elements to native views itself, outside React, where React Compiler's hooks throw.
'use no memo';

import type { ReactElement } from 'react';
import { FlexWidget, type HexColor, TextWidget, type TextWidgetProps } from 'react-native-android-widget';
import { WIDGET_FONTS } from '@/constants/widgetFonts';
import type { StyledText, StyledWidget } from '@/lib/widgets/widgetStyle';

/** The library lays the views out off screen, always left to right, so the start edge is written as right. */
export function renderAndroidWidget(widget: StyledWidget): ReactElement {
  return (
    <FlexWidget
      clickAction="OPEN_URI"
      clickActionData={{ uri: widget.url }}
      accessibilityLabel={widget.texts.map(({ text }) => text).join('، ')}
      style={{
        width: 'match_parent',
        height: 'match_parent',
        padding: widget.metrics.padding,
        justifyContent: 'center',
        borderRadius: widget.metrics.radius,
        backgroundColor: widget.colors.background as HexColor,
      }}
    >
      {widget.texts.map((styledText) => renderText(styledText, widget))}
    </FlexWidget>
  );
}

function renderText(styledText: StyledText, widget: StyledWidget): ReactElement {
  const { text, url, decoration } = styledText;
  const { metrics, colors } = widget;
  const linkProps =
    url === widget.url
      ? {}
      : { clickAction: 'OPEN_URI', clickActionData: { uri: url }, accessibilityLabel: text };
  const textStyle: TextWidgetProps['style'] = {
    width: 'match_parent',
    fontFamily: WIDGET_FONTS[styledText.font],
    fontSize: styledText.fontSize,
    color: styledText.color as HexColor,
    textAlign: widget.isCentered ? 'center' : 'right',
  };

  if (decoration === 'rule') {
    return (
      <FlexWidget
        key={text}
        {...linkProps}
        style={{
          width: 'match_parent',
          height: 0,
          flex: 1,
          justifyContent: 'center',
          marginVertical: metrics.margin,
          paddingRight: metrics.inset,
          borderRightWidth: metrics.ruleWidth,
          borderColor: colors.rule as HexColor,
        }}
      >
        <TextWidget text={text} style={{ ...textStyle, adjustsFontSizeToFit: true }} />
      </FlexWidget>
    );
  }

  const cardStyle = decoration === 'card' && {
    marginVertical: metrics.margin,
    padding: metrics.inset,
    borderRadius: metrics.cardRadius,
    backgroundColor: colors.card as HexColor,
  };
  return (
    <TextWidget
      key={text}
      {...linkProps}
      text={text}
      maxLines={styledText.maxLineCount}
      truncate="END"
      style={{ ...textStyle, ...cardStyle }}
    />
  );
}
