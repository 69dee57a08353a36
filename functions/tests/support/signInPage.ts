import { createHash, randomInt, randomUUID } from 'node:crypto';
import { parse } from 'node-html-parser';
import { SIGN_IN_FUNCTION_NAME, SIGN_IN_REDIRECT_URI } from '@/lib/account/signInProtocol';
import { getFunctionUrl } from '../../../dev/backend/project';
import { UNIT_TEST_ADDRESS } from '../../../dev/environment';

export const CODE_VERIFIER = 'v'.repeat(64);

export function generateEmail() {
  return `${randomUUID()}@mangaleya.test`;
}

/** An address in the documentation range, in a /64 of its own so that tests share no limit. */
function generateIpAddress() {
  return `2001:db8:${randomInt(1, 9999)}:${randomInt(1, 9999)}::1`;
}

async function requestPage(url: string, options: RequestInit = {}) {
  const response = await fetch(url, { ...options, redirect: 'manual' });
  const location = response.headers.get('location');
  const document = parse(await response.text());
  return {
    status: response.status,
    headers: response.headers,
    location: location && new URL(location, url).href,
    document,
    errorMessage: document.querySelector('#error')?.text,
  };
}

export function buildPageUrl(overrides = {}) {
  const query = new URLSearchParams({
    client_id: 'mangaleya',
    response_type: 'code',
    redirect_uri: SIGN_IN_REDIRECT_URI,
    state: 'a&b',
    code_challenge: createHash('sha256').update(CODE_VERIFIER).digest('base64url'),
    code_challenge_method: 'S256',
    ...overrides,
  });
  return `${getFunctionUrl(UNIT_TEST_ADDRESS, SIGN_IN_FUNCTION_NAME)}?${query}`;
}

export function openPage(url: string) {
  return requestPage(url);
}

/** The emulator has no front end, so the test supplies the header that Google's would add. */
export function submitEmail(email: string, forwardedFor = generateIpAddress()) {
  const headers = { 'x-forwarded-for': forwardedFor };
  return requestPage(buildPageUrl(), { method: 'POST', headers, body: new URLSearchParams({ email }) });
}

export function submitCode(codePageUrl: string, code: string) {
  return requestPage(codePageUrl, { method: 'POST', body: new URLSearchParams({ code }) });
}
