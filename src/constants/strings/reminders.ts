import type { SlotShortage } from '@/lib/reminders/capacity';
import { formatDigits } from '@/lib/text/digits';
import { formatCount } from '@/lib/text/plural';

function formatSlotShortage({ requiredCount, availableCount }: SlotShortage): string {
  if (availableCount === 0) return 'بلغت أقصى عدد من التنبيهات يحفظه الهاتف. أوقف تذكيرًا آخر أولًا.';
  return (
    `هذا التذكير يحتاج إلى ${formatDigits(requiredCount)} من التنبيهات التي يحفظها الهاتف، ` +
    `والباقي منها ${formatDigits(availableCount)}. اختر «كل يوم» أو أيامًا أقل، أو أوقف تذكيرًا آخر.`
  );
}

function formatExcessCount(count: number): string {
  const forms = { one: 'تذكير واحد', two: 'تذكيران', few: 'تذكيرات', many: 'تذكيرًا', other: 'تذكير' };
  return `تذكيراتك أكثر مما يحفظه هذا الهاتف، فلن يصلك منها ${formatCount(count, forms)}.`;
}

export const reminderStrings = {
  title: 'التذكيرات',
  hours: 'صلوات الأجبية',
  custom: 'تذكيراتي',
  add: 'تذكير جديد',
  notificationSettings: 'إعدادات الإشعارات',
  kinds: { prayer: 'صلاة', hour: 'ساعة', verse: 'آية' },
  repeats: { daily: 'كل يوم', weekly: 'أيام محددة' },
  sounds: { bells: 'أجراس الكنيسة', device: 'نغمة الهاتف', silent: 'صامت' },
  beforeNoon: 'ص',
  afterNoon: 'م',
  nextAlert: 'التنبيه القادم',
  today: 'اليوم',
  tomorrow: 'غدًا',
  kindDisabled: 'متوقف من إعدادات الإشعارات',
  excess: 'لا يتسع له الهاتف',
  excessHint: 'أوقف بعضها أو اجعله كل يوم.',
  refusalTitle: 'لا يتسع الهاتف لهذا التذكير',
  review: 'مراجعة',
  saved: 'حُفظ التذكير',
  deleted: 'حُذف التذكير',
  restored: 'عاد التذكير',
  confirmTime: 'تم',
  formatSlotShortage,
  formatExcessCount,
  formatEveryDayExcept: (weekday: string): string => `كل يوم عدا ${weekday}`,
  formatList: (items: string[]): string => items.join(' و'),
  editor: {
    name: 'الاسم (اختياري)',
    namePlaceholder: 'صلاة الأسرة',
    reference: 'الشاهد',
    referencePlaceholder: 'يو ٣ ١٦',
    time: 'الموعد',
    repeat: 'التكرار',
    sound: 'الصوت',
    formatPreviewLabel: (soundName: string): string => `تجربة ${soundName}`,
    discardTitle: 'تجاهل التغييرات؟',
    discardMessage: 'لم تحفظ هذا التذكير بعد.',
    discard: 'تجاهل',
    errors: {
      noWeekday: 'اختر يومًا واحدًا على الأقل',
      titleTooLong: 'الاسم أطول من ٦٠ حرفًا',
      noReference: 'اكتب السفر والأصحاح والآية، مثل «يو ٣ ١٦»',
    },
  },
};
