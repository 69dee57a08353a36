import { getBookName, getChapterCount, getVerseCount, PSALMS_BOOK } from '@/lib/bible/books';
import type { ReferenceProblem } from '@/lib/bible/reference';
import { formatReference } from '@/lib/bible/referenceFormat';
import { formatDigits } from '@/lib/text/digits';
import { formatCount } from '@/lib/text/plural';

function formatVerseCount(count: number): string {
  return formatCount(count, { one: 'آية واحدة', two: 'آيتان', few: 'آيات', many: 'آية' });
}

function formatChapterCount(book: number): string {
  const forms =
    book === PSALMS_BOOK
      ? { one: 'مزمور واحد', two: 'مزموران', few: 'مزامير', many: 'مزمورًا' }
      : { one: 'أصحاح واحد', two: 'أصحاحان', few: 'أصحاحات', many: 'أصحاحًا' };
  return formatCount(getChapterCount(book), forms);
}

function formatReferenceProblem(problem: ReferenceProblem): string {
  switch (problem.status) {
    case 'ambiguousBook':
      return `أي سفر تقصد؟ ${problem.books.map(getBookName).join('، ')}`;
    case 'chapterOutOfRange':
      return `في ${getBookName(problem.book)} ${formatChapterCount(problem.book)} فقط`;
    case 'verseOutOfRange':
      return `في ${formatReference(problem)}: ${formatVerseCount(getVerseCount(problem.book, problem.chapter))} فقط`;
    case 'reversedRange':
      return 'نهاية الشاهد تسبق بدايته';
  }
}

export const bibleStrings = {
  testaments: { old: 'العهد القديم', new: 'العهد الجديد' },
  chooseBook: 'اختر السفر',
  allBooks: 'كل الأسفار',
  bookFilter: 'اسم السفر',
  noBooks: 'لا يوجد سفر بهذا الاسم',
  previousChapter: 'الأصحاح السابق',
  nextChapter: 'الأصحاح التالي',
  openInBible: 'افتح في الكتاب',
  verseOfTheDay: 'آية اليوم',
  continueReading: 'تابع القراءة',
  formatVerseCount,
  formatReferenceProblem,
  formatPickerLabel: (reference: string): string => `${reference}، اختيار السفر والأصحاح`,
  formatChapterLabel: (chapter: number): string => `الأصحاح ${formatDigits(chapter)}`,
  formatAgpeyaNumbers: (numbers: number[]): string =>
    `${numbers.map(formatDigits).join(' و')} في ترقيم الأجبية`,
  verseSheet: {
    addNextVerse: 'ضم الآية التالية',
    removeLastVerse: 'استبعاد الآية الأخيرة',
    addBookmark: 'علامة',
    removeBookmark: 'إزالة العلامة',
    note: 'ملاحظة',
    shareImage: 'صورة',
  },
  colors: { yellow: 'أصفر', green: 'أخضر', blue: 'أزرق', pink: 'وردي', orange: 'برتقالي', purple: 'بنفسجي' },
  marks: { bookmark: 'عليها علامة', note: 'عليها ملاحظة', highlight: 'تظليل' },
  image: {
    title: 'صورة الآية',
    share: 'مشاركة الصورة',
    tooLong: 'النص أطول من أن تسعه صورة. اختر آيات أقل.',
  },
  note: {
    label: 'ملاحظتك',
    placeholder: 'اكتب تأملك هنا',
    saved: 'حُفظت الملاحظة',
    draftRestored: 'هذه مسودة لم تُحفظ بعد',
    formatDraft: (text: string): string => `مسودة: ${text}`,
    discardDraft: 'تجاهل المسودة',
    empty: 'اكتب ملاحظتك أولًا',
    tooLong: 'الملاحظة أطول من ٢٬٠٠٠ حرف',
  },
  annotations: {
    title: 'محفوظاتي',
    kinds: { bookmarks: 'العلامات', highlights: 'التظليل', notes: 'الملاحظات' },
    search: 'ابحث في محفوظاتك',
    empty: 'لا شيء هنا بعد',
    emptyHint: 'اضغط مطولًا على آية لتضع علامة أو تظللها أو تكتب ملاحظة.',
    noMatches: 'لا توجد نتائج مطابقة',
    noMatchesHint: 'غيّر كلمة البحث أو اللون.',
    deleted: 'تم الحذف',
    formatDeleteLabel: (reference: string): string => `حذف ${reference}`,
  },
  search: {
    title: 'البحث في الكتاب',
    field: 'كلمة أو عبارة أو شاهد',
    exactPhrase: 'عبارة مطابقة',
    ignoreDiacritics: 'تجاهل التشكيل',
    prompt: 'ابحث في كل الأسفار',
    promptHint: 'اكتب كلمة مثل «محبة» أو شاهدًا مثل «يو ٣ ١٦».',
    noResults: 'لا توجد آيات مطابقة',
    noResultsHint: 'جرّب كلمات أقل أو ابحث في كل الأسفار.',
    formatOpenReference: (reference: string): string => `افتح ${reference}`,
  },
};
