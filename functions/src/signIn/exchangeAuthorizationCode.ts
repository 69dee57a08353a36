import { getAuth } from 'firebase-admin/auth';
import { findOrCreateUser } from '../account/users';
import { adminApp, database, getCollection } from '../shared/database';
import { defineGuestCallable } from '../shared/defineCallable';
import { RefusalError } from '../shared/refusalError';
import type { AuthorizationCodeDocument } from '../shared/serverDocuments';
import { hashText } from '../shared/tokens';

/** The first use spends the code, whether or not its verifier is right. */
function consumeAuthorizationCode(authorizationCode: string): Promise<AuthorizationCodeDocument | undefined> {
  return database.runTransaction(async (transaction) => {
    const snapshot = await transaction.get(
      getCollection('authorizationCodes').doc(hashText(authorizationCode)),
    );
    if (snapshot.exists) transaction.delete(snapshot.ref);
    return snapshot.data();
  });
}

export const exchangeAuthorizationCode = defineGuestCallable(
  'exchangeAuthorizationCode',
  async ({ authorizationCode, codeVerifier }) => {
    const grant = await consumeAuthorizationCode(authorizationCode);
    if (
      !grant ||
      grant.expiresAt.toMillis() <= Date.now() ||
      grant.codeChallenge !== hashText(codeVerifier)
    ) {
      const message = 'authorizationCode is unknown, used or expired, or codeVerifier does not match it';
      throw new RefusalError('invalidAuthorizationCode', message);
    }

    const uid = await findOrCreateUser(grant.email);
    return { customToken: await getAuth(adminApp).createCustomToken(uid) };
  },
);
