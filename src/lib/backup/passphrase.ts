import { z } from 'zod';

export const MIN_PASSPHRASE_LENGTH = 8;
export const MAX_HINT_LENGTH = 100;

export type PassphraseProblem = 'tooShort' | 'mismatch' | 'hintTooLong' | 'hintContainsPassphrase';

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
      passphrase: normalizedText.refine(
        (text) => text.trim().length >= MIN_PASSPHRASE_LENGTH,
        messages.tooShort,
      ),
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
