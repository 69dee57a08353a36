import { logger } from 'firebase-functions/logger';
import { emailSchema, signInCodeSchema } from '@/lib/account/inputs';
import type { AuthorizationRequest } from '@/lib/account/signInProtocol';
import { RefusalError } from '../shared/refusalError';
import { createAttempt, findAttemptEmail, verifyCode } from './attempts';
import { mailSignInCode } from './mail';
import { renderCodePage, renderEmailPage } from './pages';
import { SIGN_IN_STRINGS } from './strings';

export type StepResult = { status: number; html: string } | { location: string };

/** The URL is relative, so the page works under any host and path. */
function buildEmailPageUrl(authorization: AuthorizationRequest): string {
  return `?${new URLSearchParams(authorization)}`;
}

export async function submitEmail(
  authorization: AuthorizationRequest,
  typedEmail: string,
  network: string,
): Promise<StepResult> {
  const { data: email } = emailSchema.safeParse(typedEmail);
  if (!email) return { status: 400, html: renderEmailPage(typedEmail, SIGN_IN_STRINGS.invalidEmail) };

  try {
    const { attemptId, code } = await createAttempt(email, network, authorization.code_challenge);
    await mailSignInCode(email, code);
    // A phone may reload the page while the user reads their mail. After a redirect, that sends no new code.
    return { location: `${buildEmailPageUrl(authorization)}&attempt=${attemptId}` };
  } catch (error) {
    if (error instanceof RefusalError && error.retryAfterSeconds) {
      const message = SIGN_IN_STRINGS.formatSendLimit(error.retryAfterSeconds);
      return { status: 429, html: renderEmailPage(email, message) };
    }
    logger.error('Sending a sign-in code failed', error);
    return { status: 502, html: renderEmailPage(email, SIGN_IN_STRINGS.sendFailure) };
  }
}

export async function showCodePage(
  authorization: AuthorizationRequest,
  attemptId: string,
  errorMessage?: string,
): Promise<StepResult> {
  const email = await findAttemptEmail(attemptId);
  if (!email) return { status: 410, html: renderEmailPage('', SIGN_IN_STRINGS.expiredCode) };

  const html = renderCodePage(email, buildEmailPageUrl(authorization), errorMessage);
  return { status: errorMessage ? 400 : 200, html };
}

export async function submitCode(
  authorization: AuthorizationRequest,
  attemptId: string,
  typedCode: string,
): Promise<StepResult> {
  const { data: code } = signInCodeSchema.safeParse(typedCode);
  if (!code) return showCodePage(authorization, attemptId, SIGN_IN_STRINGS.invalidCode);

  const verification = await verifyCode(attemptId, code);
  if (verification.outcome === 'verified') {
    const query = new URLSearchParams({ code: verification.authorizationCode, state: authorization.state });
    return { location: `${authorization.redirect_uri}?${query}` };
  }
  if (verification.outcome === 'expired') {
    return { status: 410, html: renderEmailPage(verification.email, SIGN_IN_STRINGS.expiredCode) };
  }
  if (verification.remainingAttemptCount === 0) {
    return { status: 410, html: renderEmailPage(verification.email, SIGN_IN_STRINGS.exhaustedAttempts) };
  }
  return showCodePage(
    authorization,
    attemptId,
    SIGN_IN_STRINGS.formatWrongCode(verification.remainingAttemptCount),
  );
}
