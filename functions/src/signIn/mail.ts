import { createTransport } from 'nodemailer';
import { MAIL_FROM_ADDRESS, SMTP_URL } from './parameters';
import { SIGN_IN_STRINGS } from './strings';

/** The defaults of nodemailer are up to ten minutes, which is longer than the function may run. */
const SMTP_TIMEOUT_MS = 10_000;

export async function mailSignInCode(email: string, code: string): Promise<void> {
  const { appName, mailSubject, mailGreeting, mailFooter } = SIGN_IN_STRINGS;
  const transport = createTransport({
    url: SMTP_URL.value(),
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });

  await transport.sendMail({
    from: { name: appName, address: MAIL_FROM_ADDRESS.value() },
    to: email,
    subject: mailSubject,
    text: [mailGreeting, code, mailFooter].join('\n\n'),
    html: `<div dir="rtl" lang="ar" style="font-size:16px">
      <p>${mailGreeting}</p>
      <p style="font-size:32px;font-weight:bold;letter-spacing:6px">${code}</p>
      <p>${mailFooter}</p>
    </div>`,
  });
}
