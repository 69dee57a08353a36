import { formatDigits } from '@/lib/text/digits';

export const widgetStrings = {
  title: 'أدوات الشاشة الرئيسية',
  intro: 'ضعها على شاشة هاتفك، فتنتقل وحدها إلى اليوم الجديد.',
  names: { VerseWidget: 'آية اليوم', CopticDateWidget: 'التاريخ القبطي', ChurchDayWidget: 'يوم الكنيسة' },
  formatAddLabel: (name: string): string => `أضف «${name}»`,
  addUnsupported: 'هاتفك لا يتيح الإضافة من هنا. اتبع الخطوات في آخر الصفحة.',
  stepsTitle: 'كيف تضيف أداة',
  androidSteps: [
    'اضغط مطولًا على مكان فارغ في الشاشة الرئيسية.',
    'اختر «التطبيقات المصغّرة» أو «الأدوات»، ثم «منجلية».',
    'اسحب الأداة إلى مكانها. اضغط عليها مطولًا لتغيّر حجمها.',
  ],
  iosSteps: [
    'اضغط مطولًا على مكان فارغ في الشاشة الرئيسية.',
    'اضغط «تحرير» ثم «إضافة أداة»، أو علامة «+».',
    'اختر «منجلية»، ثم الشكل الذي تريده، ثم «إضافة أداة».',
  ],
  formatStep: (step: string, index: number): string => `${formatDigits(index + 1)}. ${step}`,
  expired: 'افتح التطبيق لتحديث الأداة',
  formatCopticYear: (year: number): string => `${formatDigits(year)} للشهداء`,
  formatSaint: (title: string): string => `السنكسار: ${title}`,
  formatGospel: (reference: string): string => `إنجيل القداس: ${reference}`,
};
