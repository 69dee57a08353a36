import { millisecondsInHour } from 'date-fns/constants';
import { readMails, readSignInCode } from '../../dev/backend/mailbox';
import { UNIT_TEST_ADDRESS } from '../../dev/environment';
import { setRateLimitUses } from './support/database';
import { buildPageUrl, generateEmail, openPage, submitCode, submitEmail } from './support/signInPage';

it('is Arabic and right to left', async () => {
  const { document } = await openPage(buildPageUrl());

  expect(document.querySelector('html').attributes).toEqual({ lang: 'ar', dir: 'rtl' });
});

it('cannot be framed or cached', async () => {
  const { headers } = await openPage(buildPageUrl());

  expect(headers.get('content-security-policy')).toContain("frame-ancestors 'none'");
  expect(headers.get('cache-control')).toBe('no-store');
});

it.each([
  { redirect_uri: 'otherapp://sign-in-complete' },
  { redirect_uri: 'mangaleya://sign-in-complete/other' },
  { code_challenge_method: 'plain' },
  { code_challenge: '' },
  { state: '' },
])('shows no form for %j', async (overrides) => {
  const { status, document } = await openPage(buildPageUrl(overrides));

  expect(status).toBe(400);
  expect(document.querySelector('form')).toBeNull();
});

it('returns an invalid address to its field as text', async () => {
  const typedEmail = '"><b>مينا</b>';
  const { document, errorMessage } = await submitEmail(typedEmail);

  expect(errorMessage).toContain('ليس عنوان بريد');
  expect(document.querySelector('#field').getAttribute('value')).toBe(typedEmail);
});

it('says so when the mail server refuses the address', async () => {
  expect((await submitEmail('mina@mangaleya.invalid')).errorMessage).toContain('تعذّر إرسال الرمز');
});

describe('the limit on sent codes', () => {
  it('is 5 an hour for one address, from any network', async () => {
    const email = generateEmail();
    for (let index = 0; index < 5; index++) await submitEmail(email);

    expect((await submitEmail(email.toUpperCase())).errorMessage).toContain('بعد ٦٠ دقيقة');
    expect(await readMails(UNIT_TEST_ADDRESS, email)).toHaveLength(5);
  });

  it('is 10 a day for one address', async () => {
    const email = generateEmail();
    await setRateLimitUses('signInCodesPerEmailDaily', email, 9, 2 * millisecondsInHour);

    expect(await submitEmail(email)).toMatchObject({ status: 303 });
    expect((await submitEmail(email)).errorMessage).toContain('بعد ٢٢ ساعة');
  });

  it('is 100 an hour for one IP address, to any recipient', async () => {
    await setRateLimitUses('signInCodesPerNetwork', '198.51.100.7', 99);

    expect(await submitEmail(generateEmail(), '198.51.100.7')).toMatchObject({ status: 303 });
    expect(await submitEmail(generateEmail(), '198.51.100.7')).toMatchObject({ status: 429 });
  });

  it('restarts for an address whose owner enters a code', async () => {
    const email = generateEmail();
    await setRateLimitUses('signInCodesPerEmail', email, 4);
    const { location: codePageUrl } = await submitEmail(email);
    await submitCode(codePageUrl, await readSignInCode(UNIT_TEST_ADDRESS, email));

    expect(await submitEmail(email)).toMatchObject({ status: 303 });
  });
});
