import { getClientNetwork } from '../shared/clientNetwork';
import { database, getCollection } from '../shared/database';
import { defineCallable } from '../shared/defineCallable';
import { checkRateLimit } from '../shared/rateLimits';
import { RefusalError } from '../shared/refusalError';
import { addMembership } from './memberships';

export const joinCircleByCode = defineCallable('joinCircleByCode', async ({ inviteCode }, uid, call) => {
  const network = getClientNetwork(call.rawRequest.headers);

  const circleId = await database.runTransaction(async (transaction) => {
    const userLimit = await checkRateLimit(transaction, 'inviteGuessesPerUser', uid);
    const networkLimit = await checkRateLimit(transaction, 'inviteGuessesPerNetwork', network);
    const invite = (await transaction.get(getCollection('circleInvites').doc(inviteCode))).data();
    if (!invite) {
      userLimit.recordUse();
      networkLimit.recordUse();
      return null;
    }
    await addMembership(transaction, invite.circleId, uid, inviteCode);
    return invite.circleId;
  });

  // Thrown inside the transaction, this error would roll back the count of wrong guesses.
  if (!circleId) throw new RefusalError('unknownInviteCode', `inviteCode "${inviteCode}" matches no circle`);
  return { circleId };
});
