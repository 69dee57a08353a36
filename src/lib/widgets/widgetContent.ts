import { bibleStrings } from '@/constants/strings/bible';
import { commonStrings } from '@/constants/strings/common';
import { widgetStrings } from '@/constants/strings/widgets';
import { getDailyVerse } from '../bible/dailyVerse';
import { formatPassageId } from '../bible/passage';
import { formatReference } from '../bible/referenceFormat';
import { getChurchDay } from '../calendar/churchDay';
import {
  formatCopticDate,
  formatCopticMonthDay,
  formatGregorianMonthDay,
  formatWeekday,
} from '../calendar/dateFormat';
import { getOccasionName } from '../calendar/occasions';
import type { IsoDate } from '../dates/isoDate';

/** The names in `app.json`. A widget on a home screen is bound to its name, so these never change. */
export const WIDGET_NAMES = ['VerseWidget', 'CopticDateWidget', 'ChurchDayWidget'] as const;

export type WidgetName = (typeof WIDGET_NAMES)[number];

export type WidgetTextVariant = 'caption' | 'title' | 'occasion' | 'card' | 'verse' | 'reference';

/** `link` is a deep link path. A text without one opens the widget's link. */
type WidgetText = { variant: WidgetTextVariant; text: string; link?: string };

/** A widget is one column of texts. An empty text is not drawn. */
export type WidgetContent = { link: string; isCentered: boolean; texts: WidgetText[] };

export type WidgetEntry = { date: IsoDate; contents: Record<WidgetName, WidgetContent> };

/** The texts of a day that come from packs. Any of them can be unavailable. */
export type DayTexts = { verseText?: string; saintTitle?: string; gospelReference?: string };

/** Shown on a date that has no stored entry, so that a widget never shows another day's verse. */
export const EXPIRED_CONTENT: WidgetContent = {
  link: '',
  isCentered: true,
  texts: [
    { variant: 'title', text: commonStrings.appName },
    { variant: 'occasion', text: widgetStrings.expired },
  ],
};

export function buildWidgetEntry(date: IsoDate, dayTexts: DayTexts): WidgetEntry {
  const { verseText = '', saintTitle = '', gospelReference = '' } = dayTexts;
  const day = getChurchDay(date);
  const passage = getDailyVerse(date);
  const dayLink = `calendar/${date}`;
  const verseLink = `passage/${formatPassageId(passage)}`;

  const gregorianDate: WidgetText = {
    variant: 'caption',
    text: `${formatWeekday(date)} ${formatGregorianMonthDay(date)}`,
  };
  const occasion: WidgetText = { variant: 'occasion', text: getOccasionName(day) ?? '' };
  const quotation: WidgetText[] = [
    { variant: 'verse', text: verseText, link: verseLink },
    { variant: 'reference', text: formatReference(passage), link: verseLink },
  ];

  const contents: WidgetEntry['contents'] = {
    VerseWidget: {
      link: verseLink,
      isCentered: false,
      texts: [{ variant: 'caption', text: bibleStrings.verseOfTheDay }, ...quotation],
    },
    CopticDateWidget: {
      link: dayLink,
      isCentered: true,
      texts: [
        gregorianDate,
        { variant: 'title', text: formatCopticMonthDay(day.coptic) },
        { variant: 'caption', text: widgetStrings.formatCopticYear(day.coptic.year) },
        occasion,
      ],
    },
    ChurchDayWidget: {
      link: dayLink,
      isCentered: false,
      texts: [
        gregorianDate,
        { variant: 'title', text: formatCopticDate(day.coptic) },
        occasion,
        { variant: 'card', text: saintTitle && widgetStrings.formatSaint(saintTitle) },
        {
          variant: 'card',
          text: gospelReference && widgetStrings.formatGospel(gospelReference),
          link: `readings?date=${date}`,
        },
        ...quotation,
      ],
    },
  };
  return { date, contents };
}
