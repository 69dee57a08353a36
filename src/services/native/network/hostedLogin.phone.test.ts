import { createHash } from 'node:crypto';
import { openAuthSessionAsync } from 'expo-web-browser';
import { authorizationRequestSchema, SIGN_IN_REDIRECT_URI } from '@/lib/account/signInProtocol';
import { createHostedLogin } from './hostedLogin';

jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));
jest.mock('expo-crypto', () => {
  const crypto = jest.requireActual('node:crypto');
  return {
    ...jest.requireActual('expo-crypto'),
    getRandomValues: (array) => crypto.randomFillSync(array),
    digestStringAsync: async (_, text) => crypto.createHash('sha256').update(text).digest('base64'),
  };
});

const hostedLogin = createHostedLogin('https://functions.test/signIn', SIGN_IN_REDIRECT_URI);

function getPageQuery() {
  return Object.fromEntries(new URL(openAuthSessionAsync.mock.lastCall[0]).searchParams);
}

function mockRedirect(state) {
  openAuthSessionAsync.mockImplementation(async () => ({
    type: 'success',
    url: `${SIGN_IN_REDIRECT_URI}?code=abc&state=${state ?? getPageQuery().state}`,
  }));
}

it('opens the page with a query that the server accepts', async () => {
  mockRedirect();

  await hostedLogin.requestAuthorization();

  expect(authorizationRequestSchema.parse(getPageQuery()).redirect_uri).toBe('mangaleya://sign-in-complete');
});

it('returns the code with the verifier of the challenge', async () => {
  mockRedirect();

  const { authorizationCode, codeVerifier } = await hostedLogin.requestAuthorization();

  expect(authorizationCode).toBe('abc');
  expect(createHash('sha256').update(codeVerifier).digest('base64url')).toBe(getPageQuery().code_challenge);
});

it('rejects a redirect with another state', async () => {
  mockRedirect('other');

  await expect(hostedLogin.requestAuthorization()).rejects.toThrow('state_mismatch');
});

it.each(['cancel', 'dismiss'])('returns null when the browser reports %s', async (type) => {
  openAuthSessionAsync.mockResolvedValue({ type });

  expect(await hostedLogin.requestAuthorization()).toBeNull();
});
