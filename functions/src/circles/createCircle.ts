import { Timestamp } from 'firebase-admin/firestore';
import { requireDisplayName } from '../account/displayName';
import { getCollection } from '../shared/database';
import { defineCallable } from '../shared/defineCallable';
import { runIdempotentTransaction } from '../shared/idempotency';
import { checkRateLimit } from '../shared/rateLimits';
import { findUnusedInviteRef } from './invites';
import { getMemberRef } from './memberships';

export const createCircle = defineCallable('createCircle', (input, uid) =>
  runIdempotentTransaction(uid, input, async (transaction) => {
    const displayName = await requireDisplayName(transaction, uid);
    const rateLimit = await checkRateLimit(transaction, 'circlesPerUser', uid);
    const inviteRef = await findUnusedInviteRef(transaction);

    const createdAt = Timestamp.now();
    const circleRef = getCollection('circles').doc();
    const circleId = circleRef.id;
    rateLimit.recordUse();
    transaction.create(circleRef, {
      name: input.name,
      description: input.description,
      visibility: input.visibility,
      ownerUid: uid,
      memberCount: 1,
      createdAt,
      lastRequestAt: null,
    });
    transaction.create(getMemberRef(circleId, uid), {
      circleId,
      uid,
      displayName,
      role: 'owner',
      joinedAt: createdAt,
    });
    transaction.create(inviteRef, { circleId });
    return { circleId, inviteCode: inviteRef.id };
  }),
);
