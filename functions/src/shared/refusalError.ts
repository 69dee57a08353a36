import { HttpsError } from 'firebase-functions/https';
import { ERROR_CODES_BY_REASON, type ErrorDetails, type ErrorReason } from '@/lib/backend/errorReasons';

/** An expected refusal. The app chooses its Arabic text by `details.reason`. */
export class RefusalError extends HttpsError {
  constructor(
    readonly reason: ErrorReason,
    message: string,
    readonly retryAfterSeconds?: number,
  ) {
    const details: ErrorDetails = retryAfterSeconds ? { reason, retryAfterSeconds } : { reason };
    super(ERROR_CODES_BY_REASON[reason], message, details);
  }
}

/** One error for a missing target and a forbidden one, so a caller cannot probe for private documents. */
export function createNotFoundError(parameterName: string, value: string): RefusalError {
  return new RefusalError('notFound', `${parameterName} "${value}" does not exist or is not accessible`);
}
