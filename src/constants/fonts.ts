import { Amiri_400Regular } from '@expo-google-fonts/amiri/400Regular';
import { ArefRuqaa_700Bold } from '@expo-google-fonts/aref-ruqaa/700Bold';
import { Cairo_400Regular } from '@expo-google-fonts/cairo/400Regular';
import { IBMPlexSansArabic_400Regular } from '@expo-google-fonts/ibm-plex-sans-arabic/400Regular';
import { IBMPlexSansArabic_600SemiBold } from '@expo-google-fonts/ibm-plex-sans-arabic/600SemiBold';
import { Lateef_400Regular } from '@expo-google-fonts/lateef/400Regular';
import { MarkaziText_400Regular } from '@expo-google-fonts/markazi-text/400Regular';
import { NotoKufiArabic_400Regular } from '@expo-google-fonts/noto-kufi-arabic/400Regular';
import { NotoNaskhArabic_400Regular } from '@expo-google-fonts/noto-naskh-arabic/400Regular';
import { ScheherazadeNew_400Regular } from '@expo-google-fonts/scheherazade-new/400Regular';

export const FONT_ASSETS = {
  Amiri_400Regular,
  ArefRuqaa_700Bold,
  Cairo_400Regular,
  IBMPlexSansArabic_400Regular,
  IBMPlexSansArabic_600SemiBold,
  Lateef_400Regular,
  MarkaziText_400Regular,
  NotoKufiArabic_400Regular,
  NotoNaskhArabic_400Regular,
  ScheherazadeNew_400Regular,
};

type FontFamily = keyof typeof FONT_ASSETS;

export const INTERFACE_FONT: FontFamily = 'IBMPlexSansArabic_400Regular';
export const INTERFACE_BOLD_FONT: FontFamily = 'IBMPlexSansArabic_600SemiBold';
export const DISPLAY_FONT: FontFamily = 'ArefRuqaa_700Bold';

export type ReadingFont = {
  id: number;
  name: string;
  family: FontFamily;
  /** Makes the letters of every font look equally large at one size setting. */
  sizeFactor: number;
  /** Leaves room for stacked diacritics above and below a line. */
  lineHeightFactor: number;
};

export const READING_FONTS: ReadingFont[] = [
  { id: 1, name: 'نسخ', family: 'NotoNaskhArabic_400Regular', sizeFactor: 1, lineHeightFactor: 2 },
  { id: 2, name: 'أميري', family: 'Amiri_400Regular', sizeFactor: 1.05, lineHeightFactor: 2.2 },
  { id: 3, name: 'شهرزاد', family: 'ScheherazadeNew_400Regular', sizeFactor: 1.05, lineHeightFactor: 2.3 },
  { id: 4, name: 'لطيف', family: 'Lateef_400Regular', sizeFactor: 1.35, lineHeightFactor: 1.65 },
  { id: 5, name: 'مركزي', family: 'MarkaziText_400Regular', sizeFactor: 1.25, lineHeightFactor: 1.8 },
  { id: 6, name: 'القاهرة', family: 'Cairo_400Regular', sizeFactor: 0.95, lineHeightFactor: 2.2 },
  { id: 7, name: 'كوفي', family: 'NotoKufiArabic_400Regular', sizeFactor: 0.9, lineHeightFactor: 2.3 },
  { id: 8, name: 'بلكس', family: INTERFACE_FONT, sizeFactor: 0.95, lineHeightFactor: 2.1 },
];
