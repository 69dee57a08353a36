import { formatCount } from '@/lib/text/plural';

export const homeStrings = {
  tabs: { home: 'اليوم', bible: 'الكتاب', church: 'الكنيسة', prayer: 'الصلاة', more: 'المزيد' },
  groups: { study: 'الكتاب والدراسة', church: 'كتب الكنيسة', daily: 'مع يومك' },
  formatUnreadCount: (count: number): string =>
    formatCount(count, {
      one: 'رسالة جديدة',
      two: 'رسالتان جديدتان',
      few: 'رسائل جديدة',
      many: 'رسالة جديدة',
    }),
};

/** The title and description of each section, by route name. */
export const sectionStrings = {
  Plan: { title: 'الكتاب في سنة', subtitle: 'قراءة لكل يوم' },
  Topics: { title: 'المواضيع', subtitle: 'آيات لكل احتياج' },
  Dictionary: { title: 'القاموس', subtitle: 'كلمات الكتاب والكنيسة' },
  People: { title: 'الشخصيات', subtitle: 'سيرهم وعائلاتهم' },
  Places: { title: 'الخرائط', subtitle: 'أماكن الكتاب' },
  AudioBible: { title: 'الكتاب المسموع', subtitle: 'نزّل واستمع' },
  Annotations: { title: 'محفوظاتي', subtitle: 'علاماتك وملاحظاتك' },
  BibleSearch: { title: 'البحث', subtitle: 'في كل الأسفار' },
  Agpeya: { title: 'الأجبية', subtitle: 'صلوات السواعي' },
  Readings: { title: 'القطمارس', subtitle: 'قراءات كل يوم' },
  LiturgyBook: { title: 'الخولاجي', subtitle: 'القداسات ورفع البخور' },
  Synaxarium: { title: 'السنكسار', subtitle: 'سير القديسين' },
  Tasbeha: { title: 'التسبحة', subtitle: 'تسبحة نصف الليل' },
  HolyWeek: { title: 'البصخة', subtitle: 'أسبوع الآلام' },
  Calendar: { title: 'التقويم', subtitle: 'القبطي والميلادي' },
  Occasions: { title: 'الأعياد والأصوام', subtitle: 'المناسبات القادمة' },
  Hymns: { title: 'الترانيم', subtitle: 'بالعنوان أو بالكلمات' },
  Library: { title: 'المكتبة', subtitle: 'قصص ومقالات' },
  Reminders: { title: 'التذكيرات', subtitle: 'للصلاة والآيات' },
  Games: { title: 'الألعاب', subtitle: 'اختبر معرفتك بالكتاب' },
  Music: { title: 'موسيقى روحية', subtitle: 'استمع عبر الإنترنت' },
  Circles: { title: 'مجموعات الصلاة', subtitle: 'مع أسرتك وكنيستك' },
  Inbox: { title: 'الرسائل', subtitle: 'كلمات روحية تصلك' },
  Widgets: { title: 'أدوات الشاشة الرئيسية', subtitle: 'الآية والتاريخ القبطي على شاشة هاتفك' },
  Settings: { title: 'الإعدادات', subtitle: 'الخط والإشعارات والنسخ الاحتياطي' },
  Account: { title: 'حسابي', subtitle: 'للمشاركة في طلبات الصلاة' },
  Appearance: { title: 'المظهر والخط', subtitle: 'الوضع الداكن ونوع الخط وحجمه' },
  NotificationSettings: { title: 'الإشعارات', subtitle: 'موعد آية اليوم وما يصلك من تنبيهات' },
  Backup: { title: 'النسخ الاحتياطي', subtitle: 'احفظ بياناتك أو انقلها إلى هاتف جديد' },
  ContentSync: { title: 'تحديث المحتوى', subtitle: 'أحدث النصوص دون تحديث التطبيق' },
  Privacy: { title: 'الخصوصية', subtitle: 'ما يبقى على هاتفك وما يغادره' },
  About: { title: 'عن منجلية', subtitle: 'المصادر والتراخيص' },
};
