import { millisecondsInMinute } from 'date-fns/constants';
import { type DocumentReference, Timestamp } from 'firebase-admin/firestore';
import { SIGN_IN_CODE_LENGTH } from '@/lib/account/inputs';
import { SIGN_IN_CODE_LIFETIME_MINUTES, SIGN_IN_CODE_MAX_ATTEMPTS } from '@/lib/account/signInProtocol';
import { database, getCollection } from '../shared/database';
import { checkRateLimit, getRateLimitRef } from '../shared/rateLimits';
import type { SignInAttemptDocument } from '../shared/serverDocuments';
import { generateCode, generateToken, hashText } from '../shared/tokens';

const AUTHORIZATION_CODE_LIFETIME_MINUTES = 2;

export type CodeVerification =
  | { outcome: 'verified'; authorizationCode: string }
  | { outcome: 'wrong'; email: string; remainingAttemptCount: number }
  | { outcome: 'expired'; email?: string };

function getAttemptRef(attemptId: string): DocumentReference<SignInAttemptDocument> {
  return getCollection('signInAttempts').doc(hashText(attemptId));
}

/** The database does not hold `attemptId`, so a copy of it is not enough to try all million codes. */
function hashSignInCode(attemptId: string, code: string): string {
  return hashText(`${attemptId}:${code}`);
}

function computeExpiry(lifetimeMinutes: number): Timestamp {
  return Timestamp.fromMillis(Date.now() + lifetimeMinutes * millisecondsInMinute);
}

/** Throws a `rateLimited` refusal when `email` or `network` has asked for too many codes. */
export function createAttempt(
  email: string,
  network: string,
  codeChallenge: string,
): Promise<{ attemptId: string; code: string }> {
  return database.runTransaction(async (transaction) => {
    const rateLimits = [
      await checkRateLimit(transaction, 'signInCodesPerEmailDaily', email),
      await checkRateLimit(transaction, 'signInCodesPerEmail', email),
      await checkRateLimit(transaction, 'signInCodesPerNetwork', network),
    ];

    const attemptId = generateToken();
    const code = generateCode('0123456789', SIGN_IN_CODE_LENGTH);
    for (const rateLimit of rateLimits) rateLimit.recordUse();
    transaction.create(getAttemptRef(attemptId), {
      email,
      codeHash: hashSignInCode(attemptId, code),
      codeChallenge,
      remainingAttemptCount: SIGN_IN_CODE_MAX_ATTEMPTS,
      expiresAt: computeExpiry(SIGN_IN_CODE_LIFETIME_MINUTES),
    });
    return { attemptId, code };
  });
}

export async function findAttemptEmail(attemptId: string): Promise<string | undefined> {
  return (await getAttemptRef(attemptId).get()).data()?.email;
}

export function verifyCode(attemptId: string, code: string): Promise<CodeVerification> {
  return database.runTransaction(async (transaction) => {
    const attemptRef = getAttemptRef(attemptId);
    const attempt = (await transaction.get(attemptRef)).data();
    if (!attempt || attempt.remainingAttemptCount === 0 || attempt.expiresAt.toMillis() <= Date.now()) {
      return { outcome: 'expired', email: attempt?.email };
    }

    const { email, codeChallenge } = attempt;
    if (attempt.codeHash !== hashSignInCode(attemptId, code)) {
      const remainingAttemptCount = attempt.remainingAttemptCount - 1;
      transaction.update(attemptRef, { remainingAttemptCount });
      return { outcome: 'wrong', email, remainingAttemptCount };
    }

    const authorizationCode = generateToken();
    transaction.delete(attemptRef);
    // The owner of the address has answered, so the earlier codes were not a stranger's guesses.
    transaction.delete(getRateLimitRef('signInCodesPerEmail', email));
    transaction.delete(getRateLimitRef('signInCodesPerEmailDaily', email));
    transaction.create(getCollection('authorizationCodes').doc(hashText(authorizationCode)), {
      email,
      codeChallenge,
      expiresAt: computeExpiry(AUTHORIZATION_CODE_LIFETIME_MINUTES),
    });
    return { outcome: 'verified', authorizationCode };
  });
}
