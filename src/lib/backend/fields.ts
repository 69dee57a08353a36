import { z } from 'zod';

/** The `message` of a zod issue that a person can cause by typing. Forms map it to Arabic text. */
export type FieldErrorCode =
  'required' | 'tooLong' | 'reservedName' | 'invalidEmail' | 'invalidSignInCode' | 'invalidInviteCode';

/** The part of a Firestore timestamp that the client SDK and the Admin SDK have in common. */
export type StoredTimestamp = { toMillis(): number };

const VISIBLE_CHARACTER = /[^\s\p{Cc}\p{Cf}]/u;

export function createTextSchema(maxLength: number): z.ZodString {
  return z.string().trim().max(maxLength, 'tooLong');
}

/** Text that holds only spaces and direction marks counts as empty. */
export function createRequiredTextSchema(maxLength: number): z.ZodString {
  return createTextSchema(maxLength).regex(VISIBLE_CHARACTER, 'required');
}

/** A document id or a uid. It has no slash, so it cannot address another path. */
export const documentIdSchema = z.string().regex(/^[A-Za-z0-9][\w-]{0,127}$/);

/** A random UUID made once per draft. Calls that repeat it create one document. */
export const idempotencyKeySchema = z.uuid();
