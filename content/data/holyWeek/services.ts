/** The source numbers its pages. A service starts at its order of service and ends before the next one. */
export type ServiceRow = [firstPageNumber: number, id: string, title: string];

export type DayRow = {
  id: string;
  title: string;
  easterOffset: number;
  /** Prayed on the evening before the day. */
  eve: { title: string; services: ServiceRow[] };
  daytime: { title: string; services: ServiceRow[] };
};

const HOURS: [id: string, title: string][] = [
  ['1', 'الساعة الأولى'],
  ['3', 'الساعة الثالثة'],
  ['6', 'الساعة السادسة'],
  ['9', 'الساعة التاسعة'],
  ['11', 'الساعة الحادية عشرة'],
  ['12', 'الساعة الثانية عشرة'],
];

function listEveHours(...firstPageNumbers: number[]): ServiceRow[] {
  return firstPageNumbers.map((pageNumber, index) => [pageNumber, ...HOURS[index]]);
}

function listDaytimeHours(...firstPageNumbers: number[]): ServiceRow[] {
  return listEveHours(...firstPageNumbers).with(0, [firstPageNumbers[0], '1', 'باكر']);
}

export const DAYS: DayRow[] = [
  {
    id: 'palm_sunday',
    title: 'أحد الشعانين',
    easterOffset: -7,
    eve: {
      title: 'ليلة أحد الشعانين',
      services: [
        [19, 'vespers', 'عشية'],
        [26, 'praises', 'تسبحة نصف الليل'],
      ],
    },
    daytime: {
      title: 'يوم أحد الشعانين',
      services: [
        [34, 'matins', 'باكر ودورة الشعانين'],
        [88, 'liturgy', 'القداس'],
        [109, 'funeral', 'الجناز العام'],
        [115, ...HOURS[3]],
        [119, ...HOURS[4]],
      ],
    },
  },
  {
    id: 'monday',
    title: 'الاثنين',
    easterOffset: -6,
    eve: { title: 'ليلة الاثنين', services: listEveHours(124, 128, 132, 136, 140) },
    daytime: { title: 'يوم الاثنين', services: listDaytimeHours(144, 151, 156, 161, 167) },
  },
  {
    id: 'tuesday',
    title: 'الثلاثاء',
    easterOffset: -5,
    eve: { title: 'ليلة الثلاثاء', services: listEveHours(173, 177, 181, 185, 189) },
    daytime: { title: 'يوم الثلاثاء', services: listDaytimeHours(193, 200, 207, 213, 222) },
  },
  {
    id: 'wednesday',
    title: 'الأربعاء',
    easterOffset: -4,
    eve: { title: 'ليلة الأربعاء', services: listEveHours(228, 233, 237, 241, 245) },
    daytime: { title: 'يوم الأربعاء', services: listDaytimeHours(249, 257, 264, 270, 279) },
  },
  {
    id: 'thursday',
    title: 'خميس العهد',
    easterOffset: -3,
    eve: { title: 'ليلة الخميس', services: listEveHours(284, 288, 292, 296, 300) },
    daytime: {
      title: 'يوم خميس العهد',
      services: [
        ...listDaytimeHours(304, 314, 321, 327),
        [335, 'laqqan', 'اللقان'],
        [356, 'liturgy', 'القداس'],
        [360, ...HOURS[4]],
      ],
    },
  },
  {
    id: 'friday',
    title: 'الجمعة العظيمة',
    easterOffset: -2,
    eve: { title: 'ليلة الجمعة', services: listEveHours(366, 373, 380, 387, 395) },
    daytime: { title: 'يوم الجمعة العظيمة', services: listDaytimeHours(402, 421, 435, 449, 459, 469) },
  },
  {
    id: 'saturday',
    title: 'سبت النور',
    easterOffset: -1,
    eve: { title: 'ليلة سبت النور', services: [[477, 'praises', 'التسابيح']] },
    daytime: {
      title: 'يوم سبت النور',
      services: [
        [499, 'matins', 'باكر'],
        [508, ...HOURS[1]],
        [512, ...HOURS[2]],
        [516, 'apocalypse', 'أبوغالمسيس (سفر الرؤيا)'],
        [518, ...HOURS[3]],
        [523, 'liturgy', 'القداس'],
        [529, 'communion', 'التوزيع'],
      ],
    },
  },
  {
    id: 'easter',
    title: 'عيد القيامة',
    easterOffset: 0,
    eve: {
      title: 'ليلة عيد القيامة',
      services: [
        [533, 'praises', 'النبوات والتسبحة'],
        [550, 'matins', 'باكر'],
        [555, 'liturgy', 'القداس'],
      ],
    },
    daytime: { title: 'يوم عيد القيامة', services: [[565, 'vespers', 'صلاة المساء']] },
  },
];

/** Belongs to no single hour. It is the last numbered page. */
export const LITANY: ServiceRow = [569, 'litany', 'طلبة أسبوع الآلام'];
