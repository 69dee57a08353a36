import { getCollection } from '../shared/database';
import { defineCallable } from '../shared/defineCallable';
import { deleteAuthUser } from './authUsers';

/** Deleting the user's document blocks their further writes and starts `cleanUpDeletedUser`. */
export const deleteAccount = defineCallable('deleteAccount', async (_, uid) => {
  await getCollection('users').doc(uid).delete();
  await deleteAuthUser(uid);
});
