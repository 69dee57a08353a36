import type { DocumentReference, Transaction } from 'firebase-admin/firestore';
import type { CircleInviteDocument } from '@/lib/circles/documents';
import { INVITE_CODE_ALPHABET, INVITE_CODE_LENGTH } from '@/lib/circles/inviteCode';
import { getCollection } from '../shared/database';
import { generateCode } from '../shared/tokens';

/** The id of the document is the invite code. */
type InviteRef = DocumentReference<CircleInviteDocument>;

export async function findUnusedInviteRef(transaction: Transaction): Promise<InviteRef> {
  const inviteRef = getCollection('circleInvites').doc(
    generateCode(INVITE_CODE_ALPHABET, INVITE_CODE_LENGTH),
  );
  return (await transaction.get(inviteRef)).exists ? findUnusedInviteRef(transaction) : inviteRef;
}

export async function findCurrentInviteRef(transaction: Transaction, circleId: string): Promise<InviteRef> {
  const invites = await transaction.get(getCollection('circleInvites').where('circleId', '==', circleId));
  if (invites.empty) throw new Error(`circle "${circleId}" has no document in circleInvites`);
  return invites.docs[0].ref;
}
