import { type ColorToken, PALETTES } from '@/constants/palettes';
import { APP_LINK_PREFIX } from '../links';
import type { WidgetContent, WidgetTextVariant } from './widgetContent';

/** In density-independent pixels. */
const WIDGET_METRICS = { padding: 14, radius: 20, inset: 8, margin: 4, cardRadius: 12, ruleWidth: 3 };

type TextStyle<Color> = {
  font: 'regular' | 'bold' | 'scripture';
  fontSize: number;
  maxLineCount: number;
  color: Color;
  /** A ruled text takes the widget's remaining height and shrinks to fit it. */
  decoration: 'none' | 'card' | 'rule';
};

export type StyledText = TextStyle<string> & { text: string; url: string };

/** All that a renderer needs. iOS stores it in a property list, so no value is null or undefined. */
export type StyledWidget = {
  url: string;
  isCentered: boolean;
  metrics: typeof WIDGET_METRICS;
  colors: { background: string; card: string; rule: string };
  texts: StyledText[];
};

const TEXT_STYLES: Record<WidgetTextVariant, TextStyle<ColorToken>> = {
  caption: { font: 'regular', fontSize: 12, maxLineCount: 1, color: 'mutedText', decoration: 'none' },
  title: { font: 'bold', fontSize: 20, maxLineCount: 1, color: 'primary', decoration: 'none' },
  occasion: { font: 'bold', fontSize: 14, maxLineCount: 2, color: 'journalRule', decoration: 'none' },
  card: { font: 'regular', fontSize: 14, maxLineCount: 2, color: 'text', decoration: 'card' },
  verse: { font: 'scripture', fontSize: 18, maxLineCount: 12, color: 'text', decoration: 'rule' },
  reference: { font: 'bold', fontSize: 12, maxLineCount: 1, color: 'journalRule', decoration: 'none' },
};

export function styleWidget(content: WidgetContent, colorScheme: 'light' | 'dark'): StyledWidget {
  const palette = PALETTES[colorScheme];
  const texts = content.texts
    .filter(({ text }) => text !== '')
    .map(({ variant, text, link = content.link }) => {
      const style = TEXT_STYLES[variant];
      return { ...style, color: palette[style.color], text, url: APP_LINK_PREFIX + link };
    });

  return {
    url: APP_LINK_PREFIX + content.link,
    isCentered: content.isCentered,
    metrics: WIDGET_METRICS,
    colors: { background: palette.journal, card: palette.sandFill, rule: palette.journalRule },
    texts,
  };
}
