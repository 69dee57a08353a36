import { z } from 'zod';
import { APP_LINK_PREFIX } from '../links';

// Sign-in is the OAuth 2 authorization code flow with PKCE (RFC 7636):
// 1. The app opens the page of `SIGN_IN_FUNCTION_NAME` with the query of `authorizationRequestSchema`.
// 2. The page verifies a mailed code, then redirects to `redirect_uri` with `code` and `state`.
// 3. The app passes that code and its verifier to `exchangeAuthorizationCode` and receives a custom token.

export const SIGN_IN_FUNCTION_NAME = 'signIn';
export const SIGN_IN_REDIRECT_PATH = 'sign-in-complete';
export const SIGN_IN_REDIRECT_URI = `${APP_LINK_PREFIX}${SIGN_IN_REDIRECT_PATH}`;

export const SIGN_IN_CODE_LIFETIME_MINUTES = 10;
export const SIGN_IN_CODE_MAX_ATTEMPTS = 5;

/** 32 bytes in unpadded base64url. */
export const base64UrlTokenSchema = z.string().regex(/^[\w-]{43}$/);

export const authorizationRequestSchema = z.object({
  redirect_uri: z.string(),
  state: z.string().regex(/^[\x20-\x7E]{1,256}$/),
  code_challenge: base64UrlTokenSchema,
  code_challenge_method: z.literal('S256'),
});

export type AuthorizationRequest = z.infer<typeof authorizationRequestSchema>;

export const authorizationCodeExchangeSchema = z.object({
  authorizationCode: base64UrlTokenSchema,
  codeVerifier: z.string().regex(/^[\w.~-]{43,128}$/),
});
