import { z } from 'zod';
import { errorDetailsSchema, type ErrorReason } from '../backend/errorReasons';

export type FailureReason = ErrorReason | 'offline' | 'unconfirmed' | 'unknown';

export type Failure = { reason: FailureReason; retryAfterSeconds?: number };

/** The app refused a write before sending anything. */
export class OfflineError extends Error {
  constructor() {
    super('the device is offline or the build has no Firebase settings');
  }
}

/** The Functions SDK reports a request that got no response as `internal`. */
const REASONS_BY_SDK_CODE: Record<string, FailureReason | undefined> = {
  'auth/network-request-failed': 'offline',
  unavailable: 'offline',
  'deadline-exceeded': 'unconfirmed',
  'functions/deadline-exceeded': 'unconfirmed',
  'functions/internal': 'unconfirmed',
  'functions/unavailable': 'unconfirmed',
  'functions/unauthenticated': 'signInRequired',
  'permission-denied': 'notFound',
  'not-found': 'notFound',
};

const callableErrorSchema = z.object({ details: errorDetailsSchema });
const sdkErrorSchema = z.object({ code: z.string() });

export function classifyFailure(error: unknown): Failure {
  if (error instanceof OfflineError) return { reason: 'offline' };

  const details = callableErrorSchema.safeParse(error).data?.details;
  if (details) return details;

  const code = sdkErrorSchema.safeParse(error).data?.code ?? '';
  return { reason: REASONS_BY_SDK_CODE[code] ?? 'unknown' };
}

/** True when the same write may succeed if it is simply sent again. */
export function isRetryable({ reason }: Failure): boolean {
  return reason === 'offline' || reason === 'unconfirmed' || reason === 'unknown';
}
