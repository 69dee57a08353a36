import type { ReactionEmoji } from '@/lib/prayer/inputs';
import { SEED_ACCOUNTS, type SeedAccount } from './accounts';
import { SEED_CIRCLES, type SeedCircle } from './circles';

export type SeedRequest = {
  id: string;
  author: SeedAccount;
  ageHours: number;
  title: string;
  body: string;
  anonymous?: boolean;
  isAnswered?: boolean;
  circle?: SeedCircle;
  update?: string;
  comments?: [SeedAccount, string][];
  reactions?: [SeedAccount, ReactionEmoji][];
  reporters?: SeedAccount[];
};

const { mina, mariam, kirollos, demiana } = SEED_ACCOUNTS;

export const SEED_REQUESTS: SeedRequest[] = [
  {
    id: 'seed-surgery',
    author: mariam,
    ageHours: 2,
    title: 'عملية والدتي يوم الخميس',
    body: 'ستُجري والدتي عملية في القلب صباح الخميس. اذكروها في صلواتكم، واذكروا الأطباء.',
    circle: SEED_CIRCLES.patients,
    update: 'ظهرت نتائج التحاليل وهي مطمئنة، والعملية في موعدها.',
    comments: [
      [demiana, 'ربنا يمدّ يده بالشفاء. سنذكرها في القداس.'],
      [mina, 'قلوبنا معكم. طمئنينا عليها.'],
    ],
    reactions: [
      [mina, '🙏'],
      [kirollos, '🙏'],
      [demiana, '❤️'],
    ],
  },
  {
    id: 'seed-home',
    author: kirollos,
    ageHours: 5,
    anonymous: true,
    title: 'صلّوا لأجل سلام بيتنا',
    body: 'نمرّ بخلاف طال أكثر مما نحتمل. أطلب أن يعطينا الله قلبًا يسامح.',
    comments: [
      [mariam, 'ملك السلام يملأ بيتكم.'],
      [kirollos, 'أشكركم، صلواتكم تسندني.'],
    ],
    reactions: [
      [mariam, '🕊️'],
      [demiana, '🙏'],
    ],
  },
  {
    id: 'seed-travel',
    author: mina,
    ageHours: 9,
    title: 'سفر أخي',
    body: 'يسافر أخي غدًا ليبدأ عمله الجديد. صلّوا أن يصل بالسلامة ويجد كنيسة قريبة.',
    circle: SEED_CIRCLES.family,
    reactions: [[mariam, '❤️']],
  },
  {
    id: 'seed-exams',
    author: demiana,
    ageHours: 28,
    title: 'امتحانات السنة الأخيرة',
    body: 'تبدأ امتحاناتي الأسبوع القادم، والقلق يمنعني من النوم. صلّوا لأجلي ولأجل كل الطلبة.',
    circle: SEED_CIRCLES.youth,
    comments: [[kirollos, 'ربنا معك ويكلّل تعبك.']],
    reactions: [[kirollos, '🙏']],
  },
  {
    id: 'seed-advertisement',
    author: demiana,
    ageHours: 40,
    anonymous: true,
    title: 'عروض على الهواتف',
    body: 'خصومات كبيرة هذا الأسبوع فقط. راسلونا للحجز.',
    reporters: [mina, mariam, kirollos],
  },
  {
    id: 'seed-job',
    author: mina,
    ageHours: 96,
    isAnswered: true,
    title: 'أبحث عن عمل',
    body: 'مرّت ستة أشهر بلا عمل، وعندي مقابلة بعد يومين.',
    update: 'نشكر الله، قُبلت في الوظيفة وأبدأ أول الشهر.',
    reactions: [
      [mariam, '✨'],
      [kirollos, '✨'],
      [demiana, '❤️'],
    ],
  },
];
