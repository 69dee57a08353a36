import type { PlaybackFailure } from '@/lib/audio/playback';
import { formatDecimal, formatDuration, formatFileSize } from '@/lib/audio/quantityFormat';
import type { TransferFailure } from '@/lib/media/transferError';
import { formatDigits } from '@/lib/text/digits';
import { formatCount } from '@/lib/text/plural';
import { commonStrings } from './common';

const downloadNeeded = 'يلزم التنزيل';

function formatMinuteCount(count: number): string {
  return formatCount(count, { one: 'دقيقة', two: 'دقيقتين', few: 'دقائق', many: 'دقيقة' });
}

export const audioStrings = {
  title: 'الكتاب المسموع',
  noRecordings: 'لم تُنشر تسجيلات بعد',
  noRecordingsHint: 'ستجدها هنا متى نُشرت، دون حاجة إلى تحديث التطبيق.',
  bookNotRecorded: 'لم يُسجَّل هذا السفر بعد',
  bookNotRecordedHint: 'اختر سفرًا آخر لتستمع إليه.',
  offline: 'أنت غير متصل. اسمع ما نزّلته.',
  catalogFailed: 'تعذّر تحميل قائمة التسجيلات.',
  continueListening: 'تابع الاستماع',
  listenToChapter: 'استمع إلى الأصحاح',
  pauseListening: 'إيقاف الاستماع مؤقتًا',
  downloadNeeded,
  notRecorded: 'لم يُسجَّل بعد',
  waiting: 'في انتظار التنزيل',
  cancelDownload: 'إلغاء التنزيل',
  deleteBook: 'حذف تنزيلات السفر',
  formatPosition: (reference: string, positionSec: number): string =>
    positionSec > 0 ? `${reference}، من الدقيقة ${formatDuration(positionSec)}` : reference,
  formatBookPickerLabel: (bookName: string): string => `${bookName}، اختيار السفر`,
  formatDownloadedCount: (readyCount: number, totalCount: number, sizeBytes: number): string =>
    `على هاتفك ${formatDigits(readyCount)} من ${formatDigits(totalCount)} (${formatFileSize(sizeBytes)})`,
  nothingDownloaded: 'نزّل السفر لتسمعه دون إنترنت',
  formatDownloadBook: (sizeBytes: number): string => `تنزيل السفر (${formatFileSize(sizeBytes)})`,
  formatDownloadRest: (sizeBytes: number): string => `تنزيل الباقي (${formatFileSize(sizeBytes)})`,
  formatDownloaded: (sizeBytes: number): string => `على هاتفك، ${formatFileSize(sizeBytes)}`,
  formatProgress: (percentage: number, sizeBytes: number): string =>
    `${formatDigits(percentage)}٪ من ${formatFileSize(sizeBytes)}`,
  formatDownloadLabel: (name: string): string => `تنزيل ${name}`,
  formatCancelLabel: (name: string): string => `إلغاء تنزيل ${name}`,
  formatRetryLabel: (name: string): string => `${commonStrings.retry}: ${name}`,
  formatDeleteLabel: (name: string): string => `حذف ${name}`,
  formatDeleteMessage: (sizeBytes: number): string =>
    `توفّر بذلك ${formatFileSize(sizeBytes)} على هاتفك، ويمكنك التنزيل من جديد متى شئت.`,
  transferFailures: {
    network: 'انقطع الاتصال قبل اكتمال التنزيل',
    notFound: 'الملف غير متاح الآن',
    checksum: 'وصل الملف تالفًا',
    storage: 'المساحة غير كافية',
  } satisfies Record<TransferFailure, string>,
  playbackFailures: {
    downloadNeeded: `${downloadNeeded} للاستماع دون إنترنت`,
    connectionNeeded: commonStrings.connectionNeeded,
    notRecorded: 'لم يُنشر تسجيل لهذا الأصحاح بعد',
    unplayable: 'تعذّر تشغيل التسجيل',
  } satisfies Record<PlaybackFailure, string>,
  storage: {
    title: 'التنزيلات',
    spaceUsed: 'المساحة المستخدمة',
    empty: 'لم تنزّل أي أصحاح بعد',
    emptyHint: 'ما تنزّله من الكتاب المسموع يظهر هنا، وتسمعه دون إنترنت.',
    allDownloads: 'كل التنزيلات',
  },
  player: {
    title: 'المشغّل',
    empty: 'لا يوجد تسجيل قيد التشغيل',
    emptyHint: 'اختر أصحاحًا لتبدأ الاستماع.',
    play: 'تشغيل',
    pause: 'إيقاف مؤقت',
    close: 'إغلاق المشغّل',
    previous: 'السابق',
    next: 'التالي',
    skipBackward: 'رجوع ١٥ ثانية',
    skipForward: 'تقديم ١٥ ثانية',
    position: 'موضع التشغيل',
    speed: 'سرعة القراءة',
    chapters: 'الأصحاحات',
    readText: 'اقرأ النص',
    sleepTimer: 'مؤقت النوم',
    sleepOptions: { off: 'دون مؤقت', endOfItem: 'عند نهاية التسجيل' },
    formatSleepAfter: (minuteCount: number): string => `بعد ${formatMinuteCount(minuteCount)}`,
    formatSleepStatus: (when: string): string => `يتوقف ${when}`,
    formatSpeed: (speed: number): string => (speed === 1 ? 'عادية' : `${formatDecimal(speed)}×`),
    formatOpenLabel: (title: string): string => `${title}، فتح المشغّل`,
  },
};
