import { database } from '../shared/database';
import { defineCallable } from '../shared/defineCallable';
import { createNotFoundError } from '../shared/refusalError';
import { assignOwner, getMemberRef, isCircleMember, requireCircleOwner } from './memberships';

export const transferCircleOwnership = defineCallable(
  'transferCircleOwnership',
  ({ circleId, memberUid }, uid) =>
    database.runTransaction(async (transaction) => {
      await requireCircleOwner(transaction, circleId, uid);
      if (memberUid === uid) return;
      const isMember = await isCircleMember(transaction, circleId, memberUid);
      if (!isMember) throw createNotFoundError('memberUid', memberUid);

      transaction.update(getMemberRef(circleId, uid), { role: 'member' });
      assignOwner(transaction, circleId, memberUid);
    }),
);
