import { database } from '../shared/database';
import { defineCallable } from '../shared/defineCallable';
import { findCurrentInviteRef, findUnusedInviteRef } from './invites';
import { requireCircleOwner } from './memberships';

export const regenerateInviteCode = defineCallable('regenerateInviteCode', ({ circleId }, uid) =>
  database.runTransaction(async (transaction) => {
    await requireCircleOwner(transaction, circleId, uid);
    const oldInviteRef = await findCurrentInviteRef(transaction, circleId);
    const newInviteRef = await findUnusedInviteRef(transaction);

    transaction.delete(oldInviteRef);
    transaction.create(newInviteRef, { circleId });
    return { inviteCode: newInviteRef.id };
  }),
);
