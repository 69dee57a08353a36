import { z } from 'zod';

/** Why a callable refuses a call, with the Cloud Functions error code that carries each reason. */
export const ERROR_CODES_BY_REASON = {
  signInRequired: 'unauthenticated',
  displayNameRequired: 'failed-precondition',
  invalidInput: 'invalid-argument',
  /** The target is missing or the caller may not act on it. The two are indistinguishable on purpose. */
  notFound: 'not-found',
  unknownInviteCode: 'not-found',
  removedFromCircle: 'permission-denied',
  ownerCannotLeave: 'failed-precondition',
  cannotReportOwnContent: 'failed-precondition',
  /** An earlier call with this idempotency key succeeded with different input. */
  idempotencyKeyReused: 'already-exists',
  invalidAuthorizationCode: 'permission-denied',
  postLimitReached: 'resource-exhausted',
  rateLimited: 'resource-exhausted',
} as const;

export type ErrorReason = keyof typeof ERROR_CODES_BY_REASON;

/** The `details` of a callable's error. The two `resource-exhausted` reasons include `retryAfterSeconds`. */
export const errorDetailsSchema = z.object({
  reason: z.enum(Object.keys(ERROR_CODES_BY_REASON) as ErrorReason[]),
  retryAfterSeconds: z.number().optional(),
});

export type ErrorDetails = z.infer<typeof errorDetailsSchema>;
