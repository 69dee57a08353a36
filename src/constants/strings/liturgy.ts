export const liturgyStrings = {
  title: 'الخولاجي',
  incense: 'رفع البخور',
  liturgies: 'القداسات',
  fractions: 'صلوات القسمة',
  fractionsHint: 'للأيام السنوية والأصوام والأعياد',
  services: {
    vespers: { title: 'رفع بخور عشية', subtitle: 'في المساء، بقراءات اليوم التالي' },
    matins: { title: 'رفع بخور باكر', subtitle: 'في الصباح، قبل القداس' },
    basil: { title: 'القداس الباسيلي', subtitle: 'للقديس باسيليوس الكبير' },
    gregory: { title: 'القداس الغريغوري', subtitle: 'للقديس غريغوريوس الناطق بالإلهيات' },
    cyril: { title: 'القداس الكيرلسي', subtitle: 'لمار مرقس، رتّبه القديس كيرلس الكبير' },
  },
  choiceTitles: { aspasmos: 'اختر الإسبسمس', litany: 'اختر الأوشية', fraction: 'اختر القسمة' },
  missingReadings: {
    pauline: 'ليس في قطمارس هذا اليوم بولس للقداس.',
    catholic: 'ليس في قطمارس هذا اليوم كاثوليكون للقداس.',
    acts: 'ليس في قطمارس هذا اليوم إبركسيس للقداس.',
    psalm: 'ليس في قطمارس هذا اليوم مزمور لهذه الصلاة.',
    gospel: 'ليس في قطمارس هذا اليوم إنجيل لهذه الصلاة.',
  },
  noSynaxarium: 'لا يُقرأ السنكسار في أسبوع الآلام ولا في الخماسين المقدسة.',
  holyWeekNotice: 'لهذا اليوم طقس خاص في كتاب البصخة.',
  openHolyWeek: 'افتحه',
};

export const agpeyaStrings = {
  title: 'الأجبية',
  hours: 'صلوات السواعي',
  occasionalPrayers: 'صلوات متنوعة',
  now: 'الآن',
  commemorations: {
    prime: 'تذكار القيامة',
    terce: 'حلول الروح القدس',
    sext: 'صلب المخلّص',
    none: 'موت المخلّص بالجسد',
    vespers: 'إنزال الجسد عن الصليب',
    compline: 'وضع الجسد في القبر',
    midnight: 'انتظار المجيء الثاني',
    veil: 'يصلّيها الرهبان',
  },
};

export const holyWeekStrings = {
  title: 'البصخة المقدسة',
  days: 'أيام أسبوع الآلام',
  periods: { eve: 'صلوات الليلة', daytime: 'صلوات النهار' },
};

export const tasbehaStrings = {
  title: 'التسبحة',
  annual: 'الإبصلمودية السنوية',
  tunes: { adam: 'لحن آدام', watos: 'لحن واطس' },
};
