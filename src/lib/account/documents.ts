import type { StoredTimestamp } from '../backend/fields';

/** `users/{uid}`. The server creates it at the first sign-in, and the app then updates `displayName`. */
export type UserDocument = { displayName: string | null; createdAt: StoredTimestamp };
