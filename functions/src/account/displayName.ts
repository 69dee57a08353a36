import type { Transaction } from 'firebase-admin/firestore';
import { getCollection } from '../shared/database';
import { RefusalError } from '../shared/refusalError';

/** Reading the user inside `transaction` orders it against a concurrent rename or account deletion. */
export async function requireDisplayName(transaction: Transaction, uid: string): Promise<string> {
  const user = (await transaction.get(getCollection('users').doc(uid))).data();
  if (!user) throw new RefusalError('signInRequired', `user "${uid}" does not exist`);
  if (!user.displayName) throw new RefusalError('displayNameRequired', `user "${uid}" has no displayName`);
  return user.displayName;
}
