import { database, getCollection } from '../shared/database';
import { defineCallable } from '../shared/defineCallable';
import { RefusalError } from '../shared/refusalError';
import { findCurrentInviteRef } from './invites';
import { deleteMembership, isCircleMember, requireCircleOwner } from './memberships';

/** The member's requests stay. If they vanished, the owner would learn who wrote the anonymous ones. */
export const removeCircleMember = defineCallable('removeCircleMember', ({ circleId, memberUid }, uid) =>
  database.runTransaction(async (transaction) => {
    await requireCircleOwner(transaction, circleId, uid);
    if (memberUid === uid) throw new RefusalError('ownerCannotLeave', `memberUid "${uid}" owns the circle`);
    if (!(await isCircleMember(transaction, circleId, memberUid))) return;
    const inviteRef = await findCurrentInviteRef(transaction, circleId);

    const removalRef = getCollection('removedMembers', getCollection('circles').doc(circleId)).doc(memberUid);
    deleteMembership(transaction, circleId, memberUid);
    transaction.set(removalRef, { uid: memberUid, inviteCode: inviteRef.id });
  }),
);
