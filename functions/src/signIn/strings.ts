import { SIGN_IN_CODE_LENGTH } from '@/lib/account/inputs';
import { SIGN_IN_CODE_LIFETIME_MINUTES } from '@/lib/account/signInProtocol';
import { formatDigits } from '@/lib/text/digits';
import { formatCount } from '@/lib/text/plural';

const MINUTE_FORMS = { one: 'دقيقة واحدة', two: 'دقيقتين', few: 'دقائق', many: 'دقيقة' };
const HOUR_FORMS = { one: 'ساعة واحدة', two: 'ساعتين', few: 'ساعات', many: 'ساعة' };
const ATTEMPT_FORMS = { one: 'محاولة واحدة', two: 'محاولتان', few: 'محاولات', many: 'محاولة' };

const codeLength = `${formatDigits(SIGN_IN_CODE_LENGTH)} أرقام`;
const codeLifetime = formatCount(SIGN_IN_CODE_LIFETIME_MINUTES, MINUTE_FORMS);

function formatWaitTime(secondCount: number): string {
  const minuteCount = Math.ceil(secondCount / 60);
  if (minuteCount <= 60) return formatCount(minuteCount, MINUTE_FORMS);
  return formatCount(Math.ceil(minuteCount / 60), HOUR_FORMS);
}

export const SIGN_IN_STRINGS = {
  appName: 'منجلية',

  emailTitle: 'تسجيل الدخول',
  emailIntroduction: 'اكتب بريدك الإلكتروني لنرسل إليك رمز الدخول. إن كانت هذه أول مرة فسننشئ لك حسابًا.',
  emailLabel: 'البريد الإلكتروني',
  sendCode: 'أرسل الرمز',
  emailPrivacy: 'لا يظهر بريدك لأي عضو، ولا تحتاج إلى كلمة مرور.',

  codeTitle: 'اكتب رمز الدخول',
  codeIntroduction: `أرسلنا رمزًا من ${codeLength} إلى`,
  codeLabel: 'رمز الدخول',
  submitCode: 'دخول',
  codeHint: `الرمز صالح لمدة ${codeLifetime}. إن لم تجده فابحث في البريد غير المرغوب فيه.`,
  resendCode: 'أرسل رمزًا جديدًا',
  changeEmail: 'غيّر البريد',

  invalidLinkTitle: 'رابط الدخول غير صالح',
  invalidLink: 'أغلق هذه الصفحة، ثم ابدأ تسجيل الدخول من التطبيق.',

  invalidEmail: 'هذا ليس عنوان بريد صحيحًا. راجعه وحاول مرة أخرى.',
  invalidCode: `الرمز مكوّن من ${codeLength}.`,
  expiredCode: 'انتهت صلاحية الرمز أو سبق استخدامه. اطلب رمزًا جديدًا.',
  exhaustedAttempts: 'نفدت محاولات هذا الرمز. اطلب رمزًا جديدًا.',
  sendFailure: 'تعذّر إرسال الرمز. تأكّد من العنوان وحاول بعد قليل.',
  formatWrongCode: (remainingAttemptCount: number): string =>
    `الرمز غير صحيح. اكتب آخر رمز وصلك، وقد بقيت لك ${formatCount(remainingAttemptCount, ATTEMPT_FORMS)}.`,
  formatSendLimit: (retryAfterSeconds: number): string =>
    `طُلبت رموز كثيرة. حاول مرة أخرى بعد ${formatWaitTime(retryAfterSeconds)}.`,

  mailSubject: 'رمز الدخول إلى منجلية',
  mailGreeting: 'سلام ونعمة. هذا رمز دخولك إلى تطبيق منجلية:',
  mailFooter: `الرمز صالح لمدة ${codeLifetime} ولمرة واحدة، فلا تعطه لأحد. إن لم تطلبه فتجاهل هذه الرسالة.`,
};
