import { FirebaseAuthError, getAuth } from 'firebase-admin/auth';
import { adminApp } from '../shared/database';

function hasAuthErrorCode(error: unknown, code: string): boolean {
  return error instanceof FirebaseAuthError && error.code === code;
}

/** Returns the uid. Creating first and looking up second is safe when two sign-ins race. */
export async function findOrCreateAuthUser(email: string): Promise<string> {
  const auth = getAuth(adminApp);
  try {
    return (await auth.createUser({ email, emailVerified: true })).uid;
  } catch (error) {
    if (!hasAuthErrorCode(error, 'auth/email-already-exists')) throw error;
    return (await auth.getUserByEmail(email)).uid;
  }
}

/** Succeeds if the user is already deleted. */
export async function deleteAuthUser(uid: string): Promise<void> {
  try {
    await getAuth(adminApp).deleteUser(uid);
  } catch (error) {
    if (!hasAuthErrorCode(error, 'auth/user-not-found')) throw error;
  }
}
