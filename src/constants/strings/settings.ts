export const settingsStrings = {
  title: 'الإعدادات',
  appearance: 'المظهر والخط',
  theme: 'المظهر',
  themes: { light: 'فاتح', dark: 'داكن', system: 'حسب الهاتف' },
  font: 'الخط',
  fontSettings: 'إعدادات الخط',
  fontSize: 'حجم الخط',
  decreaseFontSize: 'تصغير الخط',
  increaseFontSize: 'تكبير الخط',
  showsDiacritics: 'إظهار التشكيل',
  showsVerseNumbers: 'إظهار أرقام الآيات',
  onboarding: {
    tagline: 'كتابك وكنيستك معك كل يوم',
    hint: 'اختر ما يريح عينيك. يمكنك تغييره في أي وقت.',
    start: 'ابدأ',
  },
  about: {
    title: 'عن منجلية',
    description:
      'المنجلية هي الحامل الذي تُقرأ من فوقه الكتب المقدسة في الكنيسة القبطية. القراءة هنا لا تحتاج إلى حساب ولا إلى اتصال.',
    studyNotice:
      'التفسير والقاموس ومقالات المكتبة من مصادر غير قبطية، وقد اختصرناها وحذفنا منها ما وجدناه مخالفًا لتعليم الكنيسة. لم يراجعها الآباء الكهنة بعد، فارجع إلى أب اعترافك فيما يلتبس عليك.',
    sources: 'المصادر والتراخيص',
    noLicence: 'لم يذكر المصدر ترخيصًا',
    fonts: 'الخطوط',
    fontsCredit: 'Noto, Amiri, Scheherazade New, Lateef, Markazi Text, Cairo, IBM Plex, Aref Ruqaa',
    fontsLicence: 'SIL Open Font License 1.1',
  },
};
