import { createHash, randomBytes, randomInt } from 'node:crypto';

/** SHA-256 in base64url, which is also the S256 transform of PKCE. */
export function hashText(text: string): string {
  return createHash('sha256').update(text).digest('base64url');
}

export function generateToken(): string {
  return randomBytes(32).toString('base64url');
}

export function generateCode(alphabet: string, length: number): string {
  return Array.from({ length }, () => alphabet[randomInt(alphabet.length)]).join('');
}
