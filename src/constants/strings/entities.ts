import type { EntitySummary } from '@/lib/entities/entityPack';
import { formatNumber } from '@/lib/text/digits';
import { bibleStrings } from './bible';

export const entityStrings = {
  passageTitle: 'أشخاص وأماكن',
  noMentions: 'لا يذكر هذا النص شخصًا أو مكانًا من الفهرس',
  noMentionsHint: 'جرّب الأصحاح كله. لا يشمل الفهرس الأسفار القانونية الثانية.',
  scopes: { selection: 'النص المحدد', chapter: 'الأصحاح كله' },
  orders: { mostMentioned: 'الأكثر ذكرًا', alphabetical: 'أبجديًا' },
  noMatches: 'لا يوجد اسم مطابق',
  noMatchesHint: 'جرّب جزءًا من الاسم، أو اكتبه كما يرد في الكتاب المقدس.',
  overview: 'نبذة',
  namesakes: 'بالاسم نفسه',
  article: 'من قاموس تيندل للكتاب المقدس',
  articleNote: 'مرجع غير قبطي، نعرضه مختصرًا.',
  formatVersesTab: (verseCount: number): string => `الآيات (${formatNumber(verseCount)})`,
  formatSubtitle: ({ qualifier, verseCount }: EntitySummary): string =>
    [qualifier, verseCount > 0 && bibleStrings.formatVerseCount(verseCount)].filter(Boolean).join(' – '),
};
