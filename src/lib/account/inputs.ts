import { z } from 'zod';
import { createRequiredTextSchema } from '../backend/fields';
import { cleanArabicText, normalizeSearchText } from '../search/normalization';

export const DISPLAY_NAME_MAX_LENGTH = 40;
const EMAIL_MAX_LENGTH = 254;
export const SIGN_IN_CODE_LENGTH = 6;

/** The label of anonymous authors. A member with this name could pass for the author of a request. */
const RESERVED_DISPLAY_NAME = 'مجهول';

/** Control characters, and the direction marks and overrides that would reorder the text around a name. */
const CONTROL_CHARACTERS = /[\p{Cc}\u061C\u200E\u200F\u202A-\u202E\u2066-\u2069]/gu;

function normalizeDisplayName(text: string): string {
  return text.replace(/\s/g, ' ').replace(CONTROL_CHARACTERS, '').replace(/ +/g, ' ');
}

export const displayNameSchema = z
  .string()
  .overwrite(normalizeDisplayName)
  .pipe(createRequiredTextSchema(DISPLAY_NAME_MAX_LENGTH))
  .refine((name) => normalizeSearchText(name) !== RESERVED_DISPLAY_NAME, 'reservedName');

export const profileFormSchema = z.object({ displayName: displayNameSchema });

export const emailSchema = z
  .string()
  .overwrite((text) => cleanArabicText(text).replace(/\s/g, '').toLowerCase())
  .max(EMAIL_MAX_LENGTH, 'invalidEmail')
  .pipe(z.email('invalidEmail'));

export const signInCodeSchema = z
  .string()
  .overwrite((text) => cleanArabicText(text).replace(/[\s\p{P}]/gu, ''))
  .regex(new RegExp(`^\\d{${SIGN_IN_CODE_LENGTH}}$`), 'invalidSignInCode');
