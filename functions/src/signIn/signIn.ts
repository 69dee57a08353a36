import { onRequest, type Request } from 'firebase-functions/https';
import { z } from 'zod';
import { authorizationRequestSchema, base64UrlTokenSchema } from '@/lib/account/signInProtocol';
import { getClientNetwork } from '../shared/clientNetwork';
import { CONTENT_SECURITY_POLICY } from './pageLayout';
import { renderEmailPage, renderInvalidLinkPage } from './pages';
import { ALLOWED_REDIRECT_URIS, SMTP_URL } from './parameters';
import { showCodePage, type StepResult, submitCode, submitEmail } from './steps';

const querySchema = authorizationRequestSchema.extend({ attempt: base64UrlTokenSchema.optional() });
const formSchema = z.object({ email: z.string().default(''), code: z.string().optional() });

function isAllowedRedirectUri(redirectUri: string): boolean {
  return ALLOWED_REDIRECT_URIS.value()
    .split(/\s*,\s*/)
    .includes(redirectUri);
}

/** The page asks for the e-mail address, and once its query has an `attempt`, for the mailed code. */
async function runStep(request: Request): Promise<StepResult> {
  const { data: query } = querySchema.safeParse(request.query);
  const { data: form } = formSchema.safeParse(request.method === 'POST' ? request.body : {});
  if (!query || !form || !isAllowedRedirectUri(query.redirect_uri)) {
    return { status: 400, html: renderInvalidLinkPage() };
  }

  const { attempt: attemptId, ...authorization } = query;
  if (request.method !== 'POST') {
    return attemptId ? showCodePage(authorization, attemptId) : { status: 200, html: renderEmailPage() };
  }
  if (attemptId && form.code !== undefined) return submitCode(authorization, attemptId, form.code);
  return submitEmail(authorization, form.email, getClientNetwork(request.headers));
}

export const signIn = onRequest({ secrets: [SMTP_URL] }, async (request, response) => {
  const result = await runStep(request);

  response.set({
    'Cache-Control': 'no-store',
    'Content-Security-Policy': CONTENT_SECURITY_POLICY,
    'Referrer-Policy': 'no-referrer',
    'X-Content-Type-Options': 'nosniff',
  });
  if ('location' in result) response.redirect(303, result.location);
  else response.status(result.status).type('html').send(result.html);
});
