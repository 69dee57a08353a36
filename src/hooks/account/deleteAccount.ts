import { signOut } from 'firebase/auth';
import type { MemberClients } from '@/hooks/network/useServerAction';
import { callFunction } from '@/repository/firestore/writes';
import { removeDrafts } from '@/store/network/drafts';
import { removePersonalMessages } from '@/store/network/messages';

/** Deletes the account on the server, then what this device keeps for it. */
export async function deleteAccount({ auth, functions, uid }: MemberClients): Promise<void> {
  await callFunction(functions, 'deleteAccount', {});
  removeDrafts(uid);
  removePersonalMessages(uid);
  await signOut(auth);
}
