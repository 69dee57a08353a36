import { database } from '../shared/database';
import { defineCallable } from '../shared/defineCallable';
import { RefusalError } from '../shared/refusalError';
import { deleteMembership, getMemberRef } from './memberships';

/** Succeeds for a non-member, so that a retry after a lost response is not an error. */
export const leaveCircle = defineCallable('leaveCircle', ({ circleId }, uid) =>
  database.runTransaction(async (transaction) => {
    const member = (await transaction.get(getMemberRef(circleId, uid))).data();
    if (!member) return;
    if (member.role === 'owner') {
      throw new RefusalError(
        'ownerCannotLeave',
        `user "${uid}" must transfer or delete circle "${circleId}"`,
      );
    }
    deleteMembership(transaction, circleId, uid);
  }),
);
