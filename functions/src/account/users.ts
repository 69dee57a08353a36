import { FirebaseAuthError, getAuth, type UserRecord } from 'firebase-admin/auth';
import { Timestamp } from 'firebase-admin/firestore';
import { adminApp, database, getCollection } from '../shared/database';

function hasAuthErrorCode(error: unknown, code: string): boolean {
  return error instanceof FirebaseAuthError && error.code === code;
}

/** Deleting the user's document blocks their further writes and starts `cleanUpDeletedUser`. */
export async function deleteUser(uid: string): Promise<void> {
  await getCollection('users').doc(uid).delete();
  try {
    await getAuth(adminApp).deleteUser(uid);
  } catch (error) {
    if (!hasAuthErrorCode(error, 'auth/user-not-found')) throw error;
  }
}

/** Creating first and looking up second is safe when two sign-ins race. */
async function findOrCreateAuthRecord(email: string): Promise<UserRecord> {
  try {
    return await getAuth(adminApp).createUser({ email, emailVerified: true });
  } catch (error) {
    if (!hasAuthErrorCode(error, 'auth/email-already-exists')) throw error;
    return getAuth(adminApp).getUserByEmail(email);
  }
}

/** Returns the uid of the account of `email`, which its owner has just verified. */
export async function findOrCreateUser(email: string): Promise<string> {
  const { uid, emailVerified } = await findOrCreateAuthRecord(email);
  // An unverified record was not made here. Whoever made it could still be signed in to it.
  if (!emailVerified) {
    await deleteUser(uid);
    return findOrCreateUser(email);
  }

  await database.runTransaction(async (transaction) => {
    const user = await transaction.get(getCollection('users').doc(uid));
    if (!user.exists) transaction.create(user.ref, { displayName: null, createdAt: Timestamp.now() });
  });
  return uid;
}
