import { z } from 'zod';
import { APP_LINK_PREFIX } from '../links';
import { cleanArabicText } from '../search/normalization';

export const INVITE_CODE_ALPHABET = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ23456789';
export const INVITE_CODE_LENGTH = 6;

const PASTED_TEXT_MAX_LENGTH = 1000;
const INVITE_CODE_PATTERN = new RegExp(`^[${INVITE_CODE_ALPHABET}]{${INVITE_CODE_LENGTH}}$`);
const LINKED_CODE_PATTERN = /CIRCLES\/JOIN\?CODE=([A-Z\d]+)/;

export function buildInviteLink(inviteCode: string): string {
  return `${APP_LINK_PREFIX}circles/join?code=${inviteCode}`;
}

/** Takes the code from a link, else the only word of a code's length, else all Latin letters and digits. */
function extractInviteCode(uppercaseText: string): string {
  const linkedCode = LINKED_CODE_PATTERN.exec(uppercaseText)?.[1];
  if (linkedCode) return linkedCode;

  const words: string[] = uppercaseText.match(/[A-Z\d]+/g) ?? [];
  const candidates = [...new Set(words.filter((word) => word.length === INVITE_CODE_LENGTH))];
  return candidates.length === 1 ? candidates[0] : words.join('');
}

/** Codes have no 0 or 1, so those digits can only be a misread O or I. */
function normalizeInviteCode(text: string): string {
  return extractInviteCode(cleanArabicText(text).toUpperCase()).replaceAll('0', 'O').replaceAll('1', 'I');
}

/** Accepts a code in any case, digits and spacing, an invite link, or a whole invitation message. */
export const inviteCodeSchema = z
  .string()
  .max(PASTED_TEXT_MAX_LENGTH, { error: 'invalidInviteCode', abort: true })
  .overwrite(normalizeInviteCode)
  .regex(INVITE_CODE_PATTERN, 'invalidInviteCode');
