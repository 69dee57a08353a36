import type { ReactElement } from 'react';
import { READING_FONTS } from '@/constants/fonts';
import { useSettings } from '@/store/settings';
import { AppText, type AppTextProps } from './AppText';

type ReadingTextProps = Omit<AppTextProps, 'variant'> & {
  /** Multiplies the user's font size. */
  scale?: number;
};

/** Text in the user's reading font and size. Style a span inside it with `TextSpan`. */
export function ReadingText({ scale = 1, style, ...props }: ReadingTextProps): ReactElement {
  const settings = useSettings();
  const font = READING_FONTS[settings.fontId - 1];
  const fontSize = Math.round(settings.fontSize * font.sizeFactor * scale);
  const lineHeight = Math.ceil(fontSize * font.lineHeightFactor);

  // The mark of ٱ overhangs its letter, and Android clips text at the edge of its view.
  const paddingHorizontal = Math.ceil(fontSize / 6);
  return (
    <AppText
      {...props}
      style={[{ fontFamily: font.family, fontSize, lineHeight, paddingHorizontal }, style]}
    />
  );
}
