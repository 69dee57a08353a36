import { getBookName } from '@/lib/bible/books';
import { formatWeekday } from '@/lib/calendar/dateFormat';
import { addDaysToIsoDate, type IsoDate } from '@/lib/dates/isoDate';
import { isEveService, type Reading, type ReadingKind, type ServiceId } from '@/lib/lectionary/readings';

const SERVICE_NAMES: Record<ServiceId, string> = {
  vespers: 'عشية',
  matins: 'باكر',
  liturgy: 'القداس',
  generalFuneral: 'التجنيز العام',
  laqqan: 'اللقان',
  apocalypse: 'أبو غلمسيس',
  dayHour1: 'باكر',
  dayHour3: 'الساعة الثالثة',
  dayHour6: 'الساعة السادسة',
  dayHour9: 'الساعة التاسعة',
  dayHour11: 'الساعة الحادية عشرة',
  dayHour12: 'الساعة الثانية عشرة',
  eveHour1: 'الأولى',
  eveHour3: 'الثالثة',
  eveHour6: 'السادسة',
  eveHour9: 'التاسعة',
  eveHour11: 'الحادية عشرة',
};

const KIND_NAMES: Record<ReadingKind, string> = {
  prophecy: 'النبوة',
  pauline: 'البولس',
  catholic: 'الكاثوليكون',
  acts: 'الإبركسيس',
  psalm: 'المزمور',
  gospel: 'الإنجيل',
  revelation: 'سفر الرؤيا',
};

function formatServiceName(serviceId: ServiceId, isoDate: IsoDate): string {
  const name = SERVICE_NAMES[serviceId];
  return isEveService(serviceId) ? `${name} من ليلة ${formatWeekday(addDaysToIsoDate(isoDate, 1))}` : name;
}

export const lectionaryStrings = {
  title: 'القطمارس',
  readings: 'القراءات',
  todayReadings: 'قراءات اليوم',
  previousService: 'الصلاة السابقة',
  nextService: 'الصلاة التالية',
  chooseService: 'اختر الصلاة',
  openEveningService: 'اقرأها',
  formatServiceName,
  formatEveningOffer: (nextDate: IsoDate, serviceId: ServiceId): string =>
    `تصلّي الكنيسة هذا المساء ${serviceId === 'vespers' ? 'عشية' : 'ليلة'} ${formatWeekday(nextDate)}`,
  /** A service can have several prophecies and Gospels, so their titles name the book. */
  formatReadingTitle: ({ kind, passages }: Reading): string =>
    kind === 'prophecy' || kind === 'gospel'
      ? `${KIND_NAMES[kind]} من ${getBookName(passages[0].book)}`
      : KIND_NAMES[kind],
};
