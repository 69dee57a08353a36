import { z } from 'zod';

const MIN_PASSPHRASE_LENGTH = 8;
export const MAX_HINT_LENGTH = 100;

/** A keyboard suggestion adds a trailing space and a paste adds direction marks. Neither is typed on restore. */
const INVISIBLE_CHARACTER_PATTERN = /^\s|\s$|\p{Cf}/u;

export type PassphraseProblem =
  'tooShort' | 'invisibleCharacter' | 'mismatch' | 'hintTooLong' | 'hintContainsPassphrase';

export type PassphraseForm = { passphrase: string; confirmation: string; hint: string };

/** Keyboards differ in whether they type a hamza and its letter as one code point or as two. */
export function normalizePassphrase(passphrase: string): string {
  return passphrase.normalize('NFC');
}

export function createPassphraseFormSchema(
  messages: Record<PassphraseProblem, string>,
): z.ZodType<PassphraseForm, PassphraseForm> {
  const normalizedText = z.string().overwrite(normalizePassphrase);
  return z
    .object({
      passphrase: normalizedText
        .min(MIN_PASSPHRASE_LENGTH, messages.tooShort)
        .refine((text) => !INVISIBLE_CHARACTER_PATTERN.test(text), messages.invisibleCharacter),
      confirmation: normalizedText,
      hint: normalizedText.trim().max(MAX_HINT_LENGTH, messages.hintTooLong),
    })
    .refine(({ passphrase, confirmation }) => passphrase === confirmation, {
      path: ['confirmation'],
      error: messages.mismatch,
    })
    .refine(({ passphrase, hint }) => passphrase.trim() === '' || !hint.includes(passphrase.trim()), {
      path: ['hint'],
      error: messages.hintContainsPassphrase,
    });
}
