/** Pages that only list links to the pages after them. */
export const LINK_PAGE_NUMBERS = [36, 40, 44, 48, 52, 56, 60, 64, 68, 72, 76, 80, 93, 97, 100, 103, 110];

/** Pages of instructions in the middle of a service. */
export const RUBRIC_PAGE_NUMBERS = [35, 84, 559];

/** The first and the last page whose paragraphs are broken at the line ends of the HTML source. */
export const WRAPPED_PAGE_RANGE = [284, 476] as const;

/** The orders of service in these ranges have a caption for each of their pages. The others are prose. */
export const CAPTIONED_PAGE_RANGES = [
  [19, 26],
  [88, 469],
] as const;

/** The book of Revelation is read after this page's hymn. */
export const REVELATION_HYMN_PAGE_NUMBER = 517;

/** The slice of lines to keep, for pages with navigation links, an essay or repeated text. */
export const LINE_SLICES: Record<number, [start: number, end?: number]> = {
  19: [0, 19],
  34: [0, 3],
  35: [0, 2],
  84: [0, 1],
  88: [1],
  96: [0, 1],
  109: [14],
  112: [0, 2],
  346: [3],
  512: [0, 0],
};

/**
 * The first words of the caption that marks a page's position in its order of service, where the caption is not
 * the page's title. An empty string puts the page directly after the previous one.
 */
export const CAPTIONS: Record<number, string> = {
  20: 'هوشعنا في الأعالي',
  21: 'ماشيناك هيجين',
  22: 'لما قرب يسوع',
  23: 'عشية المزمور',
  24: 'إنجيل عشية',
  25: 'القانون يوم',
  27: 'إبصالية آدام',
  28: 'إبصالية آدام',
  29: 'إبصالية آدام',
  30: 'إبصالية واطس',
  31: 'إبصالية آدام',
  32: 'إبصالية آدام',
  33: '',
  89: 'البولس',
  90: 'الكاثوليكون',
  91: 'الإبركسيس',
  92: 'لحن الجالس',
  94: 'الإنجيل الأول',
  95: '',
  96: '',
  98: 'الإنجيل الثاني',
  99: '',
  101: 'الإنجيل الثالث',
  102: '',
  104: 'الإنجيل الرابع',
  105: '',
  106: '"هوشعنا',
  107: 'المسيح مخلصنا',
  108: '',
  111: 'النبوة من حزقيال',
  112: 'مقدمة الابسلطس',
  113: 'البولس من رسالة',
  114: '[يو 5',
  336: 'ارحمنا يا الله الآب',
  346: 'نسجد لك أيها المسيح',
  350: 'طلبة لقان',
  351: 'إسبسمس آدام على لقان خميس العهد 2',
  447: 'ثم يقولون لحن أونياتك',
  448: 'ثم برلكس لما كان صلب مخلصنا: أسشوبي',
};

/** Headings for the pages whose title does not have the usual form. */
export const HEADINGS: Record<number, string> = {
  21: 'طرح: اصعد إلى الجبال العالية',
  23: 'المزمور',
  107: 'إسبسمس آدام',
  108: 'إسبسمس واطس',
  111: 'نبوة (حزقيال)',
  112: 'مقدمة البولس',
  113: 'البولس (كورنثوس الأولى)',
  114: 'إنجيل (يوحنا)',
  134: 'إنجيل (مرقس)',
  246: 'نبوة (الحكمة)',
  253: 'نبوة (يشوع بن سيراخ)',
  255: 'إنجيل (يوحنا)',
  311: 'الإبركسيس',
  336: 'لحن: ارحمنا يا الله',
  495: 'بقية قصة الثلاثة فتية',
  496: 'تسبحة العذراء مريم',
};
