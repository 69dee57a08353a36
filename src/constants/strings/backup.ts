import { BackupError, type BackupFailure } from '@/lib/backup/backupError';
import type { PassphraseProblem } from '@/lib/backup/passphrase';
import { formatFullDate } from '@/lib/calendar/dateFormat';
import { getLocalIsoDate } from '@/lib/dates/isoDate';

const failures: Record<BackupFailure, string> = {
  empty: 'الملف فارغ. نزّله من جديد أو اختر نسخة أخرى.',
  tooLarge: 'الملف أكبر من ١٠٠ ميجابايت، وهو أقصى حجم للنسخة الاحتياطية.',
  unreadable: 'تعذّرت قراءة الملف. تأكد أنه نسخة احتياطية من منجلية وأن تنزيله اكتمل.',
  notBackup: 'هذا الملف ليس نسخة احتياطية من منجلية.',
  corrupt: 'ملف النسخة ناقص أو تالف. نزّله من جديد أو اختر نسخة أخرى.',
  newerVersion: 'هذه النسخة من إصدار أحدث من منجلية. حدّث التطبيق ثم حاول مرة أخرى.',
  unsupportedIterations: 'إعدادات التشفير في هذا الملف ليست إعدادات منجلية. اختر نسخة أخرى.',
  decryption: 'تعذّر فك تشفير النسخة الاحتياطية. عبارة المرور غير صحيحة، أو أن الملف تغيّر.',
};

export const backupStrings = {
  title: 'النسخ الاحتياطي',
  modes: { create: 'إنشاء نسخة', restore: 'استعادة نسخة' },
  passphrase: 'عبارة المرور',
  showPassphrase: 'إظهار عبارة المرور',
  formatError: (error: unknown, fallbackMessage: string): string =>
    error instanceof BackupError ? failures[error.failure] : fallbackMessage,
  create: {
    explanation:
      'ملف مشفّر تحفظه في مساحتك السحابية، فيه ملاحظاتك وعلاماتك وتظليلاتك، وخطة القراءة ومواضعها، والتذكيرات والإعدادات، والترانيم المفضلة والرسائل المحفوظة وتقدّمك في الألعاب.',
    warning: 'لا نحتفظ بعبارة المرور، ولا تُفتح النسخة بدونها.',
    confirmation: 'تأكيد عبارة المرور',
    hint: 'تلميح يذكّرك بها (اختياري)',
    hintPlaceholder: 'يراه كل من يفتح الملف',
    submit: 'إنشاء النسخة وحفظها',
    done: 'جهّزنا النسخة. تأكد أن الملف وصل إلى المكان الذي اخترته.',
    failed: 'تعذّر إنشاء النسخة. تأكد من وجود مساحة على الهاتف ثم حاول مرة أخرى.',
    problems: {
      tooShort: 'اكتب ٨ أحرف على الأقل',
      invisibleCharacter: 'في العبارة مسافة في أولها أو آخرها، أو علامة لا تظهر. اكتبها من جديد.',
      mismatch: 'العبارتان غير متطابقتين',
      hintTooLong: 'التلميح أطول من ١٠٠ حرف',
      hintContainsPassphrase: 'لا تكتب عبارة المرور نفسها في التلميح',
    } satisfies Record<PassphraseProblem, string>,
  },
  restore: {
    explanation: 'اختر ملف النسخة من مساحتك السحابية أو من هاتفك. سترى ما فيه قبل أن يتغيّر شيء.',
    pickFile: 'اختيار ملف النسخة',
    pickOtherFile: 'اختيار ملف آخر',
    pickFailed: failures.unreadable,
    passphrasePrompt: 'اكتب عبارة المرور التي اخترتها عند إنشاء هذه النسخة.',
    unlock: 'فتح النسخة',
    none: 'لا يوجد',
    unlockFailed: 'تعذّر فتح النسخة. حاول مرة أخرى.',
    confirmTitle: 'استعادة هذه النسخة؟',
    confirmMessage: 'تحل النسخة محل كل بياناتك الحالية على هذا الهاتف، ولا يمكن التراجع.',
    confirm: 'استبدال بياناتي',
    done: 'تمت استعادة بياناتك',
    failed: 'تعذّرت الاستعادة، وبياناتك لم تتغير. تأكد من وجود مساحة على الهاتف.',
    formatHint: (hint: string): string => `تلميحك: ${hint}`,
    formatCreatedAt: (createdAt: Date): string => `نسخة ${formatFullDate(getLocalIsoDate(createdAt))}`,
  },
  counts: {
    notes: 'الملاحظات',
    bookmarks: 'العلامات',
    highlights: 'التظليلات',
    planDays: 'أيام الخطة المقروءة',
    reminders: 'التذكيرات',
    favoriteHymns: 'الترانيم المفضلة',
    savedMessages: 'الرسائل المحفوظة',
    gameLevels: 'مستويات الألعاب',
  },
};
