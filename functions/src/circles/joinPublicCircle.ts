import { database } from '../shared/database';
import { defineCallable } from '../shared/defineCallable';
import { createNotFoundError } from '../shared/refusalError';
import { addMembership, readCircleVisibility } from './memberships';

export const joinPublicCircle = defineCallable('joinPublicCircle', async ({ circleId }, uid) => {
  if ((await readCircleVisibility(circleId)) !== 'public') throw createNotFoundError('circleId', circleId);

  await database.runTransaction((transaction) => addMembership(transaction, circleId, uid));
});
