import { database, getCollection } from '../shared/database';
import { defineCallable } from '../shared/defineCallable';
import { findCurrentInviteRef } from './invites';
import { getMemberRef, requireCircleOwner } from './memberships';

/** `cleanUpDeletedCircle` then deletes the circle's requests and its other memberships. */
export const deleteCircle = defineCallable('deleteCircle', ({ circleId }, uid) =>
  database.runTransaction(async (transaction) => {
    await requireCircleOwner(transaction, circleId, uid);
    const inviteRef = await findCurrentInviteRef(transaction, circleId);

    transaction.delete(inviteRef);
    transaction.delete(getMemberRef(circleId, uid));
    transaction.delete(getCollection('circles').doc(circleId));
  }),
);
