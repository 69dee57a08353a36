/** A cascade is a trigger that is retried until it completes, so each of its steps is safe to repeat. */
export const CASCADE_OPTIONS = { retry: true, timeoutSeconds: 540 };
