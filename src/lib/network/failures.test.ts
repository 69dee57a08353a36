import { classifyFailure, isRetryable, OfflineError } from './failures';

it.each([
  [new OfflineError(), 'offline'],
  [{ code: 'unavailable' }, 'offline'],
  [{ code: 'functions/internal' }, 'unconfirmed'],
  [{ code: 'permission-denied' }, 'notFound'],
  [{ code: 'functions/not-found', details: { reason: 'unknownInviteCode' } }, 'unknownInviteCode'],
  [{ code: 'functions/aborted', details: { reason: 'addedInALaterRelease' } }, 'unknown'],
  [null, 'unknown'],
])('classifies %j as %s', (error, expectedReason) => {
  expect(classifyFailure(error).reason).toBe(expectedReason);
});

it('offers no retry for a refusal', () => {
  expect(isRetryable({ reason: 'postLimitReached' })).toBe(false);
});
