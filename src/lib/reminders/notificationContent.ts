import { bibleStrings } from '@/constants/strings/bible';
import { notificationStrings } from '@/constants/strings/notifications';
import { formatPassageId, parsePassageIdOrThrow, type Passage } from '../bible/passage';
import { formatQuotation, formatReference } from '../bible/referenceFormat';
import { HOURS } from '../liturgy/hours';
import type { AppNotification } from './notification';
import type { ReminderSettings } from './reminder';

/** Bible text by passage id. A notification whose text is absent shows the reference alone. */
export type PassageTexts = Partial<Record<string, string>>;

type NotificationContent = Omit<AppNotification, 'id'>;

/** More than an expanded notification shows. */
const MAX_TEXT_LENGTH = 1000;

export function getReminderTitle(reminder: ReminderSettings): string {
  if (reminder.kind === 'hour') return HOURS[reminder.hourId].title;
  if (reminder.kind === 'verse') return formatReference(parsePassageIdOrThrow(reminder.verseRef));
  return reminder.title || notificationStrings.prayerTitle;
}

export function buildReminderContent(reminder: ReminderSettings, texts: PassageTexts): NotificationContent {
  const heading = { channel: reminder.sound, title: getReminderTitle(reminder) };
  switch (reminder.kind) {
    case 'prayer':
      return { ...heading, body: notificationStrings.prayerBody, link: 'agpeya' };
    case 'hour':
      return { ...heading, body: notificationStrings.hourBody, link: `agpeya/${reminder.hourId}` };
    case 'verse':
      return {
        ...heading,
        body: truncateText(texts[reminder.verseRef] ?? ''),
        link: `passage/${reminder.verseRef}`,
      };
  }
}

export function buildDailyVerseContent(passage: Passage, texts: PassageTexts): NotificationContent {
  const passageId = formatPassageId(passage);
  const text = texts[passageId];
  return {
    channel: 'dailyVerse',
    title: bibleStrings.verseOfTheDay,
    body: text === undefined ? formatReference(passage) : formatQuotation(text, passage),
    link: `passage/${passageId}`,
  };
}

function truncateText(text: string): string {
  return text.length > MAX_TEXT_LENGTH ? `${text.slice(0, text.lastIndexOf(' ', MAX_TEXT_LENGTH))}…` : text;
}
