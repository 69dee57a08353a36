import type { FieldErrorCode } from '@/lib/backend/fields';
import { convertToLargestUnit, type DurationUnit } from '@/lib/network/duration';
import type { Failure, FailureReason } from '@/lib/network/failures';
import { MAX_REQUESTS_PER_DAY } from '@/lib/prayer/inputs';
import { formatNumber } from '@/lib/text/digits';
import { formatCount, type PluralForms } from '@/lib/text/plural';
import { commonStrings } from './common';

/** In the genitive, as after «منذ» and «بعد». */
export const DURATION_FORMS: Record<DurationUnit, PluralForms> = {
  minute: { one: 'دقيقة', two: 'دقيقتين', few: 'دقائق', many: 'دقيقة' },
  hour: { one: 'ساعة', two: 'ساعتين', few: 'ساعات', many: 'ساعة' },
  day: { one: 'يوم', two: 'يومين', few: 'أيام', many: 'يومًا', other: 'يوم' },
  month: { one: 'شهر', two: 'شهرين', few: 'أشهر', many: 'شهرًا' },
  year: { one: 'سنة', two: 'سنتين', few: 'سنوات', many: 'سنة' },
};

const FAILURE_MESSAGES: Record<FailureReason, string> = {
  offline: commonStrings.connectionNeeded,
  unconfirmed: 'لم يصلنا رد. تأكد من الاتصال وحاول مرة أخرى.',
  unknown: 'تعذّر إتمام ذلك. حاول مرة أخرى.',
  signInRequired: 'انتهت جلستك. سجّل الخروج ثم ادخل من جديد.',
  displayNameRequired: 'اختر اسمًا لحسابك أولًا.',
  invalidInput: 'راجع ما كتبته ثم حاول مرة أخرى.',
  notFound: 'لم يعد هذا متاحًا لك، ولم يتغير شيء.',
  unknownInviteCode: 'هذا الرمز غير صحيح أو تغيّر. اطلب الرمز الحالي من مسؤول المجموعة.',
  removedFromCircle: 'أزالك المسؤول من هذه المجموعة، ويلزمك رمز جديد منه لتعود.',
  ownerCannotLeave: 'انقل مسؤولية المجموعة إلى عضو آخر أو احذفها قبل أن تغادر.',
  cannotReportOwnContent: 'لا يمكنك الإبلاغ عمّا كتبته، ويمكنك حذفه.',
  idempotencyKeyReused: 'وصلت محاولتك السابقة قبل هذا التعديل. إن أرسلت مرة أخرى ظهرت نسخة ثانية.',
  invalidAuthorizationCode: 'انتهت مهلة تسجيل الدخول. ابدأ من جديد.',
  postLimitReached: `يمكنك نشر ${formatNumber(MAX_REQUESTS_PER_DAY)} طلبات كل ٢٤ ساعة.`,
  rateLimited: 'المحاولات كثيرة الآن.',
};

const FIELD_ERRORS: Partial<Record<FieldErrorCode, string>> = {
  required: 'املأ هذا الحقل أولًا',
  tooLong: 'النص أطول من المسموح',
  reservedName: 'هذا الاسم محجوز لمن ينشر دون اسم',
  invalidInviteCode: 'الرمز ٦ خانات من الحروف الإنجليزية والأرقام',
};

export const networkStrings = {
  offlineHint: 'تظهر هذه الصفحة حين يعود الاتصال.',
  showNewItems: 'عرض الجديد',
  draftRestored: 'هذه مسودة لم تُرسل بعد.',
  discardDraft: 'حذف المسودة',
};

export function formatFieldError(code: string | undefined): string {
  return FIELD_ERRORS[code as FieldErrorCode] ?? FAILURE_MESSAGES.invalidInput;
}

export function formatFailure({ reason, retryAfterSeconds }: Failure): string {
  if (!retryAfterSeconds) return FAILURE_MESSAGES[reason];
  const { unit, count } = convertToLargestUnit(retryAfterSeconds);
  return `${FAILURE_MESSAGES[reason]} حاول بعد ${formatCount(Math.ceil(count), DURATION_FORMS[unit])}.`;
}

export function formatElapsedTime(elapsedSeconds: number): string {
  const { unit, count } = convertToLargestUnit(elapsedSeconds);
  return count < 1 ? 'الآن' : `منذ ${formatCount(Math.floor(count), DURATION_FORMS[unit])}`;
}
