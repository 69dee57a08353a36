import { getAuth } from 'firebase-admin/auth';
import { signInWithCustomToken } from 'firebase/auth';
import { formatDigits } from '@/lib/text/digits';
import { readMails, readSignInCode } from '../../dev/backend/mailbox';
import { UNIT_TEST_ADDRESS } from '../../dev/environment';
import { createGuest, expectRefusal } from './support/clients';
import { adminApp, database, findDocuments, readDocument } from './support/database';
import { CODE_VERIFIER, generateEmail, openPage, submitCode, submitEmail } from './support/signInPage';

let email;

beforeEach(() => {
  email = generateEmail();
});

async function requestCode(typedEmail = email) {
  const { location: codePageUrl } = await submitEmail(typedEmail);
  const code = await readSignInCode(UNIT_TEST_ADDRESS, email);
  return { codePageUrl, code, wrongCode: code === '000000' ? '111111' : '000000' };
}

async function obtainAuthorizationCode(typedEmail = email) {
  const { codePageUrl, code } = await requestCode(typedEmail);
  const { location } = await submitCode(codePageUrl, code);
  return new URL(location).searchParams.get('code');
}

function exchangeCode(authorizationCode, codeVerifier = CODE_VERIFIER) {
  return createGuest().callFunction('exchangeAuthorizationCode', { authorizationCode, codeVerifier });
}

async function signIn(typedEmail = email) {
  const { customToken } = await exchangeCode(await obtainAuthorizationCode(typedEmail));
  return (await signInWithCustomToken(createGuest().auth, customToken)).user.uid;
}

async function expireDocument(collectionId) {
  const [{ id }] = await findDocuments(collectionId, { email });
  await database.doc(`${collectionId}/${id}`).update({ expiresAt: new Date(Date.now() - 1) });
}

it('creates a user without a name at the first sign-in', async () => {
  expect(await readDocument(`users/${await signIn()}`)).toEqual({
    displayName: null,
    createdAt: expect.anything(),
  });
});

it('finds the same account however the address is typed', async () => {
  const uid = await signIn();

  expect(await signIn(` ${formatDigits(email.toUpperCase())}\u200F`)).toBe(uid);
});

it('keeps the display name at a later sign-in', async () => {
  await database.doc(`users/${await signIn()}`).update({ displayName: 'مينا' });

  expect(await readDocument(`users/${await signIn()}`)).toMatchObject({ displayName: 'مينا' });
});

it('does not sign in to an account that holds the address unverified', async () => {
  const unverifiedUser = await getAuth(adminApp).createUser({ email, emailVerified: false });

  expect(await signIn()).not.toBe(unverifiedUser.uid);
});

describe('the mailed code', () => {
  it('redirects to the app with an authorization code and the state, and no token', async () => {
    const { codePageUrl, code } = await requestCode();
    const { location } = await submitCode(codePageUrl, code);

    expect(location).toMatch(/^mangaleya:\/\/sign-in-complete\?code=[\w-]{43}&state=a%26b$/);
  });

  it('is accepted in Arabic digits with spaces', async () => {
    const { codePageUrl, code } = await requestCode();

    expect(await submitCode(codePageUrl, formatDigits([...code].join(' ')))).toMatchObject({ status: 303 });
  });

  it('works once', async () => {
    const { codePageUrl, code } = await requestCode();
    await submitCode(codePageUrl, code);

    expect(await submitCode(codePageUrl, code)).toMatchObject({ status: 410, location: null });
  });

  it.each([
    [4, 303],
    [5, 410],
  ])('after %i wrong attempts gives status %i', async (wrongAttemptCount, status) => {
    const { codePageUrl, code, wrongCode } = await requestCode();
    for (let index = 0; index < wrongAttemptCount; index++) await submitCode(codePageUrl, wrongCode);

    expect(await submitCode(codePageUrl, code)).toMatchObject({ status });
  });

  it('spends no attempt on an incomplete entry', async () => {
    const { codePageUrl, wrongCode } = await requestCode();
    await submitCode(codePageUrl, '123');

    expect((await submitCode(codePageUrl, wrongCode)).errorMessage).toContain('٤ محاولات');
  });

  it('lasts 10 minutes', async () => {
    await requestCode();
    const [{ expiresAt }] = await findDocuments('signInAttempts', { email });

    expect((expiresAt.toMillis() - Date.now()) / 60_000).toBeCloseTo(10, 0);
  });

  it('is refused after it expires', async () => {
    const { codePageUrl, code } = await requestCode();
    await expireDocument('signInAttempts');

    expect(await submitCode(codePageUrl, code)).toMatchObject({ status: 410, location: null });
  });

  it('is stored only as a hash', async () => {
    const { code } = await requestCode();
    const [attempt] = await findDocuments('signInAttempts', { email });

    expect(attempt.codeHash).toMatch(/^[\w-]{43}$/);
    expect(Object.values(attempt).map(String)).not.toContain(code);
  });

  it('is not sent again when the page reloads', async () => {
    const { codePageUrl } = await requestCode();
    await openPage(codePageUrl);

    expect(await readMails(UNIT_TEST_ADDRESS, email)).toHaveLength(1);
  });
});

describe('the authorization code', () => {
  it('needs the verifier of its challenge', async () => {
    await expectRefusal(
      exchangeCode(await obtainAuthorizationCode(), 'x'.repeat(64)),
      'invalidAuthorizationCode',
    );
  });

  it('works once', async () => {
    const authorizationCode = await obtainAuthorizationCode();
    await exchangeCode(authorizationCode);

    await expectRefusal(exchangeCode(authorizationCode), 'invalidAuthorizationCode');
  });

  it('is refused after it expires', async () => {
    const authorizationCode = await obtainAuthorizationCode();
    await expireDocument('authorizationCodes');

    await expectRefusal(exchangeCode(authorizationCode), 'invalidAuthorizationCode');
  });
});
