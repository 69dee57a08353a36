import { formatGregorianDate } from '@/lib/calendar/dateFormat';
import { getLocalIsoDate } from '@/lib/dates/isoDate';
import type { TransferFailure } from '@/lib/media/transferError';
import type { PackName } from '@/lib/packs/manifest';
import { formatDigits } from '@/lib/text/digits';

function formatDay(timestamp: string): string {
  return formatGregorianDate(getLocalIsoDate(new Date(timestamp)));
}

export const syncStrings = {
  title: 'تحديث المحتوى',
  explanation:
    'تصلك تصحيحات النصوص والكتب الجديدة دون تحديث التطبيق. نبحث عنها مرة كل يوم، ولا ننزّل إلا ما تغيّر.',
  syncNow: 'حدّث الآن',
  neverChecked: 'لم نبحث عن تحديثات بعد',
  upToDate: 'لديك أحدث محتوى',
  updated: 'تم تحديث المحتوى',
  history: 'آخر التحديثات',
  formatCheckedAt: (checkedAt: string): string => `آخر بحث: ${formatDay(checkedAt)}`,
  formatDownloading: (packTitle: string): string => `جارٍ تنزيل ${packTitle}`,
  formatAppliedVersion: (version: number, appliedAt: string): string =>
    `الإصدار ${formatDigits(version)}، في ${formatDay(appliedAt)}`,
  failures: {
    network: 'يلزم الاتصال بالإنترنت لإكمال التحديث.',
    notFound: 'ملفات التحديث غير متاحة الآن. حاول لاحقًا.',
    checksum: 'وصل التحديث تالفًا فلم نستخدمه. حاول مرة أخرى.',
    storage: 'المساحة غير كافية. أفرغ بعض المساحة ثم حاول مرة أخرى.',
  } satisfies Record<TransferFailure, string>,
  packTitles: {
    bible: 'الكتاب المقدس',
    commentary: 'التفسير',
    crossReferences: 'الشواهد',
    topics: 'الموضوعات',
    dictionary: 'القاموس',
    people: 'الشخصيات',
    places: 'الأماكن',
    plan: 'خطة القراءة',
    lectionary: 'القطمارس',
    synaxarium: 'السنكسار',
    agpeya: 'الأجبية',
    liturgy: 'الخولاجي',
    holyWeek: 'البصخة',
    tasbeha: 'التسبحة',
    library: 'المكتبة',
    hymns: 'الترانيم',
    games: 'الألعاب',
  } satisfies Record<PackName, string>,
};
