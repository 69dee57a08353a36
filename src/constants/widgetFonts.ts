import { INTERFACE_BOLD_FONT, INTERFACE_FONT, READING_FONTS } from './fonts';

/** Android widgets find a font by its file name, so `app.json` lists the file of each. */
export const WIDGET_FONTS = {
  regular: INTERFACE_FONT,
  bold: INTERFACE_BOLD_FONT,
  scripture: READING_FONTS[0].family,
};
