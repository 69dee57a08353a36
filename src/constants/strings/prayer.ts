import type { ReactionEmoji, ReportReason } from '@/lib/prayer/inputs';
import { formatNumber } from '@/lib/text/digits';
import { formatCount } from '@/lib/text/plural';

const REACTION_NAMES: Record<ReactionEmoji, string> = {
  '🙏': 'أصلّي',
  '❤️': 'محبة',
  '😢': 'مواساة',
  '🕊️': 'سلام',
  '✨': 'رجاء',
};

const REPORT_REASON_NAMES: Record<ReportReason, string> = {
  offensive: 'إساءة أو كراهية',
  spam: 'إعلان أو طلب أموال',
  privacy: 'يكشف خصوصية شخص آخر',
  misleading: 'معلومات مضللة',
  other: 'سبب آخر',
};

export const prayerStrings = {
  title: 'طلبات الصلاة',
  newRequest: 'اطلب صلاة',
  myRequests: 'طلباتي',
  anonymous: 'مجهول',
  answered: 'استُجيبت',
  hidden: 'مخفي بسبب بلاغات',
  edited: 'مُعدَّل',
  unseenUpdate: 'تحديث جديد',
  feeds: { all: 'الكل', circles: 'مجموعاتي', following: 'أتابعها' },
  emptyFeeds: {
    all: { title: 'لا توجد طلبات بعد', hint: 'اكتب أول طلب ليصلّي معك إخوتك.' },
    circles: { title: 'لا توجد طلبات في مجموعاتك', hint: 'انضم إلى مجموعة صلاة أو أنشئ واحدة لأسرتك.' },
    following: { title: 'لا تتابع أي طلب', hint: 'افتح طلبًا واضغط «متابعة» لتعرف أخباره.' },
    own: { title: 'لم تنشر طلبًا بعد', hint: 'تجد هنا كل طلباتك، حتى ما نشرته دون اسم.' },
  },
  reactionNames: REACTION_NAMES,
  formatReactionLabel: (emoji: ReactionEmoji, count: number): string =>
    `${REACTION_NAMES[emoji]}، ${formatNumber(count)}`,
  firstToPray: 'كن أول من يصلّي',
  formatCommentCount: (count: number): string =>
    count === 0
      ? 'لا تعليقات'
      : formatCount(count, {
          one: 'تعليق واحد',
          two: 'تعليقان',
          few: 'تعليقات',
          many: 'تعليقًا',
          other: 'تعليق',
        }),
  compose: {
    title: 'طلب صلاة جديد',
    editTitle: 'تعديل الطلب',
    titleLabel: 'العنوان',
    titlePlaceholder: 'مثال: من أجل شفاء والدتي',
    bodyLabel: 'نص الطلب',
    bodyPlaceholder: 'ما الذي تحب أن نصلّي من أجله؟',
    anonymous: 'انشر دون اسمي',
    anonymousHint: 'يظهر طلبك وتعليقاتك عليه باسم «مجهول»',
    audience: 'مكان النشر',
    everyone: 'للجميع',
    publicHint: 'يقرؤه كل من يفتح التطبيق',
    privateHint: 'يقرؤه أعضاء المجموعة فقط',
    unknownCircle: 'مجموعة صلاة',
    submit: 'نشر الطلب',
    posted: 'نُشر طلبك',
    saved: 'حُفظ التعديل',
  },
  request: {
    title: 'طلب صلاة',
    unavailable: 'هذا الطلب غير متاح',
    unavailableHint: 'ربما حُذف، أو نُشر في مجموعة خاصة لست عضوًا فيها.',
    options: 'خيارات الطلب',
    follow: 'متابعة',
    unfollow: 'إلغاء المتابعة',
    markAnswered: 'استُجيبت صلاتي',
    reopen: 'إعادة فتح الطلب',
    deletion: {
      title: 'حذف الطلب',
      message: 'يُحذف الطلب مع كل تعليقاته وتفاعلاته، ولا يمكن استرجاعه.',
      confirmLabel: 'نعم، احذف الطلب',
      successMessage: 'حُذف الطلب',
    },
  },
  updates: {
    title: 'تحديثات صاحب الطلب',
    add: 'إضافة تحديث',
    label: 'ما الجديد؟',
    submit: 'نشر التحديث',
    posted: 'نُشر التحديث',
  },
  comments: {
    label: 'اكتب كلمة تشجيع',
    submit: 'إرسال',
    empty: 'تظهر هنا كلمات التشجيع والصلاة.',
    byRequestAuthor: 'صاحب الطلب',
    options: 'خيارات التعليق',
    deletion: {
      title: 'حذف التعليق',
      message: 'لا يمكن استرجاع التعليق بعد حذفه.',
      confirmLabel: 'نعم، احذف التعليق',
      successMessage: 'حُذف التعليق',
    },
  },
  report: {
    title: 'إبلاغ',
    question: 'ما سبب الإبلاغ؟ لن يعرف الكاتب من أبلغ.',
    reasons: REPORT_REASON_NAMES,
    submit: 'إرسال البلاغ',
    sent: 'وصل بلاغك، وسيراجعه المشرفون.',
  },
  block: {
    formatTitle: (displayName: string): string => `حظر ${displayName}`,
    message: 'لن ترى ما ينشره باسمه من طلبات وتعليقات، ولن يعرف أنك حظرته. يمكنك إلغاء الحظر من «حسابي».',
    confirmLabel: 'نعم، احظره',
    successMessage: 'تم الحظر',
  },
  moderation: {
    title: 'مراجعة البلاغات',
    empty: 'لا توجد بلاغات مفتوحة',
    emptyHint: 'تظهر البلاغات هنا فور وصولها.',
    editorsOnly: 'هذه الصفحة للمشرفين فقط',
    request: 'طلب',
    comment: 'تعليق على طلب',
    restore: 'إبقاء المحتوى',
    restored: 'المحتوى ظاهر، وأُغلقت بلاغاته',
    formatReportCount: (count: number): string =>
      formatCount(count, { one: 'بلاغ واحد', two: 'بلاغان', few: 'بلاغات', many: 'بلاغًا', other: 'بلاغ' }),
    removal: {
      title: 'إزالة المحتوى',
      message: 'يُحذف المحتوى مع كل بلاغاته، ولا يمكن استرجاعه.',
      confirmLabel: 'نعم، أزِله',
      successMessage: 'أُزيل المحتوى',
    },
  },
};
