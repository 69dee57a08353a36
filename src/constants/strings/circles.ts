import { formatCount } from '@/lib/text/plural';

export const circlesStrings = {
  title: 'مجموعات الصلاة',
  circle: 'مجموعة صلاة',
  lists: { joined: 'مجموعاتي', discover: 'اكتشف' },
  emptyJoined: { title: 'لست في أي مجموعة بعد', hint: 'أنشئ مجموعة لأسرتك أو كنيستك، أو انضم برمز دعوة.' },
  emptyDiscover: { title: 'لا توجد مجموعات عامة بعد', hint: 'أنشئ أول مجموعة ليجدها الآخرون هنا.' },
  emptyFeed: { title: 'لا توجد طلبات في هذه المجموعة', hint: 'تظهر هنا الطلبات التي ينشرها أعضاؤها.' },
  unavailable: 'هذه المجموعة غير متاحة',
  unavailableHint: 'ربما حُذفت، أو هي خاصة ويلزمك رمز دعوة لتنضم إليها.',
  visibilities: { private: 'خاصة', public: 'عامة' },
  unread: 'طلبات جديدة',
  join: 'انضمام',
  joined: 'أهلًا بك في المجموعة',
  member: 'أنت عضو',
  options: 'خيارات المجموعة',
  formatMemberCount: (count: number): string =>
    formatCount(count, { one: 'عضو واحد', two: 'عضوان', few: 'أعضاء', many: 'عضوًا', other: 'عضو' }),
  form: {
    createTitle: 'مجموعة جديدة',
    editTitle: 'تعديل المجموعة',
    name: 'اسم المجموعة',
    description: 'الوصف (اختياري)',
    visibilityHints: {
      private: 'ينضم إليها من معه رمز الدعوة، ولا يقرأ طلباتها إلا أعضاؤها. لا يتغير ذلك بعد إنشائها.',
      public: 'يجدها الجميع في «اكتشف» ويقرؤون طلباتها. لا يتغير ذلك بعد إنشائها.',
    },
    submit: 'إنشاء المجموعة',
  },
  joinByCode: {
    title: 'انضمام برمز',
    hint: 'اكتب الرمز الذي وصلك من مسؤول المجموعة، أو الصق رسالة الدعوة كما هي.',
  },
  invite: {
    code: 'رمز الدعوة',
    formatMessage: (circleName: string, inviteCode: string, link: string): string =>
      `صلِّ معنا في مجموعة «${circleName}» على تطبيق منجلية.\nرمز الدعوة: ${inviteCode}\n${link}`,
    regeneration: {
      title: 'تغيير الرمز',
      message: 'يتوقف الرمز الحالي وروابطه فورًا، ويبقى الأعضاء كما هم.',
      confirmLabel: 'نعم، غيّر الرمز',
      successMessage: 'تغيّر رمز الدعوة',
    },
  },
  leaving: {
    title: 'مغادرة المجموعة',
    message: 'لن تصلك طلباتها بعد الآن، ويبقى فيها ما نشرته.',
    confirmLabel: 'نعم، غادر',
    successMessage: 'غادرت المجموعة',
  },
  ownerLeavingHint: 'انقل المسؤولية إلى عضو آخر أولًا، أو احذف المجموعة',
  deletion: {
    title: 'حذف المجموعة',
    message: 'تُحذف المجموعة وكل طلباتها عند جميع الأعضاء، ولا يمكن استرجاعها.',
    confirmLabel: 'نعم، احذف المجموعة',
    successMessage: 'حُذفت المجموعة',
  },
  members: {
    title: 'الأعضاء',
    owner: 'مسؤول المجموعة',
    formatOptionsLabel: (displayName: string): string => `خيارات ${displayName}`,
    transfer: {
      title: 'نقل المسؤولية',
      formatMessage: (displayName: string): string =>
        `تنتقل إدارة المجموعة إلى ${displayName}، وتبقى أنت عضوًا فيها.`,
      confirmLabel: 'نعم، انقلها',
      successMessage: 'انتقلت مسؤولية المجموعة',
    },
    removal: {
      title: 'إزالة من المجموعة',
      formatMessage: (displayName: string): string =>
        `تنتهي عضوية ${displayName}، ولا تعود إلا برمز دعوة جديد.`,
      confirmLabel: 'نعم، أزِل العضو',
      successMessage: 'أُزيل العضو',
    },
  },
};
