import { ITEMS_PER_LEVEL } from '@/lib/games/game';
import { PASSING_SCORE } from '@/lib/games/score';
import { formatDigits } from '@/lib/text/digits';
import { formatCount } from '@/lib/text/plural';

function formatCoins(count: number): string {
  return count === 0
    ? 'لا عملات'
    : formatCount(count, { one: 'عملة واحدة', two: 'عملتان', few: 'عملات', many: 'عملة' });
}

export const gameStrings = {
  title: 'ألعاب الكتاب',
  modes: {
    mcq: { title: 'اختر الإجابة', instruction: 'اختر الإجابة الصحيحة' },
    fill: { title: 'الكلمة الناقصة', instruction: 'أكمل الآية بالكلمة الناقصة' },
    match: { title: 'التوصيل', instruction: 'اختر من اليمين ثم ما يناسبه من اليسار' },
    scramble: { title: 'رتّب الآية', instruction: 'اضغط الكلمات بترتيبها في الآية' },
  },
  balance: 'رصيدك',
  rules: `${formatDigits(PASSING_SCORE)} إجابات صحيحة من ${formatDigits(ITEMS_PER_LEVEL)} تفتح المستوى التالي، وكل إجابة تساوي عملات بعدد رقم مستواها.`,
  locked: 'مغلق',
  play: 'العب',
  lockedLevel: 'هذا المستوى مغلق',
  lockedLevelHint: 'اجتز المستوى الذي قبله أولًا.',
  progress: 'تقدمك',
  correct: 'إجابة صحيحة!',
  incorrect: 'إجابة غير صحيحة',
  next: 'التالي',
  checkOrder: 'تحقق',
  passed: 'أحسنت!',
  failed: 'حاول مرة أخرى',
  failedHint: `تحتاج إلى ${formatDigits(PASSING_SCORE)} إجابات صحيحة لتجتاز المستوى.`,
  noNewCoins: 'لا عملات جديدة هذه المرة',
  nextLevel: 'المستوى التالي',
  replay: 'العب مرة أخرى',
  missedItems: 'راجع ما فاتك',
  leave: { title: 'تترك اللعبة؟', message: 'لن تُحسب إجاباتك في هذه الجولة.', confirmLabel: 'اترك اللعبة' },
  formatCoins,
  formatEarnedCoins: (count: number): string => `جائزتك: ${formatCoins(count)}`,
  formatLevel: (level: number): string => `المستوى ${formatDigits(level)}`,
  formatUnlockedLevel: (level: number): string => `فتحت المستوى ${formatDigits(level)}`,
  formatScore: (score: number): string => `${formatDigits(score)} من ${formatDigits(ITEMS_PER_LEVEL)}`,
  formatPassedLevels: (passedCount: number, levelCount: number): string =>
    `اجتزت ${formatDigits(passedCount)} من ${formatDigits(levelCount)}`,
  formatCorrectAnswer: (answer: string): string => `الصواب: ${answer}`,
  formatRemoveWord: (word: string): string => `إرجاع ${word}`,
};
